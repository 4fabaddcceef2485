import {parseArgs} from 'node:util';
import {importRelease} from './import/ImportRelease.js';
import {runCommand} from './support/Command.js';

const REQUIRED = ['order', 'tabular', 'version', 'valid-from', 'valid-to'];
const USAGE = `Usage: npm run import-codes -- OPTIONS
  --order FILE       icd10cm-order-YEAR.txt, or the zip that holds it
  --tabular FILE     icd10cm-tabular-YEAR.xml, or the zip that holds it
  --version VERSION  2027.0 for October's release of FY2027, 2027.1 for April's
  --valid-from DATE  the release's first day, such as 2026-10-01
  --valid-to DATE    its last day, such as 2027-09-30
  --out FILE         where to write (default: json/codes.json)`;

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      ...Object.fromEntries(REQUIRED.map((name) => [name, {type: 'string'}])),
      out: {type: 'string', default: 'json/codes.json'},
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
  const {version, records} = await importRelease({
    ...values,
    validFrom: values['valid-from'],
    validTo: values['valid-to'],
  });
  const billable = records.filter(([, isBillable]) => isBillable).length;
  console.log(`Wrote ${values.out}: version ${version}, ${records.length} codes, ${billable} billable`);
});
