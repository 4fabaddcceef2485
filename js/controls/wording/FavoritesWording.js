import {counted, withCause, withThousands} from './CommonWording.js';

const FAILURES = {
  load: () => 'Your saved codes could not be loaded.',
  sort: () => 'The sort order could not be saved.',
  star: (code) => `${code} could not be saved.`,
  remove: (code) => `${code} could not be removed.`,
  undo: (code) => `${code} could not be put back.`,
  note: (code) => `The note on ${code} is not saved yet.`,
};

const SORTED = {date: 'newest first', code: 'in Tabular order'};

const removed = ([latest, ...earlier]) =>
  `${latest.displayCode} removed${earlier.length > 0 ? ` (${earlier.length} more to undo)` : ''}`;

export const favoritesWording = {
  savedCodes: 'Saved codes',
  empty: 'No saved codes yet — star a code in Search',
  goToSearch: 'Go to Search',
  summary: (count, sort) => `${counted(count, 'saved code')}, ${SORTED[sort]}`,
  sort: 'Sort',
  sorts: {date: 'By date saved', code: 'By code'},

  star: ({displayCode}) => `Favorite ${displayCode}`,
  remove: 'Remove',
  removeCode: ({displayCode}) => `Remove ${displayCode}`,
  removalHint: 'To remove a code, swipe it left or press and hold.',
  removed,
  undo: 'Undo',
  undoOffer: (rows) => `${removed(rows)}. Undo is at the bottom of the screen.`,

  note: 'Your note',
  noteOn: ({displayCode}) => `Your note on ${displayCode}`,
  notePlaceholder: 'Add a note to keep in Favorites',
  noteStates: {saving: 'Saving…', saved: 'Saved', failed: 'Not saved', removed: 'Undo to keep this note'},
  counter: (length, limit) => `${length} of ${limit}`,
  shortened: (limit) => `A note holds ${limit} characters. What did not fit was left out.`,

  marks: {
    missing: {
      label: 'Code no longer in dataset',
      tone: 'error',
      advice: 'An update removed this code. Its last known description:',
    },
    split: {
      label: 'No longer billable',
      tone: 'warning',
      advice: 'It was billable when you saved it, and has since been split. Report one of its more specific codes.',
    },
  },
  needAttention: (count) => `${counted(count, 'code')} ${count === 1 ? 'needs' : 'need'} attention`,
  markCounts: ({missing, split}) =>
    [missing && `${withThousands(missing)} no longer in dataset`, split && `${withThousands(split)} no longer billable`]
      .filter(Boolean)
      .join(', '),

  failure: ({action, row, error}) => withCause(FAILURES[action](row?.displayCode), error),
};
