import {CLAUSE_END} from '../text/Phrases.js';
import {tellsWhere} from '../text/Sites.js';
import {isAdjective, isCondition, isNumber, isQualifier, REMARK_WORDS} from '../text/WordKinds.js';
import {SCORE, WEIGHT} from '../Weights.js';

const CONTEXT_STARTS = new Set('on with due from s/p after following since when while during despite'.split(' '));

const UNITS = new Set('mm cm mg ml kg lb day week month year'.split(' '));

const isSiteSlot = ({terms}) =>
  terms.length > 0 && terms.every(({word, isLight}) => isLight || isQualifier(word) || tellsWhere(word));

const isMeasure = (words, place) => isNumber(words[place].word) && UNITS.has(words[place + 1]?.word);

const isRemark = ({terms}) => terms.some(({word}) => REMARK_WORDS.has(word));

/**
 * Finds what a query is about: "diverticulitis" in "diverticulitis of sigmoid colon, on antibiotics". Those slots get a
 * `stake`, which a code loses by leaving them out. Marks each detail that `isSite`, `isRemark` or trailing `isContext`,
 * which after "on" `isTreatment`.
 */
export function markSubject(details, words) {
  details.forEach((slot) => Object.assign(slot, {isSite: isSiteSlot(slot), isRemark: isRemark(slot)}));
  const telling = details.filter((slot) => !slot.isSite && !slot.isRemark);
  const contextStart = words.findIndex(
    ({word, gap}, place) =>
      place > telling[0]?.place && (CONTEXT_STARTS.has(word) || CLAUSE_END.test(gap) || isMeasure(words, place)),
  );
  details.forEach((slot) => (slot.isContext = contextStart >= 0 && slot.place >= contextStart));
  details.forEach((slot) => (slot.isTreatment = slot.isContext && !slot.isSite && words[slot.place - 1].word === 'on'));
  details
    .filter(({isTreatment}) => isTreatment)
    .forEach((slot) => (slot.weight = Math.min(slot.weight, WEIGHT.treatment)));

  // The "s/p" of "brain mets s/p radiation" does not make the subject a thing of the past.
  details
    .slice(0, -1)
    .filter(({isContext, place}) => isContext && words[place].word === 's/p')
    .forEach((slot) => (slot.weight = WEIGHT.light));

  const leading = telling.filter(({isContext, weight}) => !isContext && weight > 0);
  const having = (isOfKind) => leading.filter(({terms}) => terms.some(({word}) => isOfKind(word)));
  const subject = [having(isCondition), having((word) => !isAdjective(word))].find(({length}) => length > 0) ?? leading;
  const stake = details.some(({isSite, isContext}) => isSite || isContext) ? SCORE.subject : SCORE.subjectAlone;
  subject.forEach((slot) => (slot.stake = stake / subject.length));
}
