// Which of the published releases is offered when. A release is {kind, version, validFrom, withdrawnAt, …}.
import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {hasBegun} from '../js/datasets/Replacement.js';
import {compareVersions, isNewerVersion, newestOf} from '../js/datasets/Version.js';

const LAST_TIME_ZONE_MS = -12 * 60 * 60 * 1000;

/** The latest day that has begun everywhere, since the server cannot know a client's own. */
export const dayEverywhere = (time) => new Date(time + LAST_TIME_ZONE_MS).toJSON().slice(0, 10);

/** The releases of a kind that are not withdrawn. */
export const standing = (releases, kind) => releases.filter((release) => release.kind === kind && !release.withdrawnAt);

/** The standing release that `release` follows, if there is one. */
export const predecessorOf = ({kind, version}, releases) =>
  newestOf(standing(releases, kind).filter((other) => isNewerVersion(version, other.version)));

/** Lessons and questions come into force with their code set, so they go on waiting if that is withdrawn. */
export function inForce(releases, kind, day) {
  const reached = kind === 'codes' ? day : (inForce(releases, 'codes', day)?.validFrom ?? '');
  return newestOf(standing(releases, kind).filter((release) => hasBegun(release, reached)));
}

/** Throws unless `release` would be offered in its turn, and would hide no release that begins after it. */
export function checkPlace(release, releases, day) {
  const {kind, version, validFrom} = release;
  const same = releases.find((other) => other.kind === kind && compareVersions(other.version, version) === 0);
  if (same?.withdrawnAt) {
    throw new Error(`Version ${version} of the ${kind} was withdrawn, so its number cannot be used again`);
  }
  const firstDay = hasBegun(release, day) ? day : validFrom;
  const rival = same ?? newestOf(standing(releases, kind).filter((other) => hasBegun(other, firstDay)));
  if (rival && !isNewerVersion(version, rival.version)) {
    const remedy = same ? 'Raise its version' : `If ${rival.version} is a mistake, withdraw it first`;
    throw new Error(`Version ${version} of the ${kind} is not newer than the published ${rival.version}. ${remedy}`);
  }
  const hidden = kind === 'codes' && predecessorOf(release, releases);
  if (hidden && !hasBegun(hidden, validFrom)) {
    throw new Error(
      `Version ${version} of the codes begins on ${validFrom}, before ${hidden.version} does, so its version must be lower`,
    );
  }
}

export const urlOf = ({kind, version, checksum}) => `/datasets/${kind}/${version}/${checksum}`;

function entryOf(release) {
  const {kind, version, recordCount, checksum, sizeBytes, validFrom, validTo} = release;
  const dates = {validFrom: validFrom ?? undefined, validTo: validTo ?? undefined};
  return {kind, version, recordCount, checksum, sizeBytes, url: urlOf(release), ...dates};
}

/** An entry is the release in force, so that an app which knows no dates is never offered one too early. */
export const manifestOf = (releases, day) =>
  KIND_NAMES.map((kind) => inForce(releases, kind, day))
    .filter(Boolean)
    .map((current) => ({
      ...entryOf(current),
      withdrawn: releases
        .filter(({kind, withdrawnAt}) => kind === current.kind && withdrawnAt)
        .map(({version}) => version),
      upcoming: standing(releases, current.kind)
        .filter(({version}) => isNewerVersion(version, current.version))
        .map(entryOf),
    }));
