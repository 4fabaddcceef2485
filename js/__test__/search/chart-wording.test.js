import {RESULT_LIMIT} from '../../codes/search/SearchCodes.js';
import {searchingBundled} from './Searching.js';

const {database, search, codesFor, findsFirst} = searchingBundled();

findsFirst('a site that is finer than the codes falls back to a broader one', {
  'acute diverticulitis of sigmoid colon': 'K57.32',
  'diverticulosis of descending colon': 'K57.30',
  'family hx colon cancer': 'Z80.0',
  'family history of pancreatic cancer': 'Z80.0',
  'abscess of cecum': 'K63.0',
  'melanoma upper back': 'C43.59',
});

findsFirst('a site that was not typed is not assumed', {diverticulitis: 'K57.92', diverticulosis: 'K57.90'});

findsFirst("a code that has every word beats the lexicon's reading of some of them", {
  'mild cognitive impairment': 'G31.84',
  'cognitive impairment': 'R41.89',
});

findsFirst("a metastasis is not moved to the primary's site", {
  'lung ca with mets to brain': 'C79.31',
  'breast cancer with bone mets': 'C79.51',
  'colon ca with liver mets': 'C78.7',
});

findsFirst('a site that has its own code keeps it', {
  'sigmoid colon cancer': 'C18.7',
  'secondary malignant neoplasm of liver': 'C78.7',
  'right great toe contusion': 'S90.111A',
});

findsFirst('the condition is the last to be left out', {
  'OSA on CPAP': 'G47.33',
  'HTN, well controlled on lisinopril': 'I10',
  'viral URI, supportive care': 'J06.9',
  'postmastectomy lymphedema L arm': 'I97.2',
  'keloid earlobe': 'L91.0',
  'T2DM without complications, on metformin': 'E11.9',
  'diabetes on insulin': 'E11.9',
  'dm on insulin': 'E11.9',
  'type 1 diabetes on insulin': 'E10.9',
  'type 1 dm on insulin': 'E10.9',
  'gestational diabetes on insulin': 'O24.414',
  'ckd on dialysis': 'N18.6',
  'never smoker with lung cancer': 'C34.90',
  'asthma on steroids': 'J45.909',
  'brain mets s/p radiation': 'C79.31',
});

test.each([
  ['spinal cord injury', /^S/],
  ['spinal cord injury at birth', /^P11\.5/],
  ['cold', /^J00/],
  ['acute on chronic kidney failure', /^N17\.9/],
  ['postop kidney failure', /^N99\.0/],
  ['common cold', /^J00/],
  ['urinary tract infection', /^N39\.0/],
  ['urinary tract infection in pregnancy', /^O23/],
])('injury, newborn, pregnancy and postprocedural codes need a cue: %s', async (text, code) => {
  expect((await codesFor(text))[0]).toMatch(code);
});

test.each([
  ['AKI 2/2 dehydration', ['N17.9', 'E86.0']],
  ['OSA on CPAP', ['G47.33', 'Z99.89']],
  ['gout, insomnia, constipation', ['M10.9', 'G47.00', 'K59.00']],
])('no code covers %s, so the best for each part is near the top', async (text, codes) => {
  expect((await codesFor(text)).slice(0, 4)).toEqual(expect.arrayContaining(codes));
});

findsFirst('trailing context does not make a condition an "other" kind', {
  'AKI 2/2 dehydration': 'N17.9',
  'volume overload, diurese': 'E87.70',
  'hypothyroidism stable': 'E03.9',
  'worsening chest pain': 'R07.9',
});

findsFirst('a duration is no type or stage', {'suprapubic pain x 2 days': 'R10.24', 'ckd for 2 years': 'N18.9'});

describe('what is ruled out or denied', () => {
  test.each([
    ['chest pain r/o MI', 'chest pain', 'MI'],
    ['chest pain, rule out myocardial infarction', 'chest pain', 'infarction'],
    ['R/O MI, chest pain', 'chest pain', 'MI'],
    ['chest pain; MI ruled out', 'chest pain', 'MI'],
    ['cough, denies fever, chills', 'cough', 'chills'],
    ['htn, no history of stroke', 'htn', 'stroke'],
    ['cough, never smoker', 'cough', 'smoker'],
    ['headache, no evidence of meningitis', 'headache', 'meningitis'],
  ])('%s is searched as %s', async (text, asked, denied) => {
    expect(await codesFor(text)).toEqual(await codesFor(asked));
    expect((await search(text)).omitted).toContain(denied);
  });

  test('is not matched when it stands alone', async () => {
    expect((await codesFor('r/o pneumonia')).filter((code) => !code.startsWith('Z0'))).toEqual([]);
    expect((await codesFor('r/o pneumonia'))[0]).toBe('Z03.89');
    expect(await codesFor('denies chest pain')).toEqual([]);
    expect(await codesFor('no chest pain')).toEqual([]);
  });
});

findsFirst('the whole phrase beats its words one by one', {
  'renal cancer': 'C64.9',
  'renal pelvis cancer': 'C65.9',
  'uterine cancer': 'C55',
  'acute on chronic renal failure': 'N17.9',
  'LBP with left sciatica': 'M54.42',
  'C6 radiculopathy': 'M54.12',
  'C5-C6 disc with radiculopathy': 'M50.122',
  'post op anemia': 'D64.9',
  'post op infection': 'T81.40XA',
  'h/o MI': 'I25.2',
  'h/o DVT': 'Z86.718',
});

findsFirst('the typed side or number beats the unspecified one', {
  'left hemiparesis following CVA': 'I69.352',
  'R inguinal hernia': 'K40.90',
  'preterm infant 34 wks': 'P07.37',
  'grade 2 hemorrhoids': 'K64.1',
});

describe('spelling', () => {
  test.each(['Warburg', 'Warburg syndrome', 'Barkinson'])('%s keeps its first letter', async (text) => {
    expect(await search(text)).toMatchObject({corrections: [], results: []});
  });

  test.each([
    ['sirrhosis', 'sirrhosis', 'cirrhosis'],
    ['oneumonia', 'oneumonia', 'pneumonia'],
    ['type 2 diabetis', 'diabetis', 'diabetes'],
  ])('the correction of %s is reported', async (text, typed, searched) => {
    expect((await search(text)).corrections).toEqual([{typed, searched}]);
  });

  test.each(['diabeti', 'wheezed'])('%s is unfinished or well spelt, and needs none', async (text) => {
    const {results, corrections} = await search(text);
    expect([results.length > 0, corrections]).toEqual([true, []]);
  });
});

test('an inclusion term that adds no typed word is not shown', async () => {
  expect((await search('S1 fracture')).results[0]).toMatchObject({displayCode: 'S32.10XA', includes: null});
});

test.each(['classified', 'intractable', 'trimester', 'remission', 'bilateral', 'ulcer improving'])(
  'the list for %s is capped, or has every code with the word',
  async (text) => {
    const [word] = text.split(' ');
    const {results, capped} = await search(text);
    const rows = await database().query(
      'SELECT code FROM code WHERE long_desc LIKE ? AND long_desc NOT LIKE ? AND seventh IS NULL',
      [`% ${word}%`, `% not %${word}%`],
    );
    const unlisted = rows.filter((row) => !results.some(({code}) => code === row.code));
    expect(capped ? RESULT_LIMIT - results.length : unlisted.length).toBe(0);
  },
);
