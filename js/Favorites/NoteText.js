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

// The characters that follow the place where `note` was edited.
function untouchedEnd(note, edited) {
  const characters = charactersOf(note);
  let [first, start] = [0, 0];
  while (first < characters.length && edited.startsWith(characters[first], start)) {
    start += characters[first++].length;
  }
  let [last, end] = [characters.length, edited.length];
  while (last > first && edited.endsWith(characters[last - 1], end)) {
    end -= characters[--last].length;
  }
  return characters.slice(last);
}

/**
 * What `note` becomes when it is changed to `edited`: {text, isShortened}.
 * Past the limit it is the added text that is cut, never what the note already said after it.
 */
export function fitNote(note, edited) {
  if (charactersOf(edited, NOTE_LIMIT + 1).length <= NOTE_LIMIT) {
    return {text: storable(edited), isShortened: false};
  }
  const end = untouchedEnd(note, edited);
  return {text: storable([...charactersOf(edited, NOTE_LIMIT - end.length), ...end].join('')), isShortened: true};
}
