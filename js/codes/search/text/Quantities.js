// Each unit's spellings, what it measures, and its size.
const UNITS = [
  ['(?:% of (?:the )?95)?(?:st|nd|rd|th)? ?(?:percentile|%ile)', 'percentile', 1],
  ['%|percent', 'percent', 1],
  ['min(?:ute)?s?', 'minutes', 1],
  ['h(?:ou)?rs?', 'minutes', 60],
  ['days?', 'days', 1],
  [String.raw`w ?\d ?d|(?:\+\d|\d/7)? ?(?:completed )?(?:w(?:ee)?ks?|wga|(?<![ -])w(?!/))`, 'weeks', 1],
  ['g(?:m|ram)?s?', 'grams', 1],
  ['kg(?!/)', 'grams', 1000],
  // These are as often left out.
  ['(?:mg/dl|mg/100 ml|kg/m2)?', 'plain', 1],
].map(([pattern, unit, size]) => ({pattern, unit, size, spelling: new RegExp(`^(?:${pattern})$`, 'i')}));

const AMOUNT = String.raw`\d+(?:,\d{3})?(?:\.\d+|,\d(?!\d))?`;
const QUANTITY = String.raw`\b${AMOUNT}(?:[ -]?(?=\S)(?:${UNITS.map(({pattern}) => pattern).join('|')}))?(?![\w%])`;
const PARTS = new RegExp(`^(${AMOUNT})[ -]?(.*)`);

// Just inside an end that a range leaves out.
const STEP = 0.001;
const NO_LIMIT = 1e9;

const RANGES = [
  ['(#)(?: for age)? to less than (#)', (low, high) => [low, high - STEP]],
  ['(#)(?:-| to )(#)(?: (\\d+ minutes))?', (low, high, more = 0) => [low, high + more]],
  ['(?:less than |under |before |< ?)(#)', (high) => [0, high - STEP]],
  ['(?:at or after |greater than or equal to |>= ?)(#)', (low) => [low, NO_LIMIT]],
  ['(?:greater than |more than |> ?)(#)', (low) => [low + STEP, NO_LIMIT]],
  ['(?:within (#)|(#) or less)', (high) => [0, high]],
  ['(#) (?:or greater|or more|and over)', (low) => [low, NO_LIMIT]],
  ['(#)', (value) => [value, value]],
].map(([wording, ends]) => ({source: wording.replaceAll('#', QUANTITY), ends}));

const WHOLE_RANGES = RANGES.map(({source, ends}) => ({pattern: new RegExp(`^${source}$`, 'i'), ends}));
const ANY_RANGE = new RegExp(`(?=[\\d<>]|\\b[abglmuw])(?:${RANGES.map(({source}) => source).join('|')})`, 'gi');

function readQuantity(text) {
  const [, amount, written] = PARTS.exec(text.trim());
  const {unit, size} = UNITS.find(({spelling}) => spelling.test(written));
  return {amount: Number(amount.replace(/,(?=\d{3})/, '').replace(',', '.')), unit, size};
}

function readRange(text) {
  const range = WHOLE_RANGES.find(({pattern}) => pattern.test(text));
  if (!range) {
    return undefined;
  }
  const quantities = range.pattern.exec(text).slice(1).filter(Boolean).map(readQuantity);
  // In "6-24 hours" one unit serves both ends.
  const shared = quantities.find(({unit}) => unit !== 'plain') ?? quantities[0];
  const [low, high] = range.ends(
    ...quantities.map(({amount, unit, size}) => amount * (unit === 'plain' ? shared.size : size)),
  );
  return {low, high, unit: shared.unit};
}

/**
 * Each amount or range that stands by itself in a text, as {start, end, low, high, unit}: not the 19 of "COVID-19",
 * or the 2 of "2/2". A lone amount is a range with both ends the same.
 */
export function quantitiesIn(text) {
  if (!/\d/.test(text)) {
    return [];
  }
  return [...text.matchAll(ANY_RANGE)].flatMap((found) => {
    const written = found[0].replace(/[ -]$/, '');
    const [start, end] = [found.index, found.index + written.length];
    const isJoined = /\w[-/.]$/.test(text.slice(Math.max(0, start - 2), start)) || /^[-/]\w/.test(text.slice(end));
    const range = (!isJoined || /^-old/i.test(text.slice(end))) && readRange(written);
    return range ? [{start, end, ...range}] : [];
  });
}

/** Whether a code's range has all of a typed one. "Less than 30 minutes" is within "30 minutes or less". */
export const holds = (range, typed) => range.low <= typed.low && typed.high <= range.high;
