import fc from 'fast-check';
import {searchingBundled} from './Searching.js';
import {BOOK_QUERIES} from './support/BookQueries.js';
import {FAMILY_WORDINGS, fill, isPlainTerm, SIDE, withSlip, WORDINGS} from './support/Wordings.js';

const TERMS = 200;
const MOST_MISSED = TERMS * 0.03;

const {database, search} = searchingBundled();
const drawn = (items, count, seed) =>
  fc.sample(fc.noBias(fc.nat(items.length - 1)), {seed, numRuns: count}).map((index) => items[index]);

let lines;
let terms;

/** Those of the lines that find their own code, each with it. */
async function found(sample) {
  const kept = [];
  for (const line of sample) {
    const {
      results: [row],
      conditions,
    } = await search(line.query);
    kept.push(
      ...(conditions.length === 1 && line.codes.some((code) => row?.code.startsWith(code)) ? [{...line, ...row}] : []),
    );
  }
  return kept;
}

beforeAll(async () => {
  lines = await BOOK_QUERIES.index(database());
  terms = (await found(drawn(lines.filter(isPlainTerm), TERMS + 10, 12))).slice(0, TERMS);
});

/** Each term in one of the wordings, beside another from a different category. */
async function answersTo(wordings, sample = terms) {
  const answers = [];
  for (const [index, wording] of drawn(wordings, sample.length, 4).entries()) {
    const term = sample[index];
    const other = [...sample.slice(index), ...sample].find(({code}) => code[0] !== term.code[0]) ?? term;
    const text = fill(wording, term, other);
    answers.push({text, term, other, answer: await search(text)});
  }
  return answers;
}

const textsOf = (answers) => answers.map(({text}) => text);

const inventsSide = ({text, term, other, answer}) =>
  (answer.results[0]?.longDesc.match(SIDE) ?? []).some(
    (side) => !new RegExp(`\\b(${side}|${side[0]})\\b`, 'i').test(`${text} ${term.longDesc} ${other.longDesc}`),
  );

test.each(Object.entries(WORDINGS))(
  'Index terms worded as %s keep or move their code as they should',
  async (_, {wordings, check}) => {
    const answers = await answersTo(wordings);
    expect(answers).toHaveLength(TERMS);
    expect(textsOf(answers.filter(({answer, term, other}) => !check(answer, term, other))).slice(MOST_MISSED)).toEqual(
      [],
    );
    expect(textsOf(answers.filter(inventsSide))).toEqual([]);
    const isPatients = ({answer}) => answer.conditions.some(({code}) => /^[A-Y]/.test(code ?? ''));
    expect(wordings === FAMILY_WORDINGS ? textsOf(answers.filter(isPatients)) : []).toEqual([]);
  },
);

test('Index terms with a slip in their longest word keep their code', async () => {
  const answers = await answersTo(
    ['#'],
    terms.map((term, index) => ({...term, query: withSlip(term.query, index * 5 + 1)})),
  );
  expect(textsOf(answers.filter(({answer, term}) => answer.results[0]?.code !== term.code)).slice(MOST_MISSED)).toEqual(
    [],
  );
});

const isPlain = ({query}) =>
  /^[a-z]+( [a-z]+){1,4}$/.test(query) && !/sequela|without|trimester|weeks|specified/.test(query);

test.each([
  ['a later visit', ['# f/u', 'f/u #', '#, subsequent encounter', 'recheck #', 'healing #'], 'D'],
  ['what they left', ['sequela of #', 'late effect of #', '#, sequela'], 'S'],
])('injuries worded as %s change only their 7th character', async (_, wordings, character) => {
  const injuries = await found(
    drawn(
      lines.filter((line) => line.codes[0][0] === 'S' && isPlain(line)),
      TERMS,
      5,
    ),
  );
  const answers = await answersTo(wordings, injuries);
  const missed = answers.filter(({answer, term}) => answer.results[0]?.code !== term.code.slice(0, 6) + character);
  expect([answers.length > TERMS * 0.9, textsOf(missed).slice(answers.length * 0.03)]).toEqual([true, []]);
});

test("a pregnancy's weeks give its trimester, and a code of their own", async () => {
  const all = await found(
    drawn(
      lines.filter((line) => /^O[0-4]/.test(line.codes[0]) && isPlain(line)),
      TERMS,
      6,
    ),
  );
  const answers = await answersTo(
    ['# 30 weeks', '# at 30w2d', '#, 30 wks'],
    all.filter(({longDesc}) => longDesc.includes('unspecified trimester')),
  );
  const isRight = ({answer: {results, conditions}, term}) =>
    results[0].longDesc === term.longDesc.replace('unspecified tri', 'third tri') && conditions[1]?.code === 'Z3A30';
  expect([
    answers.length > TERMS / 3,
    textsOf(answers.filter((each) => !isRight(each))).slice(answers.length * 0.03),
  ]).toEqual([true, []]);
});
