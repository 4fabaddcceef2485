import {readLevels} from '../CodeLevels.js';
import {readCitationFilter} from './Citations.js';
import {rulesOf} from './Rules.js';

/** A claim holds 12 or 25 codes. With their ancestors, these still fit the values that one statement can bind. */
export const MOST_CHECKED = 150;

/** Each rule over any of the codes, once, with the `rows` that stand below it. A code's nearest rules come first. */
function gatherRules(entries) {
  const levels = new Map();
  for (const {row, levels: above} of entries) {
    for (const level of above) {
      const key = level.level + level.name;
      levels.set(key, {level, rows: [...(levels.get(key)?.rows ?? []), row]});
    }
  }
  return [...levels.values()].flatMap(({level, rows}) => rulesOf(level).map((rule) => ({...rule, rows})));
}

/** Narrows each rule's `rows` to its scope, and gives each of its lines the rows that it names, as `cited`. */
async function applyRules(reader, rules, rows) {
  const citations = rules.flatMap(({scope, lines}) => [...(scope ?? []), ...lines.flatMap((line) => line.citations)]);
  const namedBy = await readCitationFilter(reader, citations, rows);
  return rules
    .map((rule) => ({
      ...rule,
      rows: rule.scope ? namedBy(rule.scope, rule.rows) : rule.rows,
      lines: rule.lines.map(({text, citations: list}) => ({text, cited: namedBy(list, rows)})),
    }))
    .filter((rule) => rule.rows.length > 0);
}

// A heading and a code below it are one condition, twice.
const areApart = (one, other) => !one.startsWith(other) && !other.startsWith(one);

/** `{note, others}` wherever a line of a note over one code names other codes of the set. */
const linksOf = (rules) =>
  rules.flatMap(({kind, source, rows, lines}) =>
    lines
      .filter(({cited}) => cited.length > 0)
      .flatMap(({text, cited}) =>
        rows.map(({code: on}) => ({
          note: {kind, text, on, source},
          others: cited.map(({code}) => code).filter((code) => areApart(code, on)),
        })),
      ),
  );

/** One finding for each pair, with every note that joins the two, in the order of `codes`. */
function byPair(links, codes) {
  const findings = new Map();
  for (const {note, others} of links) {
    for (const other of others) {
      const [early, late] = [codes.indexOf(note.on), codes.indexOf(other)].sort((one, two) => one - two);
      const key = early * codes.length + late;
      findings.set(key, {codes: [codes[early], codes[late]], notes: [...(findings.get(key)?.notes ?? []), note]});
    }
  }
  return [...findings].sort(([one], [two]) => one - two).map(([, finding]) => finding);
}

function brokenOrders(links, codes) {
  const orderOf = ({kind, on}, other) => (kind === 'codeFirst' ? [other, on] : [on, other]);
  const isKept = ([first, second]) => codes.indexOf(first) < codes.indexOf(second);
  const kept = links.flatMap(({note, others}) => others.map((other) => orderOf(note, other))).filter(isKept);
  // Where two notes each put their own code first, either order stands. And an additional code that follows one code
  // that asks for it need not follow them all: J44.9, F17.210, I10.
  const isExcused = ({kind}, [first, second]) =>
    kept.some(([early, late]) => (early === second && late === first) || (kind !== 'codeFirst' && late === second));
  return links
    .filter(({note, others}) => !others.some((other) => isKept(orderOf(note, other))))
    .map(({note, others}) => ({note, others: others.filter((other) => !isExcused(note, orderOf(note, other)))}));
}

const asFinding = ({kind, text, source, rows}) => ({
  codes: rows.map(({code}) => code),
  notes: [{kind, text, on: rows[0].code, source}],
});

/**
 * Checks undotted codes, in their order, against the Tabular List's notes at every level. Repeats, and codes that do not
 * exist, are passed over. Each finding is `{codes, notes}`, and a note is `{kind, text, on, source}`: `on` is the code
 * that it governs, and `source` the level at which it stands.
 * - `conflicts`: pairs under an Excludes1 note
 * - `misordered`: pairs whose second code belongs first
 * - `notBillable`
 * - `reminders`: instructions that name none of the codes
 * - `unchecked`: Excludes1 notes that give no code to check against
 */
export async function checkCodes(reader, typedCodes) {
  const codes = [...new Set(typedCodes)];
  if (codes.length > MOST_CHECKED) {
    throw new RangeError(`At most ${MOST_CHECKED} codes can be checked together, not ${codes.length}`);
  }
  const entries = await readLevels(reader, codes);
  const rows = entries.map(({row}) => row);
  const rules = await applyRules(reader, gatherRules(entries), rows);
  const exclusions = rules.filter(({kind}) => kind === 'excludes1');
  const instructions = rules.filter(({kind}) => kind !== 'excludes1');
  // "Code also" leaves the order to the circumstances.
  const orders = linksOf(instructions.filter(({kind}) => kind !== 'codeAlso'));
  return {
    conflicts: byPair(linksOf(exclusions), codes),
    misordered: byPair(brokenOrders(orders, codes), codes),
    notBillable: rows.filter(({billable}) => !billable).map(({code}) => ({codes: [code], notes: []})),
    reminders: instructions.filter(({lines}) => lines.every(({cited}) => cited.length === 0)).map(asFinding),
    unchecked: exclusions.filter(({lines}) => lines.length === 0).map(asFinding),
  };
}
