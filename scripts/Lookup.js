import readline from 'node:readline';
import {parseArgs} from 'node:util';
import {readCodeDetail} from '../js/codes/CodeDetail.js';
import {undotted} from '../js/codes/CodeText.js';
import {searchCodes} from '../js/codes/search/SearchCodes.js';
import {ensureBundledDatabase} from './support/BundledDatabase.js';
import {runCommand} from './support/Command.js';
import {openDatabaseFile} from './support/DatabaseFile.js';

const CODE_FIELDS = [
  'code',
  'displayCode',
  'shortDesc',
  'longDesc',
  'chapter',
  'block',
  'billable',
  'parentCode',
  'notes',
  'datasetVersion',
];

async function resultsLine(db, query) {
  const {results} = await searchCodes(db, query);
  return results.map(({code}) => code).join(',');
}

async function detailLine(db, typed) {
  const detail = await readCodeDetail(db, undotted(typed));
  return JSON.stringify(detail && Object.fromEntries(CODE_FIELDS.map((field) => [field, detail[field]])));
}

runCommand(async () => {
  const {values} = parseArgs({options: {detail: {type: 'boolean'}}});
  const answer = values.detail ? detailLine : resultsLine;
  const db = await openDatabaseFile(await ensureBundledDatabase(), {readOnly: true});
  try {
    for await (const line of readline.createInterface({input: process.stdin, crlfDelay: Infinity})) {
      console.log(await answer(db, line));
    }
  } finally {
    await db.close();
  }
});
