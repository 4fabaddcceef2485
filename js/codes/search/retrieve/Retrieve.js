import {asList, LIST, queryAsText} from '../../../storage/TextRows.js';
import {EXTERNAL_CAUSES} from '../../index/Books.js';
import {hasAll} from '../score/Match.js';
import {READING} from '../score/Weights.js';
import {asOptional, ROLE, TELLING_ROLES, TITLE} from '../text/Phrase.js';
import {keysFor, keyTokens, planBelow, wordPlans} from './Plans.js';
import {namesThrough, referencesToFollow} from './References.js';
import {CODES_AS_TEXT, NAMES_AS_TEXT, readCodes, readNames} from './Rows.js';

const LONGEST_CHAIN = 3;
const [MOST_BY_KEYS, MOST_WITHIN] = [250, 300];
const NEEDED_WORD = new RegExp(`[${TELLING_ROLES}${ROLE.table}${ROLE.qualifier}].`, 'g');

const BY_KEYS = `SELECT name_id AS id FROM search_key WHERE pair IN (${LIST})`;
const BY_WORDS = 'SELECT docid AS id FROM search_text WHERE words MATCH ?';

const namesAmong = (selects) =>
  `SELECT ${NAMES_AS_TEXT} FROM search_name n LEFT JOIN search_code c ON c.code = n.code
  WHERE n.id IN (${selects.map((select) => `SELECT id FROM (${select})`).join(' UNION ALL ')})`;

const keptWithin = (select) =>
  `SELECT id FROM (${select}) CROSS JOIN search_name USING (id) WHERE code GLOB ? LIMIT ${MOST_WITHIN}`;

/** The names under some keys, and those that full-text plans find. `within` is the start of the codes to keep. */
async function fetchNames(reader, keys, plans, within) {
  const asked = [...new Map(plans)].filter(([match]) => match !== '');
  if (keys.length + asked.length === 0) {
    return [];
  }
  const selects = within
    ? [BY_KEYS, ...asked.map(() => BY_WORDS)].map(keptWithin)
    : [`${BY_KEYS} ORDER BY id LIMIT ${MOST_BY_KEYS}`, ...asked.map(() => `${BY_WORDS} LIMIT CAST(? AS INTEGER)`)];
  const params = within
    ? [asList(keys), ...asked.map(([match]) => match)].flatMap((each) => [each, `${within}*`])
    : [asList(keys)].concat(...asked);
  return readNames(await queryAsText(reader, namesAmong(selects), params));
}

/** The heading that was typed, as a name that needs no word: those typed with it pick among the codes below. */
async function headingAsName(reader, code) {
  const rows = await queryAsText(reader, `SELECT ${CODES_AS_TEXT} FROM search_code c WHERE code = ?`, [code]);
  return readCodes(rows).map((target) => ({
    source: TITLE,
    place: '',
    phrase: asOptional(target.title),
    mark: 'typed',
    detour: 0,
    lack: 0,
    target,
  }));
}

/** Returns a function that gives names their `lack`: the least that the telling words which they lack must cost. */
function createWeigher({terms}) {
  const telling = terms
    .filter(({isTelling}) => isTelling)
    .map(({weight, readings, kind}) => ({
      weight: kind === 'site' ? READING.anySite : weight,
      symbols: [...new Set(readings.map(({words}) => words[0].symbols).join(''))],
    }));
  return (name) => {
    const {title, context, below} = name.target;
    const text = name.phrase + title + context + below;
    name.lack = 0;
    for (let index = 0; index < telling.length; index++) {
      const {symbols, weight} = telling[index];
      let at = 0;
      while (at < symbols.length && !text.includes(symbols[at])) {
        at++;
      }
      name.lack += at < symbols.length ? 0 : weight;
    }
    return name;
  };
}

/** Whether a name with a code of its own has just the telling words that were typed, so that no detour can do better. */
function isExact({terms, bySymbol}, {lack, phrase, reference, source, target}) {
  const has = ({isTelling, kind, readings}) =>
    (!isTelling && kind !== 'frame' && kind !== 'qualifier') ||
    readings.some(
      ({cost, words}) =>
        cost < 2 * READING.form && hasAll(phrase + (isTelling ? '' : target.title + target.below), words),
    );
  return (
    lack === 0 &&
    !reference &&
    source !== EXTERNAL_CAUSES &&
    terms.every(has) &&
    (phrase.match(NEEDED_WORD) ?? []).every((token) => bySymbol[token.charCodeAt(1)])
  );
}

/**
 * Resolves to the official `names` worth scoring: those that the query has every word of, and the shortest that have
 * every word of the query. Unless one is exact, also those that have it in other words, and those that the Index's
 * references lead to. `isCut` says that there were more. A search that `isBrief` is only for the best.
 */
export async function retrieve(reader, query, {within = '', isBrief = false} = {}) {
  const weigh = createWeigher(query);
  const tokens = keyTokens(query);
  const {first, further} = wordPlans(query, isBrief);
  const names = (await fetchNames(reader, keysFor(tokens), first, within)).map(weigh);
  const isCut = !isBrief && names.filter(({lack}) => lack === 0).length >= first[0][1];
  const fetched = [...names];

  for (
    let step = 0, latest = fetched;
    step < LONGEST_CHAIN && (step === 0 || latest.length > 0) && !latest.some((name) => isExact(query, name));
    step++
  ) {
    const references = referencesToFollow(query, latest);
    const leadingAway = references.filter((reference) => reference.tokens.some((token) => !tokens.includes(token)));
    const fresh = [...new Set(leadingAway.flatMap((reference) => reference.tokens))].filter(
      (token) => !tokens.includes(token),
    );
    const plans = [...leadingAway.map((reference) => planBelow(query, reference)), ...(step === 0 ? further() : [])];
    const ids = new Set(fetched.map(({id}) => id));
    const more = (await fetchNames(reader, keysFor(fresh, tokens), plans, within)).filter(({id}) => !ids.has(id));
    fetched.push(...more);
    tokens.push(...fresh);
    latest = references.flatMap((reference) => namesThrough(reference, fetched)).map(weigh);
    names.push(...(step === 0 ? more.map(weigh) : []), ...latest);
  }
  return {names: within ? [...names, ...(await headingAsName(reader, within))] : names, isCut};
}
