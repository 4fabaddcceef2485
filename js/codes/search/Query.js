import {rarityOf} from './Entries.js';
import {wordsOf} from './Lexicon.js';
import {ROLE, rolesOf} from './Phrases.js';
import {rootOf} from './Roots.js';
import {recognizeWords} from './TypedWords.js';
import {findWords} from './Vocabulary.js';
import {TRUST, WEIGHT} from './Weights.js';
import {isQualifier, JOINING_WORDS, LIGHT_WORDS} from './WordKinds.js';

/** Whether a term is asked for, or its absence is. People leave out the commas that would end a negation. */
export const SENSE = {present: 'present', absent: 'absent', either: 'either'};

const MOST_READING_WORDS = 500;

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

function sensesOf(words) {
  const roles = rolesOf(words);
  return roles.map((role, index) => {
    if (role !== ROLE.negated) {
      return role && SENSE.present;
    }
    return roles.slice(0, index).filter(Boolean).pop() === ROLE.negated && roles[index - 1]
      ? SENSE.either
      : SENSE.absent;
  });
}

/** Shorthand such as "d/t" is not searched for, but shapes the phrase as its reading would. */
function withJoiningShorthand(words, phrases) {
  const joining = phrases.filter(({readings}) => readings[0].every(({word}) => JOINING_WORDS.has(word)));
  return words.map((each, index) => {
    const phrase = joining.find(({from, to}) => from <= index && index < to);
    return phrase ? {...each, word: phrase.readings[0][0].word} : each;
  });
}

function createTerms(vocabulary) {
  const terms = new Map();

  function termFor(word, sense, {prefix = null, uses = vocabulary.get(word)?.uses ?? 0, root = rootOf(word)} = {}) {
    const key = `${word} ${sense} ${prefix}`;
    if (!terms.has(key)) {
      const isLight = LIGHT_WORDS.has(word);
      const fullWeight = isQualifier(word) ? WEIGHT.qualifier : WEIGHT.base + rarityOf(uses);
      const weight = (isLight ? WEIGHT.light : fullWeight) * (sense === SENSE.absent ? WEIGHT.negated : 1);
      terms.set(key, {index: terms.size, word, root, prefix, sense, uses, isLight, weight, trust: 0});
    }
    return terms.get(key);
  }

  const termsFor = (words, outerSense) =>
    sensesOf(words).flatMap((sense, index) =>
      sense ? [termFor(words[index].word, outerSense === SENSE.present ? sense : outerSense)] : [],
    );

  return {termFor, termsFor, all: () => [...terms.values()]};
}

/** The ways to read one typed word without the lexicon, as {terms, trust}. */
function ownReadings(typed, sense, vocabulary, {termFor, termsFor}) {
  const {word, prefix, relative, completions, isValid, guesses} = typed;
  const asKnown = (known) => [
    [termFor(known.word, sense, {uses: known.uses})],
    ...(known.spelling.includes(' ') ? [termsFor(wordsOf(known.spelling), sense)] : []),
  ];
  if (guesses) {
    return guesses.flatMap((guess, rank) =>
      asKnown(guess).map((terms) => ({terms, trust: TRUST.laterGuess ** rank, guess: guess.spelling})),
    );
  }
  const known = vocabulary.get(word) ?? (relative && {...relative, word});
  const readings = known ? asKnown(known).map((terms) => ({terms, trust: 1})) : [];
  if (completions.length > 0) {
    const root = completions.map((each) => rootOf(each.word)).find((each) => each.length < prefix.length) ?? prefix;
    const uses = Math.max(...completions.map((each) => each.uses));
    readings.push({
      terms: [termFor(word, sense, {prefix, root, uses})],
      trust: isValid ? TRUST.prefixOfWord : TRUST.prefix,
    });
  }
  return readings;
}

function optionsOf({words, vocabulary, phrases}, senses, terms) {
  const typedOptions = words.flatMap((typed, index) => {
    const own = senses[index] ? ownReadings(typed, senses[index], vocabulary, terms) : [];
    const options = own.map((reading) => ({...reading, from: index, to: index + 1}));
    if (vocabulary.has(typed.joined) && senses[index] && senses[index - 1]) {
      options.push({terms: [terms.termFor(typed.joined, senses[index - 1])], trust: 1, from: index - 1, to: index + 1});
    }
    return options;
  });
  const lexiconOptions = phrases.flatMap(({from, to, readings, unfinished}) => {
    const isInRelease = words.slice(from, to).every(({word}) => vocabulary.has(word) || JOINING_WORDS.has(word));
    const trust = isInRelease || unfinished ? TRUST.reading : TRUST.onlyReading;
    return readings.map((reading, rank) => ({
      terms: terms.termsFor(reading, senses[from] ?? SENSE.present),
      trust: trust * TRUST.laterReading ** rank,
      from,
      to,
    }));
  });
  return [...typedOptions, ...lexiconOptions].filter((option) => option.terms.length > 0);
}

function weigh(slot, options) {
  const [main] = options
    .filter((option) => option.slots.includes(slot))
    .sort((a, b) => a.slots.length - b.slots.length || b.trust - a.trust);
  if (main) {
    slot.weight = Math.min(WEIGHT.most, main.weight / main.slots.length);
    slot.isLight = main.terms.every(({isLight}) => isLight);
    slot.isQualifier = main.terms.every(({word, sense}) => isQualifier(word) || sense === SENSE.absent);
    main.terms.forEach((term) => (term.qualifies = [...(term.qualifies ?? []), slot]));
  }
}

/**
 * Reads typed words into {slots, options, terms}. A slot is a typed word that is searched for. An option is one way
 * to read some neighbouring slots, as terms: the words that a code's text is compared with.
 */
export async function readQuery(reader, typed) {
  const {words, vocabulary, phrases: found} = await recognizeWords(reader, typed);
  const phrases = found.map((phrase) => ({...phrase, readings: phrase.readings.split('|').map(wordsOf)}));
  const readingWords = new Set(phrases.flatMap(({readings}) => readings.flat().map(({word}) => word)));
  const missing = [...readingWords].filter((word) => !vocabulary.has(word) && !JOINING_WORDS.has(word));
  (await findWords(reader, missing.slice(0, MOST_READING_WORDS))).forEach((known) => vocabulary.set(known.word, known));

  const senses = sensesOf(withJoiningShorthand(words, phrases));
  const slots = words
    .map(({text, guesses}, place) => ({place, text, guess: guesses?.[0].spelling, sense: senses[place], weight: 0}))
    .filter(({sense}) => sense)
    .map((slot, index) => ({...slot, index}));
  const terms = createTerms(vocabulary);
  const options = optionsOf({words, vocabulary, phrases}, senses, terms)
    .map(({from, to, ...option}) => ({
      ...option,
      slots: slots.filter(({place}) => from <= place && place < to),
      weight: sumOf(option.terms, ({weight}) => weight),
    }))
    .filter((option) => option.slots.length > 0);
  options.forEach((option) => option.terms.forEach((term) => (term.trust = Math.max(term.trust, option.trust))));
  slots.forEach((slot) => weigh(slot, options));
  return {slots, options, terms: terms.all(), weight: sumOf(slots, ({weight}) => weight)};
}
