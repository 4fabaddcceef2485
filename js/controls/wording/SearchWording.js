import {counted} from './CommonWording.js';

const BRIEF = 6;

const quoted = (words) => words.map((word) => `“${word}”`).join(', ');

export const searchWording = {
  boxLabel: 'Search ICD-10-CM',
  placeholder: 'Code or words',
  clear: 'Clear search',
  recent: (query) => `Search again for ${query}`,
  noRecent: 'No recent searches',
  welcome: 'Find any ICD-10-CM code',
  welcomeHint:
    'Type a code (E11.9), a diagnosis (left knee pain), an abbreviation (CKD 3a), or a code with words (E11 kidney).',
  noMatch: 'No codes match',
  noMatchHint: 'Try fewer words.',
  tooLong: 'That is too long to search',
  tooLongHint: 'Search for one diagnosis at a time, in a few words.',
  corrected: (corrections) =>
    `Searched for ${quoted(corrections.map(({searched}) => searched))} instead of ${quoted(corrections.map(({typed}) => typed))}.`,
  omitted: (words) => `Not every word was matched. Left out: ${quoted(words)}.`,
  unknownCode: (code) => `${code} is not in this code set`,
  nearest: 'Nearest codes, not matches',
  nearestInBrief: (codes) => `Nearest: ${codes.slice(0, BRIEF).join(', ')}${codes.length > BRIEF ? '…' : ''}`,
  includes: 'Includes: ',
  capped: (limit) => `Showing the first ${limit} codes. Refine your search to see others.`,
  found: (count, query) => `${counted(count, 'code')} found for ${query}`,
};
