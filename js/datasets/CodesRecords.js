/** As in a dictionary, this mark at the start of a title stands for the parent's title. */
export const PARENT_TITLE = '~';

export const extendedDescription = (title, meaning) => `${title}, ${meaning}`;

/** Given codes in Tabular order, one call each, `parentOf(entry)` returns the entry of the code's longest prefix. */
export function createLineage() {
  const open = [];
  return function parentOf(entry) {
    while (open.length > 0 && !entry.code.startsWith(open[open.length - 1].code)) {
      open.pop();
    }
    open.push(entry);
    return open[open.length - 2];
  };
}

/**
 * Spells out each record, `[code, billable, wording, {longDesc, notes}?]`. `wording` is a title, or, on a code with a
 * 7th character, the index of that character's meaning in `sevenths`.
 */
export function* decodeRecords({records, groups, sevenths}) {
  const blockIds = new Map(groups.map((group, index) => [group.firstCode, index + 1]));
  const parentOf = createLineage();
  let blockId;
  for (let index = 0; index < records.length; index++) {
    const [code, billable, wording, extras] = records[index];
    blockId = blockIds.get(code) ?? blockId;
    const entry = {position: index + 1, code, billable, blockId};
    const parent = parentOf(entry);
    entry.parentPosition = parent?.position ?? null;
    if (typeof wording === 'number') {
      entry.title = parent.title;
      entry.seventh = sevenths[wording];
      entry.longDesc = extras?.longDesc ?? extendedDescription(entry.title, entry.seventh);
    } else {
      entry.title = wording[0] === PARENT_TITLE ? parent.title + wording.slice(1) : wording;
      entry.seventh = null;
      entry.longDesc = extras?.longDesc ?? entry.title;
    }
    yield entry;
  }
}
