export const isVersion = (value) => typeof value === 'string' && /^\d{1,9}(\.\d{1,9}){0,3}$/.test(value);

/** Compares dotted integers part by part, so 2027.10 is newer than 2027.9. Anything is newer than no version. */
export function isNewerVersion(candidate, installed) {
  if (!installed) {
    return true;
  }
  const [left, right] = [candidate, installed].map((version) => version.split('.').map(Number));
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    if (difference !== 0) {
      return difference > 0;
    }
  }
  return false;
}
