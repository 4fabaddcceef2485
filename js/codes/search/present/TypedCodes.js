import {distinctRows} from '../../CodeRows.js';

const categoryOf = (code) => code?.slice(0, 3);

/** Whether words only describe a code that was typed with them: "HTN (I10)", or "E11.9 Type 2 diabetes". */
function describes(condition, mention, text) {
  const between = text.slice(Math.min(condition.end, mention.end), Math.max(condition.start, mention.start));
  return (
    (categoryOf(condition.code) === categoryOf(mention.code) && !between.includes('\n')) || !/[\n,;\w]/.test(between)
  );
}

/** The answer for the words, with each typed code in its place. A typed code stands, whatever its words would find. */
export function withTypedCodes(worded, {mentions, results, capped, trimmed}, {text, limit}) {
  const coded = mentions.filter(({row}) => row);
  const isList = /[\n,;]/.test(text) && coded.length > 0 && worded.conditions.length > 0;
  if (worded.results.length === 0 && !isList) {
    return {
      ...worded,
      conditions: results.length > 0 ? [] : worded.conditions,
      results,
      capped,
      trimmed,
      reported: distinctRows(coded.map(({row}) => row)),
    };
  }
  // "E11 hematemesis": the words are not within the heading, so they are searched without it.
  if (coded.length === 0 || (mentions.length === 1 && !coded[0].row.billable && !/[\n,;]/.test(text))) {
    const omitted =
      results.length > 0 ? [{kind: 'omitted', words: mentions.map(({start, end}) => text.slice(start, end))}] : [];
    return {...worded, conditions: worded.conditions.map((each) => ({...each, doubts: [...each.doubts, ...omitted]}))};
  }
  const typed = coded.map((mention) => {
    const described = worded.conditions.filter((condition) => describes(condition, mention, text));
    const differing = described.find(
      ({code, doubts}) => code && doubts.length === 0 && !coded.some((each) => each.code === code),
    );
    const [start, end] = [
      Math.min(...[mention, ...described].map((each) => each.start)),
      Math.max(...[mention, ...described].map((each) => each.end)),
    ];
    const words = described[0]?.text ?? mention.row.displayCode;
    const doubts = differing ? [{kind: 'rival', code: differing.code}] : [];
    return {start, end, text: words, query: words, code: mention.code, joined: null, doubts, chips: [], described};
  });
  const untyped = worded.conditions.filter((condition) => !typed.some(({described}) => described.includes(condition)));
  const conditions = [...typed.map(({described, ...condition}) => condition), ...untyped].sort(
    (a, b) => a.start - b.start,
  );
  const rows = [...coded.map(({row}) => row), ...worded.results];
  const firsts = conditions.flatMap(({code}) => rows.find((row) => row.code === code) ?? []);
  return {
    ...worded,
    conditions,
    results: distinctRows([...firsts, ...results, ...worded.results]).slice(0, limit),
    reported: distinctRows(firsts.flatMap((row) => [row, ...(row.manifestation ? [row.manifestation] : [])])),
  };
}
