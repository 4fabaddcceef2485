import {counted, withCause, withThousands} from './CommonWording.js';

const FAILURES = {
  load: () => 'Your saved codes could not be loaded.',
  sort: () => 'The sort order could not be saved.',
  star: (code) => `${code} could not be saved.`,
  remove: (code) => `${code} could not be removed.`,
  undo: (code) => `${code} could not be put back.`,
  note: (code) => `The note on ${code} is not saved yet.`,
  title: (code) => `The mark on ${code} could not be cleared.`,
  replace: () => 'Nothing was replaced.',
  import: () => 'Nothing was imported.',
  undoBatch: () => 'That could not be undone.',
  undoEdited: () => 'That was not undone, since a note that you have written after it would be lost.',
};

const SORTED = {date: 'newest first', code: 'in Tabular order'};

const STEPS = {
  remove: ({row, hasNote}) => `${row.displayCode} removed${hasNote ? ' with its note' : ''}`,
  replace({batch: {added, renoted, removed}}) {
    const successors = [...added, ...renoted.map(({favorite}) => favorite)];
    const named = successors.length === 1 ? successors[0].displayCode : counted(successors.length, 'code');
    return `${removed[0].displayCode} replaced with ${named}`;
  },
  import: ({batch: {added, renoted}}) =>
    `${added.length > 0 ? counted(added.length, 'code') : counted(renoted.length, 'note')} imported`,
};

const undoable = ([latest, ...earlier]) =>
  STEPS[latest.action](latest) + (earlier.length > 0 ? ` (${earlier.length} more to undo)` : '');

export const favoritesWording = {
  savedCodes: 'Saved codes',
  empty: 'No saved codes yet — star a code in Search',
  goToSearch: 'Go to Search',
  summary: ({count, found, sort}) =>
    `${found === undefined ? '' : `${withThousands(found)} of `}${counted(count, 'saved code')}, ${SORTED[sort]}`,
  transferMenu: 'Share or import',
  sort: 'Sort',
  sorts: {date: 'By date saved', code: 'By code'},

  filterLabel: 'Filter by code, description or note',
  filterPlaceholder: 'Code, words or note',
  clearFilter: 'Clear the filter',
  noMatch: 'No saved codes match',
  noMatchHint: 'Try fewer words, or the start of a code.',
  savedMatches: (count) => `${counted(count, 'saved code')} ${count === 1 ? 'matches' : 'match'}`,
  allMatches: (count) => `See all ${withThousands(count)} in Favorites`,

  star: ({displayCode}, hasNote) => `Favorite ${displayCode}${hasNote ? ', with your note' : ''}`,
  remove: 'Remove',
  removeCode: ({displayCode}) => `Remove ${displayCode}`,
  removalHint: 'To remove a code, swipe it left or press and hold.',
  undoable,
  undo: 'Undo',
  undoOffer: (steps) => `${undoable(steps)}. Undo is at the bottom of the screen.`,

  note: 'Your note',
  noteOn: ({displayCode}) => `Your note on ${displayCode}`,
  notePlaceholder: 'Add your note',
  noteStates: {saving: 'Saving…', saved: 'Saved', failed: 'Not saved', removed: 'Undo to keep this note'},
  counter: (length, limit) => `${length} of ${limit}`,
  shortened: (limit) => `A note holds ${limit} characters. What did not fit was left out.`,

  failure({action, row, error}) {
    const failure = FAILURES[action](row?.displayCode);
    return error ? withCause(failure, error) : failure;
  },
};
