import {parseArgs} from 'node:util';
import {runCommand} from './support/Command.js';

const REQUIRED = ['order', 'tabular', 'index', 'version', 'valid-from', 'valid-to'];
const OPTIONAL = ['conversions', 'draft-conversions', 'changes'];
const USAGE = `Usage: npm run import-codes -- OPTIONS
  --order FILE       icd10cm-order-YEAR.txt, or the zip that holds it
  --tabular FILE     icd10cm-tabular-YEAR.xml, or the zip that holds it
  --index ZIP        the zip of the Alphabetic Index and its tables, in XML
  --version VERSION  2027.0 for October's release of FY2027, 2027.1 for April's, 2027.1.1 for a revision
  --valid-from DATE  the release's first day, such as 2026-10-01
  --valid-to DATE    its last day, such as 2027-09-30
  --conversions CSV  the published Conversion Table, saved from a spreadsheet
  --previous FILE    the dataset whose history is carried forward (default: json/codes.json)
  --out FILE         where to write (default: json/codes.json)
  --unresolved       also list the Index's references that lead nowhere
  --changes TSV      a list of every past change, in place of --previous
  --draft-conversions TSV
                     unofficial successors, for a release whose table is not to be had`;

async function loadImporter() {
  try {
    return await import('./import/ImportRelease.js');
  } catch (error) {
    const [, name] = /^Cannot find package '(.+?)'/.exec(error.message) ?? [];
    throw name
      ? new Error(`The importer needs ${name}, which the server-only install leaves out. Run "npm ci" first`)
      : error;
  }
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      ...Object.fromEntries([...REQUIRED, ...OPTIONAL].map((name) => [name, {type: 'string'}])),
      previous: {type: 'string', default: 'json/codes.json'},
      out: {type: 'string', default: 'json/codes.json'},
      unresolved: {type: 'boolean'},
      help: {type: 'boolean'},
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const missing = REQUIRED.filter((name) => !values[name]);
  if (missing.length > 0) {
    throw new Error(`Missing --${missing.join(', --')}\n${USAGE}`);
  }
  const {importRelease} = await loadImporter();
  const {dataset, report, unresolved} = await importRelease({
    ...values,
    validFrom: values['valid-from'],
    draftConversions: values['draft-conversions'],
    validTo: values['valid-to'],
  });
  const {version, records} = dataset;
  const billable = records.filter(([, isBillable]) => isBillable).length;
  console.log(`Wrote ${values.out}: version ${version}, ${records.length} codes, ${billable} billable`);
  console.log([...report, ...(values.unresolved ? unresolved : [])].join('\n'));
});
