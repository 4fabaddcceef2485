import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {readAs} from '../expand/Terms.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE, roleIn} from '../text/Phrase.js';
import {stem} from '../text/Stem.js';
import {codeOf, isWhole} from './Findings.js';
import {asLent} from './Spans.js';

/** A diabetes that is said to have caused something is not "without complications", though the Index lists no such pair. */
async function asComplicated(finding, findings, find) {
  const {clauses} = finding.query;
  const {of, byEffect} = circumstances.anyComplication;
  const effect =
    (clauses[0].isCause || clauses[0].isBlamed) &&
    isAmong(codeOf(finding), of) &&
    findings[findings.indexOf(finding) + (clauses[0].isBlamed ? 1 : -1)];
  const words = effect && Object.keys(byEffect).find((each) => isAmong(codeOf(effect), byEffect[each]));
  const other = words && (await find([...clauses, ...asLent([readAs(clauses[0], [words])])]));
  return other && isWhole(other) ? other : finding;
}

/** "Anemia, iron deficiency anemia" is one anemia. */
function saysMore(other, finding) {
  const [{code, name, target}, own] = [other.answers[0] ?? {}, finding.answers[0]];
  const isKin = code?.slice(0, 3) === own.code.slice(0, 3);
  if (isKin && isAmong(own.code, circumstances.anyComplication.of)) {
    return true;
  }
  const isSaid = ({word, kind, symbols}) =>
    kind === 'light' ||
    (isKin && roleIn(target.title, symbols)) ||
    other.query.terms.some((term) => stem(term.word) === stem(word) && term.sense === 'present');
  return (
    (isKin || (code?.[0] === own.code[0] && !other.joined && name.mark !== 'link')) &&
    !other.query.frame &&
    !finding.beside &&
    [ROLE.open, ROLE.negated].some((role) => own.target.title.includes(role)) &&
    (finding.query.terms.every(isSaid) || (isKin && own.code.length === 4 && other.query.clauses[0].isCause)) &&
    other.query.terms.some(
      ({word, kind}) => kind !== 'light' && !finding.query.terms.some((term) => stem(term.word) === stem(word)),
    )
  );
}

/** An external cause, an organism or a score only adds to a diagnosis, and is never reported first. */
function withDiagnosisFirst(findings) {
  const isAddition = (finding) => isAmong(codeOf(finding), circumstances.neverFirst);
  const coded = findings.filter(codeOf);
  const first = coded.length > 1 && isAddition(coded[0]) && coded.find((finding) => !isAddition(finding));
  return first ? [first, ...findings.filter((finding) => finding !== first)] : findings;
}

/** The findings as they are reported: each condition once, and a diagnosis first. */
export async function asReported(findings, find) {
  const distinct = findings.filter(
    (finding, index) =>
      !codeOf(finding) ||
      !findings.some((other, at) => (codeOf(other) === codeOf(finding) ? at < index : saysMore(other, finding))),
  );
  return distinct.length > 1
    ? withDiagnosisFirst(await Promise.all(distinct.map((finding) => asComplicated(finding, distinct, find))))
    : distinct;
}
