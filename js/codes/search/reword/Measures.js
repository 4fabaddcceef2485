import {distinctRows} from '../../CodeRows.js';
import {scaleOf, wordsOf} from '../text/Phrases.js';
import {JOINING_WORDS, LIGHT_WORDS} from '../text/WordKinds.js';
import {quantitiesIn, rangeIn} from './Quantities.js';

// A number could be anything, so only the categories of the best few codes may claim it.
const CODES_THAT_CLAIM = 3;
const OTHER_UNITS = /^ ?(y\/?o|y(ea)?rs?|mo(nth)?s?|lbs?|pounds?|oz|[cm]m|mg|degree)\b/i;

// What a kind of measure says of its codes, whatever its number.
const HINTS = {percentile: 'percentile', percent: 'body surface', days: 'days', weeks: 'weeks', grams: 'grams'};

const hintOf = ({kind}) => HINTS[kind] ?? '';
const endOf = ({start, text}) => start + text.length;

function isMeasure(quantity, text) {
  const words = wordsOf(text.slice(0, endOf(quantity)));
  // A blood alcohol of 0.15 is in another unit than its codes.
  return quantity.value >= 1 && !scaleOf(words, words.length - 1) && !OTHER_UNITS.test(text.slice(endOf(quantity)));
}

const withReplaced = (text, measures, wordingOf) =>
  measures.reduceRight((rest, each) => rest.slice(0, each.start) + wordingOf(each) + rest.slice(endOf(each)), text);

function rangeHolding(measure, rows) {
  const claiming = rows.slice(0, CODES_THAT_CLAIM).map(({code}) => code.slice(0, 3));
  return rows
    .filter(({code, billable, longDesc}) => billable && claiming.includes(code.slice(0, 3)) && /\d/.test(longDesc))
    .map(({longDesc}) => rangeIn(longDesc))
    .find((range) => range?.holds(measure));
}

/** The answer when each measure is put as a range that holds it, among the codes that the other words find. */
async function searchByRanges(text, measures, search) {
  // In "obesity, BMI 42" it is the measure's own clause that says what was measured.
  const clauseStart = Math.max(0, text.slice(0, measures[0].start).search(/[,;][^,;]*\w[^,;]*$/));
  const rows = (await search(withReplaced(text, measures, hintOf).slice(clauseStart)))?.results ?? [];
  const ranged = measures
    .map((measure) => ({...measure, range: rangeHolding(measure, rows)}))
    .filter(({range}) => range);
  const found =
    ranged.length > 0 && (await search(withReplaced(text, ranged, (each) => `${each.range.text} ${hintOf(each)}`)));
  const rewordings = ranged.map((measure) => ({typed: measure.text, searched: measure.range.text}));
  return found ? {...found, corrections: [...found.corrections, ...rewordings]} : null;
}

/** The answer when no range is used. A unit must not outweigh the complaint: "chest pain 2 hours". */
async function searchByWords(text, measures, search, lostBy) {
  const asTyped = await search(text);
  const withUnits = measures.filter(({kind}) => kind !== 'plain');
  const found =
    withUnits.length > 0 && lostBy(asTyped).length > 0 && (await search(withReplaced(text, withUnits, () => ',')));
  return found && lostBy(found).length < lostBy(asTyped).length
    ? {...found, omitted: [...found.omitted, ...withUnits.map((measure) => measure.text)]}
    : asTyped;
}

/** `search(text)`, with each measure put as the range that a code gives for it: "BMI 42" as "BMI 40.0-44.9". */
export async function searchWithMeasures(text, search) {
  const measures = quantitiesIn(text).filter((quantity) => isMeasure(quantity, text));
  if (measures.length === 0 || rangeIn(text)) {
    return search(text);
  }
  const words = wordsOf(withReplaced(text, measures, () => '')).filter(
    ({word}) => !JOINING_WORDS.has(word) && !LIGHT_WORDS.has(word),
  );
  const lostBy = (answer) => words.filter((word) => !answer || answer.omitted.includes(word.text));

  const byRanges = await searchByRanges(text, measures, search);
  // The 35% of "heart failure, EF 35%" is no burn.
  const isRelevant = lostBy(byRanges).length < words.length;
  if (isRelevant && !lostBy(byRanges).includes(words[0])) {
    return byRanges;
  }
  const byWords = await searchByWords(text, measures, search, lostBy);
  if (!isRelevant) {
    return byWords;
  }
  // The condition that was typed first leads, and the measure's code follows.
  return lostBy(byWords).includes(words[0])
    ? byRanges
    : {...byWords, results: distinctRows([byWords.results[0], byRanges.results[0], ...byWords.results])};
}
