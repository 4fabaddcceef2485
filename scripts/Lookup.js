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

const BY_CODE = {source: 'code', text: null, entryId: null};

async function resultsLine(db, query) {
  const {results} = await searchCodes(db, query);
  return results.map(({code}) => code).join(',');
}

const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);

async function explainLine(db, query) {
  const {clauses, results, conditions, doubts, skipped, checks, problems} = await searchCodes(db, query);
  const explanation = {
    query,
    clauses: clauses.map(({link, frame = null, terms}) => ({
      link,
      frame,
      terms: terms.map(({word, kind, sense}) => ({word, kind, sense})),
    })),
    conditions: conditions.map(({text, code, joined}) => ({text, code, joined})),
    doubts,
    skipped,
    conflicts: checks?.conflicts.map(({codes}) => codes) ?? [],
    offered: [...new Set(problems.flatMap(({offered}) => offered.map(({code}) => code)))],
    results: results.map(({code, via = BY_CODE, manifestation, score = null}) => ({
      code,
      via,
      manifestation: manifestation?.code,
      score,
    })),
  };
  return JSON.stringify(explanation, rounded);
}

async function detailLine(db, typed) {
  const detail = await readCodeDetail(db, undotted(typed));
  return JSON.stringify(detail && Object.fromEntries(CODE_FIELDS.map((field) => [field, detail[field]])));
}

runCommand(async () => {
  const {values} = parseArgs({options: {detail: {type: 'boolean'}, explain: {type: 'boolean'}}});
  if (values.detail && values.explain) {
    throw new Error('Give --detail or --explain, not both');
  }
  const answer = (values.detail && detailLine) || (values.explain && explainLine) || resultsLine;
  const db = await openDatabaseFile(await ensureBundledDatabase(), {readOnly: true});
  try {
    for await (const line of readline.createInterface({input: process.stdin, crlfDelay: Infinity})) {
      console.log(await answer(db, line));
    }
  } finally {
    await db.close();
  }
});
