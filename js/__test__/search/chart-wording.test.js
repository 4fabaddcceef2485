import {searchingBundled} from './Searching.js';

const {conditionsOf, search, codesFor, findsFirst} = searchingBundled();

findsFirst('a site that is finer than the codes falls back to a broader one', {
  'acute diverticulitis of sigmoid colon': 'K57.32',
  'diverticulosis of descending colon': 'K57.30',
  'family hx colon cancer': 'Z80.0',
  'family history of pancreatic cancer': 'Z80.0',
  'melanoma upper back': 'C43.59',
});

findsFirst('a site that was not typed is not assumed', {diverticulitis: 'K57.92', diverticulosis: 'K57.90'});

findsFirst("a code that has every word beats the lexicon's reading of some of them", {
  'mild cognitive impairment': 'G31.84',
  'cognitive impairment': 'R41.89',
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
    expect(await conditionsOf(text)).toEqual(await conditionsOf(asked));
    expect((await search(text)).skipped.map((each) => each.text).join()).toContain(denied);
  });

  test('is not matched when it stands alone', async () => {
    expect(await codesFor('r/o pneumonia')).toEqual([]);
    expect(await codesFor('HIV negative')).toEqual([]);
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
  'post op infection': 'T81.40XA',
  'h/o MI': 'I25.2',
  'h/o DVT': 'Z86.718',
});

findsFirst('the typed side or number beats the unspecified one', {
  'left hemiparesis following CVA': 'I69.354',
  'R inguinal hernia': 'K40.90',
  'preterm infant 34 wks': 'P07.37',
  'grade 2 hemorrhoids': 'K64.1',
});

describe('spelling', () => {
  test.each(['Warburg', 'Warburg syndrome', 'Barkinson'])('%s keeps its first letter', async (text) => {
    expect(await search(text)).toMatchObject({results: []});
  });

  test.each([
    ['sirrhosis', 'sirrhosis', 'cirrhosis'],
    ['oneumonia', 'oneumonia', 'pneumonia'],
    ['type 2 diabtes', 'diabtes', 'diabetes'],
  ])('the correction of %s is reported', async (text, typed, searched) => {
    expect((await search(text)).doubts).toEqual([{kind: 'guessed', typed, searched}]);
  });

  test.each(['diabeti', 'wheezed'])('%s is unfinished or well spelt, and needs none', async (text) => {
    const {results, doubts} = await search(text);
    expect([results.length > 0, doubts]).toEqual([true, []]);
  });
});

findsFirst('a denial counts before its words or after them', {
  'pharyngitis, strep neg': 'J02.9',
  'pharyngitis strep negative': 'J02.9',
  'elevated BP w/o dx of HTN': 'R03.0',
  'cirrhosis, never drank alcohol': 'K74.60',
  'concussion, no LOC': 'S06.0X0A',
  'chills, afebrile': 'R68.83',
});

findsFirst("a cue that is part of a condition's name is none", {
  'gram negative sepsis': 'A41.50',
  'estrogen receptor negative': 'Z17.1',
  'graft versus host disease': 'D89.813',
  'sibling rivalry': 'Z62.891',
  'status epilepticus': 'G40.901',
  'mother reports fever': 'R50.9',
});

findsFirst('a past illness is coded by what it left', {
  'hx CVA w/ L hemiplegia': 'I69.354',
  'old stroke with right hemiparesis': 'I69.351',
  'dysarthria s/p CVA': 'I69.322',
  'hx CVA': 'Z86.73',
  's/p appy': 'Z90.49',
  'heart attack 5 years ago': 'I25.2',
});

findsFirst('a side neither picks another disease nor is made up', {
  'L cataract': 'H26.9',
  'BLE edema': 'R60.0',
  'diabetic retinopathy left eye': 'E11.319',
  'type 1 diabetes with proliferative retinopathy without macular edema': 'E10.3599',
  'hypertensive retinopathy OU': 'H35.033',
  'right ankle pain': 'M25.571',
});

findsFirst('visit words change only an encounter', {'f/u HTN': 'I10', 'L ankle sprain f/u': 'S93.402D'});

