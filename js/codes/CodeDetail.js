import {placeholders} from '../storage/Rows.js';
import {childrenOf, lineageOf} from './CodeFamily.js';

const GROUPS_ABOVE = `
  WITH RECURSIVE above(id) AS (
    SELECT block_id FROM code WHERE code = ?
    UNION ALL SELECT g.parent_id FROM code_group g JOIN above ON above.id = g.id
  )
  SELECT g.id, g.parent_id AS parentId, g.name, g.title, n.kind, n.text
  FROM above JOIN code_group g ON g.id = above.id LEFT JOIN group_note n ON n.group_id = g.id
  ORDER BY g.id DESC, n.ordinal`;

const RELEASE = `
  SELECT m.version AS datasetVersion, r.valid_from AS validFrom, r.valid_to AS validTo
  FROM dataset_meta m, code_release r WHERE m.kind = 'codes'`;

/** The installed code set's version, and the dates for which it is valid. */
export const readRelease = async (reader) => (await reader.query(RELEASE))[0];

const notesAmong = (rows, id) => rows.filter((row) => row.id === id && row.kind).map(({kind, text}) => ({kind, text}));

async function codeLevels(reader, lineage) {
  const rows = await reader.query(
    `SELECT c.code AS id, n.kind, n.text FROM code c JOIN code_note n ON n.position = c.position
     WHERE c.code IN (${placeholders(lineage.length)}) ORDER BY n.ordinal`,
    lineage.map(({code}) => code),
  );
  return lineage
    .map(({code, displayCode, shortDesc}) => ({
      level: 'code',
      name: code,
      from: displayCode,
      title: shortDesc,
      notes: notesAmong(rows, code),
    }))
    .reverse();
}

async function groupLevels(reader, code) {
  const rows = await reader.query(GROUPS_ABOVE, [code]);
  return rows
    .filter((row, index) => row.id !== rows[index - 1]?.id)
    .map(({id, parentId, name, title}) => ({
      level: parentId ? 'block' : 'chapter',
      name,
      from: parentId ? name : `Chapter ${name}`,
      title,
      notes: notesAmong(rows, id),
    }));
}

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
export const readCodeDetail = (db, code) =>
  db.read(async (reader) => {
    const lineage = await lineageOf(reader, code);
    const [row, parent] = [...lineage].reverse();
    if (row?.code !== code) {
      return null;
    }
    const [codes, groups, release, children, alternatives] = await Promise.all([
      codeLevels(reader, lineage),
      groupLevels(reader, code),
      readRelease(reader),
      row.billable ? [] : childrenOf(reader, row),
      row.seventh ? childrenOf(reader, parent) : [],
    ]);
    const levels = withNearestSeventhList([...codes, ...groups]);
    return {
      ...row,
      ...release,
      chapter: groups[groups.length - 1].title,
      block: groups[0].title,
      parentCode: parent?.code ?? null,
      notes: levels.flatMap(({from, notes}) => notes.map(({kind, text}) => ({kind, from, text}))),
      levels,
      children,
      alternatives,
    };
  });
