import {migrations} from '../../database/index.js';

/** How many migrations a file has had. Rejects if that is more than this release knows. */
export async function readSchemaVersion(reader, {schema = 'main', steps = migrations} = {}) {
  const [{user_version: applied}] = await reader.query(`PRAGMA ${schema}.user_version`);
  if (applied > steps.length) {
    throw new Error('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  return applied;
}

/** Brings the file up to this release's schema, in one transaction. */
export async function migrate(db, steps = migrations) {
  if ((await readSchemaVersion(db, {steps})) === steps.length) {
    return;
  }
  await db.transaction(async (tx) => {
    for (const statement of steps.slice(await readSchemaVersion(tx, {steps})).flat()) {
      await tx.query(statement);
    }
    await tx.query(`PRAGMA user_version = ${steps.length}`);
  });
}
