// A dataset's `history` lists each change as `[date, code, change, billable, oldTitle?, successors?, official?]`.
import {CHANGES, isRetirement} from '../codes/CodeHistory.js';
import {isStoredCode} from '../codes/CodeText.js';
import {checkFields, listOf, rule, text} from './Shape.js';

const COLUMNS = ['date', 'code', 'change', 'billable', 'old_title', 'successors', 'official'];

const codeList = listOf(rule('an undotted code', isStoredCode));
const isFlag = (value) => value === 0 || value === 1;

function faultOf([, code, change, billable, oldTitle, successors, official]) {
  if (!isStoredCode(code) || !CHANGES.includes(change) || !isFlag(billable)) {
    return `it must give an undotted code, one of ${CHANGES.join(', ')}, and a billable flag`;
  }
  if (change !== 'added' && !text.test(oldTitle)) {
    return 'it must give the old title';
  }
  return isRetirement(change) && !(codeList.test(successors) && isFlag(official))
    ? 'it must list the successors, and say whether they are official'
    : null;
}

export function validateHistory({history = [], validFrom}, calendarDate) {
  checkFields('The dataset', {history}, {history: listOf(rule('a list', Array.isArray))});
  const seen = new Set();
  history.forEach((item, place) => {
    const [date, lastDate] = [item[0], history[place - 1]?.[0] ?? ''];
    const isInOrder =
      (place > 0 && date === lastDate) || (calendarDate.test(date) && date > lastDate && date <= validFrom);
    const key = `${date} ${item[1]} ${item[2]}`;
    const fault = isInOrder ? faultOf(item) : 'its date must be in order, and no later than validFrom';
    if (fault || seen.has(key)) {
      throw new Error(`Change number ${place + 1} of the history: ${fault ?? 'it must be listed once'}`);
    }
    seen.add(key);
  });
}

/** Stores each retired code with the successors that its own lead to, through every later change. */
export function fillHistory({history = []}, staging) {
  const stillRetired = new Map();
  for (const item of history) {
    if (isRetirement(item[2])) {
      stillRetired.set(item[1], item);
    } else if (item[2] !== 'retitled') {
      stillRetired.delete(item[1]);
    }
  }

  function follow(item) {
    const reached = new Set(item[5]);
    let official = item[6];
    // A Set's loop also visits what is added during it.
    for (const code of reached) {
      const later = stillRetired.get(code);
      later?.[5].forEach((successor) => reached.add(successor));
      official = Math.min(official, later?.[6] ?? 1);
    }
    return [[...reached].filter((code) => !stillRetired.has(code)).join(), official];
  }

  const rowOf = (item) => [
    ...item.slice(0, 4),
    item[2] === 'added' ? null : item[4],
    ...(isRetirement(item[2]) ? follow(item) : [null, null]),
  ];
  return staging.insert('code_change', COLUMNS, history.map(rowOf));
}
