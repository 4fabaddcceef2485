import {DataTypes, Sequelize, Transaction} from 'sequelize';
import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {compareVersions} from '../js/datasets/Version.js';

const required = (type, options) => ({type, allowNull: false, ...options});

const defineRelease = (sequelize) =>
  sequelize.define(
    'release',
    {
      // Of two publishers who both saw the same latest release, only one can take the next number.
      kind: required(DataTypes.STRING, {unique: 'place'}),
      sequence: required(DataTypes.INTEGER, {unique: 'place'}),
      version: required(DataTypes.STRING),
      recordCount: required(DataTypes.INTEGER),
      checksum: required(DataTypes.STRING, {unique: true}),
      sizeBytes: required(DataTypes.INTEGER),
      bodyBytes: required(DataTypes.INTEGER),
      compressed: required(DataTypes.BLOB('long')),
    },
    {underscored: true, updatedAt: false},
  );

function connect(databaseUrl) {
  const options = {logging: false, transactionType: Transaction.TYPES.IMMEDIATE};
  // Sequelize's own reading of the address would turn a space in the path into %20.
  const [, storage] = databaseUrl.match(/^sqlite:(?:\/\/)?(.+)/) ?? [];
  return storage ? new Sequelize({...options, dialect: 'sqlite', storage}) : new Sequelize(databaseUrl, options);
}

/** Opens the published releases, which are all the state that the server has. */
export async function openCatalog(databaseUrl) {
  const sequelize = connect(databaseUrl);
  const Release = defineRelease(sequelize);
  await sequelize.sync();

  const latestOf = (kind, transaction) =>
    Release.findOne({
      attributes: ['kind', 'sequence', 'version', 'recordCount', 'checksum', 'sizeBytes'],
      where: {kind},
      order: [['sequence', 'DESC']],
      raw: true,
      transaction,
    });

  const addAll = (releases, onNotNewer) =>
    sequelize.transaction(async (transaction) => {
      for (const release of releases) {
        const latest = await latestOf(release.kind, transaction);
        if (!latest || compareVersions(release.version, latest.version) > 0) {
          await Release.create({...release, sequence: (latest?.sequence ?? 0) + 1}, {transaction});
        } else {
          onNotNewer(release, latest);
        }
      }
    });

  return {
    /** The newest release of each kind, without its body. */
    latest: async () => (await Promise.all(KIND_NAMES.map((kind) => latestOf(kind)))).filter(Boolean),
    /** The whole release, or null. */
    find: (checksum) => Release.findOne({where: {checksum}, raw: true}),
    /** Publishes all of them, or none. */
    publish: (releases) =>
      addAll(releases, ({kind, version}, latest) => {
        throw new Error(`Version ${version} of the ${kind} is not newer than the published ${latest.version}`);
      }),
    publishThoseNewer: (releases) => addAll(releases, () => {}),
    close: () => sequelize.close(),
  };
}
