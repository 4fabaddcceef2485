import {counted, withCause, withThousands} from './CommonWording.js';

const LONGEST_QUOTE = 60;

const quoted = (text) => `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;

export const shareWording = {
  title: 'Share your list',
  count: (count) => counted(count, 'saved code'),
  contents: 'Each code goes with its description, your note and the date saved, as CSV text that a spreadsheet opens.',
  inParts: (count) => `That is too much to share at once, so it comes in ${count} parts. Import them from part 1 on.`,
  share: ({number, of, count}) => (of === 1 ? 'Share' : `Share part ${number} (${counted(count, 'code')})`),
  fileName: (date, {number, of}) => `ICD-10 favorites ${date}${of === 1 ? '' : ` part ${number} of ${of}`}.csv`,
  asBackup:
    'Your list is only on this device. Send it to yourself to keep a copy, and paste that into Import on a new one.',
  failed: (error) => withCause('Your list could not be shared.', error),
};

export const importWording = {
  title: 'Import a list',
  instruction: 'Paste a list shared from this app, cells from a spreadsheet, or any list of codes.',
  boxLabel: 'List of codes',
  placeholder: 'E11.9, I10, J44.9',
  pasted: (length) => `${counted(length, 'character')} pasted.`,
  tooLong: (limit) => `This is over ${withThousands(limit)} characters. Import it in parts.`,
  clear: 'Clear',
  showMore: 'Show more',

  groups: {
    cut: {
      title: (count) => `${counted(count, 'note')} too long`,
      outcome: (limit) => `Only the first ${limit} characters will be kept.`,
    },
    noRoom: {
      title: (count) => `${counted(count, 'note')} left out`,
      outcome: (limit) => `The code has a note already, and both would not fit in ${limit} characters.`,
    },
    unreadable: {title: (count) => `${withThousands(count)} unreadable`, outcome: () => 'Will be left out.'},
    new: {title: (count) => `${withThousands(count)} new`, outcome: () => 'Will go to the top of your list.'},
    retired: {
      title: (count) => `${withThousands(count)} retired`,
      outcome: () => 'Will be saved and marked, for you to replace.',
    },
    renoted: {
      title: (count) => `${withThousands(count)} already saved, with a new note`,
      outcome: () => 'The list’s note will go below any of your own.',
    },
    saved: {title: (count) => `${withThousands(count)} already saved`, outcome: () => 'Will not change.'},
  },
  why: {
    noCode: 'No single code was found in this.',
    unknown: 'This is not an ICD-10-CM code.',
    askew: 'This row is cut short, or has more cells than the header.',
  },
  remarks: ({items, title, unusedColumns, couldBeDayFirst, unreadDate}) =>
    [
      items.length === 0 && 'No codes were found.',
      title.length > 0 && `Taken as a title, and left out: ${quoted(title.join(' '))}.`,
      unusedColumns.length > 0 &&
        `Columns left out: ${quoted(unusedColumns.join(', '))}. Notes come from one headed Note.`,
      couldBeDayFirst && `Dates such as ${couldBeDayFirst} are read with the month first.`,
      unreadDate && `Dates such as ${quoted(unreadDate)} cannot be read, so those codes count as saved today.`,
    ]
      .filter(Boolean)
      .join('\n'),
  // The keyboard can hide the preview, so the button itself says if a note would lose anything.
  confirm({added, renoted, lossy}) {
    const what = added > 0 ? counted(added, 'code') : counted(renoted, 'note');
    return added + renoted === 0
      ? 'Import'
      : `Import ${what}${lossy > 0 ? ` (${counted(lossy, 'note')} will not fit)` : ''}`;
  },
};
