import {READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {isOfCare} from '../text/WordKinds.js';
import {meaningsOf} from './Lexicon.js';
import {asWord, counted, reading, readingsOf} from './Meanings.js';
import {completionsOf, respellingsOf} from './NearWords.js';

const LONGEST_GUESSED = 30;
// A short word that is this rare may well be the start of another: "neuro".
const [USES_OF_A_SURE_WORD, LENGTH_OF_A_SURE_WORD] = [6, 8];
const SHORTEST_HALF = 3;

const isKnown = ({word, stem: text = stem(word)}, vocabulary) => Boolean(vocabulary.get(text)?.forms.has(word));

/** Whether a term may be unfinished or misspelt: neither the books nor the lexicon know it well. */
export function needsGuessing(term, clause, vocabulary) {
  const {word, spelling, kind, sense} = term;
  if (
    !spelling ||
    word.length > LONGEST_GUESSED ||
    sense === 'planned' ||
    isOfCare(word) ||
    (kind !== 'content' && kind !== 'joining')
  ) {
    return false;
  }
  const isCommon = vocabulary.get(stem(word))?.uses >= USES_OF_A_SURE_WORD || word.length >= LENGTH_OF_A_SURE_WORD;
  const isListed = ({terms, words, cost, isExact}) =>
    terms.includes(term) && (isExact ? isKnown(words[0], vocabulary) : cost > 0);
  return !(isKnown(term, vocabulary) && isCommon) && !clause.readings.some(isListed);
}

/** A guessed word, and what the lexicon makes of it. */
const guessed = (term, word, cost) => [
  reading([term], [asWord(word)], cost, {guess: word}),
  ...readingsOf([term], meaningsOf(word), {cost, guess: word}),
];

/** "Eardrum" for the books' "ear drum", "covid19", and "nonischemic" for "not ischemic". */
const halved = (term) =>
  [...term.word]
    .map((_, at) => [term.word.slice(0, at), term.word.slice(at)])
    .filter(
      ([first, last]) => Math.min(first.length, last.length) >= SHORTEST_HALF || /^\D+ \d+$/.test(`${first} ${last}`),
    )
    .map(([first, last]) => (first === 'non' ? [asWord(last, true)] : [asWord(first), asWord(counted(last, first))]))
    .map((words) => reading([term], words, READING.form, {isExact: true}));

/** Readings of a term as the start of a word, as a misspelling and as two words. The names that match decide. */
export async function guessesFor(reader, term, vocabulary) {
  const isWord = isKnown(term, vocabulary);
  const [completions, respellings] = await Promise.all([
    term.spelling.length > 1 ? completionsOf(reader, term.spelling) : [],
    isWord || /\d|^[A-Z]{2,4}$/.test(term.text) ? [] : respellingsOf(reader, term.word),
  ]);
  // Another form of a known word is likelier than a slip, but "prostrate cancer" shows that it is no proof.
  const least = vocabulary.get(stem(term.word))?.uses > 0 ? READING.guess : 0;
  return [
    ...completions.flatMap(({word}, rank) => guessed(term, word, least + READING.synonym + (rank * READING.form) / 2)),
    ...respellings.flatMap(({word, doubt}) => guessed(term, word, least + READING.guess * doubt)),
    ...(isWord ? [] : halved(term)),
  ];
}
