import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {inProject} from '../scripts/support/Paths.js';
import {openCatalog} from './Catalog.js';
import {packReleaseFile} from './Release.js';
import {reviewReleases} from './Review.js';
import {createRoutes} from './Routes.js';

// A file is not even read unless its kind is lacking, since a maintainer may be halfway through editing it.
async function seed(catalog, folder) {
  const published = await catalog.list();
  const lacking = KIND_NAMES.filter((kind) => !published.some((release) => release.kind === kind));
  if (lacking.length === 0) {
    return [];
  }
  const packed = await Promise.all(lacking.map((kind) => packReleaseFile(inProject(folder, `${kind}.json`))));
  await catalog.publish(await reviewReleases(catalog, packed));
  return packed.map(({kind, version}) => ({kind, version}));
}

/** Publishes, from `seedFolder`, each kind that the database has never held, and listens. */
export async function startServer({port, host, databaseUrl, seedFolder = 'json', now}) {
  const catalog = await openCatalog(databaseUrl, {create: true, now});
  const app = createRoutes(catalog).addHook('onClose', () => catalog.close());
  try {
    const seeded = await seed(catalog, seedFolder);
    return {url: await app.listen({port, host}), catalog, seeded, close: () => app.close()};
  } catch (error) {
    await app.close();
    throw error;
  }
}
