import {PARENT_TITLE} from '../../js/datasets/CodesRecords.js';

const unlessEmpty = (list) => (list.length > 0 ? list : undefined);

const shortened = (title, parentTitle) =>
  parentTitle && title.startsWith(parentTitle) ? PARENT_TITLE + title.slice(parentTitle.length) : title;

/** The lists of a codes dataset, without what `decodeRecords` derives. */
export function encodeLists(groups, entries) {
  const sevenths = [...new Set(entries.map((entry) => entry.seventh).filter(Boolean))];
  const records = entries.map(({code, billable, longDesc, tabularDesc, title, parentTitle, seventh, notes}) => {
    const record = [code, billable, seventh ? sevenths.indexOf(seventh) : shortened(title, parentTitle)];
    const extras = {longDesc: longDesc === tabularDesc ? undefined : longDesc, notes: unlessEmpty(notes)};
    return extras.longDesc || extras.notes ? [...record, extras] : record;
  });
  return {sevenths, groups: groups.map(({notes, ...group}) => ({...group, notes: unlessEmpty(notes)})), records};
}

function serialize(value) {
  if (Array.isArray(value)) {
    return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  }
  if (typeof value !== 'object') {
    return JSON.stringify(value);
  }
  const fields = Object.entries(value).map(([name, field]) => `"${name}":${serialize(field)}`);
  return `{\n${fields.join(',\n')}\n}`;
}

/** JSON with each item of a list on its own line, so that a new release makes a readable diff. */
export const serializeDataset = (dataset) => `${serialize(dataset)}\n`;
