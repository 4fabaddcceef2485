import {distinctRows} from '../codes/CodeRows.js';
import {deleteFavorite, insertFavorite, updateNote} from './FavoriteQueries.js';
import {fitNote} from './NoteText.js';
import {createUndoOffer} from './UndoOffer.js';

export const AUTOSAVE_MS = 600;

/**
 * Starring, writing, removing and undoing. A `row` is a CodeRow or a favorite.
 * `show(code)` redraws a code, and `showThenDo(code, work)` does so before and after `work` has had its turn.
 */
export function createEdits({stars, show, showThenDo, now, newId, timers, onFailure}) {
  const offer = createUndoOffer({timers, onExpired: forget});
  // By code: text that is not stored yet, the save that is still owed, deleted favorites, and why a save failed.
  const drafts = new Map();
  const dueSaves = new Map();
  const removed = new Map();
  const failures = new Map();
  // Each star or Undo that is shown, and still on its way to the database.
  const keeping = new Map();

  const favoriteOf = (code) => stars.storedOf(code) ?? removed.get(code) ?? null;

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

  function cancelSave(code) {
    timers.clearTimeout(dueSaves.get(code)?.timer);
    dueSaves.delete(code);
  }

  const saveLater = (row) => dueSaves.has(row.code) || dueSaves.set(row.code, {row});

  // Text typed since `draft` is a newer draft, and stays.
  const dropDraft = (code, draft) => drafts.get(code) === draft && drafts.delete(code);

  // Starring, Undo and saving a note are one write: the code is saved as it last was, with its latest text.
  function keep(row, action, {quietly = false} = {}) {
    const {code} = row;
    const [draft, time] = [drafts.get(code), now()];
    const intent = stars.intend(code, true);
    cancelSave(code);
    offer.withdraw(code);
    keeping.set(intent, row);

    async function store(tx) {
      const fresh = {...row, place: null, id: newId(), note: '', createdAt: time, updatedAt: time};
      await insertFavorite(tx, removed.get(code) ?? fresh);
      if (draft) {
        await updateNote(tx, code, draft.text, time);
      }
    }

    function holdOn(error) {
      failures.set(code, error);
      if (!intent.isOvertaken) {
        saveLater(row);
        if (removed.has(code)) {
          offer.add(row);
        }
      }
    }

    return showThenDo(code, async () => {
      try {
        await intent.write(store);
        removed.delete(code);
        failures.delete(code);
        dropDraft(code, draft);
      } catch (error) {
        if (drafts.has(code) || removed.has(code)) {
          holdOn(error);
        }
        if (!quietly) {
          onFailure({action, row, error});
        }
      }
      keeping.delete(intent);
    });
  }

  function remove(row) {
    const {code} = row;
    saveNote(code);
    failures.delete(code);
    const intent = stars.intend(code, false);
    offer.add(row);

    function stayStarred(error) {
      if (!intent.isOvertaken) {
        offer.withdraw(code);
        if (failures.has(code)) {
          saveLater(row);
        }
      }
      onFailure({action: 'remove', row, error});
    }

    return showThenDo(code, async () => {
      try {
        const favorite = await intent.write((tx) => deleteFavorite(tx, code));
        if (favorite) {
          removed.set(code, favorite);
        }
      } catch (error) {
        // Else the star before this failed too, and there was nothing to delete.
        if (stars.isStored(code)) {
          return stayStarred(error);
        }
      }
      failures.delete(code);
    });
  }

  function forget(code) {
    const draft = drafts.get(code);
    showThenDo(code, () => {
      if (!dueSaves.has(code) && !failures.has(code)) {
        removed.delete(code);
        dropDraft(code, draft);
      }
    });
  }

  function saveNote(code, options) {
    return dueSaves.has(code) && keep(dueSaves.get(code).row, drafts.has(code) ? 'note' : 'undo', options);
  }

  function editNote(row, edited) {
    const {code} = row;
    const fitted = fitNote(noteOf(code), edited);
    cancelSave(code);
    if (fitted.text === '' && !stars.isStarred(code) && !favoriteOf(code) && !offer.has(code)) {
      drafts.delete(code);
      failures.delete(code);
    } else {
      drafts.set(code, {text: fitted.text});
      // After a failure the box says so, and a message at every pause would only cover it.
      const timer = timers.setTimeout(() => saveNote(code, {quietly: failures.has(code)}), AUTOSAVE_MS);
      dueSaves.set(code, {row: favoriteOf(code) ?? row, timer});
      if (!stars.isStarred(code) && !failures.has(code)) {
        saveNote(code);
      }
    }
    show(code);
    return fitted;
  }

  function unsaved() {
    return distinctRows([...keeping.values(), ...[...dueSaves.values()].map(({row}) => row)])
      .filter(({code}) => stars.isStarred(code) || dueSaves.has(code))
      .map((row) => ({row, text: drafts.get(row.code)?.text, favorite: favoriteOf(row.code)}));
  }

  function restore({row, text, favorite}) {
    if (text !== undefined) {
      drafts.set(row.code, {text});
    }
    if (favorite) {
      removed.set(row.code, favorite);
    }
    keep(row, text === undefined ? 'star' : 'note');
  }

  return {
    /** The favorite, also while its removal can be undone; else null. */
    favoriteOf,
    /** Undefined until the code has been opened, and until then it must not be edited. */
    noteOf,
    /** 'none', 'saving', 'saved', 'failed', or 'removed' while Undo can still bring the note back. */
    noteStateOf,
    failureOf: (code) => failures.get(code),
    undoable: offer.rows,

    toggle: (row) => (stars.isStarred(row.code) ? remove(row) : keep(row, 'star')),
    remove: (row) => stars.isStarred(row.code) && remove(row),
    /** Puts back the latest removal. */
    undo: () => offer.rows().length > 0 && keep(offer.rows()[0], 'undo'),
    endUndoOffer: offer.expire,
    /** Returns what `fitNote` made of the text. */
    editNote,
    saveNote,
    /** Stores every waiting note, and tries each failed note or Undo again. */
    saveAll: () => Promise.all([...dueSaves.keys()].map((code) => saveNote(code))),
    /** What would be lost if the app ended now, as plain data for `restore`. */
    unsaved,
    restore: (edits) => edits.forEach(restore),
  };
}
