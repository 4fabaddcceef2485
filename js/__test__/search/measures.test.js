import fc from 'fast-check';
import {searchingBundled} from './Searching.js';

const {codesFor, findsFirst} = searchingBundled();

findsFirst('a measure finds the range that holds it', {
  'BMI 42': 'Z68.41',
  'BMI 42,5': 'Z68.41',
  '32w4d': 'Z3A.32',
  'preeclampsia 35 weeks': 'O14.93',
  'preeclampsia 24w': 'O14.92',
  'bmi: 61': 'Z68.44',
  'BMI 47.3 kg/m2': 'Z68.42',
  'BMI 90th percentile': 'Z68.53',
  'pediatric bmi 97th percentile': 'Z68.54',
  'birth weight 499g': 'P07.01',
  'birth weight 500 grams': 'P07.02',
  'birth weight 1,300 g': 'P07.15',
  'birth weight 1.8 kg': 'P07.17',
  'burn 35%': 'T31.30',
  '5% TBSA burn': 'T31.0',
  'blood alcohol level 150': 'Y90.6',
  'blood alcohol 250 mg/dl': 'Y90.8',
  'GCS 14': 'R40.2410',
  'concussion LOC 5 min': 'S06.0X1A',
  'traumatic subdural hemorrhage with loss of consciousness 2 hours': 'S06.5X3A',
  'newborn check 14 days old': 'Z00.111',
});

findsFirst('any other number is read as a word', {
  'trisomy 21': 'Q90.9',
  'covid 19': 'U07.1',
  'ckd 4': 'N18.4',
  'ckd stage five': 'N18.5',
  'NIHSS 12': 'R29.712',
});

findsFirst('a measure of something else does not outweigh the condition', {
  'CHF EF 35%': 'I50.9',
  'carotid stenosis 70%': 'I65.29',
  'obesity 120 kg': 'E66.9',
  'back pain 6 weeks': 'M54.9',
  'chest pain 2 hours': 'R07.9',
  'syncope LOC 2 minutes': 'R55',
});

test("a measure's code follows the condition typed before it", async () => {
  expect((await codesFor('obesity, bmi 52')).slice(0, 2)).toEqual(['E66.9', 'Z68.43']);
  expect((await codesFor('class 3 obesity BMI 42')).slice(0, 2)).toEqual(['E66.813', 'Z68.41']);
});

function adultBmiCode(tenths) {
  const bands = {185: '18', 200: '19', 400: Math.floor(tenths / 10), 450: '41', 500: '42', 600: '43', 700: '44'};
  return `Z68.${Object.entries(bands).find(([limit]) => tenths < limit)?.[1] ?? '45'}`;
}

test("any adult's BMI gives its code", () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.integer({min: 120, max: 800})), async (tenths) => {
      expect((await codesFor(`BMI ${tenths / 10}`))[0]).toBe(adultBmiCode(tenths));
    }),
    {seed: 4, numRuns: 200, examples: [184, 185, 199, 200, 399, 400, 449, 450, 699, 700].map((tenths) => [tenths])},
  ));

test('every week of gestation gives its code', async () => {
  for (let weeks = 4; weeks <= 44; weeks++) {
    const own = String(weeks < 8 ? 1 : weeks).padStart(2, '0');
    expect([weeks, (await codesFor(`${weeks} weeks gestation`))[0]]).toEqual([weeks, `Z3A.${weeks > 42 ? 49 : own}`]);
  }
});
