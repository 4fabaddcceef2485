import {dotted} from '../../codes/CodeText.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';

export const readAllCodes = (db) => db.query('SELECT code, long_desc AS longDesc FROM code ORDER BY position');

async function codesNotFound(db, rows, {queryOf, depth}) {
  const missed = [];
  for (const row of rows) {
    const {results} = await searchCodes(db, queryOf(row));
    if (!results.slice(0, depth).some(({code}) => code === row.code)) {
      missed.push(row.code);
    }
  }
  return missed;
}

export const notFirstByCode = (db, rows) => codesNotFound(db, rows, {queryOf: ({code}) => dotted(code), depth: 1});

export const notInTenByDescription = (db, rows) =>
  codesNotFound(db, rows, {queryOf: ({longDesc}) => longDesc, depth: 10});
