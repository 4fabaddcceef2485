export const NOTE_LIMIT = 500;

// One character as a reader sees it, since Hermes has no Intl.Segmenter: a flag, a Korean syllable in parts, or a
// code point with its accents, skin tone and joined pictures. The longest emoji has fewer than 15 of those.
const CHARACTER =
  /\r\n|(?:\p{Regional_Indicator}{2}|[\u1100-\u115f][\u1160-\u11ff]{1,2}|[^])(?:\u200d\p{Extended_Pictographic}?|\p{Mark}|\p{Emoji_Modifier}|[\u200c\u{e0020}-\u{e007f}]){0,15}/gu;

// SQLite's drivers end text at a NUL, and half of a surrogate pair has no UTF-8.
const storable = (text) =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) => (found.length === 2 ? found : '\ufffd'));

/** Reads no further than the first `most` characters, however long the text. */
function charactersOf(text, most = Infinity) {
  const characters = [];
  for (const [character] of text.matchAll(CHARACTER)) {
    if (characters.length >= most) {
      break;
    }
    characters.push(character);
  }
  return characters;
}

export const countCharacters = (text) => charactersOf(text).length;

// The least run of a note's `characters`, from `first` up to `last`, that `edited` can have replaced.
function replacedRun(characters, edited) {
  let [first, start] = [0, 0];
  while (first < characters.length && edited.startsWith(characters[first], start)) {
    start += characters[first++].length;
  }
  let [last, end] = [characters.length, edited.length];
  while (last > first && edited.endsWith(characters[last - 1], end)) {
    end -= characters[--last].length;
  }
  return {first, last};
}

// The characters that follow the edit. Comparing the texts cannot tell them from a paste that ends as the note did,
// and the selection can. But a selection is stale after a drop, so an insertion elsewhere overrules it.
function charactersAfterEdit(note, edited, selection) {
  const characters = charactersOf(note);
  const {first, last} = replacedRun(characters, edited);
  const isAtSelection =
    selection &&
    selection.end <= note.length &&
    edited.endsWith(note.slice(selection.end)) &&
    (first < last || edited.startsWith(note.slice(0, selection.start)));
  return isAtSelection ? charactersOf(note.slice(selection.end)) : characters.slice(last);
}

/**
 * What `note` becomes when it is changed to `edited`: {text, isShortened}. `selection`, if known, is the {start, end}
 * from before the change. Past the limit it is the added text's end that is cut, never what the note said after it,
 * and `cursor` is the place of the cut.
 */
export function fitNote(note, edited, selection) {
  if (edited.length <= NOTE_LIMIT || charactersOf(edited, NOTE_LIMIT + 1).length <= NOTE_LIMIT) {
    return {text: storable(edited), isShortened: false};
  }
  const after = charactersAfterEdit(note, edited, selection);
  const before = charactersOf(edited, NOTE_LIMIT - after.length).join('');
  return {text: storable(before + after.join('')), isShortened: true, cursor: before.length};
}

const asLines = (text) => `\n${text.trim().replace(/\r\n?/g, '\n')}\n`;
const holds = (note, other) => other.trim() === '' || asLines(note).includes(asLines(other));

/** One note that says all that both do, or null if that would not fit. */
export function joinNotes(note, added) {
  if (holds(note, added)) {
    return note;
  }
  const {text, isShortened} = fitNote('', holds(added, note) ? added : `${note}\n${added}`);
  return isShortened ? null : text;
}
