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
