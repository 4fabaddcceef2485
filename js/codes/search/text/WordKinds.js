import lists from '../../../../json/search/words.json' with {type: 'json'};

const KINDS = new Map(
  Object.entries(lists.kinds).flatMap(([kind, words]) => words.split(' ').map((word) => [word, kind])),
);
const RIVALS = lists.rivals.map((row) => row.split(' '));
const RUNS_ON = new Set(lists.negationRunsOn.split(' '));
const PLACE_WORDS = new Set(['of', 'in', 'for']);

/** Words that a number counts. It is joined to them, so that the 1 of "stage 1" is never that of "type 1". */
export const SCALES = lists.scales.split(' ');
const NUMBER = new RegExp(`^(${SCALES.join('|')})?\\d+[a-c]?$`);

export const LISTED_WORDS = [...KINDS.keys()];

/** Of "a" between two words: "following a procedure", but "hepatitis A virus". */
export const isArticle = (previous = '', next = '') =>
  next !== '' && /^(|of|in|by|for|on|to|as|with|from|after|has|had|.{3,}ing)$/.test(previous);

export const isNumber = (word) => word[0] <= '9' && NUMBER.test(word);

/** One of the kinds in words.json, or "content": a word that names a condition, or a kind or cause of one. */
export const listedKindOf = (word) => KINDS.get(word) ?? (NUMBER.test(word) ? 'qualifier' : 'content');

export const kindOf = (word) => listedKindOf(word).replace('part', 'site');

/** The words that contradict `word`. */
export const rivalsOf = (word) =>
  RIVALS.filter((row) => row.includes(word)).flatMap((row) => row.filter((rival) => rival !== word));

/** "Without foreign body of hand" ends at "of", while "without loss of consciousness" runs on. */
export const endsNegation = (word, previous) =>
  previous !== 'not' && (word === 'with' || word === 'due' || (PLACE_WORDS.has(word) && !RUNS_ON.has(previous)));
