import {DRUGS, NEOPLASMS} from '../../index/Books.js';
import {roleIn} from '../text/Phrase.js';
import {addsOnly, OPEN_DETAILS} from './Order.js';

// The words that pick each column of the two tables.
const COLUMNS = {
  [NEOPLASMS]: {kind: 'behavior', words: ['malignant', 'secondary', 'in situ', 'benign', 'uncertain behavior']},
  [DRUGS]: {
    kind: 'intent',
    words: ['accidental', 'intentional', 'assault', 'undetermined', 'adverse effect', 'underdosing'],
  },
};
const ENCOUNTERS = ['subsequent encounter', 'sequela'];

function openDetails({query, answers}) {
  const [best] = answers;
  const isSettled = (words) => best.readBy.some((reading) => reading?.words.some(({word}) => words.includes(word)));
  const isOffered = (word) =>
    roleIn(best.target.sevenths, query.symbolsOf(word)) ||
    answers.some((answer) => addsOnly(query, best, answer, word));
  const hasTrimester = roleIn(best.target.title, query.symbolsOf('trimester'));
  return Object.entries(OPEN_DETAILS).map(([kind, words]) => ({
    kind,
    words:
      isSettled(words) || (kind === 'trimester' && !hasTrimester)
        ? []
        : words.filter(isOffered).map((word) => (kind === 'side' ? word : `${word} ${kind}`)),
  }));
}

/**
 * What the first code of a finding leaves open, as {kind, options}. An option has its `words`, and the `query` that
 * `withWords` makes of them.
 */
export function chipsFor(finding, row, withWords) {
  const {
    query,
    answers: [best],
  } = finding;
  const table = best.isColumnOpen && COLUMNS[best.name.source];
  const cells = best.name.target.code.split(',');
  const isFirstVisit = row.seventh?.startsWith('initial') && !query.terms.some(({word}) => word === 'initial');
  return [
    ...(table ? [{...table, words: table.words.filter((_, column) => cells[column] && column !== best.column)}] : []),
    ...openDetails(finding),
    {kind: 'encounter', words: isFirstVisit ? ENCOUNTERS : []},
  ]
    .filter(({words}) => words.length > 1)
    .map(({kind, words}) => ({kind, options: words.map((each) => ({words: each, query: withWords(each)}))}));
}
