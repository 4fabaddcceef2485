import {ENTRIES_AS_TEXT, readEntries} from '../entries/Entries.js';
import {matchTokenOf} from './Plans.js';

// These bound the work done in JavaScript. The shortest names come first, and a longer one seldom ranks high.
const MOST_CANDIDATES = 220;
const MOST_PER_WHOLE_PLAN = 160;
const MOST_PER_PARTIAL_PLAN = 25;
const MOST_COUNTED_USES = 6000;
const MOST_BY_ANY_WORD = 60;

function selectMatches({match, column = 'search_text'}, within) {
  const codePattern = `${within.slice(0, 6)}*`;
  if (match === '') {
    return {sql: "SELECT id FROM search_entry WHERE code || 'XXX' GLOB ?", params: [codePattern]};
  }
  const select = `SELECT docid AS id FROM search_text WHERE ${column} MATCH ?`;
  const codeStart = "(SELECT code || 'XXX' FROM search_entry WHERE search_entry.id = docid)";
  return within
    ? {sql: `${select} AND ${codeStart} GLOB ?`, params: [match, codePattern]}
    : {sql: select, params: [match]};
}

async function withAncestors(reader, selectIds, selects) {
  const [{entries}] = await reader.query(
    `WITH RECURSIVE link(upward) AS (VALUES (1), (0)), family(id) AS (
      SELECT id FROM (${selectIds})
      UNION SELECT CASE WHEN upward THEN parent_id ELSE max(plain_id, sevenths_id) END
      FROM family CROSS JOIN search_entry USING (id) CROSS JOIN link)
    SELECT ${ENTRIES_AS_TEXT} AS entries FROM family CROSS JOIN search_entry e USING (id)`,
    selects.flatMap(({params}) => params),
  );
  return readEntries(entries);
}

/** The first entries that the plans match, and their ancestors. `within` keeps to the codes that start with it. */
export function fetchByPlans(reader, plans, within) {
  // Codes that only inherit the words must not use up the limit before those that have them.
  const tried = [{...plans[0], column: 'own'}, ...plans];
  const selects = tried.map((plan) => selectMatches(plan, within));
  const limited = selects.map(
    ({sql}, index) =>
      `SELECT id FROM (${sql} LIMIT ${tried[index].isWhole ? MOST_PER_WHOLE_PLAN : MOST_PER_PARTIAL_PLAN})`,
  );
  return withAncestors(
    reader,
    `SELECT DISTINCT id FROM (${limited.join(' UNION ALL ')}) LIMIT ${MOST_CANDIDATES}`,
    selects,
  );
}

/** The last resort: the entries that have most of the rarer terms. */
export function fetchByAnyWord(reader, terms, within) {
  let counted = 0;
  const rarest = terms
    .filter(({isLight, uses}) => !isLight && uses > 0)
    .sort((a, b) => a.uses - b.uses)
    .filter(({uses}, index) => (counted += uses) <= MOST_COUNTED_USES || index === 0)
    .slice(0, MOST_BY_ANY_WORD);
  const selects = rarest.map((term) => selectMatches({match: matchTokenOf(term)}, within));
  const weighed = selects.map(({sql}, index) => `SELECT id, ${rarest[index].weight} AS weight FROM (${sql})`);
  return rarest.length === 0
    ? []
    : withAncestors(
        reader,
        `SELECT id FROM (${weighed.join(' UNION ALL ')}) GROUP BY id ORDER BY SUM(weight) DESC, id LIMIT ${MOST_BY_ANY_WORD}`,
        selects,
      );
}
