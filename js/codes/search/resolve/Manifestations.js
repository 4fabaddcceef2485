import {isFaithful, leftOut} from '../present/Order.js';
import {revised} from '../score/Features.js';
import {codeOf, isSameTerm, listedUnder, roleInTitle, tellingOf} from './Findings.js';
import {spanOf} from './Spans.js';

/**
 * The Index gives only the default of a manifestation code. The finding's own words may settle it further ("mild",
 * "left"), and so may other findings ("with agitation"), which then need no code of their own.
 */
export async function withManifestationsSettled(findings, findWithin) {
  let settled = findings;
  for (const finding of findings.filter(({answers: [best]}) => best?.name.manifestation && !best.condition)) {
    const [best, ...others] = finding.answers;
    const listed = best.name.manifestation;
    // Only a subcategory that is not for the unspecified must be kept.
    const family = listed.length > 4 || /[09]$/.test(listed) ? listed.slice(0, 3) : listed;
    const own = spanOf(finding, ({word, kind}) => kind !== 'light' && !roleInTitle(finding, word));

    async function codeWith(details) {
      const clauses = [...own, ...details.flatMap(({query}) => query.clauses)];
      const {query, answers = []} = clauses.length > 0 ? await findWithin(clauses, family) : {};
      const [fullest] = answers
        .filter((answer) => isFaithful(answer) && answer.target.size === 0)
        .sort((a, b) => a.parts.omitted - b.parts.omitted);
      const isLost = (term) =>
        leftOut(query, fullest).some(isSameTerm(term)) && !finding.query.terms.some(isSameTerm(term));
      return fullest && !details.flatMap(tellingOf).some(isLost) && fullest.code;
    }

    const mayBeDetail = (other, index) =>
      (findings[index - 1] === finding && other.query.clauses[0].link === 'with') ||
      codeOf(other)?.startsWith(listed.slice(0, 2)) ||
      listedUnder(finding, other).length > 0;
    const details = [];
    let manifestation = (await codeWith([])) || listed;
    for (const other of findings.filter(
      (each, index) => each !== finding && !each.query.frame && mayBeDetail(each, index),
    )) {
      const code = await codeWith([...details, other]);
      if (code) {
        manifestation = code;
        details.push(other);
      }
    }
    const answers = [revised(best, {name: {...best.name, manifestation}}), ...others];
    settled = settled
      .filter((each) => !details.includes(each))
      .map((each) => (each === finding ? {...each, answers} : each));
  }
  return settled;
}
