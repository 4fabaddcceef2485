import {undotted} from '../codes/CodeText.js';
import {printedCode} from '../codes/index/IndexEntries.js';
import {plainWords} from '../codes/index/Titles.js';
import {browseWording} from '../controls/wording/BrowseWording.js';
import {asText, fieldsOf, queryAsText} from '../storage/TextRows.js';

const CODE_START = /^[A-Z]($|\d|[A-Z]\d)/;
const CHAPTER_NUMBER = /^\s*(?:ch\w*\.?\s*)?(\d\d?)\.?\s*$/i;
// Stepping from each category to the next reads 1,900 of the 98,000 codes.
const CATEGORIES = `
  WITH RECURSIVE category(name) AS (
    SELECT MIN(code) FROM code
    UNION ALL SELECT (SELECT MIN(code) FROM code WHERE code > name || '~') FROM category WHERE name IS NOT NULL)
  SELECT ${asText('block_id', 'code', 'billable', 'IFNULL(title, long_desc)')}
  FROM (SELECT * FROM category CROSS JOIN code ON code = name ORDER BY +position)`;
// Each group leaves room for its categories, so that the chapters can be listed before those are read.
const IDS_PER_GROUP = 1000;

/** Chapters, blocks and categories in printed order. */
function listRows(groups, categories) {
  const rows = new Map();
  const pathsWithin = new Map();
  function add(row) {
    rows.set(row.id, {lastId: row.id, cells: [], references: [], ...row});
    row.path.forEach((above) => (rows.get(above.id).lastId = row.id));
  }
  let next = 0;
  for (const {id: groupId, parent_id: parentId, name, title} of groups) {
    let id = groupId * IDS_PER_GROUP;
    const above = pathsWithin.get(parentId) ?? [];
    add({id, path: above, name, title: parentId ? title : `${name}. ${title}`});
    const path = [...above, {id, title: parentId ? name : browseWording.chapter(name)}];
    pathsWithin.set(groupId, path);
    for (; categories[next]?.[0] === String(groupId); next++) {
      const [, code, billable, ownTitle] = categories[next];
      add({id: ++id, path, title: ownTitle, code: {code, label: printedCode(code, billable === '1')}});
    }
  }
  return [...rows.values()];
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
  const groups = await db.query('SELECT * FROM code_group ORDER BY id');
  const chapters = listRows(groups, []).filter(({path}) => path.length === 0);
  let reading = null;

  function readAll() {
    reading ??= queryAsText(db, CATEGORIES).then(
      (categories) => listRows(groups, categories.map(fieldsOf)),
      (error) => {
        reading = null;
        throw error;
      },
    );
    return reading;
  }

  async function readRows({from, unfolded, count}) {
    const rows = chapters.some(({id}) => unfolded.has(id)) ? await readAll() : chapters;
    return rows.filter(({id, path}) => id >= from && path.every((above) => unfolded.has(above.id))).slice(0, count);
  }

  async function siblingsBefore({id, path}, count) {
    const parentId = path[path.length - 1]?.id ?? 0;
    const isSibling = (row) => row.id > parentId && row.id < id && row.path.length === path.length;
    return (await readAll()).flatMap((row) => (isSibling(row) ? row.id : [])).slice(-count);
  }

  async function find(typed) {
    const row = findRow(await readAll(), typed);
    return row ? {id: row.id, path: row.path, unfolds: true, unmatched: []} : null;
  }

  return {
    firstId: chapters[0]?.id,
    startsUnfolded: false,
    // If it fails, so will the step that needs the categories, and say why.
    readAhead: () => readAll().catch(() => {}),
    readRows,
    pathTo: async (id) => (await readAll()).find((row) => row.id === id).path,
    siblingsBefore,
    find,
  };
}
