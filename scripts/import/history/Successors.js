import {isRetirement} from '../../../js/codes/CodeHistory.js';
import {groupByKeys} from '../GroupByKeys.js';

// A published table lists every new code of a release, but for a misprint or two.
const LEAST_SHARE_LISTED = 0.9;

const becameBillable = ({change, billable}) => change === 'merged' || (change === 'added' && billable);

// A subdivision adds characters, or fills the placeholders before a 7th character: V29.81XA became V29.811A.
function below({code}, others = []) {
  const start = new RegExp(`^${code.length === 7 ? code.replace(/X(?=X*.$)/g, '.') : code}`);
  return others.filter((other) => start.test(other.code));
}

/** For each date of `changes`, the codes that became billable. */
export const newCodesByDate = (changes) => groupByKeys(changes.filter(becameBillable), ({date}) => [date]);

/** The dates of the releases that the rows of a Conversion Table cover. */
export function datesCovered(changes, conversions) {
  const listed = new Set(conversions.map(({code}) => code));
  const isCovered = (added) => added.filter(({code}) => listed.has(code)).length >= LEAST_SHARE_LISTED * added.length;
  return [...newCodesByDate(changes)].filter(([, added]) => isCovered(added)).map(([date]) => date);
}

/** Reads a Conversion Table backwards: returns `listedFor(retirement)`, the new codes that it was assigned for. */
function createLookup(conversions, changes) {
  const addedOn = new Map(changes.filter(becameBillable).map(({code, date}) => [code, date]));
  const retired = changes.filter(({change}) => isRetirement(change));
  const retiredCodes = new Set(retired.map(({code}) => code));
  function replacedBy({code, previous}) {
    // A row that misprints the 7th character, or spans several, means the code for the same encounter.
    const sameEncounter = (old) => {
      const twin = old.slice(0, 6) + code[6];
      return /^.{6}[A-Z]$/.test(old) && retiredCodes.has(twin) ? twin : old;
    };
    return retired
      .filter((old) => old.billable && previous.some(([first, last]) => first <= old.code && old.code <= last))
      .filter((old) => old.date >= (addedOn.get(code) ?? ''))
      .map((old) => sameEncounter(old.code));
  }
  const rowsByOldCode = groupByKeys(conversions, replacedBy);
  return ({code}) => (rowsByOldCode.get(code) ?? []).map((row) => row.code);
}

/**
 * Gives each deleted or split code among `changes` its `successors`, which are `official` once a `published` Conversion
 * Table covers its release. Until then they come from the `draft` table, or stay as they were.
 */
export function assignSuccessors(changes, {published, draft}) {
  const officialDates = datesCovered(changes, published);
  const [publishedFor, draftedFor] = [published, draft].map((conversions) => createLookup(conversions, changes));
  const newCodes = newCodesByDate(changes);
  const retired = changes.filter(({change}) => isRetirement(change));

  function successorsOf(old) {
    if (!old.billable) {
      return below(old, retired).flatMap((child) => (child.billable ? child.successors : []));
    }
    const subdivisions = below(old, newCodes.get(old.date)).map(({code}) => code);
    const drafted = old.official ? [] : draftedFor(old);
    const unpublished = drafted.length > 0 ? drafted : (old.successors ?? []);
    return [...publishedFor(old), ...subdivisions, ...(officialDates.includes(old.date) ? [] : unpublished)];
  }

  // A heading leads wherever its codes do, so they go first.
  for (const old of [...retired].sort((one, other) => other.billable - one.billable)) {
    old.successors = [...new Set(successorsOf(old))].sort();
    old.official = Number(Boolean(old.official) || officialDates.includes(old.date));
  }
}
