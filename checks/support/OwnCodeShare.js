// Searches for one share of all codes, and prints those that were not found. Jest's sandbox would slow it severalfold.
import {notFirstByCode, notInTenByDescription, readAllCodes} from '../../js/__test__/search/OwnCode.js';
import {runCommand} from '../../scripts/support/Command.js';
import {openDatabaseFile} from '../../scripts/support/DatabaseFile.js';
import {BUNDLED_DATABASE} from '../../scripts/support/Paths.js';

runCommand(async () => {
  const [share, shares] = process.argv.slice(2).map(Number);
  const db = await openDatabaseFile(BUNDLED_DATABASE, {readOnly: true});
  const codes = (await readAllCodes(db)).filter((_, index) => index % shares === share);
  const byCode = await notFirstByCode(db, codes);
  const byDescription = await notInTenByDescription(db, codes);
  await db.close();
  console.log(JSON.stringify({searched: codes.length, byCode, byDescription}));
});
