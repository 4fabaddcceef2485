import fs from 'node:fs/promises';
import {codesKind} from '../../js/datasets/CodesKind.js';
import {calendarDate} from '../../js/datasets/CodesValidation.js';
import {validateDataset} from '../../js/datasets/Kinds.js';
import {writeWhole} from '../support/DatabaseFile.js';
import {encodeLists, serializeDataset} from './DatasetFile.js';
import {importHistory} from './history/ImportHistory.js';
import {importIndex} from './index/ImportIndex.js';
import {matchFiles} from './MatchFiles.js';
import {orderFormat} from './OrderFile.js';
import {readReleaseFile} from './ReleaseFile.js';
import {tabularFormat} from './TabularList.js';

function checkLabels({version, validFrom, validTo}) {
  if (!/^\d{4}(\.\d+)+$/.test(version)) {
    throw new Error(`The version must be the fiscal year and a release number, such as 2027.0, not "${version}"`);
  }
  const malformed = [validFrom, validTo].find((date) => !calendarDate.test(date));
  if (malformed !== undefined) {
    throw new Error(`"${malformed}" is not ${calendarDate.expected}`);
  }
  if (validTo < validFrom) {
    throw new Error(`The release cannot end on ${validTo}, before it starts on ${validFrom}`);
  }
}

function checkFiscalYear({version, validFrom, validTo}, year) {
  if (!version.startsWith(`${year}.`)) {
    throw new Error(`Version ${version} contradicts the Tabular List, which is for FY${year}`);
  }
  const [first, last] = [`${year - 1}-10-01`, `${year}-09-30`];
  if (validFrom < first || validTo > last) {
    throw new Error(
      `The dates ${validFrom} to ${validTo} contradict the Tabular List, which is for FY${year}: ${first} to ${last}`,
    );
  }
}

/**
 * Turns a release's files into the codes dataset at `out`. Resolves to the `dataset`, and the lines of a `report` on
 * what was corrected or left unresolved. A refusal writes nothing.
 */
export async function importRelease({order, tabular, index, version, validFrom, validTo, out, ...historyFiles}) {
  const labels = {version, validFrom, validTo};
  checkLabels(labels);
  const orderRows = await readReleaseFile(order, orderFormat);
  const {year, groups, codes} = await readReleaseFile(tabular, tabularFormat);
  const entries = matchFiles(orderRows, codes);
  checkFiscalYear(labels, year);
  const books = await importIndex(index, {year, codes: entries});
  const {history, report} = await importHistory(historyFiles, {...labels, codes: entries});
  const lists = {...encodeLists(groups, entries), ...books.lists, history};
  const dataset = {kind: 'codes', format: codesKind.format, ...labels, ...lists};
  await validateDataset(dataset);
  await writeWhole(out, (draft) => fs.writeFile(draft, serializeDataset(dataset)));
  return {dataset, report: [...books.report, ...report], unresolved: books.unresolved};
}
