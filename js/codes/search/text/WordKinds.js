const setOf = (words) => new Set(words.split(' '));

/** Words that only join others, and are neither indexed nor searched. */
export const JOINING_WORDS = setOf(
  'of the in and or to due by for on at as an resulting from into is my with without not no except than',
);

/** Words that negate those that follow them. */
export const NEGATIONS = setOf('without not no except than');

/** Words that leave a detail open. A code that has them is the plain one of its family. */
export const OPEN_WORDS = setOf('unspecified uncomplicated');

/** Words that tell little, so that a code is found without them and they are not reported as left out. */
export const LIGHT_WORDS = setOf(
  'unspecified other specified elsewhere classified otherwise disease disorder syndrome condition type encounter ' +
    'system related associated',
);

/** The two light words that part one code from its sibling. */
export const RESIDUAL_WORDS = setOf('unspecified other');

/** Words that put a condition in a setting of its own. Unless they are typed, the general code is meant. */
export const SETTING_WORDS = setOf(
  'history family screening newborn neonatal perinatal congenital fetal pregnancy childbirth puerperium puerperal ' +
    'postpartum maternal obstetric gestational abortion labor postprocedural intraoperative sequela elsewhere',
);

/** Nearly every 7th character offers these, so they choose a code's variant and are not needed to find the code. */
export const ENCOUNTER_WORDS = setOf('initial subsequent sequela encounter');

/** What a chart says of a condition's course or care. They name no condition, and no kind of one. */
export const REMARK_WORDS = setOf(
  'stable controlled well poorly improving improved worsening worse better resolved resolving unchanged ongoing new ' +
    'known likely probable possible today continue history status',
);

/** Words of a title that add nothing to the site beside them: "cervical region". */
export const FILLER_WORDS = setOf('region part level');

export const PROCEDURE_WORDS = setOf('postprocedural intraoperative');

export const SIDES = setOf('left right bilateral');

// The words of a row exclude each other.
const RIVALS = [
  'left right',
  'unilateral bilateral',
  'acute chronic',
  'upper lower',
  'open closed',
  'benign malignant',
  'male female',
  'congenital acquired',
  'personal family',
  'anterior posterior',
  'medial lateral',
  'proximal distal',
  'mild moderate severe',
  'first second third fourth fifth',
  'initial subsequent sequela',
].map(setOf);

const QUALIFIERS = setOf(
  'left right bilateral unilateral acute chronic initial subsequent stage mild moderate severe recurrent ' +
    'autosomal dominant recessive x linked',
);

export const isAdjective = (word) => /..(al|ic|ous|ive|ar|ary|ant|ed|oid|ile|iple|imple|able)$/.test(word);

export const isCondition = (word) => /..(itis|sis|oma|pathy|ia|ism|cele|rrhea|ness|ly|phy)$/.test(word);

export const isNumber = (word) => word[0] <= '9';

/** Whether a code can leave the word unsaid and still be the right one. */
export const isQualifier = (word) => QUALIFIERS.has(word) || isNumber(word);

/** The words that contradict `word`, other numbers aside. */
export const rivalsOf = (word) => [
  ...[...(RIVALS.find((row) => row.has(word)) ?? [])].filter((rival) => rival !== word),
  // One way only: where no code is bilateral, both the left and the right one are reported.
  ...(word === 'left' || word === 'right' ? ['bilateral'] : []),
  word.startsWith('non') ? word.slice(3) : `non${word}`,
];
