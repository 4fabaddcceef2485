import {applyBatch, undoBatch} from './Batch.js';
import {createEdits} from './Edits.js';
import {acceptTitle} from './FavoriteQueries.js';
import {createListing} from './list/Listing.js';
import {readChapterStarts, readSort, readWholeList, SORTS, writeSort} from './ListQueries.js';
import {createStoredFavorites} from './StoredFavorites.js';
import {createUndoOffer} from './UndoOffer.js';

/** Whoever reads the stored list follows these. */
export const LIST_TOPICS = ['favorites', 'datasets'];
const SHOWN_TOPIC = 'favoritesShown';

/**
 * The favorites, for screens and tests alike. Each action shows at once, and is stored in the order that it was taken.
 * `onFailure({action, row, error})` hears of whatever could not be done. The function that it returns is called if
 * that is done after all.
 */
export function createShortlist({db, changes, now, newId, timers, onFailure}) {
  let complaint = null;
  let storedSort = SORTS[0];
  let unstoredChoice = null;

  const subjectOf = ({action, row}) => row?.code ?? action;
  const tell = {
    shown: () => changes.announce(SHOWN_TOPIC),
    failed: (step) => (complaint = {subject: subjectOf(step), withdraw: onFailure(step)}),
    done: (step) => complaint?.subject === subjectOf(step) && complaint.withdraw(),
    stored(step) {
      tell.done(step);
      changes.announce('favorites');
    },
  };

  const stored = createStoredFavorites(db);
  const offer = createUndoOffer({timers, onExpired});
  const {dropSettled, anyFailure, ...edits} = createEdits({stored, offer, tell, now, newId, timers});
  const listing = createListing(db, (code) => {
    const favorite = edits.favoriteOf(code);
    return favorite && {longDesc: favorite.longDesc, note: edits.noteOf(code)};
  });

  const chosenSort = () => unstoredChoice?.sort ?? storedSort;
  const open = async (codes) => (await stored.open(codes)) && tell.shown();

  function onExpired() {
    dropSettled();
    tell.shown();
  }

  async function attempt(step, work) {
    try {
      await work();
      tell.done(step);
      return true;
    } catch (error) {
      tell.failed({...step, error});
      return false;
    } finally {
      tell.shown();
    }
  }

  const reload = () =>
    attempt({action: 'load'}, async () => {
      listing.forget();
      [storedSort] = await Promise.all([readSort(db), stored.reload()]);
    });

  const storeChoice = (choice) =>
    attempt({action: 'sort'}, async () => {
      await db.transaction((tx) => writeSort(tx, choice.sort));
      storedSort = choice.sort;
      unstoredChoice = unstoredChoice === choice ? null : unstoredChoice;
    });

  // A batch works on stored notes, so it goes after those that are waiting, and fails if one of them does.
  async function writeBatch(work) {
    edits.saveAll();
    const result = await stored.write((tx) => (anyFailure() ? Promise.reject(anyFailure()) : work(tx)));
    listing.forget();
    changes.announce('favorites');
    return result;
  }

  async function takeBack(step) {
    offer.withdraw(step);
    tell.shown();
    await attempt({action: 'undoBatch'}, async () => {
      const isUndone = await writeBatch((tx) => undoBatch(tx, step.batch)).catch((error) => {
        offer.add(step);
        throw error;
      });
      if (!isUndone) {
        tell.failed({action: 'undoEdited'});
      }
    });
  }

  return {
    ...edits,
    sort: chosenSort,

    /** Calls `listener` whenever anything that the shortlist shows may have changed. */
    watch: (listener) => changes.subscribe([SHOWN_TOPIC], listener),

    /** Reads the code's favorite and note. */
    open: (code) => open([code]),

    /** Resolves to what Listing's `find` does, with each code opened and, if they are by code, their `chapters`. */
    async readList({sort = chosenSort(), ...view}) {
      const {codes, found} = await listing.find({sort, ...view});
      await open(codes);
      return {codes, found, chapters: await readChapterStarts(db, sort === 'code' ? codes : [])};
    },
    prepareFilter: listing.prepare,

    /** Resolves to what `readWholeList` does, but with notes as typed, so that sharing rescues them from a full disk. */
    readWhole: async () => (await readWholeList(db)).map((row) => ({...row, note: edits.noteOf(row.code) ?? row.note})),

    chooseSort(sort) {
      const choice = {sort};
      unstoredChoice = choice;
      tell.shown();
      // The list reads its new order first, and does not wait for the disk.
      timers.setTimeout(() => storeChoice(choice), 0);
    },

    acceptTitle: (row) =>
      attempt({action: 'title', row}, async () => {
        await stored.write((tx) => acceptTitle(tx, row), row.code);
        changes.announce('favorites');
      }),

    /**
     * Stores the batch that `plan(tx, {time, newId})` resolves to, in one transaction, and offers Undo for it.
     * `action` is 'replace' or 'import'. Resolves to whether it was stored.
     */
    storeBatch: (action, plan) =>
      attempt({action}, async () => {
        // Replace renumbers the places to which earlier steps would return.
        offer.expire();
        const time = now();
        const batch = await writeBatch(async (tx) => {
          const planned = await plan(tx, {time, newId});
          await applyBatch(tx, planned, time);
          return planned;
        });
        const step = {action, batch, undo: () => takeBack(step)};
        offer.add(step);
      }),

    /** UndoOffer's steps: a removal has its `row` and `hasNote`, and the others their `batch`. */
    undoable: offer.steps,
    /** Takes back the latest step. */
    undo: () => offer.steps()[0]?.undo(),

    /** Follows the database, through updates and other browser tabs' writes, until the returned function is called. */
    start() {
      reload();
      const unsubscribe = changes.subscribe(['datasets'], reload);
      return () => {
        unsubscribe();
        edits.saveAll();
        offer.expire();
      };
    },
  };
}
