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

export const codeDetailWording = {
  billable: 'Billable',
  seventh: (character, meaning) => `7th character ${character}: ${meaning}`,
  otherSevenths: 'Other 7th characters',
  children: 'More specific codes',
  chooseSeventh: 'Choose a 7th character',
  needsChild: (code) => `${code} cannot be reported on a claim. Choose a billable code below it.`,
  showBillable: 'List all billable codes',
  billableUnder: (count, code) => `${counted(count, 'billable code')} under ${code}`,

  notes: 'Tabular List notes',
  noNotes: 'No note in the Tabular List governs this code.',
  ownNotes: 'On this code',
  notesFrom: ({level, from}) => `From ${level === 'block' ? 'block ' : ''}${from}`,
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
  expired: ({validTo}) => ({
    title: 'This code set has expired',
    text: `It was valid until ${day(validTo)}. For later dates of service, check for updates in Settings.`,
  }),
  notYetValid: ({validFrom}) => ({
    title: 'This code set is not in force yet',
    text: `Use it only for dates of service from ${day(validFrom)}.`,
  }),

  notValid: 'Not valid',
  missing: (code) => `${code} is not in this code set.`,
  nearest: 'Nearest codes that exist',
  nothingNear: 'No code is near it. Go back, and search for the condition in words.',
  emptyRange: 'This code set has no codes in this range',
  emptyRangeHint: 'Go back, and search for the condition in words.',
};
