import {dotted} from '../../codes/CodeText.js';
import {withThousands} from './CommonWording.js';

// The first table of each holds what is counted.
const USER_DATA = {
  'Saved codes, with their notes': ['favorite'],
  'Quizzes, with their answers': ['quiz_attempt', 'attempt_question', 'attempt_answer', 'section_score'],
  'Lessons marked as read': ['lesson_progress'],
};

function describeUserData({counts, damagedTables}) {
  return Object.entries(USER_DATA).flatMap(([title, tables]) => {
    const count = counts[tables[0]];
    if (tables.some((table) => damagedTables.includes(table))) {
      return {title, isLoss: true, text: `${withThousands(count)} recovered. Any in the damaged part are lost.`};
    }
    return count > 0 ? {title, text: `All recovered: ${withThousands(count)}.`} : [];
  });
}

function describeOtherLosses({damagedTables, lostCodes, lostRelease}) {
  const named = Object.values(USER_DATA).flat();
  return [
    lostCodes.length > 0 && {title: 'Saved codes that were lost', text: lostCodes.map(dotted).join(', ')},
    damagedTables.some((table) => !named.includes(table)) && {
      title: 'Recent searches and preferences',
      text: 'Part of this data could not be read.',
    },
    lostRelease && {
      title: 'Codes, lessons and questions',
      text: 'Those that came with the app replace any that could not be read. Check their versions in Settings.',
    },
  ].flatMap((loss) => (loss ? {...loss, isLoss: true} : []));
}

export const storageWording = {
  installing: 'Installing the data for this version. This happens once, and can take a minute.',
  bundledDataNotInstalled: 'The newer data in this version of the app could not be installed.',
  searchNotPrepared: 'Search by words could not be prepared.',
  reload: 'Reload this page',
  otherVersionOpen: 'Another tab has opened a different version of the app.',
  repairing: 'The stored data is damaged. Repairing it…',
  notRepaired: 'The stored data is damaged, and could not be repaired yet.',
  repaired: 'Damaged data was repaired',
  nothingLost: 'Nothing of yours was lost.',
  somethingLost: 'All that could still be read was kept.',
  carryOn: 'Continue',
  /** The lines of a repair's report, each {title, text, isLoss}. */
  repairReport: (report) => [...describeUserData(report), ...describeOtherLosses(report)],
};
