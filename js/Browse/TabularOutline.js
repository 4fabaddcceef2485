import {undotted} from '../codes/CodeText.js';
import {printedCode} from '../codes/index/IndexEntries.js';
import {plainWords} from '../codes/index/Titles.js';
import {browseWording} from '../controls/wording/BrowseWording.js';

const CODE_START = /^[A-Z]($|\d|[A-Z]\d)/;
const CHAPTER_NUMBER = /^\s*(?:ch\w*\.?\s*)?(\d\d?)\.?\s*$/i;
// Stepping from each category to the next reads 1,900 of the 98,000 codes.
const CATEGORIES = `
  WITH RECURSIVE category(name) AS (
    SELECT MIN(code) FROM code
    UNION ALL SELECT (SELECT MIN(code) FROM code WHERE code > name || '~') FROM category WHERE name IS NOT NULL)
  SELECT code, billable, block_id, IFNULL(title, long_desc) AS title
  FROM category CROSS JOIN code ON code = name ORDER BY +position`;

/** Chapters, blocks and categories in printed order. A row's id is its place, from 1. */
function listRows(groups, categories) {
  const rows = [];
  const pathsWithin = new Map();
  function add(path, fields) {
    const id = rows.length + 1;
    rows.push({id, lastId: id, path, cells: [], references: [], ...fields});
    path.forEach((above) => (rows[above.id - 1].lastId = id));
    return id;
  }
  let next = 0;
  for (const {id, parent_id: parentId, name, title} of groups) {
    const path = pathsWithin.get(parentId) ?? [];
    const rowId = add(path, {name, title: parentId ? title : `${name}. ${title}`});
    pathsWithin.set(id, [...path, {id: rowId, title: parentId ? name : browseWording.chapter(name)}]);
    for (; categories[next]?.block_id === id; next++) {
      const {code, billable, title: ownTitle} = categories[next];
      add(pathsWithin.get(id), {title: ownTitle, code: {code, label: printedCode(code, billable)}});
    }
  }
  return rows;
}

function findRow(rows, typed) {
  const category = undotted(typed).slice(0, 3);
  const [, chapter] = CHAPTER_NUMBER.exec(typed) ?? [];
  if (chapter) {
    return rows.find(({name}) => name === chapter);
  }
  const words = plainWords(typed);
  function hasWords(row) {
    row.words ??= plainWords(row.title);
    return words.length > 0 && words.every((word) => row.words.some((own) => own.startsWith(word)));
  }
  return rows.find(CODE_START.test(category) ? ({code}) => code?.code.startsWith(category) : hasWords);
}

/** The Tabular List, down to its categories, as an outline (see OutlineView.js). */
export async function readTabularOutline(db) {
  const rows = await db.read(async (reader) =>
    listRows(await reader.query('SELECT * FROM code_group ORDER BY id'), await reader.query(CATEGORIES)),
  );

  async function readRows({from, unfolded, count}) {
    const shown = [];
    for (
      let row = rows[from - 1];
      row && shown.length < count;
      row = rows[unfolded.has(row.id) ? row.id : row.lastId]
    ) {
      shown.push(row);
    }
    return shown;
  }

  async function siblingsBefore({id, path}, count) {
    const between = rows.slice(path[path.length - 1]?.id ?? 0, id - 1);
    return between.flatMap((row) => (row.path.length === path.length ? row.id : [])).slice(-count);
  }

  async function find(typed) {
    const row = findRow(rows, typed);
    return row ? {id: row.id, unfolds: true, unmatched: []} : null;
  }

  return {firstId: 1, startsUnfolded: false, readRows, pathTo: async (id) => rows[id - 1].path, siblingsBefore, find};
}
