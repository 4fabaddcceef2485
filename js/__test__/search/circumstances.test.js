import {searchingBundled} from './Searching.js';

const {search, codesFor, findsFirst} = searchingBundled();

findsFirst('a past condition is not a present one', {
  'history of pancreatitis': 'Z87.19',
  'Hx of shingles.': 'Z86.19',
  'h/o endometriosis': 'Z87.42',
  'history of migraine': 'Z86.69',
  'history of anemia': 'Z86.2',
  'history of hip fracture': 'Z87.81',
  'history of TIA, on plavix': 'Z86.73',
});

findsFirst('a history is not taken for that of another condition with the same word', {
  'history of diabetes': 'Z86.39',
  'history of gestational diabetes': 'Z86.32',
  'history of liver disease': 'Z87.19',
  'history of liver cancer': 'Z85.05',
  'history of rectal cancer': 'Z85.048',
  'history of ckd': 'Z87.448',
  'family history of ckd': 'Z84.19',
  'family history of multiple sclerosis': 'Z82.0',
});

findsFirst("a relative's condition is not the patient's", {
  'family history of afib': 'Z82.49',
  'FHx: lymphoma': 'Z80.7',
  'daughter had breast cancer': 'Z80.3',
  'dad died of MI': 'Z82.49',
  'mother had breast cancer': 'Z80.3',
  'father with heart attack': 'Z82.49',
  'diabetes runs in the family': 'Z83.3',
});

findsFirst('nor is one that is screened for, met, prevented or risked', {
  'screening for melanoma': 'Z12.83',
  'hepatitis B screening': 'Z11.59',
  'SCREEN-SYPHILIS': 'Z11.3',
  'exposed to RSV': 'Z20.828',
  'exposure to flu': 'Z20.828',
  'contact with measles': 'Z20.828',
  'chlamydia exposure': 'Z20.2',
  'hepatitis B vaccine': 'Z23',
  'at risk for diabetes': 'Z91.89',
});

findsFirst('a drug that is taken, or not tolerated, is no poisoning', {
  'on eliquis': 'Z79.01',
  warfarin: 'Z79.01',
  'on insulin': 'Z79.4',
  'taking aspirin': 'Z79.82',
  'on oxycodone': 'Z79.891',
  'on lisinopril': 'Z79.899',
  'allergy to morphine': 'Z88.5',
  'lisinopril allergy': 'Z88.8',
});

findsFirst('the same words elsewhere are no circumstance', {
  'afib on eliquis': 'I48.91',
  'on dialysis': 'Z99.2',
  'on heroin': 'F11.90',
  'latex allergy': 'Z91.040',
  'warfarin overdose': 'T45.511A',
});

test('a history that has only a class still offers the condition, and says so', async () => {
  expect((await codesFor('history of diabetes')).slice(0, 2)).toEqual(['Z86.39', 'E11.9']);
  expect((await search('history of diabetes')).doubts).toEqual([{kind: 'rival', code: 'E119'}]);
});

test("the condition of someone who is no relative is nobody's code", async () => {
  expect(await search('wife has lung cancer')).toMatchObject({
    results: [],
    skipped: [{text: 'lung cancer', reason: 'another'}],
  });
});
