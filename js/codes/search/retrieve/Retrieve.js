import {asOptional, roleIn, TITLE} from '../text/Phrase.js';
import {keyPlan, keyTokens, planBelow, wordPlans} from './Plans.js';
import {namesThrough, referencesToFollow} from './References.js';
import {CODES_AS_TEXT, NAMES_AS_TEXT, readCodes, readNames} from './Rows.js';

const LONGEST_CHAIN = 3;
const MOST_NAMES = 500;

/** Runs full-text queries as one statement. `within` is the start of the codes to keep. */
async function fetchNames(reader, plans, within) {
  const asked = [...new Map(plans)].filter(([match]) => match !== '');
  if (asked.length === 0) {
    return [];
  }
  const selects = asked.map(
    ([, limit]) => `SELECT * FROM (SELECT docid FROM search_text WHERE words MATCH ? LIMIT ${within ? -1 : limit})`,
  );
  const [{text}] = await reader.query(
    `SELECT ${NAMES_AS_TEXT} AS text FROM (
      SELECT * FROM search_name WHERE id IN (${selects.join(' UNION ALL ')}) AND code GLOB ? LIMIT ${MOST_NAMES}) n
    LEFT JOIN search_code c ON c.code = n.code`,
    [...asked.map(([match]) => match), `${within}*`],
  );
  return readNames(text);
}

/** The heading that was typed, as a name that needs no word: those typed with it pick among the codes below. */
async function headingAsName(reader, code) {
  const [{text}] = await reader.query(`SELECT ${CODES_AS_TEXT} AS text FROM search_code c WHERE code = ?`, [code]);
  return readCodes(text).map((target) => ({
    source: TITLE,
    place: '',
    phrase: asOptional(target.title),
    mark: 'typed',
    detour: 0,
    target,
  }));
}

/**
 * Resolves to the official `names` worth scoring: those that the query has every word of, the shortest that have every
 * word of the query, and those that the Index's references lead to from there. `isCut` says that there were more.
 */
export async function retrieve(reader, query, within = '') {
  const tokens = keyTokens(query);
  const plans = wordPlans(query);
  const found = await fetchNames(reader, [keyPlan(tokens), ...plans], within);
  const fetched = new Map(found.map((name) => [name.id, name]));
  const names = [...found, ...(within ? await headingAsName(reader, within) : [])];

  for (let step = 0, latest = found; step < LONGEST_CHAIN && latest.length > 0; step++) {
    const references = referencesToFollow(query, latest);
    const leadingAway = references.filter((reference) => reference.tokens.some((token) => !tokens.includes(token)));
    const fresh = [...new Set(leadingAway.flatMap((reference) => reference.tokens))].filter(
      (token) => !tokens.includes(token),
    );
    const more = await fetchNames(
      reader,
      [keyPlan(fresh, tokens), ...leadingAway.map((reference) => planBelow(query, reference))],
      within,
    );
    more.forEach((name) => fetched.set(name.id, name));
    tokens.push(...fresh);
    const known = [...fetched.values()];
    latest = references.flatMap((reference) => namesThrough(reference, known));
    names.push(...latest);
  }
  const [match, limit] = plans[0];
  const typed = query.readings.flatMap(({words}) => words).filter(({token}) => match.includes(token));
  const hasAll = ({phrase}) => typed.every(({symbols}) => roleIn(phrase, symbols));
  return {names, isCut: found.length >= limit && found.filter(hasAll).length >= limit};
}
