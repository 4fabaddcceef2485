import {rootOf} from './Roots.js';

const SITE_ROOTS = new Set(
  `head scalp skull face cheek jaw mandible maxilla eye eyelid orbit retina cornea corneal conjunctiva ear nose nasal sinus
  mouth oral lip tongue tooth teeth throat pharynx larynx trachea neck cervical chest thorax thoracic rib breast back
  spine spinal vertebra lumbar lumbosacral sacrum coccyx abdomen abdominal flank groin inguinal pelvis buttock axilla
  shoulder arm elbow forearm wrist hand finger thumb hip thigh knee leg calf ankle heel foot feet toe limb extremity
  clavicle scapula humerus radius ulna femur femoral patella tibia fibula brain cerebral heart cardiac aorta lung
  pulmonary bronchus esophagus stomach gastric duodenum jejunum ileum intestine bowel cecum colon sigmoid rectum anus
  anal liver hepatic gallbladder pancreas pancreatic spleen splenic kidney renal ureter bladder urethra prostate testis
  penis scrotum uterus uterine cervix ovary vagina vulva thyroid adrenal skin nail bone joint
  facial pharyngeal laryngeal nipple trunk ocular orbital intracranial`
    .split(/\s+/)
    .map(rootOf),
);

const POSITIONS = new Set(
  `upper lower mid middle inner outer external anterior posterior medial lateral proximal distal great lesser large small
  little index ring ascending transverse descending region level side site part area wall shaft dorsal plantar lobe quadrant`.split(
    /\s+/,
  ),
);

/** Whether the word names a part of the body. */
export const isSite = (word) => SITE_ROOTS.has(rootOf(word));

/** Whether the word only tells where a condition is. */
export const tellsWhere = (word) => POSITIONS.has(word) || isSite(word);
