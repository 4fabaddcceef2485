import {asList, asText, fieldsOf, LIST, queryAsText} from '../../../storage/TextRows.js';
import {readCodeRows} from '../../CodeRows.js';
import {essentialText} from '../../index/Titles.js';
import {INCLUSION, SOURCES, TITLE} from '../text/Phrase.js';

// "Diabetes, diabetic" and "Ulcer, ulcerated, ulceration" are each one word on a path.
const OTHER_FORMS = /^((\w{4})\w*)(, \2[\w-]*)+/i;

// The path to a condition does not lead to the code for its history.
const idsOf = ({name, condition}) =>
  name.source === INCLUSION || !name.place || condition ? [] : name.place.split(' ');

const ENTRIES = `WITH RECURSIVE above(id) AS (
    SELECT id FROM index_entry WHERE id IN (${LIST}) UNION SELECT parent_id FROM index_entry JOIN above USING (id))
  SELECT ${asText('id', "IFNULL(parent_id, '')", 'title')} FROM above JOIN index_entry USING (id)`;

const TERMS = `SELECT ${asText("code || ':' || ordinal", 'text')} FROM code CROSS JOIN code_note USING (position)
  WHERE code IN (${LIST}) AND code || ':' || ordinal IN (${LIST})`;

const termKey = ({target, place}) => `${target.code}:${place}`;

/** The Index entries with these ids and all above them, by id. */
async function readEntries(reader, ids) {
  const entries = new Map();
  for (const row of await queryAsText(reader, ENTRIES, [asList(ids)])) {
    const fields = fieldsOf(row);
    entries.set(fields[0], {parentId: fields[1], title: fields[2], path: undefined});
  }
  return entries;
}

/** The text of those names that are inclusion terms, by their keys. */
async function readTerms(reader, names) {
  const terms = names.filter(({source}) => source === INCLUSION);
  const lists = [asList(terms.map(({target}) => target.code)), asList(terms.map(termKey))];
  return new Map((await queryAsText(reader, TERMS, lists)).map(fieldsOf));
}

function pathTo(id, entries) {
  const entry = entries.get(id);
  entry.path ??=
    (entry.parentId ? `${pathTo(entry.parentId, entries)} › ` : '') +
    essentialText(entry.title).replace(OTHER_FORMS, '$1');
  return entry.path;
}

/**
 * The CodeRow of each answer, with its `score`, any `manifestation` code, and the way to it, `via`: the `source` of
 * the name, its `text` unless it is the code's own title, and for the Index the `entryId` that has the code.
 */
export async function readRows(reader, answers) {
  if (answers.length === 0) {
    return [];
  }
  const idsByAnswer = answers.map(idsOf);
  const [rows, entries, terms] = await Promise.all([
    readCodeRows(
      reader,
      answers.map(({code}) => code).concat(answers.map(({name}) => name.manifestation).filter(Boolean)),
    ),
    readEntries(reader, [].concat(...idsByAnswer)),
    readTerms(
      reader,
      answers.filter(({condition}) => !condition).map(({name}) => name),
    ),
  ]);
  return answers
    .map(({name, code, column, condition, parts, total}, index) => {
      const [row, ids] = [rows.get(code), idsByAnswer[index]];
      if (row) {
        const path = ids
          .map((id) => pathTo(id, entries))
          .reverse()
          .join(' → ');
        row.via = {
          source: SOURCES[name.place && !condition ? name.source : TITLE],
          text: path || (terms.get(termKey(name)) ?? null),
          entryId: ids.length > 0 ? Number(ids[0]) : null,
          column,
        };
        row.manifestation = (!condition && rows.get(name.manifestation)) || null;
        row.score = Object.assign({total}, parts);
      }
      return row;
    })
    .filter(Boolean);
}
