import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {readAs} from '../expand/Terms.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {isAmong} from '../text/CodeRanges.js';
import {withCompanions} from './Companions.js';
import {
  assumedBeyond,
  codeOf,
  firstClauseOf,
  hidesCondition,
  isSameTerm,
  isWhole,
  listedUnder,
  roleInTitle,
  startsOf,
  tellingOf,
} from './Findings.js';
import {askedForBy} from './Requests.js';
import {spanOf} from './Spans.js';

/** The text can say that two conditions are unrelated, or give the second another cause. */
function isLinkDenied(host, other, findings) {
  const after = (finding) => findings.slice(findings.indexOf(finding) + 1);
  const mentionsOf = (finding) => findings.filter((each) => codeOf(each) === codeOf(finding));
  function disowns(one, two) {
    const {terms, clauses} = one.query;
    const isOpenEnded = clauses.some(
      (clause) => clause.isUnrelated && clause.terms.every(({kind}) => kind === 'light'),
    );
    const followsIt = clauses[0].link === 'unrelated' && after(two)[0] === one;
    const namesIt = ({sense, word}) => sense === 'disowned' && tellingOf(two).some((term) => term.word === word);
    return isOpenEnded || followsIt || terms.some(namesIt);
  }
  // "CKD due to diabetes and HTN" has two causes.
  const next = after(other);
  const end = next.findIndex(({query}, index) =>
    index === 0 ? !query.clauses[0].isCause : query.clauses[0].link !== 'and',
  );
  const causes = next.slice(0, end < 0 ? undefined : end);
  return (
    (causes.length > 0 && !causes.some((cause) => codeOf(cause) === codeOf(host))) ||
    mentionsOf(host).some((one) => mentionsOf(other).some((two) => disowns(one, two) || disowns(two, one)))
  );
}

/** "Diabetes with neuropathy" is still a diabetes that another condition can join. */
function plainHost(finding, other, find) {
  if (finding.answers[0].name.mark !== 'link') {
    return finding;
  }
  const main =
    tellingOf(finding).find((term) => listedUnder({query: {terms: [term]}}, other).length > 0) ?? tellingOf(finding)[0];
  const [opening, added] = finding.query.clauses;
  const isOfName = ({start}) =>
    start === main.start || (added?.link === 'with' && Math.max(start, main.start) < opening.end);
  return find(spanOf(finding, (term) => isOfName(term) || /^(type|gestational)/.test(term.word)));
}

/** The finding for some conditions together, if it has a code of its own that keeps what each of them says. */
async function findTogether({reader, find}, host, partners) {
  const unlisted = (partner) => tellingOf(partner).filter((term) => !listedUnder(host, partner).includes(term));
  const finding = await find([
    ...host.query.clauses,
    ...partners.flatMap((partner) => spanOf(partner, (term) => !unlisted(partner).some(isSameTerm(term)))),
  ]);
  const [best] = finding.answers;
  const lost =
    best && leftOut(finding.query, best).filter((term) => !leftOut(host.query, host.answers[0]).some(isSameTerm(term)));
  if (
    !best ||
    !isFaithful(best) ||
    hidesCondition(finding) ||
    assumedBeyond(finding, [host, ...partners]).length > 0 ||
    (roleInTitle(finding, 'induced') && !roleInTitle(host, 'induced')) ||
    [host, ...partners].some(
      ({answers: [each]}) => each.code === best.code && each.name.manifestation === best.name.manifestation,
    )
  ) {
    return undefined;
  }
  const asked = await askedForBy(reader, best, () => [host, ...partners]);
  // A second code that is reported too goes on to say where the condition is, or which kind. Without one, a site may go
  // only if that leaves the same disease: "pulmonary hypertension" is no hypertension.
  async function isKept(partner) {
    const gone = tellingOf(partner).filter((term) => [...lost, ...unlisted(partner)].some(isSameTerm(term)));
    if (gone.length === 0 || gone.length === tellingOf(partner).length || asked.includes(partner)) {
      return gone.length < tellingOf(partner).length;
    }
    const rest =
      gone.every(({kind}) => kind === 'site') && (await find(spanOf(partner, (term) => !gone.some(isSameTerm(term)))));
    return rest && codeOf(rest)?.slice(0, 3) === codeOf(partner).slice(0, 3);
  }
  const keepsHost = !tellingOf(host).some((term) => lost.some(isSameTerm(term)));
  return keepsHost && (await Promise.all(partners.map(isKept))).every(Boolean)
    ? {
        ...finding,
        joined: [host, ...partners],
        asked,
        codedApart: asked.flatMap(startsOf),
      }
    : undefined;
}

