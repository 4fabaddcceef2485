import fs from 'node:fs';
import path from 'node:path';
import {DataTypes, Sequelize, Transaction} from 'sequelize';
import {unpackRelease} from './Release.js';

// The rows that one command wrote are no further apart than this.
const ONE_COMMAND_MS = 5000;

const required = (type, options) => ({type, allowNull: false, ...options});

function defineTables(sequelize) {
  const Release = sequelize.define(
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
  // When a release is offered. As further columns of its row, these could be reached only by reading past the body.
  const Listing = sequelize.define(
    'listing',
    {
      releaseId: {type: DataTypes.INTEGER, primaryKey: true},
      validFrom: DataTypes.DATEONLY,
      validTo: DataTypes.DATEONLY,
      withdrawnAt: DataTypes.DATE,
    },
    {underscored: true, timestamps: false},
  );
  Release.hasOne(Listing, {foreignKey: 'releaseId'});
  return {Release, Listing};
}

/** Server 1.0.0 stored no dates. A code set's are in its body, and content goes with the code set last published. */
async function listUnlisted({Release, Listing}) {
  const releases = await Release.findAll({attributes: ['id', 'kind', 'createdAt'], include: Listing, order: ['id']});
  const codeSets = releases.filter(({kind}) => kind === 'codes');

  async function datesOf({id, kind, createdAt}) {
    if (kind === 'codes') {
      return unpackRelease(await Release.findByPk(id));
    }
    return {validFrom: codeSets.findLast((codes) => codes.createdAt - createdAt < ONE_COMMAND_MS)?.listing.validFrom};
  }

  for (const release of [...codeSets, ...releases]) {
    if (!release.listing) {
      const {validFrom, validTo} = await datesOf(release);
      [release.listing] = await Listing.bulkCreate([{releaseId: release.id, validFrom, validTo}], {
        ignoreDuplicates: true,
      });
    }
  }
}

const noDatabase = (place) =>
  new Error(`No server's database is at ${place}. Check DATABASE_URL, or start the server once to create it`);

/** Resolves to {sequelize, Release, Listing}. Only with `create` is a database made where none is. */
export async function openTables(databaseUrl, {create}) {
  // Sequelize's own reading of the address would turn a space in the path into %20.
  const [, storage] = databaseUrl.match(/^sqlite:(?:\/\/)?(.+)/) ?? [];
  // Another kind of address can hold a password.
  const place = storage ? path.resolve(storage) : 'that address';
  if (!create && storage && !fs.existsSync(storage)) {
    throw noDatabase(place);
  }
  const options = {logging: false, transactionType: Transaction.TYPES.IMMEDIATE};
  const sequelize = storage
    ? new Sequelize({...options, dialect: 'sqlite', storage})
    : new Sequelize(databaseUrl, options);
  const tables = defineTables(sequelize);
  const isServers = await sequelize
    .getQueryInterface()
    .tableExists(tables.Release.tableName)
    .catch((error) => {
      throw new Error(`The database at ${place} cannot be opened. Check DATABASE_URL: ${error.message}`);
    });
  if (!create && !isServers) {
    await sequelize.close();
    throw noDatabase(place);
  }
  await sequelize.sync();
  await listUnlisted(tables);
  return {sequelize, ...tables};
}
