import {searchingBundled} from './Searching.js';

const {gives} = searchingBundled();

gives("a note's code is added for a condition inside the first one's name", {
  'anemia of CKD': 'D63.1 N18.9',
  'anemia in CKD stage 4': 'D63.1 N18.4',
  'anemia in ESRD': 'D63.1 N18.6',
  'HTN with ESRD': 'I12.0 N18.6',
  'BPH with urinary retention': 'N40.1 R33.8',
  'hypertensive heart failure': 'I11.0 I50.9',
  'neutropenic fever': 'D70.9 R50.81',
  'COVID pneumonia': 'J12.82 U07.1',
  'diabetic foot ulcer': 'E11.621 L97.509',
  'varicose veins right leg with ankle ulcer': 'I83.013 L97.319',
});

gives('so is the code of a condition that the first has only by its class', {
  'hypothyroidism in pregnancy': 'O99.280 E03.9',
  'cirrhosis with esophageal varices': 'I85.10 K74.60',
});

gives("a note's code replaces a vaguer one, and no other", {
  'sickle cell crisis with fever': 'D57.00 R50.81',
  'neutropenia, postoperative fever': 'D70.9 R50.82',
  'anemia of CKD\nCKD 4': 'D63.1 N18.4',
  'MRSA sepsis with septic shock': 'A41.02 R65.21',
});

gives('nothing is added that was not typed', {
  'BPH with LUTS': 'N40.1',
  'neutropenia, no fever': 'D70.9',
  'type 1 diabetes with hypoglycemia': 'E10.649',
  'carcinoid tumor of appendix': 'D3A.020',
  'post concussion syndrome': 'F07.81',
  'twins at 24 weeks': 'O30.002 Z3A.24',
  'non-pressure chronic ulcer of left calf with necrosis of muscle': 'L97.223',
});

gives("a stage or a flare that one code leaves out has its condition's own", {
  'COPD exacerbation with pneumonia': 'J44.0 J44.1 J18.9',
  'CKD 3 due to polycystic kidney disease': 'Q61.3 N18.30',
});

gives('a drug has an adverse effect only if the words say so', {
  'statin myalgia': 'M79.10 T46.6X5A',
  'HTN lisinopril': 'I10',
  'warfarin for DVT': 'I82.409',
  'nausea better after zofran': 'R11.0',
});
