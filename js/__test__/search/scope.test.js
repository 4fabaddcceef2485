import {searchingBundled} from './Searching.js';

const {search, gives} = searchingBundled();

gives('a denial or a doubt covers a whole series', {
  'cough, no fever, chills, or dyspnea': 'R05.9',
  'Gout. No chest pain, dyspnea, palpitations or syncope.': 'M10.9',
  'Gout. No fever, chills, nausea, vomiting.': 'M10.9',
  'no history of MI, stroke, or diabetes': '',
  'chest pain, r/o MI, PE, or dissection': 'R07.9',
  'COPD without exacerbation, HTN, and gout': 'J44.9 I10 M10.9',
  'possible pneumonia, HTN, DM': 'I10 E11.9',
  'No complaints, HTN, DM2': 'I10 E11.9',
  'no fever, has cough or wheeze': 'R05.9 R06.2',
});

gives('so does a family history or an allergy', {
  'family history of diabetes, hypertension, and stroke': 'Z83.3 Z82.49 Z82.3',
  'allergic to penicillin, sulfa, and codeine': 'Z88.0 Z88.2 Z88.5',
  'HTN, family history of stroke, gout, and acne': 'I10 Z82.3 M10.9 L70.9',
});

gives('a heading governs its section, and no more', {
  'Family history:\n- diabetes\n- stroke\n\nGout': 'Z83.3 Z82.3 M10.9',
  'Family history:\ndiabetes\nAssessment\nGout': 'Z83.3 M10.9',
  'Gout\nFH: father MI': 'M10.9 Z82.49',
  'FHx: negative\nGout': 'M10.9',
  'Allergies: penicillin, sulfa\nHTN': 'Z88.0 Z88.2 I10',
  '1. Allergies: Zyrtec daily\n2. HTN': 'T78.40XA I10',
  'PMH:\nHTN\nCVA\nAssessment:\nNSTEMI': 'I10 Z86.73 I21.4',
});

gives("an event in a patient's past is over, and a disease there goes on", {
  'PMH: asthma; CVA; MI': 'J45.909 Z86.73 I25.2',
  'history of stroke, MI, and DVT': 'Z86.73 I25.2 Z86.718',
  '2 year hx of stroke': 'Z86.73',
  'CVA (2019)': 'Z86.73',
  'MI last year': 'I25.2',
  '10 year history of diabetes': 'E11.9',
  'long history of asthma': 'J45.909',
  'Patient has a history of hypertension and diabetes': 'I10 E11.9',
  'hx of CAD s/p CABG': 'I25.10 Z95.1',
  'h/o HTN, CKD 3': 'I12.9 N18.30',
  'h/o breast cancer, HTN': 'Z85.3 I10',
});

gives("today's event is not taken for a past one", {
  'PMH of HTN, DM presents with NSTEMI': 'I10 E11.9 I21.4',
  'history of DVT, acute PE': 'Z86.718 I26.99',
  'former smoker, DVT': 'Z87.891 I82.409',
  's/p CABG, NSTEMI': 'Z95.1 I21.4',
});

test('a history that was only hinted at names the current code as its rival', async () => {
  expect((await search('PMH: stroke')).doubts).toEqual([{kind: 'rival', code: 'I639'}]);
});

gives('who the patient is, and who came along, is no condition', {
  '72 yo M with a history of gout who presents with cough': 'M10.9 R05.9',
  'A 5 year old boy with fever': 'R50.9',
  'Mr. Smith is a pleasant 70 year old gentleman with COPD': 'J44.9',
  '45 yo African American male with HTN': 'I10',
  'Lives with his wife and has CHF': 'I50.9',
  '60 yo black stools': 'K92.1',
  'hepatitis A exposure': 'Z20.5',
});
