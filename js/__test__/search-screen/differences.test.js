import {selectCodeRows} from '../../codes/CodeRows.js';
import {markDifferences} from '../../Search/Differences.js';
import {openBundled} from '../support/TestDatabase.js';

const written = (parts) => parts.map(({text, isMarked}) => (isMarked ? `*${text}*` : text)).join('');
const marked = (rows, field) => rows.map((_, index) => written(markDifferences(rows, index)[field]));
const plain = (text) => text.replaceAll('*', '');

test.each([
  ['a side', ['Pain in *right* knee', 'Pain in *left* knee']],
  ['a number', ['Type *2* diabetes mellitus', 'Type *1* diabetes mellitus']],
  ['with and without', ['Migraine *with* aura', 'Migraine *without* aura']],
  [
    'a word that the other lacks',
    [
      'Malignant neoplasm of *unspecified site* of left *female* breast',
      'Malignant *inflammatory* neoplasm of left breast',
    ],
  ],
  [
    'the one of a repeated word that differs',
    ['Sprain of unspecified ligament of *unspecified* ankle', 'Sprain of unspecified ligament of *left* ankle'],
  ],
  [
    'the difference from the first row, as well as from the closest',
    [
      'Displaced fracture of navicular of *right wrist*',
      'Displaced fracture of navicular of *right foot*',
      'Displaced fracture of navicular of *left foot*',
    ],
  ],
  ['nothing in a row by itself', ['Essential (primary) hypertension']],
  ['nothing in unrelated titles', ['Pneumonia, unspecified organism', 'Pulmonary actinomycosis']],
  ['nothing in titles that share only a vague word', ['Gout, unspecified', 'Cough, unspecified']],
  ['nothing for order, case or a plural', ['Kidney complications', 'Complication of kidney']],
])('marks %s', (_, titles) => {
  const rows = titles.map((title) => ({shortDesc: plain(title), seventh: null}));
  expect(marked(rows, 'shortDesc')).toEqual(titles);
});

test('marks a 7th character only against others of the same title', () => {
  const rows = [
    {shortDesc: 'Sprain of ankle', seventh: null},
    {shortDesc: 'Sprain of ankle', seventh: 'initial encounter'},
    {shortDesc: 'Sprain of ankle', seventh: 'subsequent encounter'},
    {shortDesc: 'Sprain of ankle', seventh: 'sequela'},
    {shortDesc: 'Sprain of wrist', seventh: 'initial encounter'},
  ];
  expect(marked(rows, 'seventh')).toEqual([
    '',
    '*initial* encounter',
    '*subsequent* encounter',
    '*sequela*',
    'initial encounter',
  ]);
});

test('across the code set, no text is changed and no title is marked whole', async () => {
  const rows = await selectCodeRows(await openBundled(), 'WHERE c.position % 500 < 10 ORDER BY c.position');
  const faulty = rows.filter((row, index) => {
    const {shortDesc, seventh} = markDifferences(rows, index);
    const [title, meaning] = [shortDesc, seventh].map((parts) => parts.map(({text}) => text).join(''));
    return title !== row.shortDesc || meaning !== (row.seventh ?? '') || shortDesc.every(({isMarked}) => isMarked);
  });
  expect([rows.length > 1000, faulty]).toEqual([true, []]);
});
