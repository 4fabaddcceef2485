import {EXTERNAL_CAUSES} from '../../index/Books.js';
import {ROLE, roleIn} from '../text/Phrase.js';
import {isFaithful} from './Order.js';

const RIVAL_WITHIN = 0.02;
// Where nothing else that was typed picks between the meanings of an abbreviation.
const OTHER_MEANING_WITHIN = 0.27;
const CLOSE_WITHIN = 0.25;
const WEIGHT_OF_A_RARE_WORD = 1.6;
const MOST_WORDS = 3;
const SITES = new RegExp(`[${ROLE.site}${ROLE.content}].`, 'gi');

const categoryOf = ({code}) => code.slice(0, 3);

/** The words that the answer needs and nobody typed. A site on the way that the code does not name is no matter. */
function assumedWords(vocabulary, {query, answers: [{missing, name, target, readBy}]}) {
  const typedSites = name.phrase.match(SITES)?.filter((token) => query.bySymbol[token.charCodeAt(1)]) ?? [];
  const isOnTheWay = (symbol) =>
    roleIn(name.phrase, symbol) === ROLE.site &&
    typedSites.some((token) => name.phrase.lastIndexOf(token) > name.phrase.indexOf(symbol));
  const symbols = [...new Set(missing)]
    .filter((symbol) => !isOnTheWay(symbol) || !target.title || target.title.includes(symbol))
    .slice(0, MOST_WORDS);
  const words = symbols.map((symbol) => vocabulary.wordOf(symbol)?.replace(/^([a-z]{4,})(\d)/, '$1 $2') ?? 'a range');
  // A site or a setting alone is no diagnosis.
  const hasCondition =
    target.code > 'V' ||
    query.terms.some(({kind}, place) => readBy[place] && kind !== 'site' && kind !== 'side' && kind !== 'setting');
  return hasCondition || words.length > 0 || name.mark === 'typed' ? words : ['a disorder'];
}

/** A site, a side or a qualifier could change the code only if a close one has it, as well as all that this one has. */
function omittedWords({query, answers: [best, ...others], codedApart = []}) {
  const fuller = others.filter(({readBy}) =>
    best.readBy.every((reading, place) => !reading || readBy[place] || query.terms[place].kind === 'light'),
  );
  const isClose = {
    site: (other) => categoryOf(other) === categoryOf(best) || isFaithful(other),
    qualifier: (other) =>
      categoryOf(other) === categoryOf(best) || isFaithful(other) || other.total < best.total + CLOSE_WITHIN,
    side: (other) =>
      other.target.code.slice(0, 4) === best.target.code.slice(0, 4) && other.missing.length <= best.missing.length + 1,
  };
  // So common a word as "infection" says little until its site is known.
  // Nor is an unspecified code sure, with a site that it could not place.
  const needsSite =
    best.target.title.includes(ROLE.open) ||
    query.terms.every(
      ({kind, weight}, place) => !best.readBy[place] || (kind !== 'site' && weight < WEIGHT_OF_A_RARE_WORD),
    );
  const matters = ({kind, quantity, text}, place) =>
    kind === 'frame'
      ? text !== ''
      : kind === 'content' ||
        (kind === 'setting' && !best.condition) ||
        (kind === 'site' && needsSite) ||
        (kind !== 'light' && best.parts.conflict > 0) ||
        (!quantity && fuller.some((other) => other.readBy[place] && isClose[kind]?.(other)));
  // "Specified site NEC" takes any site, even one that the Index has in other words.
  const isUnplaced = ({kind}, place) => kind === 'site' && best.readBy[place]?.words.length === 0;
  const omitted = query.terms.filter(
    (term, place) =>
      isUnplaced(term, place) ||
      (term.sense === 'present' && !best.readBy[place] && !codedApart.includes(term.start) && matters(term, place)),
  );
  return [...new Set(omitted.map(({text}) => text))];
}

function rivalOf({answers, beside}) {
  const [best] = answers;
  // "History of diabetes" may mean that it goes on.
  const marginOf = (other) =>
    other.isPast || other.readBy.some((reading) => reading?.isAlternative && !best.readBy.includes(reading))
      ? OTHER_MEANING_WITHIN
      : RIVAL_WITHIN;
  return answers.find(
    (other) =>
      !beside &&
      other.name.source !== EXTERNAL_CAUSES &&
      categoryOf(other) !== categoryOf(best) &&
      other.total - best.total < marginOf(other),
  );
}

/**
 * The cautions about a finding's first code, each of a `kind`:
 * - "guessed": a word that was `typed` was `searched` as another;
 * - "assumed": the code says `words` that were not typed, and are no default;
 * - "omitted": it leaves out typed `words` that could change it;
 * - "rival": an unrelated `code` is as good.
 */
export function doubtsAbout(vocabulary, finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const guesses = new Map(
    query.terms.flatMap(({text}, place) => (best.readBy[place]?.guess ? [[text, best.readBy[place].guess]] : [])),
  );
  const [assumed, omitted, rival] = [assumedWords(vocabulary, finding), omittedWords(finding), rivalOf(finding)];
  return [
    ...[...guesses].map(([typed, searched]) => ({kind: 'guessed', typed, searched})),
    ...(assumed.length > 0 ? [{kind: 'assumed', words: assumed}] : []),
    ...(omitted.length > 0 ? [{kind: 'omitted', words: omitted}] : []),
    ...(rival ? [{kind: 'rival', code: rival.code}] : []),
  ];
}
