import {nearestFamily} from '../../codes/CodeFamily.js';
import {readCodeHistory} from '../../codes/CodeHistory.js';
import {distinctRows} from '../../codes/CodeRows.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';

const GUESSES_BY_TITLE = 5;

const billable = (rows) => rows.filter((row) => row.billable);

/** The billable `rows` that could replace a favorite, and their `source`: 'official', 'unofficial' or 'guessed'. */
export async function readCandidates(db, {code, savedAs}) {
  const {retired} = await db.read((reader) => readCodeHistory(reader, code));
  if (retired?.successors.length > 0) {
    return {rows: retired.successors, source: retired.isOfficial ? 'official' : 'unofficial'};
  }
  const byTitle = billable((await searchCodes(db, savedAs.longDesc)).results).slice(0, GUESSES_BY_TITLE);
  const near = billable(await db.read((reader) => nearestFamily(reader, code)));
  const below = near.filter((row) => row.code.startsWith(code));
  return {rows: distinctRows([...below, ...byTitle, ...near]), source: 'guessed'};
}
