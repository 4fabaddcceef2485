import {migrations} from '../../database/index.js';

async function schemaVersion(reader) {
  const [row] = await reader.query('PRAGMA user_version');
  return row.user_version;
}

/** Brings the file up to this release's schema, in one transaction. */
export async function migrate(db, steps = migrations) {
  if ((await schemaVersion(db)) === steps.length) {
    return;
  }
  await db.transaction(async (tx) => {
    const applied = await schemaVersion(tx);
    if (applied > steps.length) {
      throw new Error('Your data was saved by a newer version of this app. Update the app to open it.');
    }
    for (const statement of steps.slice(applied).flat()) {
      await tx.query(statement);
    }
    await tx.query(`PRAGMA user_version = ${steps.length}`);
  });
}
