import {DRUGS, NEOPLASMS} from '../../codes/index/Books.js';
import {withThousands} from './CommonWording.js';

const byMainTerm = {jump: 'Jump to a term', topLevel: 'Main terms'};

export const browseWording = {
  browse: 'Browse',
  index: 'Index',
  books: {
    diseases: {
      ...byMainTerm,
      title: 'Index to Diseases',
      summary: 'Diseases and injuries, by main term',
      notFound: 'No main term starts so. Type the condition first, then its site: pain knee.',
    },
    tabular: {
      title: 'Tabular List',
      summary: 'Every code, by chapter',
      jump: 'Jump to a code',
      topLevel: 'Chapters',
      notFound: 'No chapter, block or category has that code or those words.',
    },
    causes: {
      ...byMainTerm,
      title: 'External Cause Index',
      summary: 'How and where an injury happened',
      notFound: 'No main term starts so. Type the event first: fall from ladder.',
    },
    neoplasms: {
      title: 'Neoplasm Table',
      summary: 'By site and behavior',
      jump: 'Jump to a site',
      topLevel: 'Sites',
      notFound: 'No site starts so. Look up a kind of tumor in the Index to Diseases.',
    },
    drugs: {
      title: 'Drug Table',
      summary: 'Drugs and chemicals, by intent',
      jump: 'Jump to a substance',
      topLevel: 'Substances',
      notFound: 'No substance starts so. Try its generic name or its class.',
    },
  },
  columns: {
    [NEOPLASMS]: ['Malignant primary', 'Malignant secondary', 'In situ', 'Benign', 'Uncertain', 'Unspecified'],
    [DRUGS]: [
      'Poisoning, accidental',
      'Poisoning, self\u2011harm',
      'Poisoning, assault',
      'Poisoning, undetermined',
      'Adverse effect',
      'Underdosing',
    ],
  },
  chapter: (number) => `Chapter ${number}`,
  pathStep: ' › ',
  see: 'see',
  seeAlso: 'see also',
  noCode: 'no code',
  manifestation: (code) => `manifestation code ${code}`,
  corrected: (printed) => `Corrected from the Tabular List. Published as ${printed}.`,
  clear: 'Clear',
  earlier: 'Earlier entries',
  noSubterm: (words) => `No subterm here starts with “${words.join(' ')}”.`,
  missing: 'This is not in the installed code set',
  missingHint: 'Check for updates in Settings.',
  leading: 'In the Index',
  leadingSummary: 'The entries that lead to this code',
  leadingCount: (count) =>
    count === 0
      ? 'No entry gives this code or a heading above it.'
      : `${withThousands(count)} ${count === 1 ? 'entry leads' : 'entries lead'} here. A dash means that more characters are needed.`,
  showMore: (count) => `Show ${count} more`,
};