/** The Index joins the diseases of two or three valves by "with", unless they are said to have another cause. */
async function findValves(findings, find) {
  const {words, of, unless} = circumstances.valves;
  const valveOf = (finding) => Object.keys(of).find((valve) => isAmong(codeOf(finding), of[valve]));
  const joined = findings.filter(valveOf);
  const hasCause = (finding) =>
    !isWhole(finding) ||
    firstClauseOf(findings[findings.indexOf(finding) + 1]).isCause ||
    finding.query.terms.some(({word}) => unless.split('|').includes(word));
  const valves = [...new Set(joined.map(valveOf))];
  const meanings = words.split('|').map((each) => [each, ...valves].join(' '));
  const found =
    valves.length > 1 && !joined.some(hasCause) && (await find([readAs(firstClauseOf(joined[0]), meanings)]));
  return found && isWhole(found) ? [{...found, joined, of: joined, asked: []}] : [];
}

async function findCombinations(searcher, findings) {
  const current = findings.filter((finding) => !finding.query.frame && codeOf(finding));
  const combinations = await findValves(current, searcher.find);
  // Hypertension joins both heart failure and kidney disease, whichever of the three was typed first.
  const reach = new Map(
    current.map((one) => [one, current.filter((other) => other !== one && listedUnder(one, other).length > 0).length]),
  );
  for (const finding of current.filter((each) => reach.get(each) > 0).sort((a, b) => reach.get(b) - reach.get(a))) {
    const isFree = (other) =>
      other !== finding &&
      other.beside !== finding.query &&
      finding.beside !== other.query &&
      !combinations.some(({of}) => of.includes(finding) && of.includes(other));
    const others = current.filter(
      (other) => isFree(other) && listedUnder(finding, other).length > 0 && !isLinkDenied(finding, other, findings),
    );
    const host = others.length > 0 && (await plainHost(finding, others[0], searcher.find));
    // Without its other words, a respiratory failure would pass for the heart's.
    const isSameDisease = host && codeOf(host)?.slice(0, 2) === codeOf(finding).slice(0, 2);
    const pairs = (
      await Promise.all(others.map((other) => isSameDisease && findTogether(searcher, host, [other])))
    ).filter(Boolean);
    const all =
      pairs.length > 1 &&
      (await findTogether(
        searcher,
        host,
        pairs.map(({joined}) => joined[1]),
      ));
    combinations.push(...(all ? [all] : pairs).map((each) => ({...each, of: [finding, ...each.joined.slice(1)]})));
  }
  return combinations;
}

/**
 * Where the Index joins conditions by "with", their combination code replaces the plain one (Guidelines I.A.15). Its
 * finding lists those that it has `joined`, and the second stays only if a note asks for its code too.
 */
export async function combine(reader, found, find) {
  const findings = (await Promise.all(found.map((finding) => withCompanions(reader, finding, find)))).flat();
  const combinations = await findCombinations({reader, find}, findings);
  return findings.flatMap((finding) => {
    const own = combinations.filter(({joined}) => joined.includes(finding));
    // A combination stands at the first of its conditions, and before the code that its note asks for.
    const here = combinations.filter(({of}) => findings.find((each) => of.includes(each)) === finding);
    return own.length === 0
      ? [finding, ...here]
      : [...here, ...(own.some(({asked}) => asked.includes(finding)) ? [finding] : [])];
  });
}
