import lexicon from '../../../json/lexicon.json';
import abbreviations from '../../../json/search/abbreviations.json';
import circumstances from '../../../json/search/circumstances.json';
import drugs from '../../../json/search/drugs.json';
import {readCodeRows} from '../../codes/CodeRows.js';
import {wordsIn} from '../../codes/search/expand/Meanings.js';
import {readVocabulary} from '../../codes/search/expand/Vocabulary.js';
import {standardWords} from '../../codes/search/text/Words.js';
import {createTextFilter} from '../../codes/search/TextFilter.js';
import {searchingBundled} from './Searching.js';
import mostPrescribed from './support/most-prescribed.json';

const {database, search} = searchingBundled();

const entriesOf = ({groups}) => Object.values(groups).flatMap(Object.entries);
const readingsOf = (list) => [
  ...new Set(entriesOf(list).flatMap(([, readings]) => readings.replaceAll('~', '').split('|'))),
];

test('each reading of the lexicon matches something in the release, with no word left out', async () => {
  const readings = readingsOf(lexicon);
  const vocabulary = await database().read(readVocabulary);
  const dead = readings.filter((reading) => !wordsIn(reading).every(({stem}) => vocabulary.get(stem)?.uses > 0));
  for (const reading of readings.filter(
    (each) => wordsIn(each).filter(({kind, isNegated}) => kind === 'content' && !isNegated).length > 1,
  )) {
    const {results} = await search(reading);
    dead.push(...(results.some(({score}) => score.omitted < 1) ? [] : [reading]));
  }
  expect(dead).toEqual([]);
});

test("the lexicon's phrases are written in the form in which they are looked up", () => {
  const phrases = entriesOf(lexicon).flatMap(([each]) => each.split('|'));
  expect(phrases.filter((phrase) => standardWords(phrase).join(' ') !== phrase)).toEqual([]);
});

test('the lists map words to words, never to codes', () => {
  expect(
    [...readingsOf(lexicon), ...readingsOf(abbreviations)].filter((reading) => /\b[a-z]\d\d\.\d|^\W*$/i.test(reading)),
  ).toEqual([]);
});

test('each class of a circumstance is a code of the release', async () => {
  const codes = Object.values(circumstances.classes).flatMap(Object.keys);
  const rows = await readCodeRows(database(), codes);
  expect(codes.filter((code) => !rows.has(code))).toEqual([]);
});

test.each([
  ['classes', 'adverse effect of', /^T(3[6-9]|4|5)/],
  ['longTermUse', 'taking', /^Z79(?!899)/],
])('each of the drug %s is in the release', async (list, wording, expected) => {
  const lost = [];
  for (const [key, names] of Object.entries(drugs[list])) {
    const [first] = (await search(`${wording} ${names.split('|').pop()}`)).results;
    lost.push(
      ...(expected.test(first?.code) && first.score.omitted < 0.5 && !first.code.startsWith('T5090') ? [] : [key]),
    );
  }
  expect(lost).toEqual([]);
});

test('each of the 300 most prescribed drugs has its adverse effect', async () => {
  const wrong = [];
  for (const [drug, code] of Object.entries(mostPrescribed)) {
    const [first] = (await search(`${drug} side effect`)).results;
    wrong.push(...(first?.code.startsWith(code) ? [] : [[drug, code, first?.code]]));
  }
  expect([Object.keys(mostPrescribed).length, wrong]).toEqual([300, []]);
});

test.each([
  ['ckd', 'Chronic kidney disease, stage 4', true],
  ['DIAB renal', 'Type 2 diabetes with kidney complication', true],
  ['meniere', "Ménière's disease", true],
  ['preeclampsia', 'Severe pre-eclampsia', true],
  ['ckd 3', 'Chronic kidney disease, stage 4', false],
  ['.*', 'anything', true],
])('the filter %s, over "%s", gives %s', (typed, text, isMatch) => {
  expect(createTextFilter(typed)(text)).toBe(isMatch);
});
