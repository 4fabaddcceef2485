import {compareVersions, isNewerVersion, newestOf} from './Version.js';

/** The day of `time` on the device's own calendar, as YYYY-MM-DD. */
export const localDay = (time) => new Date(time - new Date(time).getTimezoneOffset() * 60000).toJSON().slice(0, 10);

/** Whether a release has begun by `day`. One that names no first day always has. */
export const hasBegun = ({validFrom}, day) => !validFrom || validFrom <= day;

/** Where `day` falls in a code set's dates: 'notBegun', 'inForce' or 'expired'. */
export function releaseStatus(release, day) {
  if (!hasBegun(release, day)) {
    return 'notBegun';
  }
  return day > release.validTo ? 'expired' : 'inForce';
}

const entryFor = (kind, manifest) => manifest.find((entry) => entry.kind === kind);

export const isWithdrawn = ({kind, version}, manifest) =>
  Boolean(entryFor(kind, manifest)?.withdrawn?.some((other) => compareVersions(other, version) === 0));

/**
 * The one rule for what may replace installed data, by download or by app update. Of the `offered` releases, each
 * {kind, version, validFrom}, it returns the newest of each kind that may be installed `today`, codes first.
 * - A code set waits for its first day, unless it only corrects an installed one that begins no earlier.
 * - Lessons and questions wait for their code set, whose first day is their `validFrom`.
 * - A version never goes down, unless the `manifest` names the installed one as withdrawn.
 */
export function chooseReplacements(offered, {installed, manifest, today}) {
  function supersedes({version}, held) {
    // An app's own copy can be years older than the release that the server offers in place of the withdrawn one.
    return isWithdrawn(held, manifest)
      ? !isNewerVersion(entryFor(held.kind, manifest).version, version)
      : isNewerVersion(version, held.version);
  }

  function choose(kind, isDue) {
    const held = installed[kind];
    const mayReplace = (release) =>
      !held || (!isWithdrawn(release, manifest) && supersedes(release, held) && isDue(release, held));
    return newestOf(offered.filter((release) => release.kind === kind && mayReplace(release)));
  }

  const codes = choose(
    'codes',
    (release, held) => hasBegun(release, today) || (!isWithdrawn(held, manifest) && hasBegun(release, held.validFrom)),
  );
  const codesBegin = (codes ?? installed.codes)?.validFrom ?? today;
  const contentKinds = [...new Set(offered.map(({kind}) => kind))].filter((kind) => kind !== 'codes');
  const content = contentKinds.map((kind) => choose(kind, (release) => hasBegun(release, codesBegin)));
  return [codes, ...content].filter(Boolean);
}