findsFirst('a list number is no type or stage', {
  '1. Type 2 diabetes': 'E11.9',
  '4) CKD': 'N18.9',
  '1. CKD 3': 'N18.30',
});

findsFirst('the other words pick a spelling or a meaning', {
  'migrane w/ aura': 'G43.109',
  'prostrate cancer': 'C61',
  athsma: 'J45.909',
  'severe AS': 'I35.0',
  'acute febrile illness': 'R50.9',
});

findsFirst('a near name does not pass for the typed one', {
  'chronic prednisone use': 'Z79.52',
  'bipolar I manic severe with psychosis': 'F31.2',
  'low blood pressure': 'I95.9',
  'left foot ulcer': 'L97.529',
  'asymptomatic HIV': 'Z21',
  'bacterial sepsis': 'A41.9',
  'pulmonary emphysema': 'J43.9',
  'peptic ulcer w/o hemorrhage or perforation': 'K27.9',
  'personal history of epilepsy': 'Z86.69',
});

findsFirst('a side picks a code that only says "unilateral", or that needs a level too', {
  'right vocal cord paralysis': 'J38.01',
  'left undescended testicle': 'Q53.10',
  'strangulated inguinal hernia': 'K40.30',
  'melanoma right eyelid': 'C43.111',
  '(L) wrist pain': 'M25.532',
  '(B) knee OA': 'M17.0',
});

findsFirst("of a heading's choices, the typed one picks the code", {
  'obesity in pregnancy': 'O99.210',
  'posterior dislocation right elbow': 'S53.124A',
  'left sided abdominal pain': 'R10.9',
  'right thumb pain': 'M79.644',
  'right foot ulcer limited to skin breakdown': 'L97.511',
  'dislocated finger': 'S63.259A',
});

findsFirst('how long, who, and how it was found change no code', {
  '3 day history of fever': 'R50.9',
  'depression for the last year': 'F32.A',
  'longstanding hypertension': 'I10',
  'elderly woman with UTI': 'N39.0',
  'chest pain radiating to left arm': 'R07.9',
  'cardiomegaly on CXR': 'I51.7',
});

findsFirst('an age in days is a newborn, and a first trimester no first pregnancy', {
  '3 day old with jaundice': 'P59.9',
  'prenatal visit 10 weeks': 'Z34.91',
  'postpartum anxiety': 'O99.345',
});

findsFirst('only the tests are negative or positive', {
  'URI, flu and COVID negative': 'J06.9',
  'neg strep, pharyngitis': 'J02.9',
  'negative for flu and covid, acute URI': 'J06.9',
  'HIV+': 'Z21',
});

findsFirst('shorthand is not read as a word, nor parted from its adjective', {
  PAD: 'I73.9',
  'N&V': 'R11.2',
  'rapid afib': 'I48.91',
  'nodular BCC right ear': 'C44.212',
  'PVD right eye': 'H43.811',
});

findsFirst('a drug that is given, refused or left off', {
  'Tdap given': 'Z23',
  'declines flu vaccine': 'Z28.21',
  'stopped taking Eliquis': 'T45.516A',
  'contrast dye allergy': 'Z91.041',
});

findsFirst('a level is found however it is worded', {
  'raised serum potassium level': 'E87.5',
  'magnesium below reference range': 'E83.42',
  'low HDL': 'E78.6',
});

findsFirst("what a record system's name leaves unknown adds nothing", {
  'Gastroesophageal reflux disease, unspecified whether esophagitis present': 'K21.9',
  'Osteoporosis, unspecified osteoporosis type, unspecified pathological fracture presence': 'M81.0',
  'Acute sinusitis, recurrence not specified (HCC)': 'J01.90',
  'sepsis due to unspecified organism': 'A41.9',
  immunization: 'Z23',
});

findsFirst('a word of a nearer line is not lost', {
  'endometrial hyperplasia with atypia': 'N85.02',
  'C5-C6 disc herniation with radiculopathy': 'M50.122',
  'aftercare following right hip replacement': 'Z47.1',
  'encounter for vasectomy': 'Z30.2',
  laceration: 'T14.8XXA',
});
