import {createChanges} from '../storage/Changes.js';
import {createQueue} from '../storage/Queue.js';
import {createEdits} from './Edits.js';
import {rememberDescriptions} from './FavoriteQueries.js';
import {countMarks, readSort, readSortedCodes, SORTS, writeSort} from './ListQueries.js';
import {createStars} from './Stars.js';

/** The topic of what belongs to no single code: the count, the sort and the Undo offer. */
export const OVERVIEW = 'overview';

/**
 * The favorites, for screens and tests alike. Each action shows at once, and is stored in the order that it was taken.
 * `onFailure({action, row, error})` hears of whatever could not be done, and `changes` announces 'favorites' when
 * the stored list has gained or lost a code.
 */
export function createShortlist({db, changes, now, newId, timers, onFailure}) {
  // The database's own queue orders statements. This one also orders what is remembered of their outcomes.
  const inTurn = createQueue();
  const watchers = createChanges();
  const stars = createStars(db);
  const {endUndoOffer, ...edits} = createEdits({stars, show, showThenDo, now, newId, timers, onFailure});
  let storedSort = SORTS[0];
  let unstoredChoice = null;
  let markCounts = null;

  const chosenSort = () => unstoredChoice?.sort ?? storedSort;

  function show(code) {
    watchers.announce(code);
    watchers.announce(OVERVIEW);
  }

  function showThenDo(code, work) {
    show(code);
    return inTurn(async () => {
      const wasStored = stars.isStored(code);
      await work();
      show(code);
      if (wasStored !== stars.isStored(code)) {
        markCounts = null;
        changes.announce('favorites');
      }
    });
  }

  async function readStored() {
    markCounts = null;
    await stars.reload();
    storedSort = await readSort(db);
    watchers.announceAll();
  }

  async function storeChoice(choice) {
    try {
      await db.transaction((tx) => writeSort(tx, choice.sort));
      storedSort = choice.sort;
      unstoredChoice = unstoredChoice === choice ? null : unstoredChoice;
    } catch (error) {
      onFailure({action: 'sort', error});
    }
  }

  function reload() {
    inTurn(readStored).catch((error) => onFailure({action: 'load', error}));
    // Nothing shown depends on it until the next update, and each launch tries again.
    inTurn(() => rememberDescriptions(db)).catch(() => {});
  }

  return {
    ...edits,
    isStarred: stars.isStarred,
    count: stars.count,
    sort: chosenSort,

    /** `topic` is a code, or OVERVIEW. */
    watch: (topic, listener) => watchers.subscribe([topic], listener),

    /** Reads the code's favorite and note. */
    open: (code) => inTurn(async () => (await stars.load([code])).forEach(show)),

    /** Resolves to the chosen `sort` and the first `limit` of its `codes`, each of them opened. */
    readList: (limit) =>
      inTurn(async () => {
        if (stars.count() === undefined) {
          await readStored();
        }
        const sort = chosenSort();
        const codes = await readSortedCodes(db, sort, limit);
        (await stars.load(codes)).forEach(watchers.announce);
        return {sort, codes};
      }),

    /** Resolves to how many favorites have each mark. It looks up every one, so the rows do not wait for it. */
    readMarks: () => inTurn(async () => (markCounts ??= await countMarks(db))),

    chooseSort(sort) {
      const choice = {sort};
      unstoredChoice = choice;
      watchers.announce(OVERVIEW);
      // The list reads its new order first, and does not wait for the disk.
      timers.setTimeout(() => inTurn(() => storeChoice(choice)), 0);
    },

    /** Resolves once everything asked for so far is done. */
    settled: () => inTurn(() => {}),

    /** Follows the database, through updates and other browser tabs' writes, until the returned function is called. */
    start() {
      reload();
      const unsubscribe = changes.subscribe(['datasets'], reload);
      return () => {
        unsubscribe();
        edits.saveAll();
        endUndoOffer();
      };
    },
  };
}
