import {JOINING_WORDS, NEGATIONS} from './WordKinds.js';
import {splitWords} from './Words.js';

/** The part that a word plays in its phrase. Each is one character, as it is stored. */
export const ROLE = {
  plain: '=',
  /** In parentheses or brackets: a nonessential modifier or a synonym. */
  optional: '(',
  /** After "without", "not" and the like. */
  negated: '-',
  /** After "with" or "due to": a complication or a cause. */
  added: '+',
  /** After "of unspecified": the detail that is left open. */
  open: '?',
  /** Beside "and" or "or", which in a title both mean either, or one end of a range: T11-T12. */
  choice: '&',
};

const CLAUSE_END = /[,;:]| [-–—] /;
const ADDING_WORDS = new Set(['with', 'due', 'following']);
const CHOICES = new Set(['and', 'or']);
const PLACE_WORDS = new Set(['of', 'in', 'for']);
// "Without loss of consciousness" runs on, while "without foreign body of hand" ends at "of".
const TAKES_OF = new Set([
  'not',
  'loss',
  'mention',
  'diagnosis',
  'evidence',
  'use',
  'history',
  'obstruction',
  'rupture',
]);

/** "Non-pressure", "non pressure" and "nonpressure" are one word. */
function joinNon(words) {
  const joined = [];
  for (const each of words) {
    const last = joined[joined.length - 1];
    if (last?.word === 'non') {
      const text = last.text + each.gap + each.text;
      joined[joined.length - 1] = {...last, text, spelling: `non${each.spelling}`, word: `non${each.word}`};
    } else {
      joined.push(each);
    }
  }
  return joined;
}

/** A text's words, as splitWords gives them. */
export const wordsOf = (text, readForms) => joinNon(splitWords(text, readForms));

function roleAfter(word, previous, role) {
  if (NEGATIONS.has(word) && (word !== 'than' || previous === 'other')) {
    return previous === 'or' ? ROLE.optional : ROLE.negated;
  }
  if (ADDING_WORDS.has(word)) {
    return previous === 'not' || previous === 'whether' ? role : ROLE.added;
  }
  if (word === 'unspecified' && previous !== undefined && (role !== ROLE.added || previous !== 'with')) {
    return ROLE.open;
  }
  return PLACE_WORDS.has(word) && role !== ROLE.added && !TAKES_OF.has(previous) ? ROLE.plain : role;
}

const areChoices = (first, second) =>
  Boolean(first && second) &&
  (CHOICES.has(first.word) ||
    CHOICES.has(second.word) ||
    (second.gap !== ' ' && /\d[-/]\w?\d/.test(first.word + second.gap + second.word)));

/** The ROLE of each of a phrase's words, or null for a word that only joins others. */
export function rolesOf(words) {
  let role = ROLE.plain;
  let bracketed = false;
  return words.map(({word, gap}, index) => {
    if (gap !== ' ') {
      bracketed = /[([][^)\]]*$/.test(gap) || (bracketed && !/[)\]]/.test(gap));
      role = CLAUSE_END.test(gap) && !bracketed ? ROLE.plain : role;
    }
    if (!bracketed) {
      role = roleAfter(word, words[index - 1]?.word, role);
    }
    if (JOINING_WORDS.has(word)) {
      return null;
    }
    if (bracketed) {
      return ROLE.optional;
    }
    const isChoice = areChoices(words[index - 1], words[index]) || areChoices(words[index], words[index + 1]);
    return role === ROLE.plain && isChoice ? ROLE.choice : role;
  });
}
