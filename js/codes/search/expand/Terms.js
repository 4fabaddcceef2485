import lists from '../../../../json/search/words.json' with {type: 'json'};
import {READING} from '../score/Weights.js';
import {isArticle, isNumber, kindOf, namesOrganism, SCALES} from '../text/WordKinds.js';
import {standardWords} from '../text/Words.js';
import {abbreviationAt, withSynonym} from './Lexicon.js';
import {asWord, counted, framingOf, isSearched, reading, readingsOf, wordsIn} from './Meanings.js';

const OF_ORGANISMS = new Set(lists.ofOrganisms.split(' '));

// The week at which each ends, from the note that opens chapter 15.
const TRIMESTERS = [
  [14, 'first trimester'],
  [28, 'second trimester'],
  [46, 'third trimester'],
];

const literally = (words) => words.filter(isSearched).map((word) => asWord(word));

/** What a measure says besides its number. Only a child's body mass is a percentile, and only a newborn's age in days. */
const meaningsOf = ({unit, low, isAge}) =>
  isAge
    ? ['newborn', 'old']
    : [
        {percentile: 'pediatric', percent: 'body surface', weeks: TRIMESTERS.find(([end]) => low < end)?.[1]}[unit],
      ].filter(Boolean);

/** The 3b of "CKD 3b" is also stage 3b, and more broadly stage 3. */
function numberReadings(term) {
  const [, scale, number, letter] = /^([a-z]*)(\d+)([a-c]?)$/.exec(term.word) ?? [];
  if (number === undefined || term.kind !== 'qualifier' || (term.quantity && term.text !== number)) {
    return [];
  }
  return (scale ? ['', scale] : ['', ...SCALES]).flatMap((each) => [
    reading([term], [asWord(each + number + letter)], READING.form),
    ...(letter ? [reading([term], [asWord(each + number)], READING.broader)] : []),
  ]);
}

function ownReadings(term) {
  const meanings = term.quantity ? meaningsOf(term.quantity) : [];
  return [
    reading([term], literally(term.quantity && !isNumber(term.text) ? standardWords(term.text) : [term.word]), 0),
    ...meanings.map((meaning) => reading([term], wordsIn(meaning), READING.form)),
    ...numberReadings(term),
  ];
}

const cueWords = (cue = []) => cue.flatMap((each) => wordsIn(abbreviationAt([each], 0)?.meanings[0] ?? each.word));

/** The terms for the `typed` words of one abbreviation or one word, read as `words`. */
function termsOf(typed, words, abbreviation) {
  const [{start, spelling, sense, cue, isCue, quantity}] = typed;
  const text = typed.map((each, index) => (index ? each.gap : '') + each.text).join('');
  return words.map(({word, kind, isNegated}) => ({
    text,
    start,
    end: typed[typed.length - 1].end,
    word,
    spelling: abbreviation ? undefined : spelling,
    kind: isCue || kind === 'remark' ? 'light' : quantity ? 'qualifier' : kind,
    sense: isCue ? 'present' : isNegated ? 'denied' : sense,
    cue: sense === 'present' ? [] : cueWords(cue),
    quantity,
    isDrug: Boolean(abbreviation?.isDrug),
    isOrganism: false,
    isCondition: false,
    isInIdiom: false,
  }));
}

/** An abbreviation is replaced by the words of its likeliest meaning, so that a name can match some of them. */
function spellOut(words) {
  const terms = [];
  const readings = [];
  for (let at = 0; at < words.length;) {
    const {word, quantity, isCue} = words[at];
    const abbreviation = quantity ? undefined : abbreviationAt(words, at);
    const typed = words.slice(at, at + (abbreviation?.length ?? 1));
    // Alone, "in" is the start of "injury".
    const isDropped =
      (words.length > 1 || isCue) &&
      !quantity &&
      (!isSearched(word) || (word === 'a' && isArticle(words[at - 1]?.word, words[at + 1]?.word)));
    const own = isDropped ? [] : [asWord(counted(word, terms[terms.length - 1]?.word))];
    const added = termsOf(typed, abbreviation ? wordsIn(abbreviation.meanings[0]) : own, abbreviation);
    terms.push(...added);
    readings.push(...added.flatMap(ownReadings));
    if (abbreviation && added.length > 0) {
      readings.push(
        reading(
          added,
          literally(typed.map((each) => each.word)),
          abbreviation.isAlsoWord ? READING.synonym : READING.form,
          {isExact: true},
        ),
      );
      readings.push(
        ...readingsOf(added, abbreviation.meanings.slice(1).flatMap(withSynonym), {
          cost: READING.synonym + READING.form,
          isAlternative: true,
        }),
      );
    }
    at += typed.length;
  }
  return {terms, readings};
}

/** "Heart burn" for the books' "heartburn". */
const joinedReadings = (terms) =>
  terms.flatMap((term, index) => {
    const previous = terms[index - 1];
    const isPair =
      term.spelling && previous?.spelling && term.sense === previous.sense && term.start === previous.end + 1;
    return isPair && kindOf(previous.word) !== 'side'
      ? reading([previous, term], [asWord(previous.spelling + term.word)], 0, {isExact: true})
      : [];
  });

/** Marks each run of terms that names an organism: "methicillin resistant staphylococcus aureus". */
function markOrganisms(terms) {
  terms.forEach((term, index) => {
    if (namesOrganism(term.word)) {
      for (const step of [-1, 1]) {
        for (let at = index; at === index || OF_ORGANISMS.has(terms[at]?.spelling ?? terms[at]?.word); at += step) {
          terms[at].isOrganism = true;
        }
      }
    }
  });
}

/** A clause in the place of another, for a disease that is read as any of these `meanings`. */
export function readAs({start, end, words}, meanings) {
  const terms = termsOf(
    [{text: '', start, end, sense: 'present'}],
    ['', 'due', 'disease'].map((word) => asWord(word)),
  );
  return {
    start,
    end,
    words,
    link: 'with',
    terms,
    readings: [...readingsOf([terms[0]], meanings), ...terms.slice(1).flatMap(ownReadings)],
  };
}

/** A parsed clause with its `terms`, the words to be matched, their `readings`, and the `framing` for any frame. */
export function withTerms(clause) {
  const {terms, readings} = spellOut(clause.words);
  markOrganisms(terms);
  const framing = clause.frame && framingOf(clause.frame, clause.cue);
  return {...clause, terms, framing, readings: [...readings, ...joinedReadings(terms)]};
}
