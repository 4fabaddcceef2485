import {execFileSync} from 'node:child_process';
import {inProject, inReferenceData} from '../../scripts/support/Paths.js';

export const officialFiles = (year) => ({
  order: inReferenceData('icd10cm', `icd10cm-code-descriptions-${year}.zip`),
  tabular: inReferenceData('icd10cm', `icd10cm-tabular-${year}.zip`),
  index: inReferenceData('icd10cm', `icd10cm-index-${year}.zip`),
});

/** Runs `npm run import-codes` with the named options. A refusal throws, with the importer's message. */
export function runImporter(options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [inProject('scripts/ImportCodes.js'), ...flags], {stdio: 'pipe'});
}

/** Writes FY2026, as version 2026.1, to the dataset file `out`, and returns that path. */
export function importPreviousRelease(out) {
  runImporter({...officialFiles(2026), version: '2026.1', 'valid-from': '2026-04-01', 'valid-to': '2026-09-30', out});
  return out;
}
