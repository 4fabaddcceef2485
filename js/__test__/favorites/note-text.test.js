import fc from 'fast-check';
import {countCharacters, fitNote} from '../../Favorites/NoteText.js';

const WHOLE = ['a', ' ', '\n', '糖', 'e\u0301', 'कि', '한'.normalize('NFD'), '😀', '👍🏽', '❤️', '1️⃣', '🇺🇸', '🇫🇷'];
const JOINED = ['👩🏽‍⚕️', '👨‍👩‍👧‍👦', '🏳️‍🌈', '🧑🏻‍❤️‍💋‍🧑🏿', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'];

const anyCharacters = (maxLength) => fc.array(fc.constantFrom(...WHOLE, ...JOINED), {maxLength, size: 'max'});
const asReaderSees = (text) => Array.from(new Intl.Segmenter().segment(text), ({segment}) => segment);

test.each([...WHOLE, ...JOINED])('500 of %j fit, and the next is left out whole', (character) => {
  const full = character.repeat(500);
  expect(countCharacters(full)).toBe(500);
  expect(fitNote('', full)).toEqual({text: full, isShortened: false});
  expect(fitNote(full, full + character)).toEqual({text: full, isShortened: true, cursor: full.length});
});

test('a paste into the middle is cut, and what the note said after it is kept', () => {
  const {text} = fitNote('start end', `start ${'x'.repeat(600)}end`);
  expect(text).toBe(`start ${'x'.repeat(491)}end`);
});

test('any paste anywhere leaves whole characters, as many as fit, and says if it was shortened', () => {
  const fits = (note, paste, place) => {
    const at = place % (note.length + 1);
    const edited = [...note.slice(0, at), ...paste, ...note.slice(at)];
    const {text, isShortened} = fitNote(note.join(''), edited.join(''));
    const kept = asReaderSees(text);
    expect([isShortened, kept.length]).toEqual([edited.length > 500, Math.min(500, edited.length)]);
    expect(countCharacters(text)).toBe(kept.length);
    expect(kept.filter((character) => !edited.includes(character))).toEqual([]);
    const foundInOrder = kept.reduce((found, character) => found + Number(character === note[found]), 0);
    expect(foundInOrder).toBe(note.length);
  };
  fc.assert(fc.property(anyCharacters(500), anyCharacters(600), fc.nat(), fits), {seed: 5, numRuns: 200});
});

test('a paste of ten million characters, or of one endless character, is cut to size', () => {
  expect(fitNote('', 'word '.repeat(2e6))).toMatchObject({text: 'word '.repeat(100), isShortened: true});
  const {text, isShortened} = fitNote('', `e${'\u0301'.repeat(1e7)}`);
  expect([text.length, isShortened]).toEqual([8000, true]);
});

test('a paste over any selection loses only its own end, and the cursor is left there', () => {
  // With two letters, a paste often begins or ends as the note does.
  const anyText = (minLength, maxLength) =>
    fc.string({unit: fc.constantFrom('a', '.'), minLength, maxLength, size: 'max'});
  const cutsItsEnd = (note, paste, places) => {
    const [start, end] = places.map((place) => Math.min(place, note.length)).sort((a, b) => a - b);
    const [before, after] = [note.slice(0, start) + paste, note.slice(end)];
    const cursor = 500 - after.length;
    expect(fitNote(note, before + after, {start, end})).toEqual({
      text: before.slice(0, cursor) + after,
      isShortened: true,
      cursor,
    });
  };
  const places = fc.tuple(fc.nat(600), fc.nat(600));
  fc.assert(fc.property(anyText(0, 500), anyText(501, 600), places, cutsItsEnd), {seed: 5, numRuns: 300});
});

test('a selection that the edit cannot have been made at is not believed', () => {
  const dropped = `start ${'x'.repeat(600)}end`;
  expect(fitNote('start end', dropped, {start: 9, end: 9}).text).toBe(`start ${'x'.repeat(491)}end`);
});
