import {readCodeRows} from '../../codes/CodeRows.js';
import {attentionWording} from '../../controls/wording/AttentionWording.js';
import {byCode, makeRoomBelow, newFavorite, readFavorites} from '../FavoriteQueries.js';
import {joinNotes} from '../NoteText.js';

/**
 * The plan, for `storeBatch`, that swaps the favorite `code` for the codes `chosen`. They take its note, date and
 * place. One that is already saved stays where it is, and gains the note below its own.
 */
export const planReplacement =
  (code, chosen) =>
  async (tx, {time, newId}) => {
    const saved = byCode(await readFavorites(tx, [code, ...chosen]));
    const rows = await readCodeRows(tx, chosen);
    const old = saved.get(code);
    if (!old || rows.size === 0 || rows.size < chosen.length || rows.has(code)) {
      throw new Error(attentionWording.listChanged);
    }

    const renoted = chosen
      .filter((each) => saved.has(each))
      .map((each) => ({favorite: saved.get(each), note: joinNotes(saved.get(each).note, old.note)}));
    const full = renoted.find(({note}) => note === null);
    if (full) {
      throw new Error(attentionWording.noRoom(full.favorite));
    }

    const added = chosen
      .filter((each) => !saved.has(each))
      .map((each, index) => ({
        ...newFavorite(rows.get(each), newId(), time),
        place: old.place - index,
        note: old.note,
        createdAt: old.createdAt,
      }));
    if (added.length > 1) {
      await makeRoomBelow(tx, old.place, added.length - 1);
    }
    return {added, renoted, removed: [old]};
  };
