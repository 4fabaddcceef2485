import {memoize} from '../Memoize.js';

const endsIn = memoize((ranges) =>
  ranges.split(' ').map((range) => ({first: range.split('-')[0], last: `${range.split('-').pop()}~`})),
);

/** Whether a code is in any of the ranges that a word list or a note gives, such as "C22 C40-C41". */
export const isAmong = (code, ranges) => endsIn(ranges).some(({first, last}) => code >= first && code <= last);
