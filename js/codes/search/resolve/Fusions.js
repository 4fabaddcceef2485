import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {leftOut} from '../present/Order.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE, roleIn} from '../text/Phrase.js';
import {CAUSAL_WORDS} from '../text/WordKinds.js';
import {assumedBeyond, codeOf, hidesCondition, isSameTerm, isSound, roleInTitle} from './Findings.js';
import {isOffered, namesCondition} from './Spans.js';

/**
 * "Anxiety and insomnia" does not say that one is due to the other, and only the Index's "with" may be presumed.
 * That a substance has induced a disorder is for the provider to say, even then.
 */
function assumesCause({query, answers: [best]}, parts) {
  const isListed = parts.slice(1).some(([{link}]) => link === 'and' || link === 'comma');
  return (
    isListed &&
    Boolean(best) &&
    (best.name.mark === 'link'
      ? roleInTitle({query, answers: [best]}, 'induced')
      : CAUSAL_WORDS.some((word) => roleIn(best.name.phrase, query.symbolsOf(word)) === ROLE.light)) &&
    !query.terms.some(({word}) => CAUSAL_WORDS.includes(word) || /^(associated|related)$/.test(word))
  );
}

/** "Hip pain, knee pain" says "pain" twice, and so must one code for both. */
const losesRepeat = ({query, answers: [best]}) =>
  query.terms.some(
    ({isRepeat, symbols}) =>
      isRepeat && [...(best?.target.title ?? '')].filter((each) => symbols.includes(each)).length < 2,
  );

/** The "prior" of "epilepsy due to prior stroke" can be read as "status", but not as that of a status epilepticus. */
const misreadsCue = ({query, answers: [best]}) =>
  query.terms.some(({kind}, place) => {
    const codes = kind === 'frame' && circumstances.codesWith[best?.readBy[place]?.words[0]?.word];
    return codes && !isAmong(best.code, codes);
  });

/** Whether one code for some parts would lose a condition, or make up a link: "anemia, thrombocytopenia". */
export async function fusesConditions(whole, parts, find) {
  const named = parts.filter((part) => namesCondition(part) && !isOffered(part));
  const isListed = named.slice(1).some(([{link}]) => /^(comma|and|cue)$/.test(link));
  const mayRepeat = isListed || (parts[1][0].link === 'comma' && namesCondition(parts[0]));
  // The status code of "CAD s/p angioplasty" has all the words, but not the disease.
  const isOnlyStatus =
    named[0] === parts[0] && !parts[0][0].frame && parts[1][0].frame === 'status' && codeOf(whole) > 'Z9';
  const isForced =
    isOnlyStatus ||
    assumesCause(whole, parts) ||
    hidesCondition(whole) ||
    misreadsCue(whole) ||
    (mayRepeat && losesRepeat(whole));
  const [best] = whole.answers;
  if (isForced || named.length < 2 || !best || (!isListed && best.missing === '')) {
    return isForced;
  }
  const apart = await Promise.all(named.map(find));
  const isLost = (term) =>
    !term.isDrug && !apart.some((part) => codeOf(part) && leftOut(part.query, part.answers[0]).some(isSameTerm(term)));
  const isOfOnePart =
    best.name.mark !== 'link' && whole.query.frame !== 'pregnancy' && apart.some((part) => codeOf(part) === best.code);
  // "Migraine with vomiting" is not cyclical, and a diabetic's edema need not be macular.
  const invents = assumedBeyond(whole, apart).some(
    (role) =>
      (role === ROLE.site && whole.query.sites.length === 0) ||
      (best.name.mark !== 'link' && (role === ROLE.content || role === ROLE.lead)),
  );
  return invents || (isListed && (!isSound(whole) || isOfOnePart || leftOut(whole.query, best).some(isLost)));
}
