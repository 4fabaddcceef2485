import {readCodeRows} from './CodeRows.js';

const CHARACTERS = [...'0123456789ABCDEFGH'];
const ONE_SIDE = /\b(?:right|left)(?: (?:non-?)?dominant)?\b/g;
const LATERALITY = /\bbilateral|\bunilateral(?!.*unspecified)/;
// What comes and goes with the side: "of right eye" and ", bilateral"; "of unspecified side".
const SIDE_WORDS = /\b(?:bilateral|unilateral|unspecified|side|of|the|eyes?|ears?|orbits?|limbs?|legs?)\b/g;
const NUMBER_ENDING = /(?:ies|es|is|s|y|e)\b/g;

/** The side that a code names ('' for none, null for two), and the `rest` of its meaning in any order and number. */
function splitSide({longDesc}) {
  const text = longDesc.toLowerCase();
  const [side = '', second] = new Set(text.match(ONE_SIDE) ?? text.match(LATERALITY));
  const words = text.replace(ONE_SIDE, '').replace(SIDE_WORDS, '').replace(NUMBER_ENDING, '').match(/\w+/g);
  return {side: second ? null : side, rest: [...new Set(words)].sort().join()};
}

// Any character can be the one for the side: M17.11, L97.411, S52.501A, E11.3211. Each gives one list of codes.
function codesByPlace({code, longDesc}) {
  const varied = (place, ending) => CHARACTERS.map((character) => code.slice(0, place) + character + ending);
  // Both knees are a level above either: M17.0 and M17.11.
  const above = (place) => (/unilateral/i.test(longDesc) && place > 3 ? varied(place - 1, '') : []);
  return [6, 5, 4, 3]
    .filter((place) => place < code.length)
    .map((place) => [...varied(place, code.slice(place + 1)), ...above(place)]);
}

// The Tabular List's own order of sides varies from code to code.
const rankOf = ({side}) => ['right', 'left', 'unilateral', 'bilateral', ''].indexOf(side.split(' ')[0]);

/**
 * The rows that differ from `row` only in their side, itself among them. Each gains a `side`: 'left', 'bilateral',
 * 'right dominant' and so on, or '' where it is unspecified. None, if the code has no other side.
 */
export async function readSides(reader, row) {
  if (!/right|left|lateral|unspecified/i.test(row.longDesc)) {
    return [];
  }
  const {rest} = splitSide(row);
  const choices = codesByPlace(row);
  const rows = await readCodeRows(reader, choices.flat());
  for (const codes of choices) {
    const alike = codes
      .flatMap((code) => (rows.has(code) ? {...rows.get(code), ...splitSide(rows.get(code))} : []))
      .filter((other) => other.rest === rest && other.side !== null && other.billable === row.billable);
    const sides = alike.filter((one) => alike.every((other) => other === one || other.side !== one.side));
    if (sides.length > 1 && sides.some(({code}) => code === row.code)) {
      return sides.sort((one, other) => rankOf(one) - rankOf(other) || one.position - other.position);
    }
  }
  return [];
}
