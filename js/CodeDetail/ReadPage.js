import {isMeantFor} from '../codes/check/Rules.js';
import {readRelease, selectCodeDetail} from '../codes/CodeDetail.js';
import {nearestFamily} from '../codes/CodeFamily.js';
import {readCodeHistory} from '../codes/CodeHistory.js';
import {readSides} from '../codes/CodeSides.js';
import {dotted} from '../codes/CodeText.js';
import {RULE_KINDS} from '../codes/NoteKinds.js';

async function splitNotes(reader, detail) {
  const rules = new Set();
  for (const level of detail.levels) {
    for (const note of level.notes.filter(({kind}) => RULE_KINDS.includes(kind))) {
      if (note.kind === 'excludes1' || (await isMeantFor(reader, detail, note, level))) {
        rules.add(note);
      }
    }
  }
  const levelsWith = (isWanted) =>
    detail.levels
      .map((level, index) => ({...level, isOwn: index === 0, notes: level.notes.filter(isWanted)}))
      .filter(({notes}) => notes.length > 0);
  const ofKind = (kind) => ({kind, levels: levelsWith((note) => note.kind === kind && rules.has(note))});
  return {
    rules: RULE_KINDS.map(ofKind).filter(({levels}) => levels.length > 0),
    otherNotes: levelsWith((note) => !rules.has(note)),
  };
}

// Visits are still being coded for months after a release, so a change of the past year can decide a claim.
function changesIn({added, billableSince, retitled}, {validFrom}) {
  const yearBefore = validFrom.replace(/^\d+/, (year) => year - 1);
  return [
    {kind: 'added', date: added},
    {kind: 'billable', date: billableSince},
    ...retitled.map((change) => ({kind: 'retitled', ...change})),
  ]
    .filter(({date}) => date)
    .map((change) => ({...change, isRecent: change.date > yearBefore}));
}

/**
 * All that Code Detail shows: `row`, `release`, `retired` or null, and `changes`. Then, for a code that exists, its
 * `detail`, its `sides`, its `rules` by kind and its `otherNotes` by level; for any other, the `nearest` codes.
 */
export const readPage = (db, code) =>
  db.read(async (reader) => {
    const [detail, history] = await Promise.all([selectCodeDetail(reader, code), readCodeHistory(reader, code)]);
    const release = detail ?? (await readRelease(reader));
    const page = {release, retired: history.retired, changes: changesIn(history, release)};
    return detail
      ? {...page, row: detail, detail, sides: await readSides(reader, detail), ...(await splitNotes(reader, detail))}
      : {...page, row: {code, displayCode: dotted(code)}, nearest: await nearestFamily(reader, code)};
  });
