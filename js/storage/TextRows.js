// Rows cross a phone's bridge far faster as one text than as many objects, and each statement is a crossing of its own.

// Android cannot read a row over 2 MB.
const MOST_AT_ONCE = 5;

// ASCII's own separators, since a title may have any printable character.
const [ROW, FIELD] = [30, 31];

/** The column that `queryAsText` wants: these expressions, of every row. A row with a NULL among them is left out. */
export const asText = (...fields) => `group_concat(${fields.join(` || char(${FIELD}) || `)}, char(${ROW}))`;

export const fieldsOf = (row) => row.split(String.fromCharCode(FIELD));

/** For `IN (…)`, with `asList(values)` bound. The statement is then the same for any number of values, and is prepared once. */
export const LIST = `WITH RECURSIVE list(item, rest) AS (SELECT NULL, ? UNION ALL
  SELECT substr(rest, 1, instr(rest, ' ') - 1), substr(rest, instr(rest, ' ') + 1) FROM list WHERE rest != '')
  SELECT item FROM list`;

/** No value may have a space. */
export const asList = (values) => (values.length > 0 ? `${values.join(' ')} ` : '');

// "?1" means a statement's first parameter, which may be another query's.
const renumbered = (sql, earlier) => sql.replace(/\?(\d+)/g, (_, number) => `?${earlier + Number(number)}`);

const batches = new WeakMap();

function openBatch(reader) {
  const batch = {columns: [], params: [], isSent: false};
  batch.answer = Promise.resolve().then(() => {
    batch.isSent = true;
    return reader.query(`SELECT ${batch.columns}`, batch.params);
  });
  batches.set(reader, batch);
  return batch;
}

/** Resolves to the rows, each a text, of `SELECT ${asText(…)} FROM …`. Queries that are made together share a statement. */
export async function queryAsText(reader, sql, params = []) {
  const last = batches.get(reader);
  const batch = last && !last.isSent && last.columns.length < MOST_AT_ONCE ? last : openBatch(reader);
  const name = `text${batch.columns.length}`;
  batch.columns.push(`(${renumbered(sql, batch.params.length)}) AS ${name}`);
  batch.params.push(...params);
  const [texts] = await batch.answer;
  return texts[name]?.split(String.fromCharCode(ROW)) ?? [];
}
