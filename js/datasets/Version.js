export const isVersion = (value) => typeof value === 'string' && /^\d{1,9}(\.\d{1,9}){0,3}$/.test(value);

/** Orders dotted integers part by part: 2027.10 follows 2027.9, and 2027 equals 2027.0. */
export function compareVersions(first, second) {
  const [left, right] = [first, second].map((version) => version.split('.').map(Number));
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    const difference = (left[index] ?? 0) - (right[index] ?? 0);
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

/** Anything is newer than no version. */
export const isNewerVersion = (candidate, installed) => !installed || compareVersions(candidate, installed) > 0;

/** The release with the highest `version`, if there is any. */
export const newestOf = (releases) => [...releases].sort((a, b) => compareVersions(a.version, b.version)).pop();

/** A version begins with its fiscal year. */
export const yearOfVersion = (version) => parseInt(version, 10);

/** FY2027 runs from 2026-10-01 to 2027-09-30. */
export const fiscalYearOf = (day) => parseInt(day, 10) + (day.slice(5) >= '10-01' ? 1 : 0);

/** Throws unless a code set's version and both of its dates are of one fiscal year. */
export function checkFiscalYear({version, validFrom, validTo}) {
  const year = fiscalYearOf(validFrom);
  if (fiscalYearOf(validTo) !== year) {
    throw new Error(`A code set that begins on ${validFrom} must end by ${year}-09-30, not on ${validTo}`);
  }
  if (yearOfVersion(version) !== year) {
    throw new Error(
      `A code set that begins on ${validFrom} is of FY${year}, so its version must begin with ${year}, not be ${version}`,
    );
  }
}
