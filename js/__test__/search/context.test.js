import fc from 'fast-check';
import {searchingBundled} from './Searching.js';

const {search, gives} = searchingBundled();

gives('an organism follows the infection that it caused', {
  'H pylori gastritis': 'K29.70 B96.81',
  'MRSA cellulitis left arm': 'L03.114 B95.62',
  'E coli bacteremia': 'R78.81 B96.20',
  'osteomyelitis due to MSSA': 'M86.9 B95.61',
  'MRSA pneumonia': 'J15.212',
  'MRSA infection': 'A49.02',
});

gives('a sepsis has the organism of the infection that it is linked to', {
  'E coli UTI with sepsis': 'N39.0 B96.20 A41.51',
  'sepsis due to MRSA cellulitis': 'A41.02 L03.90 B95.62',
  'MRSA pneumonia with sepsis': 'J15.212 A41.02',
  'sepsis\nE coli UTI': 'A41.9 N39.0 B96.20',
});

gives('a cause is named by its class', {
  'hypertension due to primary aldosteronism': 'I15.2 E26.09',
  'pulmonary hypertension due to COPD': 'I27.23 J44.9',
  'anemia due to GI bleed': 'D50.0 K92.2',
  'aphasia due to old ischemic stroke': 'I69.320',
  'hypertension due to OSA': 'I15.9 G47.33',
  'edema due to cirrhosis': 'R60.9 K74.60',
  'AKI due to sepsis': 'N17.9 A41.9',
  'anemia not due to bleeding': 'D64.9',
  'chest pain due to GERD': 'R07.9 K21.9',
  'amenorrhea due to PCOS': 'N91.2 E28.2',
});

gives('a diabetes that is blamed has a complication', {
  'diabetic ulcer of right calf': 'E11.622 L97.219',
  'hyperlipidemia due to type 1 diabetes': 'E78.5 E10.69',
  'hyperlipidemia, type 1 diabetes': 'E78.5 E10.9',
  'rash due to shingles': 'R21 B02.9',
  'diabetes, gastric ulcer': 'E11.9 K25.9',
});

gives('a condition with its own details can still be joined', {
  'acute cystitis with microscopic hematuria': 'N30.01 R31.29',
  'COPD exacerbation; pneumonia': 'J44.1 J44.0 J18.9',
  'acute on chronic systolic CHF\nESRD on dialysis\nHTN': 'I13.2 I50.23 N18.6 Z99.2',
});

gives('conditions that are joined by "and" share a site', {
  'pain and stiffness right shoulder': 'M25.511 M25.611',
  'cellulitis and abscess of left leg': 'L03.116 L02.416',
  'kidney stone and hypertension': 'N20.0 I10',
});

gives('weeks date a pregnancy, and imply one', {
  'severe preeclampsia; oligohydramnios; 34 weeks gestation': 'O14.13 O41.03X0 Z3A.34',
  'anemia at 30 weeks': 'O99.013 Z3A.30',
  '28 weeks pregnant, asthma': 'O99.513 J45.909 Z3A.28',
  'cough 16 weeks': 'R05.9',
  'Asthma. Follow up in 16 weeks.': 'J45.909',
  'postpartum constipation': 'O99.63 K59.00',
});

gives('one name with the words of two conditions does not take their place', {
  'anemia, thrombocytopenia': 'D64.9 D69.6',
  'afib, atrial flutter': 'I48.91 I48.92',
  'hip pain, knee pain': 'M25.559 M25.569',
  'chest pain; sore throat': 'R07.9 J02.9',
  'CHF, pulmonary hypertension': 'I50.9 I27.20',
  'DM2, edema': 'E11.9 R60.9',
  'DM2; edema': 'E11.9 R60.9',
  'COPD exacerbation due to URI': 'J44.1 J06.9',
  'insomnia due to OSA': 'G47.00 G47.33',
  'kidney stone and ureteral stone': 'N20.2',
  'acute hypoxic respiratory failure\nhypertension': 'J96.01 I10',
  'migraine with vomiting': 'G43.909 R11.10',
});

