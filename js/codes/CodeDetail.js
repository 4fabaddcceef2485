import {childrenOf} from './CodeFamily.js';
import {readLevels} from './CodeLevels.js';

const RELEASE = `
  SELECT m.version AS datasetVersion, r.valid_from AS validFrom, r.valid_to AS validTo
  FROM dataset_meta m, code_release r WHERE m.kind = 'codes'`;

/** The installed code set's version, and the dates for which it is valid. */
export const readRelease = async (reader) => (await reader.query(RELEASE))[0];

// S52.01 allows fewer 7th characters than S52 does, and only the nearest list governs.
function withNearestSeventhList(levels) {
  const isList = (note) => note.kind === 'sevenChrDef';
  const nearest = levels.find(({notes}) => notes.some(isList));
  return levels.map((level) =>
    level === nearest ? level : {...level, notes: level.notes.filter((note) => !isList(note))},
  );
}

/**
 * Everything about one stored code, or null. Besides its CodeRow:
 * - `levels`: the code, its ancestors, its blocks and its chapter, nearest first, each with the notes that it carries;
 * - `notes`: the same notes in one list of `{kind, from, text}`;
 * - `children`, and `alternatives`: the same code with each 7th character, this one included.
 */
export async function selectCodeDetail(reader, code) {
  const [[found], release] = await Promise.all([readLevels(reader, [code]), readRelease(reader)]);
  if (!found) {
    return null;
  }
  const [row, parent] = found.lineage;
  const levels = withNearestSeventhList(found.levels);
  return {
    ...row,
    ...release,
    chapter: levels[levels.length - 1].title,
    block: levels[found.lineage.length].title,
    parentCode: parent?.code ?? null,
    notes: levels.flatMap(({from, notes}) => notes.map(({kind, text}) => ({kind, from, text}))),
    levels,
    children: row.billable ? [] : await childrenOf(reader, row),
    alternatives: row.seventh ? await childrenOf(reader, parent) : [],
  };
}

/** The same, as a read of its own. */
export const readCodeDetail = (db, code) => db.read((reader) => selectCodeDetail(reader, code));
