import {ENTRIES_AS_TEXT, readEntries} from '../entries/Entries.js';
import {matchTokenOf} from './Plans.js';

// These bound the work done in JavaScript. The shortest names come first, and a longer one seldom ranks high.
const USUAL_LIMITS = {whole: 160, partial: 30, total: 220};
const WIDE_LIMITS = {whole: 2000, partial: 200, total: 2000};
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

const selectFamilies = (selectIds) => `WITH RECURSIVE link(upward) AS (VALUES (1), (0)), family(id) AS (
    SELECT id FROM (${selectIds})
    UNION SELECT CASE WHEN upward THEN parent_id ELSE max(plain_id, sevenths_id) END
    FROM family CROSS JOIN search_entry USING (id) CROSS JOIN link)
  SELECT ${ENTRIES_AS_TEXT} AS entries FROM family CROSS JOIN search_entry e USING (id)`;

/** Whether `count` candidates may lack some that cover as many words as the best of their answers. */
export function mayBeCut(answers, count) {
  const {leftOut} = answers[0].coverage;
  const coversAsMuch = ({coverage}) => coverage.leftOut.every((slot) => leftOut.includes(slot));
  return leftOut.some(({weight}) => weight > 0)
    ? answers.filter(coversAsMuch).length >= USUAL_LIMITS.partial
    : count >= USUAL_LIMITS.whole;
}

/**
 * The ways to fetch entries for one search, among the codes that start with `within`. Each resolves to the entries that
 * it matched and their ancestors, less those fetched before.
 */
export function createCandidates(reader, within) {
  const byId = new Map();

  async function fetchFamilies(selectIds, selects) {
    const [{entries}] = await reader.query(
      selectFamilies(selectIds),
      selects.flatMap(({params}) => params),
    );
    return readEntries(entries, byId);
  }

  function fetchMatches(plans, {whole, partial, total}) {
    const selects = plans.map((plan) => selectMatches(plan, within));
    const limited = selects.map(
      ({sql}, index) => `SELECT id FROM (${sql} LIMIT ${plans[index].isWhole ? whole : partial})`,
    );
    return fetchFamilies(`SELECT DISTINCT id FROM (${limited.join(' UNION ALL ')}) LIMIT ${total}`, selects);
  }

  return {
    count: () => byId.size,

    /** The first few matches of each plan. */
    byPlans(plans) {
      // Codes that only inherit the words must not use up the limit before those that have them.
      return fetchMatches(plans[0].isNarrow ? plans : [{...plans[0], column: 'own'}, ...plans], USUAL_LIMITS);
    },

    allByPlans: (plans) => fetchMatches(plans, WIDE_LIMITS),

    /** The last resort: the entries that have most of the rarer terms. */
    byAnyWord(terms) {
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
        : fetchFamilies(
            `SELECT id FROM (${weighed.join(' UNION ALL ')}) GROUP BY id ORDER BY SUM(weight) DESC, id LIMIT ${MOST_BY_ANY_WORD}`,
            selects,
          );
    },
  };
}
