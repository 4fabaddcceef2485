import {isStoredCode} from '../codes/CodeText.js';
import {NOTE_KINDS} from '../codes/NoteKinds.js';
import {forEachInTurns} from '../storage/YieldToEventLoop.js';
import {validateHistory} from './CodesHistory.js';
import {validateIndex} from './CodesIndex.js';
import {createLineage, PARENT_TITLE} from './CodesRecords.js';
import {absent, checkFields, filledList, listOf, rule, text} from './Shape.js';

export const calendarDate = rule(
  'a date, such as 2026-10-01',
  (value) => typeof value === 'string' && new Date(`${value}T00:00:00Z`).toJSON()?.slice(0, 10) === value,
);

const optional = ({expected, test}) => rule(expected, (value) => absent.test(value) || test(value));
const notes = optional(
  listOf(
    rule(
      'a kind of note followed by its texts',
      (note) => Array.isArray(note) && note.length > 1 && NOTE_KINDS.includes(note[0]) && note.every(text.test),
    ),
  ),
);
const EXTRAS = {longDesc: optional(text), notes};

/** Returns the blocks that hold codes, in order. */
function checkGroups(groups) {
  const names = new Set();
  const earlierGroup = rule('the name of an earlier chapter or block', (parent) => names.has(parent));
  groups.forEach((group, index) => {
    checkFields(`Group number ${index + 1}`, group, {name: text});
    checkFields(`Group ${group.name}`, group, {
      name: rule('unique', (name) => !names.has(name)),
      title: text,
      parent: group.firstCode ? earlierGroup : optional(earlierGroup),
      firstCode: optional(rule('a three-character category', (code) => isStoredCode(code) && code.length === 3)),
      notes,
    });
    names.add(group.name);
  });
  return groups.filter((group) => group.firstCode);
}

function faultOf([code, billable, wording], hasParent, sevenths) {
  if (billable !== 0 && billable !== 1) {
    return 'billable must be 0 or 1';
  }
  if (code.length > 3 && !hasParent) {
    return 'it must follow its category';
  }
  if (typeof wording === 'number') {
    return code.length === 7 && sevenths[wording] ? null : 'a 7th character must have one of the listed meanings';
  }
  return text.test(wording) && (hasParent || wording[0] !== PARENT_TITLE) ? null : 'title must be text';
}

export async function validateCodes(dataset) {
  checkFields('The dataset', dataset, {
    validFrom: calendarDate,
    validTo: rule('a date, no earlier than validFrom', (date) => calendarDate.test(date) && date >= dataset.validFrom),
    sevenths: listOf(text),
    groups: filledList,
  });
  const {records, sevenths} = dataset;
  const blocksToCome = checkGroups(dataset.groups);
  const seen = new Set();
  const parentOf = createLineage();
  await forEachInTurns(records, (record, index) => {
    if (!Array.isArray(record) || !isStoredCode(record[0])) {
      throw new Error(`Code number ${index + 1} must be a list that starts with an undotted code`);
    }
    const code = record[0];
    const fault = seen.has(code) ? 'code must be unique' : faultOf(record, Boolean(parentOf({code})), sevenths);
    if (fault) {
      throw new Error(`Code ${code}: ${fault}`);
    }
    if (record.length > 3) {
      checkFields(`Code ${code}`, record[3], EXTRAS);
    }
    if (code === blocksToCome[0]?.firstCode) {
      blocksToCome.shift();
    } else if (index === 0) {
      throw new Error(`Code ${code}: it must be in a block`);
    }
    seen.add(code);
  });
  if (blocksToCome.length > 0) {
    throw new Error(`Group ${blocksToCome[0].name}: firstCode must be a code that follows the previous block's`);
  }
  validateHistory(dataset, calendarDate);
  await validateIndex(dataset, seen);
}
