import {isQualifier, JOINING_WORDS} from '../text/WordKinds.js';
import {WEIGHT} from '../Weights.js';
import {optionsOf} from './Options.js';
import {markSubject} from './Subject.js';
import {createTerms, SENSE, usagesOf} from './Terms.js';
import {recognizeWords} from './TypedWords.js';

const totalWeight = (items) => items.reduce((sum, {weight}) => sum + weight, 0);

/** Shorthand such as "d/t" is not searched for, but shapes the phrase as its reading would. */
function withJoiningShorthand(words, phrases) {
  const joining = phrases.filter(({readings}) => readings[0].every(({word}) => JOINING_WORDS.has(word)));
  return words.map((each, index) => {
    const phrase = joining.find(({from, to}) => from <= index && index < to);
    return phrase ? {...each, word: phrase.readings[0][0].word} : each;
  });
}

/** A slot takes its weight and its kind from its likeliest reading: "rt" is a qualifier, as "right" is. */
function characterize(slot, options) {
  const [likeliest] = options
    .filter((option) => option.slots.includes(slot))
    .sort((a, b) => a.slots.length - b.slots.length || b.trust - a.trust);
  if (likeliest) {
    const {terms, weight, slots} = likeliest;
    slot.terms = terms;
    slot.weight = Math.min(WEIGHT.most, weight / slots.length) * (slot.isAdded ? WEIGHT.added : 1);
    slot.isLight = terms.every(({isLight}) => isLight);
    slot.isEncounter = terms.every(({isEncounter}) => isEncounter);
    slot.isQualifier = terms.every(({word, sense}) => isQualifier(word) || sense !== SENSE.present);
    terms.forEach((term) => term.slots.push(slot));
  }
}

/** "Colon" and "liver" are both digestive organs, and a code that says only that would seem to cover the two. */
const mergesTwoSites = ({isBroader, terms, from, to}, options) =>
  isBroader &&
  options.some((other) => other.isBroader && (other.to <= from || to <= other.from) && other.terms[0] === terms[0]);

/**
 * Reads typed words into {slots, details, options, terms, weight}. A slot is a typed word that is searched for, and
 * the details are those that are neither light nor qualifiers. An option is one way to read some neighbouring slots,
 * as terms. A slot that nothing can match has no option, and no weight.
 */
export async function readQuery(reader, typed) {
  const {words, vocabulary, phrases} = await recognizeWords(reader, typed);
  const spelledOut = withJoiningShorthand(words, phrases);
  const usages = usagesOf(spelledOut);
  const slots = words
    .map(({text, guesses}, place) => ({place, text, guess: guesses?.[0].spelling, ...usages[place]}))
    .filter(({sense}) => sense)
    .map((slot, index) => ({...slot, index, terms: [], weight: 0, stake: 0}));
  const terms = createTerms(vocabulary);
  const options = optionsOf({words, vocabulary, phrases, usages, terms})
    .map((option) => ({
      ...option,
      slots: slots.filter(({place}) => option.from <= place && place < option.to),
      weight: totalWeight(option.terms),
    }))
    .filter((option) => option.slots.length > 0)
    .filter((option, _, all) => !mergesTwoSites(option, all));
  slots.forEach((slot) => characterize(slot, options));
  const details = slots.filter((slot) => !slot.isLight && !slot.isQualifier);
  markSubject(details, spelledOut);
  return {slots, details, options, terms: terms.all(), weight: totalWeight(slots)};
}
