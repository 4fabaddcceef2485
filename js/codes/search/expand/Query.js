import {OMITTED, READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {rivalsOf} from '../text/WordKinds.js';
import {framesOf} from './Frames.js';
import {defaults, reading, wordsIn} from './Meanings.js';

// About how many names a release has.
const NAMES = 150000;
const TELLING = new Set(['content', 'site', 'setting']);
const SLIGHT = new Set(['light', 'generic', 'open']);

export const isTellingKind = (kind) => TELLING.has(kind);

/** Whether a term says what the patient has, or where. */
export const isTelling = ({kind, sense}) => sense === 'present' && TELLING.has(kind);

function weightOf(term, {typed, clause, vocabulary}) {
  const {kind, sense, word} = term;
  if (sense !== 'present') {
    return sense === 'planned' || SLIGHT.has(kind) ? 0 : OMITTED.side;
  }
  // The effect of a drug is coded before the drug.
  if (term.isDrug && !clause.frame) {
    return OMITTED.drug / typed.filter(({start}) => start === term.start).length;
  }
  // Any code that has the range is the one meant.
  if (term.quantity && term.quantity.unit !== 'plain') {
    return OMITTED.content - READING.form;
  }
  if (word === 'bilateral') {
    return OMITTED.side + READING.broader;
  }
  const rarity = TELLING.has(kind) ? Math.log(NAMES / (vocabulary.get(stem(word))?.uses || Math.sqrt(NAMES))) : 0;
  return (
    (kind === 'setting' ||
    (kind === 'side' && typed.some((other) => other.kind === kind && other.word !== word)) ||
    /^type\d/.test(word)
      ? OMITTED.content
      : (OMITTED[kind] ?? OMITTED.light)) +
    OMITTED.rarity * rarity
  );
}

/** The second "pain" of "hip pain, knee pain" needs a name that has the word twice. So does a second "first". */
function isRepeat(term, {typed, clause}) {
  const first = typed.find(({word, sense, kind}) => word === term.word && sense === term.sense && kind === term.kind);
  return term.kind === 'content'
    ? !clause.terms.includes(first)
    : term.kind === 'qualifier' && first !== term && Boolean(first.spelling && term.spelling);
}

/** A word that is denied or in doubt matches only a name that denies it too, or that has its cue: "Rh negative". */
function inItsSense(each) {
  const [{sense, cue}] = each.terms;
  if (
    each.isPositive ||
    each.terms.some((term) => term.sense === 'present') ||
    each.words.some(({isNegated}) => isNegated)
  ) {
    return each;
  }
  const negated = {...each, words: each.words.map((word) => ({...word, isNegated: true}))};
  const withCue =
    cue.length > 0 ? [{...each, words: [...each.words, ...cue.map((word) => ({...word, kind: 'cue'}))]}] : [];
  return sense === 'denied' || sense === 'disowned' ? [negated, ...withCue] : withCue;
}

/** The readings that no word asks for: the defaults, and what a drug or a count of weeks can stand for. */
function impliedReadings({typed, listed, frame, clauses}) {
  const says = (wanted) => listed.some(({words}) => words.some((word) => word.stem === wanted && !word.isNegated));
  const assumed = defaults().filter(
    ({beside, rivals}) =>
      (!beside || says(beside)) && !typed.some(({word, sense}) => sense === 'present' && rivals.includes(stem(word))),
  );
  // A drug that is taken, or not tolerated, is found by its row in the Drug Table.
  const isListedDrug = frame === 'taking' || frame === 'allergy';
  const weeks = typed.some(isTelling) ? [] : typed.filter(({quantity}) => quantity?.unit === 'weeks');
  return [
    ...assumed.map(({words}) => reading([], words, 0)),
    ...(isListedDrug ? [reading([], wordsIn('poisoning'), 0)] : []),
    ...clauses
      .flatMap((clause) => (clause.frame || isListedDrug || frame === 'adverse' ? [] : clause.terms))
      .filter((term) => term.isDrug && isTelling(term))
      .map((term) =>
        reading(
          typed.filter(({start}) => start === term.start),
          wordsIn('drug'),
          READING.broader,
        ),
      ),
    ...weeks.map((term) => reading([term], wordsIn('gestation'), 0)),
  ];
}

/** A reading with the `places` of its terms and the release's symbols for its words, if the release has them all. */
function inRelease({terms, words: all, cost, guess, isAlternative, isExact}, typed, vocabulary) {
  const needed = all.length > 1 ? all.filter(({kind}) => !SLIGHT.has(kind)) : all;
  const words = (needed.length > 0 ? needed : all).map(({word, stem: text, kind, isNegated}) => {
    const entry = vocabulary.get(text);
    const exact = entry?.forms.get(word);
    return (
      entry?.uses > 0 &&
      (exact || !isExact) && {
        word,
        stem: text,
        kind,
        isNegated,
        exact,
        symbols: entry.symbols,
        token: entry.token,
        partners: entry.partners,
      }
    );
  });
  const places = terms.map((term) => typed.indexOf(term));
  return words.length > 0 && words.every(Boolean) && !places.includes(-1)
    ? {
        places,
        words,
        cost: cost + (terms.length === 1 && terms[0].isInIdiom ? 2 * READING.form : 0),
        guess,
        isAlternative,
      }
    : [];
}

/**
 * What names are matched against, for clauses that are read as one condition:
 * - `terms`, each with its `weight` when left out, its `readings`, its own `symbols` and those of its `rivals`;
 * - `readings`, with the `places` of their terms and the `symbols` of each word. A default has no place;
 * - `bySymbol`, from a word of a name to the readings that have it;
 * - the `frame` that governs all of it, if any, and the place of its cue.
 */
export function createQuery(clauses, vocabulary) {
  const {cues, frame, governing} = framesOf(clauses);
  const typed = [...cues.map(({term}) => term), ...clauses.flatMap((clause) => clause.terms)];
  const symbolsOf = (word) => vocabulary.get(stem(word))?.symbols ?? '';
  const terms = typed.map((term, place) => {
    const setting = {typed, vocabulary, clause: clauses.find((clause) => clause.terms.includes(term))};
    // Where no code is bilateral, each side is reported.
    const rivals =
      term.sense === 'present' && term.kind !== 'frame'
        ? rivalsOf(term.word).filter(
            (rival) => !typed.some(({word}) => word === rival) && (term.word !== 'bilateral' || rival === 'unilateral'),
          )
        : [];
    const weight =
      cues[place]?.weight ?? (frame === 'pregnancy' && term === governing ? OMITTED.light : weightOf(term, setting));
    return {
      ...term,
      weight,
      symbols: symbolsOf(term.word),
      rivals: rivals.map(symbolsOf).join(''),
      isRepeat: isRepeat(term, setting),
      readings: [],
    };
  });

  // The 2 of "type 1 diabetes, CKD 2" is no type.
  const isRuledOut = (each) =>
    each.cost > 0 &&
    typed.some(
      (term) =>
        term.kind === 'qualifier' &&
        !each.terms.includes(term) &&
        /^type/.test(term.word) &&
        rivalsOf(term.word).includes(each.words[0]?.word),
    );
  const listed = [...cues, ...clauses]
    .flatMap((each) => each.readings)
    .filter((each) => !isRuledOut(each))
    .flatMap(inItsSense);
  const readings = [...listed, ...impliedReadings({typed, listed, frame, clauses})].flatMap((each) =>
    inRelease(each, typed, vocabulary),
  );
  const bySymbol = new Map();
  for (const each of readings) {
    each.places.forEach((place) => terms[place].readings.push(each));
    for (const word of each.words) {
      word.symbols
        .split('')
        .forEach((symbol) => bySymbol.set(symbol, (bySymbol.get(symbol) ?? []).concat({reading: each, word})));
    }
  }
  return {clauses, terms, readings, bySymbol, symbolsOf, frame, cuePlace: typed.indexOf(governing)};
}
