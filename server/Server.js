import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {inProject} from '../scripts/support/Paths.js';
import {openCatalog} from './Catalog.js';
import {packReleaseFile} from './Release.js';
import {createRoutes} from './Routes.js';

const BUNDLED_FILES = KIND_NAMES.map((kind) => inProject('json', `${kind}.json`));

/** Publishes each of `files` that is newer than what the database holds, and listens. */
export async function startServer({port, host, databaseUrl, files = BUNDLED_FILES}) {
  const catalog = await openCatalog(databaseUrl);
  const app = createRoutes(catalog).addHook('onClose', () => catalog.close());
  try {
    await catalog.publishThoseNewer(await Promise.all(files.map(packReleaseFile)));
    return {url: await app.listen({port, host}), catalog, close: () => app.close()};
  } catch (error) {
    await app.close();
    throw error;
  }
}
