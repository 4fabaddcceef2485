import {placeholders} from '../storage/Rows.js';
import {prefixesOf} from './CodeFamily.js';
import {readCodeRows} from './CodeRows.js';

const notesOfCodes = (count) => `
  SELECT c.code AS id, c.block_id AS parentId, n.kind, n.text
  FROM code c LEFT JOIN code_note n ON n.position = c.position
  WHERE c.code IN (${placeholders(count)}) ORDER BY n.ordinal`;

const groupsAbove = (count) => `
  WITH RECURSIVE above(id) AS (
    SELECT block_id FROM code WHERE code IN (${placeholders(count)})
    UNION SELECT g.parent_id FROM code_group g JOIN above ON above.id = g.id
  )
  SELECT g.id, g.parent_id AS parentId, g.name, g.title, n.kind, n.text
  FROM above JOIN code_group g ON g.id = above.id LEFT JOIN group_note n ON n.group_id = g.id
  ORDER BY n.ordinal`;

/** Rows of one note each become a Map from each owner's id to the owner, with its `notes`. */
function byOwner(rows) {
  const owners = new Map();
  for (const {id, parentId, name, title, kind, text} of rows) {
    if (!owners.has(id)) {
      owners.set(id, {parentId, name, title, notes: []});
    }
    if (kind) {
      owners.get(id).notes.push({kind, text});
    }
  }
  return owners;
}

const codeLevel = ({code, displayCode, shortDesc}, {notes}) => ({
  level: 'code',
  name: code,
  from: displayCode,
  title: shortDesc,
  code,
  notes,
});

/** The range of a block or a chapter, with which its title ends. */
export function rangeOfGroup({name, title}) {
  const [, code = name, lastCode = code] = /\((\w{3})(?:-(\w{3}))?\)$/.exec(title) ?? [];
  return {code, lastCode};
}

function groupLevels(groups, id) {
  if (!id) {
    return [];
  }
  const {parentId, name, title, notes} = groups.get(id);
  const [level, from] = parentId ? ['block', name] : ['chapter', `Chapter ${name}`];
  return [{level, name, from, title, ...rangeOfGroup({name, title}), notes}, ...groupLevels(groups, parentId)];
}

/**
 * `{row, lineage, levels}` for each of `codes` that exists, in three statements. `lineage` has the rows of the code and
 * its ancestors, nearest first. `levels` goes on through its blocks to its chapter, each as
 * `{level, name, from, title, code, lastCode?, notes}`, where `from` is its name for showing.
 */
export async function readLevels(reader, codes) {
  const prefixes = [...new Set(codes.flatMap(prefixesOf))];
  const [rows, owners, groups] = await Promise.all([
    readCodeRows(reader, prefixes),
    reader.query(notesOfCodes(prefixes.length), prefixes).then(byOwner),
    reader.query(groupsAbove(codes.length), codes).then(byOwner),
  ]);
  return codes
    .filter((code) => rows.has(code))
    .map((code) => {
      const lineage = prefixesOf(code)
        .reverse()
        .flatMap((prefix) => rows.get(prefix) ?? []);
      const own = lineage.map((row) => codeLevel(row, owners.get(row.code)));
      return {row: lineage[0], lineage, levels: [...own, ...groupLevels(groups, owners.get(code).parentId)]};
    });
}
