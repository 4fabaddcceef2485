import moment from 'moment';
import {counted, withThousands} from './CommonWording.js';

const BRIEF = 6;

const quoted = (words) => words.map((word) => `“${word}”`).join(', ');
const joinedBy = (joint, ...parts) => parts.filter(Boolean).join(joint);

const skipReasons = {denied: 'denied', uncertain: 'uncertain', another: 'someone else’s'};

export const searchWording = {
  boxLabel: 'Search ICD-10-CM',
  placeholder: 'Code or words',
  clear: 'Clear search',
  recent: (query) => `Search again for ${query}`,
  noRecent: 'No recent searches',
  welcome: 'Find any ICD-10-CM code',
  welcomeHint: 'Type a code (E11.9) or a diagnosis (left knee pain, CKD 3a), or paste a whole assessment.',
  found: (count, query) => `${counted(count, 'code')} found for ${query}`,
  foundForList: (codes, conditions) => `${counted(codes, 'code')} found for ${counted(conditions, 'condition')}`,

  noMatch: {title: 'No codes match', hint: 'Try fewer words.'},
  allSkipped: {title: 'Nothing to code', hint: 'What is denied, uncertain or someone else’s is not coded.'},
  tooLong: (limit) => ({
    title: 'That is too long to search',
    hint: `Paste only the assessment, in up to ${withThousands(limit)} characters.`,
  }),
  tooMany: (limit) => `Only the first ${limit} conditions were read. Search for the rest separately.`,
  capped: (count) => `Showing the first ${counted(count, 'code')}. Refine your search to see others.`,
  trimmed: (count) =>
    `Showing ${counted(count, 'code')}, without the deepest levels. Refine your search, or open a code, to see them.`,

  includes: (term) => `Includes: ${term}`,
  openEntry: (path) => `Open the Index at ${path}`,
  manifestation: 'Then add ',
  doubts: {
    guessed: ({typed, searched}) => `Searched for “${searched}” instead of “${typed}”`,
    assumed: ({words}) => `Assumes ${quoted(words)}, which you did not type`,
    omitted: ({words}) => `Left out: ${quoted(words)}`,
    rival: () => 'Could also be ',
  },
  details: {side: 'Side', encounter: 'Encounter', intent: 'Intent', trimester: 'Trimester', behavior: 'Behavior'},
  addDetail: (words) => `Add ${words} to the search`,
  notCoded: 'Not coded',
  skipped: ({text, reason}) => `${text} (${skipReasons[reason]})`,
  searchAnyway: (skipped) => `${skipped}: search for it anyway`,

  joinedWords: (texts) => texts.join(' + '),
  joined: 'The Index links these. Add “unrelated” if the chart says so.',
  nothingFound: 'No code was found for these words',
  otherCodes: 'Other codes',
  findCode: 'Find a code',
  choosingFor: (words) => `Choose the code for “${words}”`,
  use: 'Use',
  takeCode: (code) => `Use ${code}`,
  inUse: 'In use',
  yourChoice: 'Your choice',
  undoChoice: (code) => (code ? `Back to ${code}` : 'Remove'),
};

const offeredLeads = {successors: 'Now', slip: 'Did you mean', family: 'Nearest', block: 'Nearest'};

/** For a typed code that cannot be used. */
export const problemWording = {
  unknown: (code) => `${code} is not in this code set`,
  split: (code) => `${code} is no longer billable`,
  icd9: (code) => `${code} looks like an ICD-9 code`,
  icd9Hint: 'Search for the condition in words.',
  retired: ({oldTitle, lastBillableDay: day}) =>
    `${joinedBy(', ', `It was “${oldTitle}”`, day && `last billable on ${moment(day).format('LL')}`)}.`,
  noSuccessor: 'No successor is known, so these are only guesses.',
  offered: {
    successors: 'Its successors',
    slip: 'Did you mean',
    family: 'Nearest codes, not matches',
    block: 'Nearest block, not matches',
  },
  offeredInBrief: (offeredAs, codes) =>
    `${offeredLeads[offeredAs]}: ${codes.slice(0, BRIEF).join(', ')}${codes.length > BRIEF ? '…' : ''}`,
  matches: 'Matches',
  otherMatches: 'Other matches',
};

/** For several codes that are reported together. */
export const togetherWording = {
  copyAll: 'Copy all',
  copyLines: 'With descriptions',
  warnings: (count) => counted(count, 'warning'),
  conflict: ([one, other]) => `${one} conflicts with ${other}`,
  conflictRule: 'Do not report together, unless the conditions are unrelated.',
  misordered: ([early, late]) => `${late} goes before ${early}`,
  notBillable: (codes) => `Not billable: ${codes.join(', ')}`,
  checked: (codes, reminders) =>
    joinedBy(' · ', `${counted(codes, 'code')} checked`, reminders && counted(reminders, 'reminder')),
  problemsFound: 'See above before you copy',
  nothingFound: 'No Excludes1 or order conflict found',
  scope:
    'Checked against the Tabular List’s Excludes1, Code first and Use additional notes, and for codes that are not billable. Not checked against the chart, the Guidelines or a payer’s rules.',
  reminders: 'Notes that no code here meets',
  unchecked: (count) => `${counted(count, 'Excludes1 note')} with no code to check against`,
  toReview: (uncoded, doubted) =>
    `To review: ${joinedBy(', ', uncoded && `${uncoded} without a code`, doubted && `${doubted} in doubt`)}`,
};
