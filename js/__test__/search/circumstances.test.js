import {CIRCUMSTANCES} from '../../codes/search/reword/Circumstances.js';
import {wordsOf} from '../../codes/search/text/Phrases.js';
import {searchWords} from '../../codes/search/WordSearch.js';
import {searchingBundled} from './Searching.js';

const {database, search, codesFor, findsFirst} = searchingBundled();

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

test('the answer says which class was searched, and still offers the condition', async () => {
  expect(await search('history of gout')).toMatchObject({
    corrections: [{typed: 'gout', searched: 'other diseases of the musculoskeletal system'}],
    omitted: [],
  });
  expect((await codesFor('history of diabetes')).slice(0, 2)).toEqual(['Z86.39', 'E11.9']);
});

test.each(CIRCUMSTANCES)(
  'each class of "$name" has a billable code of its own in this release',
  async ({name, classes}) => {
    const codes = [];
    for (const words of Object.keys(classes)) {
      const {results, isComplete} = await searchWords(database(), wordsOf(`${name} ${words}`), {within: 'Z', limit: 1});
      const [{code, billable, longDesc}] = results;
      expect([words, isComplete, billable, longDesc.toLowerCase()]).toEqual([
        words,
        true,
        true,
        expect.stringContaining(name),
      ]);
      codes.push(code);
    }
    expect(codes).toEqual([...new Set(codes)]);
  },
);
