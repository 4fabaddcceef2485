import {createChanges} from '../storage/Changes.js';
import {deleteFavorite, insertFavorite, rememberDescriptions, updateNote} from './FavoriteQueries.js';
import {countMarks, readSort, readSortedCodes, SORTS, writeSort} from './ListQueries.js';
import {fitNote} from './NoteText.js';
import {createStars} from './Stars.js';
import {createUndoOffer} from './UndoOffer.js';

export const AUTOSAVE_MS = 600;

/** The topic of what belongs to no single code: the count, the sort and the Undo offer. */
export const OVERVIEW = 'overview';

/**
 * The rules of the favorites. Each action shows at once, and is stored in the order that it was taken.
 * A `row` is a CodeRow or a favorite. `onFailure({action, row, error})` hears of whatever could not be done,
 * and `changes` announces 'favorites' when the stored list has gained or lost a code.
 */
export function createShortlist({db, changes, now, newId, timers, onFailure}) {
  const watchers = createChanges();
  const stars = createStars(db);
  const offer = createUndoOffer({timers, onExpired: forget});
  // By code: text that is not stored yet, the save that it waits for, deleted favorites, and why a save failed.
  const drafts = new Map();
  const dueSaves = new Map();
  const removed = new Map();
  const failures = new Map();
  let storedSort = SORTS[0];
  let unstoredChoice = null;
  let lastTurn = Promise.resolve();

  const favoriteOf = (code) => stars.storedOf(code) ?? removed.get(code) ?? null;
  const sortOf = () => unstoredChoice?.sort ?? storedSort;

  function noteOf(code) {
    const isRead = stars.storedOf(code) !== undefined;
    return drafts.get(code)?.text ?? favoriteOf(code)?.note ?? (isRead ? '' : undefined);
  }

  function noteStateOf(code) {
    if (failures.has(code)) {
      return 'failed';
    }
    if (!stars.isStarred(code) && !dueSaves.has(code)) {
      return noteOf(code) ? 'removed' : 'none';
    }
    return drafts.has(code) || !stars.storedOf(code) ? 'saving' : 'saved';
  }

  function show(code) {
    watchers.announce(code);
    watchers.announce(OVERVIEW);
  }

  function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  function showThenDo(code, work) {
    show(code);
    return inTurn(async () => {
      const wasStored = Boolean(stars.storedOf(code));
      await work();
      show(code);
      if (wasStored !== Boolean(stars.storedOf(code)) || removed.has(code)) {
        changes.announce('favorites');
      }
    });
  }

  function cancelSave(code) {
    timers.clearTimeout(dueSaves.get(code)?.timer);
    dueSaves.delete(code);
  }

  const saveLater = (row) => dueSaves.has(row.code) || dueSaves.set(row.code, {row});

  // Starring, Undo and saving a note are one write: the code is saved as it last was, with its latest text.
  function keep(row, action, {quietly = false} = {}) {
    const {code} = row;
    const [draft, time] = [drafts.get(code), now()];
    const promise = stars.promise(code, true);
    cancelSave(code);
    offer.withdraw(code);
    return showThenDo(code, async () => {
      try {
        await promise.write(async (tx) => {
          const fresh = {...row, place: null, id: newId(), note: '', createdAt: time, updatedAt: time};
          await insertFavorite(tx, removed.get(code) ?? fresh);
          if (draft) {
            await updateNote(tx, code, draft.text, time);
          }
        });
        removed.delete(code);
        failures.delete(code);
        dropDraft(code, draft);
      } catch (error) {
        if (drafts.has(code) || removed.has(code)) {
          failures.set(code, error);
        }
        if (failures.has(code) && !promise.isOvertaken) {
          saveLater(row);
        }
        if (removed.has(code) && !promise.isOvertaken) {
          offer.add(row);
        }
        if (!quietly) {
          onFailure({action, row, error});
        }
      }
    });
  }

  function remove(row) {
    const {code} = row;
    saveNote(code);
    const promise = stars.promise(code, false);
    offer.add(row);
    return showThenDo(code, async () => {
      try {
        const favorite = await promise.write((tx) => deleteFavorite(tx, code));
        failures.delete(code);
        if (favorite) {
          removed.set(code, favorite);
        }
      } catch (error) {
        if (!promise.isOvertaken) {
          offer.withdraw(code);
        }
        if (failures.has(code) && !promise.isOvertaken) {
          saveLater(row);
        }
        onFailure({action: 'remove', row, error});
      }
    });
  }

  // Text typed since `draft` is a newer draft, and stays.
  const dropDraft = (code, draft) => drafts.get(code) === draft && drafts.delete(code);

  function forget(code) {
    const draft = drafts.get(code);
    showThenDo(code, () => {
      if (!failures.has(code) && !dueSaves.has(code)) {
        removed.delete(code);
        dropDraft(code, draft);
      }
    });
  }

  function saveNote(code, options) {
    return dueSaves.has(code) ? keep(dueSaves.get(code).row, drafts.has(code) ? 'note' : 'undo', options) : lastTurn;
  }

  function editNote(row, edited) {
    const {code} = row;
    const fitted = fitNote(noteOf(code), edited);
    cancelSave(code);
    if (fitted.text === '' && !stars.isStarred(code) && !favoriteOf(code)) {
      drafts.delete(code);
      failures.delete(code);
    } else {
      drafts.set(code, {text: fitted.text});
      // The box already says that it is not saved; a message at every pause would only cover it.
      const timer = timers.setTimeout(() => saveNote(code, {quietly: failures.has(code)}), AUTOSAVE_MS);
      dueSaves.set(code, {row: favoriteOf(code) ?? row, timer});
      if (!stars.isStarred(code) && !failures.has(code)) {
        saveNote(code);
      }
    }
    show(code);
    return fitted;
  }

  function saveAll() {
    [...dueSaves.keys()].forEach((code) => saveNote(code));
    return lastTurn;
  }

  async function readStored() {
    await stars.reload();
    storedSort = await readSort(db);
    watchers.announceAll();
  }

  function reload() {
    inTurn(readStored).catch((error) => onFailure({action: 'load', error}));
    // Nothing shown depends on it until the next update, and each launch tries again.
    inTurn(() => rememberDescriptions(db)).catch(() => {});
  }

  return {
    /** `topic` is a code, or OVERVIEW. */
    watch: (topic, listener) => watchers.subscribe([topic], listener),
    isStarred: stars.isStarred,
    count: stars.count,
    sort: sortOf,
    undoable: offer.rows,

    /** Reads what the next four need. Until then `noteOf` is undefined, and the note cannot be edited. */
    open: (code) => inTurn(() => stars.load([code])).then(() => show(code)),
    /** The favorite, also while its removal can be undone; else null. */
    favoriteOf,
    noteOf,
    /** 'none', 'saving', 'saved', 'failed', or 'removed' while Undo can still bring the note back. */
    noteStateOf,
    failureOf: (code) => failures.get(code),

    /** Resolves to the first `limit` codes in the chosen order, each of them opened, and to the count of each mark. */
    readList: (limit) =>
      inTurn(async () => {
        if (stars.count() === undefined) {
          await readStored();
        }
        const sort = sortOf();
        const codes = await readSortedCodes(db, sort, limit);
        (await stars.load(codes)).forEach(show);
        return {sort, codes, marks: await countMarks(db)};
      }),

    toggle: (row) => (stars.isStarred(row.code) ? remove(row) : keep(row, 'star')),
    remove: (row) => (stars.isStarred(row.code) ? remove(row) : lastTurn),
    /** Puts back the latest removal. */
    undo: () => (offer.rows().length > 0 ? keep(offer.rows()[0], 'undo') : lastTurn),
    /** Returns what `fitNote` made of the text. */
    editNote,
    saveNote,
    /** Stores every waiting note, and tries each failed note or Undo again. */
    saveAll,
    /** Resolves once everything asked for so far is done. */
    settled: () => lastTurn,

    chooseSort(sort) {
      const choice = {sort};
      unstoredChoice = choice;
      watchers.announce(OVERVIEW);
      return inTurn(async () => {
        await db.transaction((tx) => writeSort(tx, sort));
        storedSort = sort;
        unstoredChoice = unstoredChoice === choice ? null : unstoredChoice;
      }).catch((error) => onFailure({action: 'sort', error}));
    },

    /** Follows the database, through updates and other browser tabs' writes, until the returned function is called. */
    start() {
      reload();
      const unsubscribe = changes.subscribe(['datasets'], reload);
      return () => {
        unsubscribe();
        offer.expire();
        saveAll();
      };
    },
  };
}
