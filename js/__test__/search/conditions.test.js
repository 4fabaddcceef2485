import {searchingBundled} from './Searching.js';

const {search, gives} = searchingBundled();

gives('each condition has its code, in the order typed', {
  'breast cancer, family history of colon cancer': 'C50.919 Z80.0',
  'pneumonia, history of stroke': 'J18.9 Z86.73',
  'diabetes taking insulin': 'E11.9 Z79.4',
  'FHx: DM, colon cancer\nGERD': 'Z83.3 Z80.0 K21.9',
  's/p CABG with chest pain': 'Z95.1 R07.9',
  'lung ca with mets to brain and liver': 'C34.90 C79.31 C78.7',
  'pancreatic cancer with liver mets': 'C25.9 C78.7',
  'neck and back pain': 'M54.2 M54.9',
  'left knee pain, right knee pain': 'M25.562 M25.561',
  'sepsis 2/2 pneumonia': 'A41.9 J18.9',
  'denies chest pain, has palpitations': 'R00.2',
  'CKD with AKI': 'N18.9 N17.9',
  'AKI on CKD 3': 'N17.9 N18.30',
  'obesity BMI 42': 'E66.9 Z68.41',
  'Assessment:\n1. GERD - continue omeprazole 20 mg\n2. Insomnia\n3. r/o OSA': 'K21.9 G47.00',
});

gives('tests, treatments and remarks get no code', {
  'A/P: 1) Acute otitis media, right ear. Amoxicillin x 10 days. 2) Viral URI. Supportive care.': 'H66.91 J06.9',
  'Laceration left index finger, repaired with 4 sutures. Tetanus updated.': 'S61.211A',
  '#AKI\n- trend Cr\n- avoid nephrotoxins\n#Hyponatremia\n- recheck BMP in AM': 'N17.9 E87.1',
  'Discharge diagnoses:\nFatty liver: repeat US in 1 yr\nGout. Labs today. RTC 3 months.': 'K76.0 M10.9',
  'Dx: migraine. Plan: headache diary. Dx: gout. Plan: low purine diet': 'G43.909 M10.9',
  'HTN\nPlan:\n- low salt\n- weight loss\nGout': 'I10 M10.9',
});

gives('a condition is kept though it has a word of care', {
  'Gout. Hep C. Homelessness.': 'M10.9 B19.20 Z59.00',
  'gout\nabnormal mammogram\nfluid overload\nexercise induced asthma': 'M10.9 R92.8 E87.70 J45.990',
  'Well child, eczema': 'Z00.129 L30.9',
  'metformin, warfarin': 'Z79.84 Z79.01',
});

test('words that are far from every code are shown without one, and not copied', async () => {
  const {conditions, reported} = await search('Gout. Sliding scale overnight.');
  expect([conditions.map(({code}) => code), reported.length]).toEqual([['M109', null], 1]);
});

gives('capitals that are spelled out beside them say nothing more', {
  'DHF (dengue hemorrhagic fever)': 'A91',
  'mitral stenosis (MS)': 'I05.0',
});

test.each([
  ["Alzheimer's disease", 'G30.9 F02.80'],
  ["late onset Alzheimer's disease with mild dementia", 'G30.1 F02.A0'],
  ["moderate Alzheimer's dementia w/ behavioral disturbance", 'G30.9 F02.B18'],
])('the words settle a manifestation code too: %s gives %s', async (text, codes) => {
  expect((await search(text)).reported.map(({displayCode}) => displayCode).join(' ')).toBe(codes);
});

gives('commas within one name part nothing', {'pain, knee, right': 'M25.561', 'anemia, iron deficiency': 'D50.9'});

gives('what the Index joins by "with" has its combination code', {
  'HTN, CKD 3': 'I12.9 N18.30',
  'CKD 4; gout; HTN': 'I12.9 N18.4 M10.9',
  'htn chf ckd 3': 'I13.0 I50.9 N18.30',
  'HTN, HFrEF, ESRD': 'I13.2 I50.20 N18.6',
  'T2DM\nneuropathy\nGERD': 'E11.40 K21.9',
  'T1DM with neuropathy, CKD 2': 'E10.40 E10.22 N18.2',
  'CAD; angina': 'I25.119',
  'CHF, HTN': 'I11.0 I50.9',
  'chronic diastolic heart failure\nhypertension\nCKD 4': 'I13.0 I50.32 N18.4',
  'diabetes, left foot ulcer': 'E11.621 L97.529',
});

gives('nothing else is joined', {
  'HTN, CKD 3 not due to HTN': 'I10 N18.30',
  'HTN, CKD 3, unrelated': 'I10 N18.30',
  'CKD 3 unrelated to HTN': 'N18.30 I10',
  'pulmonary hypertension, CKD 3': 'I27.20 N18.30',
  'HTN, AKI': 'I10 N17.9',
  'diabetes\nHTN\nBMI 42.3': 'E11.9 I10 Z68.41',
  'cannabis abuse, anxiety disorder': 'F12.10 F41.9',
  'alcohol dependence\ndepression': 'F10.20 F32.A',
  'cataract OD; glaucoma': 'H26.9 H40.9',
  'insulin dependent diabetes': 'E11.9',
  'diabetes, contact dermatitis': 'E11.9 L25.9',
  'anxiety and insomnia': 'F41.9 G47.00',
  'HTN, mother has CKD': 'I10 Z84.19',
});

gives('one condition can need a second code', {
  'bilateral knee pain': 'M25.561 M25.562',
  'preeclampsia 35 weeks': 'O14.93 Z3A.35',
  'nausea due to metformin': 'R11.0 T38.3X5A',
  'T2DM with CKD 3a': 'E11.22 N18.31',
  'E coli UTI': 'N39.0 B96.20',
  'sepsis due to E. coli UTI': 'A41.51 N39.0 B96.20',
});

gives('a typed code stands for the words beside it', {'HTN (I10), gout\nE11.65 diabetes': 'I10 M10.9 E11.65'});

test('the best codes lead the results, each under its own words, and a combination says why', async () => {
  const {results, conditions} = await search('Assessment: 1. HTN 2. CKD 3, stable 3. gout');
  expect(results.slice(0, 3).map(({code}) => code)).toEqual(['I129', 'N1830', 'M109']);
  expect(conditions.map(({text, joined}) => [text, joined])).toEqual([
    ['HTN', ['HTN', 'CKD 3']],
    ['CKD 3', null],
    ['gout', null],
  ]);
});

test('past twelve conditions the answer says that there were more', async () => {
  const twelve = 'gout, acne, asthma, GERD, insomnia, migraine, psoriasis, vertigo, obesity, anemia, scabies, glaucoma';
  const answers = [await search(twelve), await search(`${twelve}, tinnitus`)];
  expect(answers.map(({conditions, tooMany}) => [conditions.length, tooMany])).toEqual([
    [12, false],
    [12, true],
  ]);
});

test('the codes of several conditions are checked against each other', async () => {
  const {checks} = await search('low back pain; lumbar strain');
  expect(checks.conflicts.map(({codes}) => codes)).toEqual([['M5450', 'S39012A']]);
});
