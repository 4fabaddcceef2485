// Each unit's spellings, what it measures, and its size.
const UNITS = [
  ['(?:st|nd|rd|th)? ?(?:percentile|%ile)', 'percentile', 1],
  ['%|percent', 'percent', 1],
  ['min(?:ute)?s?', 'minutes', 1],
  ['h(?:ou)?rs?', 'minutes', 60],
  ['days?', 'days', 1],
  ['w(?:ee)?ks?', 'weeks', 1],
  ['g(?:m|ram)?s?', 'grams', 1],
  ['kg(?!/)', 'grams', 1000],
  // These are as often left out.
  ['(?:mg/dl|mg/100 ml|kg/m2)?', 'plain', 1],
].map(([pattern, kind, size]) => ({pattern, kind, size, spelling: new RegExp(`^(?:${pattern})$`, 'i')}));

const AMOUNT = String.raw`\d+(?:,\d{3})?(?:\.\d+)?`;
const UNIT = UNITS.map(({pattern}) => pattern).join('|');
const QUANTITY = String.raw`\b${AMOUNT}(?: ?(?=\S)(?:${UNIT}))?(?![\w%])`;

/** "2 hours" as {value: 120, kind: 'minutes'}. */
function readQuantity(text) {
  const [, amount, written] = /^([\d.,]+) ?(.*)/.exec(text);
  const {kind, size} = UNITS.find(({spelling}) => spelling.test(written));
  return {value: Number(amount.replace(',', '')) * size, kind};
}

const RANGES = [
  ['(#) to less than (#)', (value, low, high) => value >= low && value < high],
  ['(#)(?:-| to )(#)(?: (\\d+ minutes))?', (value, low, high, more = 0) => value >= low && value <= high + more],
  ['(?:less than|under) (#)', (value, high) => value < high],
  ['(?:greater|more) than (#)', (value, low) => value > low],
  ['(#) or less', (value, high) => value <= high],
  ['(#) (?:or greater|or more|and over|for age to)', (value, low) => value >= low],
].map(([wording, holds]) => ({pattern: new RegExp(wording.replace(/#/g, QUANTITY), 'i'), holds}));

/** The first range that a text states, as {text, holds(quantity)}, or undefined. */
export function rangeIn(text) {
  const [range] = RANGES.map(({pattern, holds}) => ({found: pattern.exec(text), holds}))
    .filter(({found}) => found)
    .sort((a, b) => a.found.index - b.found.index);
  // After "to" it is only the end of a range whose start is no quantity.
  if (!range || text.endsWith(' to ', range.found.index)) {
    return undefined;
  }
  const ends = range.found.slice(1).filter(Boolean).map(readQuantity);
  return {
    text: range.found[0],
    holds: ({value, kind}) =>
      kind === ends[ends.length - 1].kind && range.holds(value, ...ends.map((end) => end.value)),
  };
}

// Not the 19 of "COVID-19", the 2 of "2/2" or the 40 of "> 40".
const LONE_QUANTITY = new RegExp(String.raw`(^|[^<>] |[=:(])(${QUANTITY})(?![-/+]|[.,]\d)`, 'gi');

/** Each quantity that stands by itself in a text, with its `text` and `start`. */
export const quantitiesIn = (text) =>
  [...text.matchAll(LONE_QUANTITY)].map((found) => ({
    ...readQuantity(found[2].trim()),
    text: found[2].trim(),
    start: found.index + found[1].length,
  }));
