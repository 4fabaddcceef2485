import {searchingBundled} from './Searching.js';

const {search, gives} = searchingBundled();

gives('a stroke can leave a deficit, and a TIA cannot', {
  'hx of TIA with aphasia': 'Z86.73 R47.01',
  'hx of stroke with aphasia': 'I69.320',
  'h/o CVA with left hemiparesis and aphasia': 'I69.354 I69.320',
  'epilepsy due to prior stroke': 'G40.909 I69.398',
  'dizziness due to prior TIA': 'R42 Z86.73',
});

gives('diseases of several valves have one code, unless a cause is given', {
  'aortic stenosis and tricuspid regurgitation': 'I08.2',
  '1. Aortic stenosis\n2. HTN\n3. Mitral regurgitation': 'I08.0 I10',
  'MR, TR and aortic insufficiency': 'I08.3',
  'nonrheumatic aortic stenosis, mitral regurgitation': 'I35.0 I34.0',
  'congenital aortic stenosis, MR': 'Q23.0 I34.0',
  'aortic stenosis, no MR': 'I35.0',
});

test("the valves' code names what it joins", async () => {
  const {conditions} = await search('severe AS, moderate MR');
  expect(conditions.map(({joined}) => joined)).toEqual([['severe AS', 'moderate MR']]);
});

gives("weeks are no pregnancy if they are a man's, or are counted from something", {
  'man with back pain at 20 weeks': 'M54.9',
  '45M with cough at 16 weeks': 'R05.9',
  'acne at 16 weeks of isotretinoin': 'L70.9',
  'anemia at 30 weeks of gestation': 'O99.013 Z3A.30',
});

gives('a symptom in a sentence of its own is coded, and one that describes its problem is not', {
  '1. HTN. Chest pain.\n2. DM2, continue metformin': 'I10 R07.9 E11.9',
  '1. HTN - stable, also has chest pain, will get EKG\n2. Gout': 'I10 R07.9 M10.9',
  '1. CHF - worsening edema and dyspnea, increase Lasix\n2. Gout': 'I50.9 M10.9',
});

gives('a side before or after two conditions is that of both', {
  'tinnitus and hearing loss left ear': 'H93.12 H91.92',
  'bilateral hearing loss and tinnitus': 'H91.93 H93.13',
  'tinnitus and left ear pain': 'H93.19 H92.02',
  'left knee pain and tinnitus': 'M25.562 H93.19',
});

gives('a complication that a finer code takes in needs no other', {
  'alcoholic cirrhosis with ascites and portal hypertension': 'K70.31 K76.6',
  'GERD with esophagitis and hiatal hernia': 'K21.00 K44.9',
  'ulcerative pancolitis with bleeding': 'K51.011',
  '1. DM2\n- continue metformin\n- diabetic neuropathy\n2. Gout': 'E11.40 M10.9',
});

gives("a diabetes's other complication is of its organ", {
  'proteinuria due to type 2 diabetes': 'R80.9 E11.29',
  'glaucoma due to diabetes': 'H40.9 E11.39',
  'diabetes, glaucoma': 'E11.9 H40.9',
});

gives('two conditions do not become a third, or only one of them', {
  'CKD 3, edema': 'N18.30 R60.9',
  'CAD s/p angioplasty': 'I25.10 Z98.61',
  'infant with diaper rash': 'L22',
});

gives('"acute on chronic" is one phrase, with two codes where none has both', {
  'HTN with acute on chronic diastolic CHF': 'I11.0 I50.33',
  'acute on chronic renal failure': 'N17.9 N18.9',
  'acute on chronic cholecystitis': 'K81.2',
});

gives('one result can follow several tests', {
  'URI, flu, COVID and RSV negative': 'J06.9',
  'COVID, CXR and EKG negative': 'U07.1',
});
