import {DRUGS, NEOPLASMS} from '../../index/Books.js';
import {roleIn} from '../text/Phrase.js';

// Each chip's words, for the columns of the two tables in their order.
const COLUMNS = {
  [NEOPLASMS]: {kind: 'behavior', words: ['malignant', 'secondary', 'in situ', 'benign', 'uncertain behavior']},
  [DRUGS]: {
    kind: 'intent',
    words: ['accidental', 'intentional', 'assault', 'undetermined', 'adverse effect', 'underdosing'],
  },
};
const ENCOUNTERS = ['subsequent encounter', 'sequela'];

/** The words of one kind that would each pick a sibling of a code that leaves that detail open. */
export const OPEN_DETAILS = {
  side: ['right', 'left', 'bilateral'],
  trimester: ['first trimester', 'second trimester', 'third trimester'],
};

/**
 * What the first code of a finding leaves open, as {kind, options}. An option has its `words`, and the `query` that
 * `withWords` makes of them.
 */
export function chipsFor({query, answers: [best]}, row, withWords) {
  const isTyped = (words) =>
    query.terms.some(
      ({word, quantity}) => words.endsWith(word) || (quantity?.unit === 'weeks' && words.endsWith('trimester')),
    );
  const has = ({title}, words) => words.split(' ').every((word) => roleIn(title, query.symbolsOf(word)));
  const siblings = (best.siblings ?? []).filter(({code}) => code.startsWith(best.target.code.slice(0, -1)));
  const details = Object.entries(OPEN_DETAILS).map(([kind, all]) => ({
    kind,
    words: all.some((words) => isTyped(words) || has(best.target, words))
      ? []
      : all.filter((words) => [...siblings, {title: best.target.sevenths}].some((sibling) => has(sibling, words))),
  }));
  const table = best.isColumnOpen && COLUMNS[best.name.source];
  const cells = best.name.target.code.split(',');
  return [
    ...(table ? [{...table, words: table.words.filter((_, column) => cells[column])}] : []),
    ...details,
    {kind: 'encounter', words: row.seventh?.startsWith('initial') && !isTyped('initial') ? ENCOUNTERS : []},
  ]
    .filter(({words}) => words.length > 0)
    .map(({kind, words}) => ({kind, options: words.map((each) => ({words: each, query: withWords(each)}))}));
}
