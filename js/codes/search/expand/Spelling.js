const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';

// One slip turns a short word into too many others.
const LENGTH_FOR_ONE_SLIP = 4;
const LENGTH_FOR_TWO_SLIPS = 9;
const LENGTH_FOR_SOUND = 6;
const MIN_COMPOUND_PART = 6;

/** How unlikely each kind of guess is. */
const DOUBT = {
  shortened: 0.8,
  shortenedYetSpeakable: 2.2,
  droppedConsonant: 0.4,
  slip: 1,
  sameSound: 1.4,
  compound: 2.4,
  most: 2.5,
  spread: 0.8,
};
const MOST_GUESSES = 4;

// Parts that are a letter or two apart and differ in meaning. No guess trades one for another.
const MEANINGFUL_PARTS = [
  /^(hyper|hypo|micro|macro|intra|inter|infra|extra|endo|ecto|exo|ante|anti|abd|add|brady|tachy|ile|ili|para|peri)/,
  /(emia|uria|itis|osis|oma|algia|ectomy|ostomy|otomy|plasia|phagia|phasia|plegia|penia|vascular|muscular)$/,
];

const SOUNDS = [
  [/^p(?=[nst])|^[gk](?=n)/, ''],
  [/ph/g, 'f'],
  [/^x|z|c(?=[eiy])/g, 's'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/^[aeiouy]/, '_'],
  [/(?!^)[aeiouyhw]/g, ''],
  [/(.)\1+/g, '$1'],
];

/** The consonants that are heard in a word: the same for "newmonia" and "pneumonia". */
export const soundOf = (word) => SOUNDS.reduce((sound, [pattern, heard]) => sound.replace(pattern, heard), word);

/** A bit for each letter in the word, by which SQLite rules out most words before any is compared. */
export const lettersOf = (word) =>
  [...new Set(word)].reduce((bits, letter) => (letter >= 'a' ? bits + 2 ** (letter.charCodeAt(0) - 97) : bits), 0);

export const slipsAllowed = ({length}) =>
  Number(length >= LENGTH_FOR_ONE_SLIP) + Number(length >= LENGTH_FOR_TWO_SLIPS);

// "Polyradiculopathy" is a radiculopathy, but "pseudogout" is no gout.
function lastPartsOf(word) {
  const starts = /^(non|un|anti|pseudo|hypo|pre|post|dys)/.test(word) ? [] : [...word].map((_, index) => index);
  return starts
    .slice(3)
    .map((start) => word.slice(start))
    .filter(({length}) => length >= MIN_COMPOUND_PART);
}

/** The words that start otherwise and that it may stand for: a slip in the first letter, or the last part of a compound. */
export const otherStartsOf = (word) =>
  word.length < MIN_COMPOUND_PART
    ? []
    : [
        word.slice(1),
        word[1] + word[0] + word.slice(2),
        ...ALPHABET.flatMap((letter) => [letter + word, letter + word.slice(1)]),
        ...lastPartsOf(word),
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
function doubtAsShortened(typed, word) {
  let dropped = 0;
  let found = 0;
  for (let index = 0; index < word.length && found < typed.length; index++) {
    if (word[index] === typed[found]) {
      found++;
    } else if (!'aeiouy'.includes(word[index]) && word[index] !== word[index - 1]) {
      dropped++;
    }
  }
  const base = /[^aeiouy]{3}|^.{2,}[^aeiouy]{2}$/.test(typed) ? DOUBT.shortened : DOUBT.shortenedYetSpeakable;
  const isTooShort = base === DOUBT.shortenedYetSpeakable && typed.length < LENGTH_FOR_ONE_SLIP;
  return !isTooShort && typed[0] === word[0] && found === typed.length
    ? base + dropped * DOUBT.droppedConsonant
    : Infinity;
}

// People seldom get a first letter wrong, unless by its sound or by a key beside it: "Warburg" is no "Marburg".
const startsUnlike = (typed, word) =>
  typed[0] !== word[0] &&
  typed.slice(1) === word.slice(1) &&
  soundOf(typed) !== soundOf(word) &&
  ![typed[0] + word[0], word[0] + typed[0]].some((keys) => KEYBOARD.includes(keys));

const sorted = (word) => [...word].sort().join('');

function doubtAsMisspelt(typed, word) {
  const allowed = slipsAllowed(typed);
  if (allowed > 0 && isWithin(typed, word, 1)) {
    return DOUBT.slip;
  }
  // The same sounds, or the same letters with one out of place: "athsma".
  if (
    word.length >= LENGTH_FOR_SOUND &&
    isWithin(typed, word, typed.length > 6 ? 3 : 2) &&
    (soundOf(typed) === soundOf(word) || sorted(typed) === sorted(word))
  ) {
    return DOUBT.sameSound;
  }
  return isWithin(typed, word, allowed) ? allowed * DOUBT.slip : Infinity;
}

function doubtOf(typed, word) {
  const changesMeaning = MEANINGFUL_PARTS.some((pattern) => {
    const [part, otherPart] = [typed, word].map((each) => pattern.exec(each)?.[0]);
    return part && otherPart && part !== otherPart;
  });
  const asCompound = typed.endsWith(word) ? DOUBT.compound - word.length / typed.length : Infinity;
  // "Afebrile" is no slip for "febrile".
  return changesMeaning ||
    (/^(an?|un|in|non)$/.test(typed.replace(word, '')) && typed.endsWith(word)) ||
    startsUnlike(typed, word)
    ? Infinity
    : Math.min(doubtAsShortened(typed, word), doubtAsMisspelt(typed, word), asCompound);
}

/** The likeliest of `candidates` ({word, uses}) for a word that is misspelt or shortened, each with its `doubt`. */
export function bestGuesses(typed, candidates) {
  const ranked = candidates
    .map(({word, uses}) => ({
      word,
      uses,
      doubt: Math.min(doubtOf(typed, word), word.endsWith('es') ? doubtOf(`${typed}s`, word) : Infinity),
    }))
    .filter(({doubt}) => doubt <= DOUBT.most)
    .map(({word, uses, doubt}) => ({word, doubt: doubt - Math.log(uses + 1) / 12}))
    .sort((a, b) => a.doubt - b.doubt);
  return ranked.filter(({doubt}) => doubt < ranked[0].doubt + DOUBT.spread).slice(0, MOST_GUESSES);
}
