import {leftOut} from '../present/Order.js';
import {ROLE, roleIn} from '../text/Phrase.js';
import {CAUSAL_WORDS} from '../text/WordKinds.js';
import {codeOf, hidesCondition, isSameTerm, isSound, roleInTitle} from './Findings.js';
import {namesCondition} from './Spans.js';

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

/** "Migraine with vomiting" is no cyclical vomiting. */
const assumesCondition = ({answers: [{missing, name, target}]}) =>
  [...missing].some((symbol) => [ROLE.content, ROLE.lead].includes(roleIn(name.phrase + target.title, symbol)));

/** A slash parts "DVT/PE", but offers two words for one thing in "embolism/thrombosis". */
const isOffered = ([{words, terms}]) => words[0]?.gap === '/' && Boolean(terms[0]?.spelling);

/** Whether one code for some parts would lose a condition, or make up a link: "anemia, thrombocytopenia". */
export async function fusesConditions(whole, parts, find) {
  const named = parts.filter((part) => namesCondition(part) && !isOffered(part));
  const isForced =
    assumesCause(whole, parts) ||
    hidesCondition(whole) ||
    (parts[1][0].link === 'comma' && namesCondition(parts[0]) && whole.query.terms.some(({isRepeat}) => isRepeat));
  if (isForced || named.length < 2 || !codeOf(whole)) {
    return isForced;
  }
  const isLinked = whole.answers[0].name.mark === 'link';
  if (!named.slice(1).some(([{link}]) => /^(comma|and|cue)$/.test(link))) {
    return !isLinked && assumesCondition(whole);
  }
  const apart = await Promise.all(named.map(find));
  const isLost = (term) =>
    !term.isDrug && !apart.some((part) => codeOf(part) && leftOut(part.query, part.answers[0]).some(isSameTerm(term)));
  return (
    !isSound(whole) ||
    leftOut(whole.query, whole.answers[0]).some(isLost) ||
    whole.query.terms.some(({isRepeat}) => isRepeat) ||
    (!isLinked && whole.query.frame !== 'pregnancy' && apart.some((part) => codeOf(part) === codeOf(whole)))
  );
}
