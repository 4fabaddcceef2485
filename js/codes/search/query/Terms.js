import {rarityOf} from '../entries/Entries.js';
import {ROLE, rolesOf, scaleOf} from '../text/Phrases.js';
import {rootOf} from '../text/Roots.js';
import {
  ENCOUNTER_WORDS,
  isAdjective,
  isCondition,
  isQualifier,
  LIGHT_WORDS,
  RESIDUAL_WORDS,
  rivalsOf,
} from '../text/WordKinds.js';
import {WEIGHT} from '../Weights.js';

/** Whether a term is asked for, or its absence is. People leave out the commas that would end a negation. */
export const SENSE = {present: 'present', absent: 'absent', either: 'either'};

// Of the words that a prefix may start, those this common beside the commonest are the likely ones.
const LIKELY_SHARE = 0.4;

/** How each word is used, as {sense, scale, isAdded}, or null for one that only joins others. */
export function usagesOf(words) {
  const roles = rolesOf(words);
  return roles.map((role, index) => {
    const negation = roles[index - 1] === ROLE.negated ? SENSE.either : SENSE.absent;
    const sense = role === ROLE.negated ? negation : SENSE.present;
    return role && {sense, scale: scaleOf(words, index), isAdded: role === ROLE.added};
  });
}

function weightOf(word, uses) {
  if (LIGHT_WORDS.has(word)) {
    return RESIDUAL_WORDS.has(word) ? WEIGHT.residual : WEIGHT.light;
  }
  if (word === 'history') {
    return WEIGHT.most;
  }
  if (isQualifier(word)) {
    return WEIGHT.qualifier;
  }
  const share = isAdjective(word) ? WEIGHT.adjective : 1;
  return (WEIGHT.base + rarityOf(uses)) * (isCondition(word) ? WEIGHT.condition : share);
}

/** Makes a query's terms, each once: the words, and starts of words, that a code's text is compared with. */
export function createTerms(vocabulary) {
  const terms = new Map();

  function add(term) {
    const {word, sense, scale, uses, prefix} = term;
    const key = `${word} ${sense} ${scale} ${prefix}`;
    if (!terms.has(key)) {
      terms.set(key, {
        ...term,
        index: terms.size,
        isLight: !prefix && LIGHT_WORDS.has(word),
        isEncounter: prefix ? [...ENCOUNTER_WORDS].some((each) => each.startsWith(prefix)) : ENCOUNTER_WORDS.has(word),
        weight: weightOf(word, uses) * (sense === SENSE.absent ? WEIGHT.absent : 1),
        rivals: rivalsOf(word),
        slots: [],
      });
    }
    return terms.get(key);
  }

  const forWord = (word, {sense, scale}, uses = vocabulary.get(word)?.uses ?? 0) =>
    add({word, root: rootOf(word), sense, scale, uses, prefix: null, likely: null, isLongShot: false});

  return {
    forWord,

    /** A reading has all its commas, so what it negates is never in doubt. */
    forPhrase: (words, {sense}) =>
      usagesOf(words).flatMap((usage, index) => {
        const ownSense = usage?.sense === SENSE.present ? SENSE.present : SENSE.absent;
        return usage ? [forWord(words[index].word, {...usage, sense: sense === SENSE.present ? ownSense : sense})] : [];
      }),

    /** A word that is valid as it stands is only a long shot as the start of another. */
    forPrefix({prefix, completions, isValid}, {sense}) {
      const [{word, uses}] = [...completions].sort((a, b) => b.uses - a.uses);
      const rootsOf = (known) => known.map((each) => rootOf(each.word));
      const [root] = [prefix, ...rootsOf(completions)].sort((a, b) => a.length - b.length);
      const likely = rootsOf(completions.filter((each) => each.uses >= uses * LIKELY_SHARE));
      return add({word, root, sense, scale: '', uses, prefix, likely, isLongShot: isValid});
    },

    all: () => [...terms.values()],
  };
}
