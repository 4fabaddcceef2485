import {counted, withThousands} from './CommonWording.js';

const MARKS = {
  missing: {
    label: 'Code no longer in dataset',
    inBrief: 'no longer in dataset',
    tone: 'error',
    advice: 'An update removed this code. You saved it as:',
  },
  split: {
    label: 'No longer billable',
    inBrief: 'no longer billable',
    tone: 'warning',
    advice: 'Other codes have taken its place, and they may be in another category.',
  },
  retitled: {
    label: 'Title changed',
    inBrief: 'retitled',
    tone: 'warning',
    advice: 'Check that it still means what you use it for. You saved it as:',
  },
};

const needing = (count, noun) => `${counted(count, noun)} ${count === 1 ? 'needs' : 'need'} attention`;

export const attentionWording = {
  marks: MARKS,
  needAttention: (count) => needing(count, 'code'),
  markCounts: (marks) =>
    Object.entries(MARKS)
      .map(([name, {inBrief}]) => [marks.filter(({mark}) => mark === name).length, inBrief])
      .filter(([count]) => count > 0)
      .map(([count, inBrief]) => `${withThousands(count)} ${inBrief}`)
      .join(', ') + '.',
  showOnly: (count) => (count === 1 ? 'Show it' : 'Show them'),
  showAll: 'Show all codes',

  afterUpdate: (count) => `After the update, ${needing(count, 'saved code')}.`,
  review: 'Review',
  dismiss: 'Dismiss this message',

  acceptTitle: 'Keep with the new title',
  openReplace: 'Replace in Favorites',
  replaceTitle: (displayCode) => `Replace ${displayCode}`,
  choose: 'Choose one or more. Each takes its place in your list, and its note.',
  sources: {
    official: {heading: 'Codes that took its place'},
    unofficial: {
      heading: 'Codes that took its place',
      caution: 'This list is not from the official Conversion Table. Confirm your choice in the Index.',
    },
    guessed: {
      heading: 'Guesses',
      caution: 'No successor is on record. A guess is only near the old code, or has a similar title.',
    },
  },
  nothingOffered: 'There is none. Find the condition in Search, and star its code.',
  nothingToReplace: 'This is not a saved code that needs replacing',
  alreadySaved: 'Already saved',
  details: ({displayCode}) => `Details of ${displayCode}`,
  replace: (count) => (count === 0 ? 'Replace' : `Replace with ${counted(count, 'code')}`),
  noRoom: ({displayCode}) =>
    `Your note on ${displayCode} has no room for this one. Shorten either, or leave that code out.`,
  listChanged: 'Your list or the codes have changed since this page opened.',
};
