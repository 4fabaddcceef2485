import tables from '../../../../json/search/tables.json' with {type: 'json'};
import {isTelling} from '../expand/Query.js';
import {isAmong} from '../text/CodeRanges.js';
import {INCLUSION, ROLE, roleIn} from '../text/Phrase.js';
import {ASSUMED, READING, SCORE} from './Weights.js';

// A drug that is listed by name wins over the Table's own row, which the Tabular List may have overtaken.
const MARKS = {listed: -READING.form / 2, also: SCORE.seeAlso};

/** The cost of a setting that the name leaves to its code's title. */
function settingCost({terms, bySymbol, againstDefaults}, {source, phrase, mark, detour, target}) {
  // "Abnormal - see also Anomaly" does not make a finding congenital.
  if ((mark === 'also' || detour >= SCORE.seeAlso) && /^[OPQ]/.test(target.code)) {
    return terms.some(({kind}) => kind === 'setting') ? 0 : ASSUMED.setting;
  }
  // "Pyelonephritis" is also an inclusion term below "in diseases classified elsewhere", and "hernia" below "bilateral".
  const isOnlyInTitle = (role) => target.title.includes(role) && !phrase.includes(role);
  const isUntyped = (token) => !bySymbol[token.charCodeAt(1)] && !phrase.includes(token);
  if (source !== INCLUSION) {
    return 0;
  }
  const [opening = ''] = target.title.match(/^[bq]./) ?? [];
  const isInvented =
    opening && isUntyped(opening) && (opening[0] === ROLE.side || againstDefaults.includes(opening[1]));
  return isInvented ? ASSUMED.qualifier : isOnlyInTitle(ROLE.setting) ? READING.family : 0;
}

/** An external cause does not say where the injury is. In a transport accident, whoever is named first was hurt. */
function causeCost({terms}, {code, title}, {readBy}) {
  if (terms.some((term, place) => term.kind === 'site' && isTelling(term) && !readBy[place])) {
    return SCORE.noSubject;
  }
  if (isAmong(code, tables.vagueCauses)) {
    return READING.broader;
  }
  const isParty = ({symbols, word}) =>
    !/^(driver|passenger)$/.test(word) && roleIn(title, symbols)?.toLowerCase() === ROLE.content;
  const victim = title[title.indexOf(ROLE.content) + 1];
  return code[0] !== 'V' || readBy.find((reading) => reading?.words.some(isParty))?.words[0].symbols.includes(victim)
    ? 0
    : READING.synonym;
}

/** The cost of the way from a name to its code. */
export function sourceCost(query, name, state) {
  const {source, detour, mark, target} = name;
  return (
    SCORE.source[source] +
    detour +
    (MARKS[mark] ?? 0) +
    settingCost(query, name) +
    (state.missing && [...state.missing].some((symbol) => query.againstDefaults.includes(symbol))
      ? ASSUMED.residual
      : 0) +
    (target.code > 'V' && target.code < 'Z' ? causeCost(query, target, state) : 0)
  );
}
