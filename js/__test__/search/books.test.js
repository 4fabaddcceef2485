import fc from 'fast-check';
import {searchingBundled} from './Searching.js';
import {BOOK_QUERIES} from './support/BookQueries.js';

const {database, search, findsFirst} = searchingBundled();

findsFirst('a histology leads to its behavior, and the site to its row', {
  'invasive ductal carcinoma left breast': 'C50.912',
  'osteosarcoma right femur': 'C40.21',
  'leiomyosarcoma uterus': 'C55',
  'metastatic breast cancer': 'C50.919',
  'metastatic brain cancer': 'C79.31',
  'mets to omentum': 'C78.6',
  'BCC left cheek': 'C44.319',
  'SCC lung': 'C34.90',
});

findsFirst("a drug's row and the intent give the cell", {
  'fentanyl overdose': 'T40.411A',
  'accidental ceftazidime poisoning': 'T36.1X1A',
  'tylenol overdose suicide attempt': 'T39.1X2A',
  'reaction to amoxicillin': 'T36.0X5A',
  'underdosing of lasix, subsequent': 'T50.1X6D',
});

findsFirst('the Index decides by its defaults, "with" and "see"', {
  'right scaphoid fracture': 'S62.001A',
  'fracture left fibula': 'S82.402A',
  'copd with acute bronchitis': 'J44.0',
  'dm2 with osteomyelitis': 'E11.69',
  'biliary colic': 'K80.50',
  'ovarian mass': 'N83.8',
  'flail chest': 'S22.5XXA',
  'slipped on ice': 'W00.0XXA',
});

test('a row shows its path, and the entry that has its code', async () => {
  const {via} = (await search('biliary colic')).results[0];
  const [entry] = await database().query('SELECT title, code FROM index_entry WHERE id = ?', [via.entryId]);
  expect([via.text, entry.code]).toEqual(['Colic › biliary → Calculus › bile duct', 'K8050']);
});

test('a manifestation code comes with its row, and is reported after it', async () => {
  const {results, reported} = await search('amyloid kidney degeneration');
  expect([results[0].manifestation.code, reported.map(({code}) => code)]).toEqual(['N29', ['E854', 'N29']]);
});

test.each([
  ['index', 93],
  ['causes', 90],
  ['neoplasms', 93],
  ['drugs', 97],
])('of the lines of the %s, as people say them, %i%% are found first', async (book, aim) => {
  const queries = await BOOK_QUERIES[book](database());
  const missed = [];
  for (const index of fc.sample(fc.noBias(fc.nat(queries.length - 1)), {seed: 4, numRuns: 100})) {
    const {query, codes} = queries[index];
    const [first] = (await search(query)).results;
    missed.push(...(codes.some((code) => first?.code.startsWith(code)) ? [] : [query]));
  }
  expect(missed.slice(100 - aim)).toEqual([]);
});
