import {EXTERNAL_CAUSES} from '../../index/Books.js';
import {counted} from '../expand/Meanings.js';
import {learnStems} from '../expand/Vocabulary.js';
import {stem} from '../text/Stem.js';
import {splitWords} from '../text/Words.js';

const RIVAL_WITHIN = 0.02;
// Where nothing else that was typed picks between the meanings of an abbreviation.
const OTHER_MEANING_WITHIN = 0.27;
const MOST_WORDS = 3;

const distinct = (words) => [...new Set(words)];

/** The words that nobody typed, as the code's title or the way to it spells them. */
async function assumedWords(reader, {missing}, row) {
  const words = missing ? splitWords(`${row.shortDesc} ${row.via.text ?? ''}`) : [];
  const standard = words.map(({word}, index) => counted(word, words[index - 1]?.word));
  const vocabulary = new Map();
  await learnStems(reader, vocabulary, standard.map(stem));
  const untyped = standard.filter((word) => missing.includes(vocabulary.get(stem(word))?.forms.get(word)));
  const written = (word) =>
    /^\D+\d/.test(word) && !words.some((each) => each.word === word)
      ? word.replace(/\d/, ' $&')
      : words[standard.indexOf(word)].text.toLowerCase();
  return distinct(untyped).slice(0, MOST_WORDS).map(written);
}

/** A site or a qualifier could change the code only if some other code has it, as well as all that this one has. */
function omittedWords({query, answers: [best, ...others], codedApart = []}) {
  const fuller = others.filter(({readBy}) =>
    best.readBy.every((reading, place) => !reading || readBy[place] || query.terms[place].kind === 'light'),
  );
  const matters = ({kind, quantity, text}, place) =>
    kind === 'content' ||
    kind === 'setting' ||
    (kind === 'frame' && !best.condition && text !== '') ||
    ((kind === 'site' || kind === 'qualifier') && !quantity && fuller.some(({readBy}) => readBy[place]));
  return distinct(
    query.terms
      .filter(
        (term, place) =>
          term.sense === 'present' && !best.readBy[place] && !codedApart.includes(term.start) && matters(term, place),
      )
      .map(({text}) => text),
  );
}

/**
 * The cautions about a finding's first `row`, each of a `kind`:
 * - "guessed": a word that was `typed` was `searched` as another;
 * - "assumed": the code says `words` that were not typed, and are no default;
 * - "omitted": it leaves out typed `words` that could change it;
 * - "rival": an unrelated `code` is as good.
 */
export async function doubtsAbout(reader, finding, row) {
  const {query, answers} = finding;
  const [best] = answers;
  const guessed = query.terms.flatMap(({text}, place) =>
    best.readBy[place]?.guess ? {kind: 'guessed', typed: text, searched: best.readBy[place].guess} : [],
  );
  const assumed = await assumedWords(reader, best, row);
  const omitted = omittedWords(finding);
  const rival = answers.find(
    ({code, total, name, readBy}) =>
      name.source !== EXTERNAL_CAUSES &&
      code.slice(0, 3) !== best.code.slice(0, 3) &&
      total - best.total <
        (readBy.some((reading) => reading?.isAlternative && !best.readBy.includes(reading))
          ? OTHER_MEANING_WITHIN
          : RIVAL_WITHIN),
  );
  return [
    ...guessed,
    ...(assumed.length > 0 ? [{kind: 'assumed', words: assumed}] : []),
    ...(omitted.length > 0 ? [{kind: 'omitted', words: omitted}] : []),
    ...(rival ? [{kind: 'rival', code: rival.code}] : []),
  ];
}
