import fc from 'fast-check';
import {kindOf} from '../../codes/search/text/WordKinds.js';
import {readAllCodes} from './OwnCode.js';
import {searchingBundled} from './Searching.js';

const {database, search} = searchingBundled();

// The wordings of a row exclude each other.
const QUALIFIERS = [
  ['left', 'right'],
  ['acute', 'chronic'],
  ['type 1', 'type 2'],
  ['stage 2', 'stage 3'],
  ['with foreign body', 'without foreign body'],
  ['with obstruction', 'without obstruction'],
  ['with bleeding', 'without bleeding'],
  ['initial encounter', 'subsequent encounter', 'sequela'],
  ['personal history', 'family history'],
];

const anyOf = (wordings) => new RegExp(`\\b(${wordings.join('|')})\\b`, 'i');

// Words in parentheses may be absent, "with or without" takes both, and "without acute" is not acute.
const stated = (title) => title.replace(/\(.*?\)|with or without|without acute/g, '');

let titles;

beforeAll(async () => {
  titles = (await readAllCodes(database())).map(({longDesc}) => longDesc);
});

/** The title with `typed` for its qualifier, and only the `kept` ones of its other words. */
function queryFrom(title, {wordings, typed, kept}) {
  const [before, , after] = title.split(anyOf(wordings));
  const some = (text) =>
    (text.match(/[a-z]{5,}/gi) ?? []).filter((word, index) => kindOf(word) !== 'negation' && kept[index % kept.length]);
  return [...some(before), `${typed},`, ...some(after)].join(' ');
}

test.each(QUALIFIERS.map((wordings) => [wordings]))(
  'a code that contradicts one of %j never outranks one that agrees or is silent',
  async (wordings) => {
    const pattern = anyOf(wordings);
    const qualified = titles.filter((title) => pattern.test(title));
    const cases = fc.record({
      place: fc.noBias(fc.nat(qualified.length - 1)),
      typed: fc.constantFrom(...wordings),
      kept: fc.array(fc.constantFrom(true, true, false), {minLength: 5, maxLength: 5}),
    });
    await fc.assert(
      fc.asyncProperty(cases, async ({place, typed, kept}) => {
        const text = queryFrom(qualified[place], {wordings, typed, kept});
        const {results, conditions} = await search(text);
        fc.pre(conditions.length === 1);
        const contradicts = ({longDesc, via}) =>
          pattern.test(stated(longDesc)) &&
          !anyOf([typed]).test(longDesc) &&
          !via.text?.includes(typed.replace('type', ''));
        const outranking = results.filter((row, index) => contradicts(row) && !results.slice(index).every(contradicts));
        expect([text, outranking.map(({longDesc}) => longDesc)]).toEqual([text, []]);
      }),
      {seed: 4, numRuns: 100, endOnFailure: true},
    );
  },
);
