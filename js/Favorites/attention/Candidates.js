import {nearestFamily} from '../../codes/CodeFamily.js';
import {distinctRows} from '../../codes/CodeRows.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';

const GUESSES_BY_TITLE = 5;

/** The billable codes that could replace a favorite: {rows, source}, where `source` says how far to trust them. */
export async function readCandidates(db, {code, longDesc}) {
  const {results} = await searchCodes(db, longDesc);
  const near = await db.read((reader) => nearestFamily(reader, code));
  const rows = distinctRows([...results.slice(0, GUESSES_BY_TITLE), ...near]).filter(({billable}) => billable);
  return {rows, source: 'guessed'};
}
