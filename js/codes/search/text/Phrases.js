import {ENCOUNTER_WORDS, isNumber, JOINING_WORDS, NEGATIONS} from './WordKinds.js';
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

export const CLAUSE_END = /[,;:]| [-–—] /;
const ADDING_WORDS = new Set(['with', 'due', 'following']);
const CHOICE_WORDS = new Set(['and', 'or']);
const PLACE_WORDS = new Set(['of', 'in', 'for']);
// "Without loss of consciousness" runs on, while "without foreign body of hand" ends at "of".
const RUNS_ON = new Set([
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
const SCALES = new Set(['type', 'stage', 'grade', 'class', 'factor', 'fetus']);

/** A text's words as splitWords gives them, with "toe(s)" as one, and "non-pressure" or "non pressure" as one. */
export function wordsOf(text, readForms) {
  const words = [];
  for (const each of splitWords(text, readForms)) {
    if (words[words.length - 1]?.word === 'non') {
      const non = words.pop();
      words.push({
        ...non,
        text: non.text + each.gap + each.text,
        spelling: `non${each.spelling}`,
        word: `non${each.word}`,
      });
    } else if (each.gap !== '(' || each.word !== 's') {
      words.push(each);
    }
  }
  return words;
}

function roleAfter(word, previous, role) {
  if (NEGATIONS.has(word) && (word !== 'than' || previous.startsWith('oth'))) {
    return previous === 'or' ? ROLE.optional : ROLE.negated;
  }
  if (ADDING_WORDS.has(word)) {
    return previous === 'not' || previous === 'whether' ? role : ROLE.added;
  }
  if (word === 'or' && role === ROLE.added) {
    return ROLE.choice;
  }
  if (word === 'unspecified' && previous !== '' && previous !== 'with') {
    return ROLE.open;
  }
  return role !== ROLE.added && PLACE_WORDS.has(word) && !RUNS_ON.has(previous) ? ROLE.plain : role;
}

const areChoices = (first, second) =>
  Boolean(first && second) &&
  (CHOICE_WORDS.has(first.word) ||
    CHOICE_WORDS.has(second.word) ||
    (second.gap !== ' ' && /\d[-/]\w?\d/.test(first.word + second.gap + second.word)));

// "Following a procedure", but "hepatitis A".
const isArticle = (word, previous) =>
  word === 'a' && (previous === '' || previous.endsWith('ing') || JOINING_WORDS.has(previous));

/** The ROLE of each of a phrase's words, or null for a word that only joins others. */
export function rolesOf(words) {
  // Alone, "in" is the start of "injury".
  if (words.length === 1) {
    return [ROLE.plain];
  }
  let role = ROLE.plain;
  let roleInBrackets = null;
  return words.map(({word, gap}, index) => {
    const previous = index > 0 ? words[index - 1].word : '';
    if (gap !== ' ' && gap !== '') {
      roleInBrackets = /[)\]]/.test(gap) ? null : roleInBrackets;
      roleInBrackets = /[([][^)\]]*$/.test(gap) ? ROLE.optional : roleInBrackets;
      role = CLAUSE_END.test(gap) && !roleInBrackets ? ROLE.plain : role;
    }
    if (roleInBrackets) {
      roleInBrackets = NEGATIONS.has(word) ? roleAfter(word, previous, roleInBrackets) : roleInBrackets;
    } else {
      role = roleAfter(word, previous, role);
    }
    if (JOINING_WORDS.has(word) || isArticle(word, previous)) {
      return null;
    }
    // The tenths of "32.0-32.9" must not contradict those of 32.5.
    if (roleInBrackets || (gap === '.' && isNumber(previous) && isNumber(word))) {
      return roleInBrackets ?? ROLE.optional;
    }
    const isStated = role === ROLE.plain || role === ROLE.added;
    const isChoice =
      isStated && (areChoices(words[index - 1], words[index]) || areChoices(words[index], words[index + 1]));
    return isChoice ? ROLE.choice : role;
  });
}

/** What a number counts ("stage" for the 2 of "stage 1 or 2"), or the sense of a word such as "history". Else "". */
export function scaleOf(words, index) {
  if (words[index].word === 'history') {
    return words.some(({word}) => word === 'family' || word === 'fam') ? 'family' : 'own';
  }
  if (ENCOUNTER_WORDS.has(words[index].word) && words[index + 1]?.word === 'encounter') {
    return 'encounter';
  }
  if (words[index].word === 'subsequent' && words[index - 1]?.word === 'with') {
    return 'event';
  }
  // The lexicon's bare "status", for "history of", is not that of "with status migrainosus".
  if (words[index].word === 'status' && (words.length === 1 || words[index - 1]?.word.startsWith('with'))) {
    return words.length === 1 ? 'past' : 'attack';
  }
  let place = index;
  while (place >= 0 && (isNumber(words[place].word) || (place < index && CHOICE_WORDS.has(words[place].word)))) {
    place--;
  }
  return place < index && SCALES.has(words[place]?.word) ? words[place].word.replace('grade', 'stage') : '';
}
