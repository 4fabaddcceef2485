import {deleteFavorite, insertFavorite, newFavorite, updateNote} from './FavoriteQueries.js';
import {fitNote} from './NoteText.js';

export const AUTOSAVE_MS = 600;

/**
 * Starring, writing and removing, laid over what is `stored`. A `row` is a CodeRow or a favorite.
 * A code has one record for as long as anything about it is unsaved or can be undone:
 *   row      what to save, if there is no favorite to bring back
 *   text     the note as typed
 *   timer    the save that waits for a pause in typing
 *   write    {isStarred}, the latest write that is on its way to the database
 *   removed  the deleted favorite, which starring or Undo brings back
 *   error    why the text or the removed favorite could not be stored
 */
export function createEdits({stored, offer, tell, now, newId, timers}) {
  const records = new Map();

  const recordOf = (code) => records.get(code) ?? {};
  const isStarred = (code) => recordOf(code).write?.isStarred ?? stored.has(code);
  const favoriteOf = (code) => stored.favoriteOf(code) ?? recordOf(code).removed ?? null;
  const noteOf = (code) => recordOf(code).text ?? favoriteOf(code)?.note ?? (stored.isOpened(code) ? '' : undefined);
  const hasNote = (code) => Boolean(noteOf(code) ?? stored.hasUnreadNote(code));
  const isDue = ({timer, error, write}) => Boolean(timer || (error && !write));

  function noteStateOf(code) {
    const {error, text} = recordOf(code);
    if (error) {
      return 'failed';
    }
    if (!isStarred(code)) {
      return noteOf(code) ? 'removed' : 'none';
    }
    return text === undefined && stored.favoriteOf(code) ? 'saved' : 'saving';
  }

  // The code's record, as the latest touched and with no save waiting: whoever takes it decides when the next one is.
  function take(row) {
    const record = records.get(row.code) ?? {row: favoriteOf(row.code) ?? row};
    records.delete(row.code);
    records.set(row.code, record);
    timers.clearTimeout(record.timer);
    record.timer = undefined;
    return record;
  }

  function dropSettled() {
    records.forEach(({timer, write, error}, code) => {
      if (!timer && !write && !error && !offer.removalOf(code)) {
        records.delete(code);
      }
    });
  }

  const offerUndo = (row) =>
    offer.add({action: 'remove', code: row.code, row, hasNote: hasNote(row.code), undo: () => store(row, 'undo')});

  // Starring, Undo and saving a note are one write: the code is saved as it last was, with its latest text.
  function keeping(record) {
    const {row, text} = record;
    const time = now();
    return async (tx) => {
      await insertFavorite(tx, record.removed ?? newFavorite(row, newId(), time));
      if (text !== undefined) {
        await updateNote(tx, row.code, text, time);
      }
    };
  }

  // The star goes back to what is stored, and whatever that would lose stays. Returns whether the user must be told.
  function fallBack(record, error) {
    const {row, text, removed, write} = record;
    const isStored = stored.has(row.code);
    if (!write.isStarred && !isStored) {
      return false;
    }
    offer.withdraw(offer.removalOf(row.code));
    record.error = text !== undefined || removed ? error : undefined;
    if (removed) {
      offerUndo(row);
    }
    return Boolean(record.error) || write.isStarred !== isStored;
  }

  async function store(row, action, {quietly = false} = {}) {
    const {code} = row;
    const record = take(row);
    const write = {isStarred: action !== 'remove'};
    record.write = write;
    offer.withdraw(offer.removalOf(code));
    if (!write.isStarred) {
      record.error = undefined;
      offerUndo(row);
    }
    tell.shown();

    const work = write.isStarred ? keeping(record) : async (tx) => (await deleteFavorite(tx, code)) ?? record.removed;
    try {
      record.removed = await stored.write(work, code);
      record.error = undefined;
      tell.stored({row});
    } catch (error) {
      // A later write carries all that this one did, so only the latest can fail.
      if (record.write === write && fallBack(record, error) && !quietly) {
        tell.failed({action, row, error});
      }
    }
    if (record.write === write) {
      record.write = undefined;
      dropSettled();
    }
    tell.shown();
  }

  function saveNote(code, options) {
    const record = recordOf(code);
    return isDue(record) && store(record.row, record.text === undefined ? 'undo' : 'note', options);
  }

  function editNote(row, edited, selection) {
    const {code} = row;
    const fitted = fitNote(noteOf(code), edited, selection);
    const record = take(row);
    record.text = fitted.text;
    if (fitted.text === '' && !isStarred(code) && !favoriteOf(code) && !offer.removalOf(code)) {
      records.delete(code);
    } else if (!isStarred(code) && !record.error) {
      store(row, 'note');
    } else {
      // After a failure the box says so, and a message at every pause would only cover it.
      record.timer = timers.setTimeout(() => saveNote(code, {quietly: Boolean(record.error)}), AUTOSAVE_MS);
    }
    tell.shown();
    return fitted;
  }

  function count() {
    let total = stored.count();
    if (total !== undefined) {
      records.forEach((_, code) => (total += Number(isStarred(code)) - Number(stored.has(code))));
    }
    return total;
  }

  function restore({row, text, favorite}) {
    Object.assign(take(row), text !== undefined && {text}, favorite && {removed: favorite});
    store(row, text === undefined ? 'star' : 'note');
  }

  return {
    isStarred,
    /** Undefined until the codes have been read. */
    count,
    /** The favorite, also while its removal can be undone; else null. */
    favoriteOf,
    /** Undefined until the code has been opened, and until then it must not be edited. */
    noteOf,
    hasNote,
    /** 'none', 'saving', 'saved', 'failed', or 'removed' while Undo can still bring the note back. */
    noteStateOf,
    failureOf: (code) => recordOf(code).error,
    anyFailure: () => [...records.values()].find(({error}) => error)?.error,

    toggle: (row) => store(row, isStarred(row.code) ? 'remove' : 'star'),
    remove: (row) => isStarred(row.code) && store(row, 'remove'),
    /** Takes and returns what `fitNote` does. */
    editNote,
    saveNote,
    /** Stores every waiting note, and tries each failed note or Undo again. */
    saveAll: () => Promise.all([...records.keys()].map((code) => saveNote(code))),
    dropSettled,
    /** What would be lost if the app ended now, as plain data for `restore`. */
    unsaved: () =>
      [...records.values()]
        .filter((record) => isDue(record) || record.write?.isStarred)
        .map(({row, text}) => ({row, text, favorite: favoriteOf(row.code)})),
    restore: (edits) => edits.forEach(restore),
  };
}
