import {MOST_OFFERED, nearestFamily} from '../CodeFamily.js';
import {widestCodesIn} from '../CodeRange.js';
import {distinctRows, readCodeRows} from '../CodeRows.js';
import {listFamily} from './Listings.js';

const CHARACTERS = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const CATEGORY_LENGTH = 3;
const LONGEST_CODE = 7;

const BLOCK_BEFORE = `
  SELECT g.name FROM code c JOIN code_group g ON g.id = c.block_id
  WHERE c.code = (SELECT MAX(code) FROM code WHERE code < ?1) AND c.code > SUBSTR(?1, 1, 1)`;

// A code starts with a letter, has no I, O or hyphen after that, and seldom an L.
const withLookalikesMended = (code) =>
  code.slice(0, 1).replace('1', 'I').replace('0', 'O') +
  code.slice(1).replace(/[IL]/g, '1').replace(/O/g, '0').replace('-', '');

/** The codes that `code` would list, had it I for 1, 0 for O and the like. */
export async function lookalikesOf(reader, code) {
  const mended = withLookalikesMended(code);
  return mended === code ? [] : (await listFamily(reader, mended, MOST_OFFERED)).rows;
}

const withNeighboursSwapped = (code) =>
  [...code.slice(1)].map((next, at) => code.slice(0, at) + next + code[at] + code.slice(at + 2));

// One character mistyped or, after the category, added or left out.
function withOneChanged(code) {
  const changed = [];
  for (let at = 0; at < code.length; at++) {
    const inserted = code.length < LONGEST_CODE ? CHARACTERS.map((missed) => missed + code[at]) : [];
    const replacements = at < CATEGORY_LENGTH ? CHARACTERS : ['', ...CHARACTERS, ...inserted];
    changed.push(...replacements.map((characters) => code.slice(0, at) + characters + code.slice(at + 1)));
  }
  return changed;
}

function sharedLength(one, other) {
  let length = 0;
  while (length < one.length && one[length] === other[length]) {
    length++;
  }
  return length;
}

// Dozens of codes can be one character away, so of those only the ones that go wrong latest are offered.
async function oneSlipFrom(reader, code) {
  const [swaps, changes] = [withNeighboursSwapped(code), withOneChanged(code)];
  const rows = await readCodeRows(reader, [...swaps, ...changes]);
  const [swapped, changed] = [swaps, changes].map((codes) => codes.flatMap((each) => rows.get(each) ?? []));
  const longest = Math.max(...changed.map((row) => sharedLength(row.code, code)));
  const nearest = changed
    .filter((row) => sharedLength(row.code, code) === longest)
    .sort((one, other) => one.position - other.position);
  const likeliestFirst = [...nearest.filter((row) => code.startsWith(row.code)), ...swapped, ...nearest];
  const billable = likeliestFirst.filter((row) => row.billable);
  return distinctRows([...(billable.length > 0 ? billable : nearest), ...swapped]).slice(0, MOST_OFFERED);
}

/** The categories of the block in which `code` would stand, or after which it would. */
export async function blockAround(reader, code) {
  const [block] = await reader.query(BLOCK_BEFORE, [code]);
  return block ? widestCodesIn(reader, {code: block.name.slice(0, 3), lastCode: block.name.slice(-3)}) : [];
}

/** `{offered, offeredAs}` for a code that never existed: the first kind of guess that gives any codes. */
export async function guessesFor(reader, code) {
  const mended = withLookalikesMended(code);
  const guesses = [
    ['slip', () => lookalikesOf(reader, code)],
    ['slip', () => oneSlipFrom(reader, mended)],
    ['family', () => nearestFamily(reader, mended)],
  ];
  for (const [offeredAs, guess] of guesses) {
    const offered = await guess();
    if (offered.length > 0) {
      return {offered, offeredAs};
    }
  }
  return {offered: await blockAround(reader, mended), offeredAs: 'block'};
}
