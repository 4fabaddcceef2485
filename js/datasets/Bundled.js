import {readSetting, writeSetting} from '../storage/Setting.js';
import {replaceTables} from '../storage/Staging.js';
import {readInstalled, replaceKind} from './Install.js';
import {kinds} from './Kinds.js';
import {isNewerVersion} from './Version.js';

const LEXICON_CHECKSUM = 'lexiconChecksum';
const ROWS_PER_STEP = 5000;

/** The lexicon belongs to the app, not to a release of the codes, so any change to it replaces the installed one. */
export const replaceLexicon = (db, checksum, fill) =>
  replaceTables(db, ['lexicon'], {fill, finish: (tx) => writeSetting(tx, LEXICON_CHECKSUM, checksum)});

/** What a database holds, small enough to compile into the app and compare at each launch. */
export async function describeContents(reader, schema = 'main') {
  const installed = Object.values(await readInstalled(reader, schema));
  return {
    datasets: installed.map(({kind, version, recordCount, checksum}) => ({kind, version, recordCount, checksum})),
    lexiconChecksum: await readSetting(reader, LEXICON_CHECKSUM, schema),
  };
}

// A full-text table keeps its index in ordinary tables named after it; copying those saves indexing again.
async function storageSuffixes(db, table) {
  const [{rootpage}] = await db.query('SELECT rootpage FROM bundled.sqlite_master WHERE name = ?', [table]);
  if (rootpage) {
    return [''];
  }
  const shadows = await db.query(
    'SELECT name FROM bundled.sqlite_master WHERE name IN (?, ?, ?, ?, ?)',
    ['content', 'segments', 'segdir', 'docsize', 'stat'].map((part) => `${table}_${part}`),
  );
  return shadows.map(({name}) => name.slice(table.length));
}

const copyFromBundled = (db, tables) => async (staging) => {
  for (const table of tables) {
    for (const suffix of await storageSuffixes(db, table)) {
      const [from, to] = [`bundled.${table}${suffix}`, staging.twinOf(table) + suffix];
      const [{total}] = await db.query(`SELECT COUNT(*) AS total FROM ${from}`);
      for (let offset = 0; offset < total; offset += ROWS_PER_STEP) {
        await staging.run(`INSERT INTO ${to} SELECT * FROM ${from} LIMIT ${ROWS_PER_STEP} OFFSET ${offset}`);
      }
    }
  }
};

function updatesIn(offered, held) {
  const heldVersion = (kind) => held.datasets.find((meta) => meta.kind === kind)?.version;
  return {
    datasets: offered.datasets.filter(({kind, version}) => isNewerVersion(version, heldVersion(kind))),
    lexicon: offered.lexiconChecksum !== held.lexiconChecksum,
  };
}

async function copyUpdates(db, now) {
  const offered = await describeContents(db, 'bundled');
  const updates = updatesIn(offered, await describeContents(db));
  for (const meta of updates.datasets) {
    await replaceKind(db, meta, {fill: copyFromBundled(db, kinds[meta.kind].tables), now});
  }
  if (updates.lexicon) {
    await replaceLexicon(db, offered.lexiconChecksum, copyFromBundled(db, ['lexicon']));
  }
}

/**
 * After an app update, takes each kind that the bundled database holds in a newer version, and no user row.
 * `contents` is that file's describeContents, which spares an ordinary launch from opening it.
 * `withBundledFile(work)` lends a path to it that SQLite can attach.
 */
export async function adoptBundledData(db, {contents, withBundledFile, now}) {
  const expected = updatesIn(contents, await describeContents(db));
  if (expected.datasets.length === 0 && !expected.lexicon) {
    return;
  }
  await withBundledFile(async (path) => {
    await db.query('ATTACH DATABASE ? AS bundled', [path]);
    try {
      await copyUpdates(db, now);
    } finally {
      await db.query('DETACH DATABASE bundled');
    }
  });
}
