import moment from 'moment';
import {counted} from './CommonWording.js';

const day = (date) => moment(date).format('MMMM D, YYYY');

// An instruction's text runs on from its label: "Use additional" + "external cause code".
const noteLabels = {
  inclusionTerm: 'Inclusion terms',
  includes: 'Includes',
  excludes1: 'Excludes1',
  excludes2: 'Excludes2',
  codeFirst: 'Code first',
  useAdditionalCode: 'Use additional',
  codeAlso: 'Code also',
  notes: 'Note',
  sevenChrNote: '7th character rule',
  sevenChrDef: '7th characters',
  visualImpairment: 'Table',
};
const noteNames = {...noteLabels, useAdditionalCode: 'Use additional code'};
const from = {code: 'From ', block: 'From block ', chapter: 'From '};

export const codeDetailWording = {
  billable: 'Billable',
  copyCode: 'Copy code',
  copyWithDescription: 'With description',
  copied: 'Copied',
  notCopied: 'Nothing was copied.',
  sides: 'Side',
  side: (side) => (side ? side[0].toUpperCase() + side.slice(1) : 'Unspecified'),
  sevenths: '7th character',
  seventh: ({code, seventh}) => `7th character ${code[6]}: ${seventh}`,
  children: 'More specific codes',
  chooseSeventh: 'Choose a 7th character',
  needsChild: (code) => `${code} cannot be reported on a claim. Choose a billable code below it.`,
  showBillable: (code) => `All billable codes under ${code}`,
  billableUnder: (count, code) => `${counted(count, 'billable code')} under ${code}`,

  notes: 'Tabular List notes',
  otherNotes: 'Other Tabular List notes',
  noNotes: 'No note in the Tabular List governs this code.',
  from,
  notesFrom: (level) => (level.isOwn ? 'On this code' : from[level.level] + level.from),
  noteLabels,
  noteKinds: (kinds) => kinds.map((kind) => noteNames[kind]).join(', '),
  noteMeanings: {
    excludes1: 'Not coded here. Do not report together, unless the conditions are unrelated.',
    excludes2: 'Not included here. Both may be reported if the patient has both.',
  },

  path: 'Where it belongs',
  levels: {block: 'Block', category: 'Category', subcategory: 'Subcategory', parent: 'Parent code'},

  release: ({datasetVersion, validFrom, validTo}) =>
    `ICD-10-CM FY${parseInt(datasetVersion, 10)} (version ${datasetVersion}), valid from ${day(validFrom)} to ${day(validTo)}.`,
  changes: {
    added: ({date}) => `Added on ${day(date)}. Not valid for earlier dates of service.`,
    billable: ({date}) => `Billable since ${day(date)}. Earlier dates of service need a longer code.`,
    retitled: ({date, oldTitle}) => `Retitled on ${day(date)}. It was “${oldTitle}”.`,
  },

  deleted: 'Deleted',
  deletedOn: ({date}) => `Deleted on ${day(date)}.`,
  billableUntil: ({lastBillableDay}) => `Billable only for dates of service up to ${day(lastBillableDay)}.`,
  oldTitle: ({oldTitle}) => `It was then “${oldTitle}”.`,
  successors: ({date}) => `From ${day(date)}, choose from`,
  notOfficial: 'These successors are not from the official Conversion Table. Confirm your choice in the Index.',
  guesses: 'No successor is known',
  guessesHint: 'These are only guesses: a search for its old title, and the nearest codes that exist.',
  searchOldTitle: 'Search for its old title',

  notValid: 'Not valid',
  missing: (code) => `${code} is not in this code set.`,
  nearest: 'Nearest codes that exist',
  nothingNear: 'No code is near it. Go back, and search for the condition in words.',
  emptyRange: 'This code set has no codes in this range',
  emptyRangeHint: 'Go back, and search for the condition in words.',
};
