// What the steps that part and join conditions ask of a finding.
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {isTelling, isTellingKind} from '../expand/Query.js';
import {isFaithful} from '../present/Order.js';
import {OMITTED} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE, roleIn} from '../text/Phrase.js';

export const codeOf = ({answers}) => answers[0]?.code;

export const firstClauseOf = (finding) => finding?.query.clauses[0] ?? {};

/** Its telling terms, but for those of a treatment with a code of its own: the dialysis of "ESRD on dialysis". */
export function tellingOf({query: {terms, clauses}, codedApart = []}) {
  const isTaken = ({start}) => clauses.some((clause) => clause.frame === 'taking' && start >= clause.start);
  return terms.filter((term) => isTelling(term) && !(codedApart.includes(term.start) && isTaken(term)));
}

export const isDating = ({word, quantity}) => quantity?.unit === 'weeks' || word === 'trimester';

export const startsOf = ({query}) => query.terms.map(({start}) => start);

/** Each query has its own copy of a typed term. */
export const isSameTerm = (one) => (other) => one.start === other.start && one.word === other.word;

/** The role of a word in the best answer's title, if it is there. */
export const roleInTitle = ({query, answers: [best]}, word, isNegated) =>
  best && roleIn(best.target.title, query.symbolsOf(word), isNegated);

export const isLasting = ({answers: [best]}) => isAmong(best?.condition ?? best?.code, circumstances.lasting);

/** Whether the best answer has each frame that was typed. Only a lasting disease can stand for its own history. */
export function isFramed(finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const isRead = ({kind, text}, place) => kind !== 'frame' || text === '' || best.readBy[place];
  return Boolean(best) && (query.terms.every(isRead) || (query.frame === 'history' && isLasting(finding)));
}

export const isSound = (finding) => isFramed(finding) && isFaithful(finding.answers[0]);

/** Whether one code says all of a span, and no more. */
export const isWhole = (finding) =>
  isSound(finding) &&
  finding.query.terms.every(
    (term, place) =>
      finding.answers[0].readBy[place] || (!isTelling(term) && (term.quantity || term.weight < OMITTED.content)),
  );

/** The "(septic)" that a pneumonia may be does not make a sepsis part of it. */
const isOnlyModifier = ({query, answers: [best]}) =>
  query.subjects.some((place) => {
    const {symbols, exact} = best?.readBy[place]?.words[0] ?? {};
    return (
      symbols &&
      roleIn(best.name.phrase, symbols) === ROLE.optional &&
      !best.name.phrase.includes(exact) &&
      !roleIn(best.target.title, symbols)
    );
  });

/** The Index sends any kidney disease "with edema" to nephrosis, but a chronic one has its own code. */
const isThirdDisease = ({query, answers: [best]}) =>
  best?.name.mark === 'link' &&
  best.parts.omitted >= OMITTED.qualifier &&
  !best.readBy.some(
    (reading, place) =>
      isTelling(query.terms[place]) && reading?.words.some(({symbols}) => roleIn(best.target.title, symbols)),
  );

/** Whether the code for two conditions is not that of both. */
export const hidesCondition = (finding) => isOnlyModifier(finding) || isThirdDisease(finding);

/** The roles of the untyped words that one code for some `parts` needs, and none of theirs does. */
export const assumedBeyond = ({answers: [{missing, name, target}]}, parts) =>
  [...missing]
    .filter((symbol) => !parts.some(({answers}) => answers[0]?.missing.includes(symbol)))
    .map((symbol) => roleIn(name.phrase + target.title, symbol));

const wordsOf = ({readings}) => readings.flatMap(({words}) => words);

/** The telling terms of `other` that the Index lists under the "with" of a word of `host`. One pain is not with another. */
export function listedUnder(host, other) {
  const own = tellingOf(host).flatMap(wordsOf);
  const partners = own.map((word) => word.partners).join('');
  const isPartner = ({words}) =>
    words.some(({kind}) => isTellingKind(kind)) &&
    words.every(({symbols}) => [...symbols].some((symbol) => partners.includes(symbol)));
  const listed = partners ? tellingOf(other).filter(({readings}) => readings.some(isPartner)) : [];
  const isSubject = ({kind}) => kind === 'content';
  const isNew = (term) => isSubject(term) && !wordsOf(term).some(({stem}) => own.some((word) => word.stem === stem));
  return listed.some(isNew) || !tellingOf(other).some(isSubject) ? listed : [];
}
