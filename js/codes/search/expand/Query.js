import {OMITTED, READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {rivalsOf} from '../text/WordKinds.js';
import {framesOf} from './Frames.js';
import {defaultsBeside, reading, wordsIn} from './Meanings.js';

// About how many names a release has.
const NAMES = 150000;
const TELLING = new Set(['content', 'site', 'setting']);
const SLIGHT = new Set(['light', 'generic', 'open']);

export const isTellingKind = (kind) => TELLING.has(kind);

/** Whether a term says what the patient has, or where. */
export const isTelling = ({kind, sense}) => sense === 'present' && TELLING.has(kind);

function weightOf(term, {typed, clause, vocabulary, frame}) {
  const {kind, sense, word, quantity} = term;
  if (sense !== 'present') {
    return sense === 'planned' || SLIGHT.has(kind) ? 0 : OMITTED.denied;
  }
  // The effect of a drug is coded before the drug.
  if (term.isDrug && !clause.frame && typed.some((other) => isTelling(other) && !other.isDrug)) {
    return OMITTED.drug / typed.filter(({start}) => start === term.start).length;
  }
  // The "OD" of "cataract OD" need not be an overdose.
  const mayOnlyLocate = ({terms, words, isAlternative}) =>
    isAlternative && terms.includes(term) && words.some((each) => each.kind === 'side');
  if (!term.spelling && clause?.readings.some(mayOnlyLocate)) {
    return OMITTED.side;
  }
  if (TELLING.has(kind)) {
    const rarity = Math.log(NAMES / (vocabulary.get(stem(word))?.uses || Math.sqrt(NAMES)));
    const next = clause.terms[clause.terms.indexOf(term) + 1];
    const isNoun = !next || next.start > term.end + 1 || !TELLING.has(next.kind);
    return (
      (kind === 'site'
        ? OMITTED.site
        : OMITTED.content + (isNoun ? OMITTED.noun : 0) + (term.isCondition ? OMITTED.condition : 0)) +
      OMITTED.rarity * rarity
    );
  }
  // Each of these picks a code by itself: "well child", a measure, a type, and either opposite of "CKD with AKI".
  const isOpposite = (other) =>
    rivalsOf(word).includes(other.word) && (kind === 'side' || !clause?.terms.includes(other));
  const isAllThereIs = term.isInIdiom && clause && !clause.terms.some(isTelling);
  if (
    isAllThereIs ||
    (quantity && quantity.unit !== 'plain' && frame !== 'pregnancy') ||
    /^type\d/.test(word) ||
    typed.some(isOpposite)
  ) {
    return OMITTED.content;
  }
  return word === 'bilateral' ? OMITTED.qualifier : (OMITTED[kind] ?? OMITTED.light);
}

/** The words that contradict a term, unless they were typed too. Where no code is bilateral, each side is reported. */
const rivalsIn = ({word, sense, kind}, typed) =>
  sense === 'present' && kind !== 'frame'
    ? rivalsOf(word).filter(
        (rival) => !typed.some((term) => term.word === rival) && (word !== 'bilateral' || rival === 'unilateral'),
      )
    : [];

/**
 * The second "pain" of "hip pain, knee pain" needs a name that has the word twice. So does a second "first", but not
 * the last word of "initial encounter for fracture", nor the diabetes that is part of "T2DM with HHS".
 */
function isRepeat(term, {typed, clause}) {
  const first = typed.find(({word, sense, kind}) => word === term.word && sense === term.sense && kind === term.kind);
  const isPartOfShorthand =
    clause?.link === 'with' &&
    !(term.spelling && first.spelling) &&
    (term.text !== first.text || clause.terms.some(({kind, start}) => kind === 'content' && start === term.end + 1));
  return term.kind === 'content'
    ? !isPartOfShorthand &&
        !clause.terms.some((each) => each === first || each.word === 'initial' || each.word === 'subsequent')
    : term.kind === 'qualifier' && first !== term && Boolean(first.spelling && term.spelling);
}

/** A word that is denied or in doubt matches only a name that denies it too, or that has its cue: "Rh negative". */
function inItsSense(each) {
  const {sense, cue} = each.terms[0];
  if (
    sense === 'present' ||
    each.isPositive ||
    each.terms.some((term) => term.sense === 'present') ||
    each.words.some(({isNegated}) => isNegated)
  ) {
    return each;
  }
  const negated = {...each, words: each.words.map((word) => ({...word, isNegated: true}))};
  const withCue =
    cue.length > 0 ? [{...each, words: [...each.words, ...cue.map((word) => ({...word, kind: 'cue'}))]}] : [];
  return {denied: [negated, ...withCue], disowned: [negated]}[sense] ?? withCue;
}

/** The readings that no word asks for: the defaults, and what a drug or a count of weeks can stand for. */
function impliedReadings({typed, defaults, frame, clauses}) {
  const said = typed.filter(({sense}) => sense === 'present').map(({word}) => stem(word));
  const assumed = defaults.filter(({rivals}) => !rivals.some((rival) => said.includes(rival)));
  // A drug that is taken, or not tolerated, is found by its row in the Drug Table.
  const findsRow = frame === 'taking' || frame === 'allergy';
  // "Prednisone use" is not what the books call drug use.
  const isOnlyUsed = said.includes(stem('use')) && !said.includes(stem('disorder'));
  const drugs =
    findsRow || frame === 'adverse' || isOnlyUsed
      ? []
      : typed.filter(
          (term) => term.isDrug && isTelling(term) && !clauses.find(({terms}) => terms.includes(term)).frame,
        );
  const weeks = typed.some(isTelling) ? [] : typed.filter(({quantity}) => quantity?.unit === 'weeks');
  const nameOf = (drug) => typed.filter(({start}) => start === drug.start);
  return [
    ...assumed.map(({words}) => reading([], words, 0)),
    ...(findsRow ? [reading([], wordsIn('poisoning'), 0)] : []),
    ...drugs.map((drug) => reading(nameOf(drug), wordsIn('drug'), READING.broader)),
    ...weeks.map((term) => reading([term], wordsIn('gestation'), 0)),
  ];
}

function wordInRelease({word, stem: text, kind, isNegated}, vocabulary) {
  const {uses = 0, symbols, token, partners, forms} = vocabulary.get(text) ?? {};
  return uses > 0 && {word, stem: text, kind, isNegated, exact: forms.get(word), symbols, token, partners};
}

/** A reading with the `places` of its terms and the release's symbols for its words, if the release has them all. */
function inRelease({terms, words: all, cost: listed, guess, isAlternative, isExact}, typed, vocabulary) {
  const needed = all.length > 1 ? all.filter(({kind}) => !SLIGHT.has(kind)) : all;
  const words = (needed.length > 0 ? needed : all).map((word) => wordInRelease(word, vocabulary));
  const places = terms.map((term) => typed.indexOf(term));
  const cost = listed + (terms.length === 1 && terms[0].isInIdiom ? 2 * READING.form : 0);
  const isKnown = words.length > 0 && words.every((word) => word && (word.exact || !isExact));
  return isKnown && !places.includes(-1) && {places, words, cost, guess, isAlternative};
}

/** By the character code of a name's word, each reading that has it, and its price there. */
function indexBySymbol(readings, terms, symbolsOf) {
  const bySymbol = {};
  readings.forEach((each) => {
    const place = each.places[0] ?? -1;
    each.words.forEach(({word, symbols, exact, isNegated}, index) => {
      // A first trimester is no first pregnancy.
      const next = each.words[index + 1] ?? terms[place + 1];
      const followers = next?.word === 'trimester' && word === 'first' ? symbolsOf(next.word) : '';
      for (let at = 0; at < symbols.length; at++) {
        const price = each.cost + (symbols[at] === exact ? 0 : READING.form);
        (bySymbol[symbols.charCodeAt(at)] ??= []).push({
          reading: each,
          place,
          price,
          isNegated,
          followers,
          isRepeat: place >= 0 && terms[place].isRepeat,
        });
      }
    });
  });
  return bySymbol;
}

/**
 * What names are matched against, for clauses that are read as one condition:
 * - `terms`, each with its `weight` when left out, its `readings`, its own `symbols` and those of its `rivals`;
 * - the places among them of the `sites`, and of the `subjects`, which name a condition;
 * - `readings`, with the `places` of their terms and the `symbols` of each word. A default has no place;
 * - the symbols of the words that go `againstDefaults`, such as "subsequent" and "nondisplaced";
 * - the `frame` that governs all of it, if any, and the place of its cue.
 */
export function createQuery(clauses, vocabulary) {
  const {cues, frame, governing} = framesOf(clauses);
  // The "due to" before a condition is no part of its name.
  const typed = cues
    .map(({term}) => term)
    .concat(
      ...clauses.map(({terms, link}, index) =>
        index === 0 && link === 'due' && terms[0]?.kind === 'light' ? terms.slice(1) : terms,
      ),
    );
  // The 2 of "type 1 diabetes, CKD 2" is no type.
  const otherTypes = typed.filter(({word}) => word.startsWith('type')).flatMap((term) => rivalsIn(term, typed));
  const listed = []
    .concat(...[...cues, ...clauses].map((each) => each.readings))
    .filter(({words}) => !otherTypes.includes(words[0]?.word))
    .flatMap(inItsSense);
  const defaults = defaultsBeside(listed);
  const readings = [...listed, ...impliedReadings({typed, defaults, frame, clauses})]
    .map((each) => inRelease(each, typed, vocabulary))
    .filter(Boolean);
  const symbolsOf = (word) => vocabulary.get(stem(word))?.symbols ?? '';
  const terms = typed.map((term, place) => {
    const setting = {typed, vocabulary, frame, clause: clauses.find((clause) => clause.terms.includes(term))};
    const {text, start, end, word, spelling, kind, sense, cue, quantity, isDrug, isInIdiom} = term;
    return {
      text,
      start,
      end,
      word,
      spelling,
      kind,
      sense,
      cue,
      quantity,
      isDrug,
      isInIdiom,
      isTelling: isTelling(term),
      isRepeat: isRepeat(term, setting),
      weight:
        cues[place]?.weight ?? (term === governing && term.kind !== 'frame' ? OMITTED.light : weightOf(term, setting)),
      symbols: symbolsOf(term.word),
      rivals: rivalsIn(term, typed).map(symbolsOf).join(''),
      readings: readings.filter(({places}) => places.includes(place)),
    };
  });
  const placesOf = (kind) =>
    terms.map((_, place) => place).filter((place) => terms[place].isTelling && terms[place].kind === kind);
  const [sites, subjects, bySymbol] = [
    placesOf('site'),
    placesOf('content'),
    indexBySymbol(readings, terms, symbolsOf),
  ];
  const againstDefaults = defaults
    .map(({rivals}) => rivals.map((rival) => vocabulary.get(rival)?.symbols).join(''))
    .join('');
  return {
    clauses,
    againstDefaults,
    terms,
    sites,
    subjects,
    readings,
    bySymbol,
    symbolsOf,
    frame,
    cuePlace: typed.indexOf(governing),
  };
}
