import {isTelling} from '../expand/Query.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {askedForBy, withCompanions} from './Companions.js';
import {clauseOf} from './Spans.js';

const tellingOf = ({query}) => query.terms.filter(isTelling);
const partnersOf = ({readings}) => readings.flatMap(({words}) => words.map((word) => word.partners)).join('');
const codeOf = ({answers}) => answers[0]?.code;

/** Whether the Index lists a word of `other` under the "with" of a word of `host`. */
function isListedUnder(host, other) {
  const partners = tellingOf(host).map(partnersOf).join('');
  const isPartner = ({words}) => words.every(({symbols}) => [...symbols].some((symbol) => partners.includes(symbol)));
  return tellingOf(other).some(({readings}) => readings.some(isPartner));
}

/** The text can say that two conditions are unrelated, or give the second another cause. */
function isLinkDenied(host, other, findings) {
  const after = (finding) => findings.slice(findings.indexOf(finding) + 1);
  const mentionsOf = (finding) => findings.filter((each) => codeOf(each) === codeOf(finding));
  function disowns(one, two) {
    const disowned = one.query.terms.filter(({sense}) => sense === 'disowned');
    const isOpenEnded = one.query.clauses.some(
      ({isUnrelated, terms}) => isUnrelated && terms.every(({kind}) => kind === 'light'),
    );
    const followsIt = one.query.clauses[0].link === 'unrelated' && after(two)[0] === one;
    return (
      isOpenEnded || followsIt || disowned.some(({symbols}) => tellingOf(two).some((term) => term.symbols === symbols))
    );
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

/** Whether the finding for some conditions together has a code of its own, which keeps what each of them says. */
function isCombination({query, answers: [best], joined: [host, ...partners]}) {
  if (!best || !isFaithful(best) || [host, ...partners].some((each) => codeOf(each) === best.code)) {
    return false;
  }
  const lost = leftOut(query, best).map(({start}) => start);
  const lostBy = (finding) =>
    tellingOf(finding)
      .filter(({start}) => lost.includes(start))
      .filter((term) => !leftOut(finding.query, finding.answers[0]).includes(term));
  // The second code goes on to say where it is, or which kind.
  const isKept = (partner) =>
    lostBy(partner).every(({kind}) => kind === 'site') && lostBy(partner).length < tellingOf(partner).length;
  return lostBy(host).length === 0 && partners.every(isKept);
}

/** "Diabetes with neuropathy" is still a diabetes that another condition can join. */
async function plainHost(finding, current, find) {
  const {
    query,
    answers: [best],
  } = finding;
  if (best.name.mark !== 'link' || !current.some((other) => other !== finding && isListedUnder(finding, other))) {
    return finding;
  }
  const main = tellingOf(finding).reduce((most, term) =>
    partnersOf(term).length > partnersOf(most).length ? term : most,
  );
  const isKept = ({start, word}) => (start === main.start && word === main.word) || /^(type|gestational)/.test(word);
  return find(
    query.clauses
      .filter(({terms}) => terms.some(isKept))
      .map((clause) => clauseOf(clause, clause.terms.filter(isKept))),
  );
}

/**
 * Where the Index joins conditions by "with", their combination code replaces the plain one (Guidelines I.A.15). Its
 * finding lists those that it has `joined`, and the second stays only if a note asks for its code too.
 */
export async function combine(reader, found, find) {
  const findings = (await Promise.all(found.map((finding) => withCompanions(reader, finding, find)))).flat();
  const current = findings.filter((finding) => !finding.query.frame && codeOf(finding));
  const together = async (...joined) => ({...(await find(joined.flatMap(({query}) => query.clauses))), joined});
  const combinations = [];

  for (const finding of current) {
    const host = await plainHost(finding, current, find);
    const isFree = (other) =>
      other !== finding &&
      other.beside !== finding.query &&
      !combinations.some(({of}) => of.includes(finding) && of.includes(other));
    const others = current.filter(
      (other) => isFree(other) && isListedUnder(host, other) && !isLinkDenied(finding, other, findings),
    );
    const pairs = (await Promise.all(others.map((other) => together(host, other)))).filter(isCombination);
    const all = pairs.length > 1 && (await together(host, ...pairs.map(({joined}) => joined[1])));
    combinations.push(
      ...(all && isCombination(all) ? [all] : pairs).map((each) => ({...each, of: [finding, ...each.joined.slice(1)]})),
    );
  }

  const asked = (await Promise.all(combinations.map((each) => askedForBy(reader, codeOf(each), each.joined)))).flat();
  const combined = [];
  for (const finding of findings) {
    const isJoined = combinations.some(({joined}) => joined.includes(finding));
    const isHost = combinations.some(({joined}) => joined[0] === finding);
    // A combination stands at the first of its conditions, since its notes put it before the others.
    combined.push(...combinations.filter(({of}) => findings.find((each) => of.includes(each)) === finding));
    combined.push(...(!isJoined || (!isHost && asked.includes(finding)) ? [finding] : []));
  }
  return combined.filter(
    (finding) => !codeOf(finding) || combined.find((each) => codeOf(each) === codeOf(finding)) === finding,
  );
}
