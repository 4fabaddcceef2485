import {decodeRecords} from './CodesRecords.js';

const CODE_COLUMNS = ['position', 'code', 'billable', 'parent_position', 'block_id', 'long_desc', 'title', 'seventh'];
const NOTE_COLUMNS = ['ordinal', 'kind', 'text'];

function* codeRows(dataset) {
  for (const {position, code, billable, parentPosition, blockId, longDesc, title, seventh} of decodeRecords(dataset)) {
    const ownTitle = seventh === null && title !== longDesc ? title : null;
    yield [position, code, billable, parentPosition, blockId, longDesc, ownTitle, seventh];
  }
}

function* noteRows(owners, notesOf) {
  for (let index = 0; index < owners.length; index++) {
    const notes = notesOf(owners[index]);
    if (notes) {
      let ordinal = 0;
      for (const [kind, ...texts] of notes) {
        for (const text of texts) {
          yield [index + 1, ordinal++, kind, text];
        }
      }
    }
  }
}

export async function fillCodeTables(dataset, staging) {
  const {validFrom, validTo, groups, records} = dataset;
  const groupIds = new Map(groups.map(({name}, index) => [name, index + 1]));
  const groupRows = groups.map(({name, title, parent}) => [
    groupIds.get(name),
    groupIds.get(parent) ?? null,
    name,
    title,
  ]);
  const groupNotes = noteRows(groups, (group) => group.notes);
  const codeNotes = noteRows(records, (record) => record[3]?.notes);
  await staging.insert('code_release', ['valid_from', 'valid_to'], [[validFrom, validTo]]);
  await staging.insert('code_group', ['id', 'parent_id', 'name', 'title'], groupRows);
  await staging.insert('group_note', ['group_id', ...NOTE_COLUMNS], groupNotes);
  await staging.insert('code', CODE_COLUMNS, codeRows(dataset));
  await staging.insert('code_note', ['position', ...NOTE_COLUMNS], codeNotes);
}
