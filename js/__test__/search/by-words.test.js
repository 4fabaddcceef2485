import {searchingBundled} from './Searching.js';

const {search, codesFor, findsFirst} = searchingBundled();

findsFirst('words as people type them', {
  'diabetes type 2': 'E11.9',
  'type II diabetes': 'E11.9',
  'type1 diabetes': 'E10.9',
  "crohn's": 'K50.90',
  'crohn’s': 'K50.90',
  crohns: 'K50.90',
  'covid-19': 'U07.1',
  covid19: 'U07.1',
  haematemesis: 'K92.0',
  'coeliac disease': 'K90.0',
  'plantar fasciitis': 'M67.A09',
  Sézary: 'C84.10',
  sezary: 'C84.10',
  'PAIN, CHEST': 'R07.9',
  headaches: 'R51.9',
  'posttraumatic stress': 'F43.10',
  'non hodgkin lymphoma': 'C85.90',
  'esophageal perforation': 'K22.3',
});

findsFirst('partial words', {'diab neuro': 'E11.40', pneu: 'J18.9', 'diabetes wi': 'E11.9'});

test.each(['in', 'wo', 'an', 'un'])('%s, alone, is the start of a word', async (text) => {
  expect((await search(text)).results.length).toBeGreaterThan(10);
});

findsFirst('the lexicon', {
  t2dm: 'E11.9',
  htn: 'I10',
  'high blood pressure': 'I10',
  'anemia 2/2 ckd': 'D63.1',
  's/p cabg': 'Z95.1',
  'infection, ear': 'H66.90',
  'unsp fx shaft of rt tibia, init': 'S82.201A',
  'migraine w/o aura': 'G43.009',
  'migraine w/ aura': 'G43.109',
});

describe('inclusion terms', () => {
  test('a row found through one shows it, and a row found by its title does not', async () => {
    const {via} = (await search('chronic kidney disease requiring chronic dialysis')).results[0];
    expect(via).toMatchObject({source: 'inclusion', text: 'Chronic kidney disease requiring chronic dialysis'});
    expect((await search('pain in left knee')).results[0].via).toMatchObject({source: 'title', text: null});
  });

  findsFirst('a code inherits those of its heading', {'frozen shoulder left': 'M75.02'});

  test('Excludes text makes no match', async () => {
    const codes = await codesFor('gestational diabetes');
    expect(codes[0]).toMatch(/^O24\.4/);
    expect(codes.filter((code) => code.startsWith('E11'))).toEqual([]);
  });
});

describe('spelling', () => {
  test.each([
    ['pnuemonia', 'pneumonia', 'J18.9'],
    ['newmonia', 'pneumonia', 'J18.9'],
    ['Diarea', 'diarrhea', 'R19.7'],
    ['hemroids', 'hemorrhoid', 'K64.9'],
    ['hyprtnsn', 'hypertension', 'I10'],
  ])('%s is searched as %s', async (typed, searched, code) => {
    const {results, doubts} = await search(typed);
    expect([results[0].displayCode, doubts[0]]).toEqual([code, {kind: 'guessed', typed, searched}]);
  });

  test.each([
    ['ileum', /ilium/i],
    ['ilium', /ileum/i],
    ['hypokalemia', /hyperkalemia/i],
    ['dysphasia', /dysphagia/i],
    // The code set lacks these two.
    ['hypoviscosity', /hyperviscosity/i],
    ['colotomy', /colostomy/i],
  ])('%s is never changed into its neighbour', async (typed, neighbour) => {
    const {results, doubts} = await search(typed);
    expect(doubts.filter(({searched}) => neighbour.test(searched))).toEqual([]);
    expect(results.filter(({longDesc, via}) => neighbour.test(`${longDesc} ${via.text}`))).toEqual([]);
  });

  test('a word that cannot be matched is reported, and does not leave only a light one to match', async () => {
    const {results, doubts} = await search('asthma qwrtzpk');
    expect([results[0].displayCode, doubts]).toEqual(['J45.909', [{kind: 'omitted', words: ['qwrtzpk']}]]);
    expect(await codesFor('qwrtzpk syndrome')).toEqual([]);
  });
});

describe('qualifiers', () => {
  findsFirst('each counts', {
    'left knee pain': 'M25.562',
    'knee pain': 'M25.569',
    'acute sinusitis': 'J01.90',
    'chronic sinusitis': 'J32.9',
    'acute on chronic systolic heart failure': 'I50.23',
    'ckd stage 3': 'N18.30',
    'ckd stage 3b': 'N18.32',
    'gerd with esophagitis': 'K21.00',
    'gerd without esophagitis': 'K21.9',
    'multiple myeloma in remission': 'C90.01',
    'multiple myeloma not in remission': 'C90.00',
    'right ankle sprain': 'S93.401A',
    'right ankle sprain subsequent': 'S93.401D',
    'open fracture shaft of left tibia': 'S82.202B',
    'history of breast cancer': 'Z85.3',
    'family history of breast cancer': 'Z80.3',
    'breast cancer': 'C50.919',
    'history of asthma': 'Z87.09',
    'hx of cabg': 'Z95.1',
    'gallstones without cholecystitis': 'K80.20',
    'type 2 diabetes with ckd stage 3': 'E11.22',
    'type 1 diabetes ckd stage 2': 'E10.22',
    'hypertensive ckd stage 3': 'I12.9',
    'hypertensive ckd stage 5': 'I12.0',
    'bmi 32.5': 'Z68.32',
    'hepatitis a': 'B15.9',
    'T12 fracture': 'S22.089A',
    'visual loss left eye, normal vision right eye': 'H54.62',
    'visual loss right eye, normal vision left eye': 'H54.61',
  });

  test.each([
    ['left femur fracture', /right/],
    ['type 1 diabetes retinopathy', /Type 2/],
    ['acute bronchitis', /^(?!.*acute).*chronic/i],
    ['pressure ulcer heel stage 2', /stage [134]/],
    ['laceration of hand with foreign body', /without foreign/],
    ['laceration of hand without foreign body', /with foreign/],
    ['gallstones with cholecystitis', /without cholecystitis/],
    ['history of cancer', /^(Family|Malignant)/],
    ['wrist sprain sequela', /initial|subsequent/],
  ])('%s lists no code that contradicts it', async (text, contradiction) => {
    const {results} = await search(text);
    expect(results.length).toBeGreaterThan(1);
    expect(results.filter(({longDesc}) => contradiction.test(longDesc))).toEqual([]);
  });

  test('where no code is bilateral, both sides are listed', async () => {
    expect((await codesFor('bilateral knee pain')).slice(0, 4)).toEqual(expect.arrayContaining(['M25.561', 'M25.562']));
  });

  test('a code that is silent on one is still found', async () => {
    const {results, doubts} = await search('left renal colic');
    expect([results[0].displayCode, doubts]).toEqual(['N23', []]);
  });
});

test("one injury's 7th characters do not crowd out other answers", async () => {
  const codes = await codesFor('calcaneofibular sprain');
  expect(new Set(codes.slice(0, 3))).toEqual(new Set(['S93.419A', 'S93.411A', 'S93.412A']));
  expect(codes).toContain('S93.419D');
});
