const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MOST_GUESSES = 3;
// One slip turns a short word into too many others.
const LENGTH_FOR_ONE_SLIP = 4;
const LENGTH_FOR_TWO_SLIPS = 8;
// A letter or two apart, and different in meaning.
const OPPOSED_START =
  /^(hyper|hypo|micro|macro|intra|inter|infra|extra|endo|ecto|exo|ante|anti|abd|add|brady|tachy|ile|ili)/;

/** A bit for each letter in the word, by which SQLite rules out most words before any is compared. */
export const lettersOf = (word) =>
  ALPHABET.reduce((bits, letter, index) => (word.includes(letter) ? bits + 2 ** index : bits), 0);

export const slipsAllowed = ({length}) =>
  Number(length >= LENGTH_FOR_ONE_SLIP) + Number(length >= LENGTH_FOR_TWO_SLIPS);

/** What the word would be after one slip in its first letter. */
export const firstLetterSlips = (word) => [
  word.slice(1),
  word[1] + word[0] + word.slice(2),
  ...ALPHABET.flatMap((letter) => [letter + word, letter + word.slice(1)]),
];

/** Whether at most `slips` letters were added, dropped, changed or swapped. */
function isWithin(typed, word, slips) {
  if (typed === word || slips === 0 || Math.abs(typed.length - word.length) > slips) {
    return typed === word;
  }
  let same = 0;
  while (typed[same] === word[same]) {
    same++;
  }
  const after = (fromTyped, fromWord) =>
    isWithin(typed.slice(same + fromTyped), word.slice(same + fromWord), slips - 1);
  const swapped = typed[same] === word[same + 1] && typed[same + 1] === word[same];
  return after(1, 1) || after(1, 0) || after(0, 1) || (swapped && after(2, 2));
}

/** Claims shorten a word by dropping its vowels, its end and a few consonants: "lacrtn", "athscl". */
function consonantsDropped(typed, word) {
  let dropped = 0;
  let found = 0;
  for (let index = 0; index < word.length && found < typed.length; index++) {
    if (word[index] === typed[found]) {
      found++;
    } else if (!'aeiouy'.includes(word[index]) && word[index] !== word[index - 1]) {
      dropped++;
    }
  }
  return found === typed.length ? dropped : Infinity;
}

function distance(typed, word) {
  const [start, otherStart] = [typed, word].map((each) => OPPOSED_START.exec(each)?.[0]);
  if (start && otherStart && start !== otherStart) {
    return Infinity;
  }
  const slips = [1, 2].find((count) => count <= slipsAllowed(typed) && isWithin(typed, word, count)) ?? Infinity;
  const vowels = typed.slice(1).replace(/[^aeiou]/g, '').length;
  const looksShortened = vowels * 3 <= typed.length && typed[0] === word[0];
  return Math.min(slips, looksShortened ? 0.8 + 0.4 * consonantsDropped(typed, word) : Infinity);
}

/** The likeliest of `candidates` ({word, uses}) for a word that is misspelt or shortened, best first. */
export function bestGuesses(typed, candidates) {
  const ranked = candidates
    .map((candidate) => ({candidate, far: distance(typed, candidate.word)}))
    .filter(({far}) => far <= 2.5)
    .map(({candidate, far}) => ({candidate, cost: far - Math.log(candidate.uses) / 10}))
    .sort((a, b) => a.cost - b.cost);
  return ranked
    .filter(({cost}) => cost < ranked[0].cost + 0.8)
    .slice(0, MOST_GUESSES)
    .map(({candidate}) => candidate);
}
