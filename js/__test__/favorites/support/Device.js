import crypto from 'node:crypto';
import {selectCodeRows} from '../../../codes/CodeRows.js';
import {dotted} from '../../../codes/CodeText.js';
import {favoritesWording} from '../../../controls/wording/FavoritesWording.js';
import {installDataset} from '../../../datasets/Install.js';
import {readMarks} from '../../../Favorites/ListQueries.js';
import {createShortlist} from '../../../Favorites/Shortlist.js';
import {createChanges} from '../../../storage/Changes.js';
import {migrate} from '../../../storage/Migrate.js';
import {openTestDatabase, scratchFile} from '../../support/TestDatabase.js';
import {createClock} from './Clock.js';
import {datasetOf, FIRST_RELEASE} from './Releases.js';

/** The shortlist on a SQLite file, as the app runs it. While `refusesWrite()` holds, its transactions fail at their end. */
export async function openDevice(file) {
  const clock = createClock(() => device.settled());
  let installs = 0;

  async function launch() {
    const db = await openTestDatabase(file);
    await db.query('PRAGMA journal_mode = MEMORY');
    await migrate(db);
    const transaction = (work) =>
      db.transaction(async (tx) => {
        const result = await work(tx);
        if (device.refusesWrite()) {
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
        return result;
      });
    device.db = db;
    device.changes = createChanges();
    device.shortlist = createShortlist({
      db: {...db, transaction},
      changes: device.changes,
      now: clock.now,
      newId: () => crypto.randomUUID(),
      timers: clock,
      onFailure(failure) {
        device.failures.push(failure);
        device.notice = favoritesWording.failure(failure);
        return () => (device.notice = null);
      },
    });
    device.stop = device.shortlist.start();
    await device.settled();
  }

  const device = {
    clock,
    failures: [],
    notice: null,
    refusesWrite: () => false,

    /** Resolves once everything asked for so far is done. */
    settled: () => device.db.query('SELECT 1'),

    /** Kills the app, which gets no chance to save, and launches it again. */
    async restart() {
      await device.settled();
      clock.clearAll();
      await device.db.close();
      await launch();
    },

    /** Replaces the codes without a word to the shortlist. */
    install: (release) =>
      installDataset(device.db, datasetOf(release, `1.${++installs}`), {checksum: 'any', now: clock.now}),

    async update(release) {
      await device.install(release);
      device.changes.announce('datasets');
      await device.settled();
    },

    /** Opens the code as Code Detail does, and resolves to the row that it passes on. */
    async open(code) {
      await device.shortlist.open(code);
      const [row] = await selectCodeRows(device.db, 'WHERE c.code = ?', [code]);
      return row ?? {code, displayCode: dotted(code)};
    },

    /** Stars the code, with this note, and resolves to its row once it is stored. */
    async save(code, note) {
      const row = await device.open(code);
      if (note) {
        device.shortlist.editNote(row, note);
      } else {
        device.shortlist.toggle(row);
      }
      device.shortlist.saveNote(code);
      await device.settled();
      return row;
    },

    sortBy(sort) {
      device.shortlist.chooseSort(sort);
      return clock.pass(0);
    },

    listed: async (view) => (await device.shortlist.readList({limit: 10000, ...view})).codes,

    /** The mark of each favorite that has one, by code. */
    marks: async () => Object.fromEntries((await readMarks(device.db)).map(({code, mark}) => [code, mark])),

    /** The table's rows, oldest first, once every write has ended. */
    async stored() {
      await device.settled();
      return device.db.query('SELECT * FROM favorite ORDER BY place');
    },
  };

  await launch();
  return device;
}

/** A device that holds only FIRST_RELEASE. */
export async function openSmallDevice(file = scratchFile('app.sqlite')) {
  const device = await openDevice(file);
  await device.update(FIRST_RELEASE);
  return device;
}
