export async function readSetting(reader, name) {
  const [row] = await reader.query('SELECT value FROM setting WHERE name = ?', [name]);
  return row?.value ?? null;
}

export const writeSetting = (tx, name, value) =>
  tx.query('INSERT OR REPLACE INTO setting (name, value) VALUES (?, ?)', [name, value]);
