import {compareVersions} from '../js/datasets/Version.js';
import {checkPlace, dayEverywhere, manifestOf} from './Schedule.js';
import {openTables} from './Tables.js';

const LISTED = ['id', 'kind', 'version', 'recordCount', 'checksum', 'sizeBytes'];

/** Opens the published releases, which are all the state that the server has. `create` allows a new database. */
export async function openCatalog(databaseUrl, {create = false, now = Date.now} = {}) {
  const {sequelize, Release, Listing} = await openTables(databaseUrl, {create});
  const today = () => dayEverywhere(now());

  async function list(transaction) {
    const rows = await Release.findAll({
      attributes: LISTED,
      include: Listing,
      order: ['id'],
      raw: true,
      nest: true,
      transaction,
    });
    return rows.map(({listing, ...release}) => ({...release, ...listing}));
  }

  // A crowd of requests shares one query.
  let query = null;
  const sharedList = () => (query ??= list().finally(() => (query = null)));

  async function add(release, transaction) {
    const published = await list(transaction);
    checkPlace(release, published, today());
    const sequence = published.filter(({kind}) => kind === release.kind).length + 1;
    const {validFrom, validTo} = release;
    await Release.create({...release, sequence, listing: {validFrom, validTo}}, {include: Listing, transaction});
  }

  return {
    today,
    /** Every release, withdrawn or not, without its body. */
    list: sharedList,
    manifest: async () => manifestOf(await sharedList(), today()),
    /** The release with its body, or null. */
    find: (checksum) => Release.findOne({where: {checksum}, raw: true}),

    /** Stores all of them, or none. It minds only the order of versions: Review.js judges what they hold. */
    publish: (releases) =>
      sequelize.transaction(async (transaction) => {
        for (const release of releases) {
          await add(release, transaction);
        }
      }),

    async withdraw(kind, version) {
      const releases = (await list()).filter((release) => release.kind === kind);
      const release = releases.find((other) => compareVersions(other.version, version) === 0);
      if (!release) {
        const versions = releases.map((other) => other.version).join(', ') || 'none';
        throw new Error(`Version ${version} of the ${kind} was never published. Published: ${versions}`);
      }
      await Listing.update({withdrawnAt: now()}, {where: {releaseId: release.id, withdrawnAt: null}});
    },

    close: () => sequelize.close(),
  };
}