gives('a plan, a remark or a denial ends where it should', {
  'asthma, albuterol if needed, GERD': 'J45.909 K21.9',
  '1. URI - supportive care\n2. Gout': 'J06.9 M10.9',
  'chest pain radiating to neck and jaw with nausea': 'R07.9 R11.0',
  'HTN. Continue lisinopril. Hyperlipidemia.': 'I10 E78.5',
  'chest pain radiating to jaw - NSTEMI': 'R07.9 I21.4',
  'Chest pain\n- order EKG\nHTN\n- continue lisinopril': 'R07.9 I10',
  '1. Asthma - new diagnosis\n2. GERD': 'J45.909 K21.9',
  'HTN, UTI site not specified': 'I10 N39.0',
  'Gout. No rash, oral ulcers or pleurisy.': 'M10.9',
  'CKD stage 5, not yet on dialysis': 'N18.5',
  'CKD 3, not taking NSAIDs': 'N18.30',
  'gout, denies fever or chills, chest pain': 'M10.9',
  'ADHD on Adderall': 'F90.9 Z79.899',
});

gives('an external cause is never first', {'slipped on ice, right wrist sprain': 'S63.501A W00.0XXA'});

gives('what is still treated is no history', {
  'hx of hypothyroidism on levothyroxine': 'E03.9 Z79.890',
  'history of pancreatitis on metformin': 'Z87.19 Z79.84',
  'history of DVT on Eliquis': 'Z86.718 Z79.01',
});

gives('a condition that is named again more closely has one code', {
  'anemia\niron deficiency anemia': 'D50.9',
  'hypertension\npulmonary hypertension': 'I10 I27.20',
});

gives("a comment on a problem gets a code only if it is a condition's very name", {
  '1. Otitis externa - TM intact, wick placed\n2. Gout - knee pads, continue allopurinol. Insomnia.':
    'H60.90 M10.9 G47.00',
  '#Hypokalemia\n- K 3.2, 40 mEq given\n#Bronchiolitis\n- ER if apnea or cyanosis': 'E87.6 J21.9',
});

gives('letters and marks within a line part a list', {
  'A. Acne\nB. Lymphedema\nC. Gout': 'L70.9 I89.0 M10.9',
  '#Hyperkalemia #Gout #Acne': 'E87.5 M10.9 L70.9',
  'A. fib': 'I48.91',
  'V. tach': 'I47.20',
  'I. Gout\nII. CKD': 'M10.9 N18.9',
});

test.each([
  ['Lewy body dementia with anxiety', 'G31.83 F02.84'],
  ["Alzheimer's dementia with agitation", 'G30.9 F02.811'],
  ["late onset Alzheimer's disease\nmoderate dementia with agitation", 'G30.1 F02.B11'],
])('a manifestation code takes in what tells of it: %j gives %s', async (text, codes) => {
  expect((await search(text)).reported.map(({displayCode}) => displayCode).join(' ')).toBe(codes);
});

const PIECES =
  "diabetic|MRSA|E coli|sepsis|pain|swelling|left knee|ulcer|Alzheimer's|dementia|anxiety|hx|stroke|preeclampsia|34 weeks|anemia|HTN|CKD|insulin|fall|no";
const JOINS = [' ', ' and ', ' with ', ' due to ', ' on ', ', ', ' - ', '\n'];

test('however conditions are put together, each has its own words and no code is reported twice', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...PIECES.split('|')), fc.constantFrom(...JOINS)), {
        minLength: 2,
        maxLength: 6,
      }),
      async (pieces) => {
        const {conditions, reported} = await search(pieces.flat().join(''));
        expect(conditions.filter(({text, start, end}) => text === '' || !(start < end))).toEqual([]);
        expect(new Set(reported.map(({code}) => code)).size).toBe(reported.length);
      },
    ),
    {seed: 12, numRuns: 300},
  ));
