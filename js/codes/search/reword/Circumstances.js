import {distinctRows} from '../../CodeRows.js';
import {wordsOf} from '../text/Phrases.js';
import {
  classOf,
  DRUG_ALLERGY,
  EXPOSURE,
  FAMILY_HISTORY,
  IMMUNIZATION,
  LONG_TERM_DRUG,
  PERSONAL_HISTORY,
  RISK,
  SCREENING,
} from './ConditionClasses.js';

// Where the code set has circumstances, and where it has every drug.
const STATUS_CODES = 'Z';
const DRUG_CODES = 'T';

const HISTORY = '(?:history|hx|h/o)';
const RELATIVE = '(?:my )?(?:[mp]aternal )?(?:(?:grand)?(?:mother|father|parent)|mom|dad|sister|brother|aunt|uncle)';

// The ways to type each circumstance, with # for its condition, and the `name` that its codes' titles give it.
export const CIRCUMSTANCES = [
  {
    name: 'family history of',
    classes: FAMILY_HISTORY,
    wordings: [
      `(?:fam(?:ily)? ${HISTORY}|fm?hx|fh|f/h)(?: of)? #(?: (?:in )?${RELATIVE})?`,
      `${RELATIVE} (?:had|has|with|died of|died from) #`,
      `# (?:in ${RELATIVE}|runs in (?:the |my )?family)`,
    ],
  },
  {
    name: 'personal history of',
    classes: PERSONAL_HISTORY,
    // Charts also say "history of" for a condition that goes on.
    mayBePresent: true,
    wordings: [`(?:(?:personal|past|prior|remote) )?${HISTORY}(?: of)? #`, `# (?:personal )?${HISTORY} of`],
  },
  {
    name: 'screening',
    classes: SCREENING,
    wordings: ['(?:encounter for )?screen(?:ing)?(?: for)? #', '# screen(?:ing)?'],
  },
  {
    name: 'exposure to',
    classes: EXPOSURE,
    wordings: ['(?:expos(?:ure|ed)(?: to)?|contact with) #', '# (?:exposure|contact)'],
  },
  {name: 'allergy status to', classes: DRUG_ALLERGY, wordings: ['allerg(?:y|ic) to #', '# allergy']},
  {
    name: 'immunization',
    classes: IMMUNIZATION,
    wordings: [
      '(?:needs? (?:for )?)?# (?:vaccine|vaccination|immuni[sz]ation|shot|booster)s?',
      '(?:need for )?(?:vaccine|vaccination|immuni[sz]ation) (?:for|against) #',
    ],
  },
  {name: 'long term', classes: LONG_TERM_DRUG, wordings: ['(?:on|taking|takes) #'], isDrug: true},
  {name: 'risk factors', classes: RISK, wordings: ['at (?:high |increased )?risk (?:for|of) #']},
];

// Forms part their words in many ways: "Screening, lipids", "FHx: stroke".
const patternOf = (wording) =>
  new RegExp(`^\\W*${wording.replace(/ /g, '[ ,:-]+').replace('#', '(\\w.*?)')}\\W*$`, 'i');

const PATTERNS = CIRCUMSTANCES.flatMap(({wordings, ...circumstance}) =>
  wordings.map((wording) => ({...circumstance, pattern: patternOf(wording)})),
);

const withoutWords = (text, unwanted) =>
  wordsOf(text)
    .filter((word) => !unwanted.includes(word.text))
    .map((word) => word.gap + word.text)
    .join('')
    .trim();

/** The circumstance's code for the condition itself, or else for its class. */
async function findCode({name, classes, isDrug, mayBePresent}, typed, {search, asTyped}) {
  const condition = await search(typed, {within: isDrug ? DRUG_CODES : '', limit: 1});
  if (!condition?.hasSubject) {
    return null;
  }

  async function codeFor(words, needed, rewordings = []) {
    const found = await search(`${name} ${words}`, {within: STATUS_CODES, limit: 1});
    return found?.[needed] && found.results[0].longDesc.toLowerCase().includes(name)
      ? {
          results: [...found.results, ...(mayBePresent ? condition.results : [])],
          corrections: [...condition.corrections, ...rewordings],
          omitted: [...condition.omitted, ...found.omitted],
          terms: [...found.terms, ...condition.terms],
        }
      : null;
  }

  const subject = withoutWords(typed, condition.omitted);
  const wideClass = classOf(condition.results[0].code, classes);
  // Where the typed words found a code that says too much, the same words would only find it again.
  const own = (isDrug || !asTyped?.isComplete) && (await codeFor(subject, isDrug ? 'isComplete' : 'isExact'));
  return own || (wideClass && codeFor(wideClass, 'isComplete', [{typed: subject, searched: wideClass}]));
}

/**
 * `search(text, bounds)`, where a history of a condition, a screening for it and the like are not the condition itself.
 * Most have a code only for a whole class: "screening for melanoma" is one for a malignant neoplasm of skin.
 */
export async function searchWithCircumstance(text, search) {
  const asTyped = await search(text);
  // No code needs the "on" of "on aspirin", so any that names the drug would seem exact.
  const circumstance = PATTERNS.find(({pattern, isDrug}) => (isDrug || !asTyped?.isExact) && pattern.test(text));
  const found = circumstance && (await findCode(circumstance, circumstance.pattern.exec(text)[1], {search, asTyped}));
  return found ? {...found, results: distinctRows([...found.results, ...(asTyped?.results ?? [])])} : asTyped;
}
