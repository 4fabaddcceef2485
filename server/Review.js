import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {checkFiscalYear, fiscalYearOf, yearOfVersion} from '../js/datasets/Version.js';
import {compareDatasets, someOf} from './Changes.js';
import {outdatedCitations} from './Citations.js';
import {unpackRelease} from './Release.js';
import {checkPlace, inForce, predecessorOf, standing} from './Schedule.js';

const nameOf = ({kind, version}) => `${kind} ${version}`;

/** For each first day, in order, the code set that is offered from it. */
function codeSetsIn(releases) {
  const firstDays = [...new Set(standing(releases, 'codes').map(({validFrom}) => validFrom))].sort();
  return firstDays.map((day) => inForce(releases, 'codes', day));
}

/** Reads the bodies of `releases`, published or not, once each. */
function createReader(catalog, releases) {
  const datasets = new Map();

  async function datasetOf(release) {
    if (!datasets.has(release.checksum)) {
      datasets.set(
        release.checksum,
        unpackRelease(release.compressed ? release : await catalog.find(release.checksum)),
      );
    }
    return datasets.get(release.checksum);
  }

  const billableIn = async (codes) => new Map(codes ? (await datasetOf(codes)).records : []);

  async function outdatedIn(content, codes) {
    const codesBefore = codeSetsIn(releases).findLast(({validFrom}) => validFrom < codes.validFrom);
    return outdatedCitations(await datasetOf(content), await billableIn(codes), await billableIn(codesBefore));
  }

  return {datasetOf, outdatedIn};
}

/** Catches a year that is mistyped in the version and the dates alike. */
function checkYearIsNear(codes, releases, today) {
  const earlier = predecessorOf(codes, releases);
  const latest = earlier && Math.max(fiscalYearOf(earlier.validFrom), fiscalYearOf(today)) + 1;
  if (earlier && fiscalYearOf(codes.validFrom) > latest) {
    throw new Error(`Version ${codes.version} of the codes skips a year: the next fiscal year is ${latest}`);
  }
}

/**
 * The code set that lessons or questions go with. It is no earlier than the one in force, the one published with
 * them, that of their previous version, or the year of their own version. Of those left, it is the first that they fit best.
 */
async function codeSetFor(content, {releases, publishedWith, today, outdatedIn}) {
  const codeSets = codeSetsIn(releases);
  const earliest = [inForce(releases, 'codes', today), publishedWith, predecessorOf(content, releases)].map((release) =>
    codeSets.findIndex(({validFrom}) => validFrom === release?.validFrom),
  );
  const year = yearOfVersion(content.version);
  const candidates = codeSets.slice(Math.max(0, ...earliest)).filter(({validFrom}) => fiscalYearOf(validFrom) >= year);
  if (candidates.length === 0) {
    throw new Error(
      `Version ${content.version} of the ${content.kind} must begin with the year of its code set, and no codes of FY${year} are published`,
    );
  }
  const misfits = [];
  for (const codes of candidates) {
    const {answers, others} = await outdatedIn(content, codes);
    misfits.push(answers.length + others.length);
  }
  return candidates[misfits.indexOf(Math.min(...misfits))];
}

/** Each code set, from the one in force on, with the lessons or questions that are offered beside it. */
const pairsFrom = (today, releases) =>
  codeSetsIn(releases)
    .filter((codes) => codes.validFrom > today || codes === inForce(releases, 'codes', today))
    .flatMap((codes) => ['lessons', 'questions'].map((kind) => [codes, inForce(releases, kind, codes.validFrom)]))
    .filter(([, content]) => content);

/**
 * Judges packed releases against those published, and resolves to them, each with its first day, for `catalog.publish`.
 * It tells `log` what changes, and rejects with every cause for refusal.
 */
export async function reviewReleases(catalog, packed, {allowRemovals = false, log = () => {}} = {}) {
  const today = catalog.today();
  const releases = [...(await catalog.list())];
  const {datasetOf, outdatedIn} = createReader(catalog, releases);
  const reviewed = [];
  const faults = [];

  for (const each of KIND_NAMES.flatMap((kind) => packed.filter((release) => release.kind === kind))) {
    const release = {...each};
    if (release.kind === 'codes') {
      checkFiscalYear(release);
      checkYearIsNear(release, releases, today);
    } else {
      const publishedWith = reviewed.findLast(({kind}) => kind === 'codes');
      release.validFrom = (await codeSetFor(release, {releases, publishedWith, today, outdatedIn})).validFrom;
    }
    checkPlace(release, releases, today);

    const earlier = predecessorOf(release, releases);
    if (earlier) {
      const {changes, losses} = compareDatasets(await datasetOf(earlier), await datasetOf(release));
      log([`From ${nameOf(earlier)} to ${release.version}:`, ...changes].join('\n  '));
      if (losses.length > 0 && !allowRemovals) {
        faults.push(`${nameOf(release)}: ${losses.join(', and ')}. If that is meant, add --allow-removals`);
      }
    }
    releases.push(release);
    reviewed.push(release);
  }

  for (const [codes, content] of pairsFrom(today, releases)) {
    if (reviewed.includes(codes) || reviewed.includes(content)) {
      const {answers, others} = await outdatedIn(content, codes);
      if (others.length > 0) {
        log(`Warning: ${nameOf(content)} mention codes that are not in ${codes.version}: ${someOf(others)}`);
      }
      if (answers.length > 0) {
        const remedy = reviewed.includes(content) ? '' : '. Publish corrected questions with the codes';
        faults.push(`${nameOf(content)} have wrong answers under ${nameOf(codes)}: ${someOf(answers)}${remedy}`);
      }
    }
  }

  if (faults.length > 0) {
    throw new Error(['Nothing was published:', ...faults].join('\n  '));
  }
  return reviewed;
}
