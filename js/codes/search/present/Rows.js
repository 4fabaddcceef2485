import {placeholders} from '../../../storage/Rows.js';
import {readCodeRows} from '../../CodeRows.js';
import {essentialText} from '../../index/Titles.js';
import {INCLUSION, SOURCES, TITLE} from '../text/Phrase.js';

// "Diabetes, diabetic" and "Ulcer, ulcerated, ulceration" are each one word on a path.
const OTHER_FORMS = /^((\w{4})\w*)(, \2[\w-]*)+/i;

// The path to a condition does not lead to the code for its history.
const idsOf = ({name, condition}) =>
  name.source === INCLUSION || !name.place || condition ? [] : name.place.split(' ');

/** The Index entries with these ids and all above them, by id. The ids are numbers from the database. */
async function readEntries(reader, ids) {
  const [{text}] =
    ids.length === 0
      ? [{}]
      : await reader.query(
          `WITH RECURSIVE above(id) AS (
            SELECT id FROM index_entry WHERE id IN (${placeholders(ids.length)})
            UNION SELECT parent_id FROM index_entry JOIN above USING (id))
          SELECT group_concat(id || '|' || IFNULL(parent_id, '') || '|' || IFNULL(manifestation, '') || '|' || title, char(10)) AS text
          FROM above JOIN index_entry USING (id)`,
          ids,
        );
  return new Map(
    text
      ?.split('\n')
      .map((line) => line.split('|'))
      .map(([id, parentId, manifestation, title]) => [id, {parentId, manifestation, title}]),
  );
}

async function readTerms(reader, answers) {
  const keys = answers
    .filter(({name, condition}) => name.source === INCLUSION && name.place && !condition)
    .map(({name}) => [name.target.code, name.place]);
  const rows =
    keys.length === 0
      ? []
      : await reader.query(
          `SELECT code || ' ' || ordinal AS name, text FROM code CROSS JOIN code_note USING (position)
          WHERE code IN (${placeholders(keys.length)}) AND code || ' ' || ordinal IN (${placeholders(keys.length)})`,
          [...keys.map(([code]) => code), ...keys.map((key) => key.join(' '))],
        );
  return new Map(rows.map(({name, text}) => [name, text]));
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
  const [rows, entries, terms] = await Promise.all([
    readCodeRows(
      reader,
      answers.map(({code}) => code),
    ),
    readEntries(reader, [...new Set(answers.flatMap(idsOf))]),
    readTerms(reader, answers),
  ]);
  const secondCodes = [...entries.values()].map(({manifestation}) => manifestation).filter(Boolean);
  const seconds = await readCodeRows(reader, secondCodes);
  return answers.flatMap((answer) => {
    const {name, code, parts, total} = answer;
    const ids = idsOf(answer);
    const path = ids
      .map((id) => pathTo(id, entries))
      .reverse()
      .join(' → ');
    const via = {
      source: SOURCES[name.place && !answer.condition ? name.source : TITLE],
      text: path || (terms.get(`${name.target.code} ${name.place}`) ?? null),
      entryId: ids.length > 0 ? Number(ids[0]) : null,
      column: answer.column,
    };
    const manifestation = (!answer.condition && seconds.get(entries.get(ids[0])?.manifestation)) || null;
    return rows.has(code) ? {...rows.get(code), via, manifestation, score: {total, ...parts}} : [];
  });
}
