export async function readDeviceProfile(reader) {
  const [profile] = await reader.query(
    'SELECT install_id AS installId, created_at AS createdAt, last_update_check AS lastUpdateCheck FROM device_profile',
  );
  return profile ?? null;
}

/** Resolves to the profile, creating it on first launch. */
export async function ensureDeviceProfile(db, {now, newId}) {
  const create = async (tx) => {
    // Another browser tab may have been first.
    if (!(await readDeviceProfile(tx))) {
      await tx.query('INSERT INTO device_profile (install_id, created_at) VALUES (?, ?)', [newId(), now()]);
      // The bundled datasets were written at build time, but this is when the device got them.
      await tx.query('UPDATE dataset_meta SET installed_at = ?', [now()]);
    }
    return readDeviceProfile(tx);
  };
  return (await readDeviceProfile(db)) ?? db.transaction(create);
}

export const saveLastUpdateCheck = (db, time) =>
  db.transaction((tx) => tx.query('UPDATE device_profile SET last_update_check = ?', [time]));

/**
 * Copies the only three values that AsyncStorage holds. SQLite is their source and overwrites them at each launch,
 * so a copy that fails loses nothing.
 */
export function createSmallSettings(asyncStorage) {
  const copyOf = (key) => (value) =>
    (value === null ? asyncStorage.removeItem(key) : asyncStorage.setItem(key, String(value))).catch(() => {});
  return {
    installId: copyOf('installId'),
    lastUpdateCheck: copyOf('lastUpdateCheck'),
    resumeAttemptId: copyOf('resumeAttemptId'),
  };
}
