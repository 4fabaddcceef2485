const ONE_ENTRY_EACH = {index: ['Frostbite'], eindex: ['Cold'], neoplasm: ['Neoplasm, neoplastic'], drug: ['Aspirin']};

// A line is a dash for each level, a title with any modifier in braces, and then the entry's other elements as XML.
function bookXml(lines, year) {
  const open = [];
  const closeDownTo = (depth) => open.splice(depth).reduceRight((text, name) => `${text}</${name}>`, '');
  const terms = lines.map((line) => {
    const [, dashes, title, elements] = /^(-*) ?([^<]*?) ?(<.*|)$/.exec(line);
    const closing = closeDownTo(dashes.length);
    open.push(dashes ? 'term' : 'mainTerm');
    return `${closing}<${open.at(-1)}><title>${title.replace(/{(.*?)}/g, '<nemod>($1)</nemod>')}</title>${elements}`;
  });
  return `<ICD10CM.index><version>${year}</version><letter>${terms.join('\n')}${closeDownTo(0)}</letter></ICD10CM.index>`;
}

export const cells = (codes) =>
  codes
    .split(' ')
    .map((code, place) => `<cell col="${place + 2}">${code}</cell>`)
    .join('');

/** The four files of an Index, by name. `books` gives the lines of any of index, eindex, neoplasm and drug. */
export const indexFiles = (books, year = 2027) =>
  Object.fromEntries(
    Object.entries({...ONE_ENTRY_EACH, ...books}).map(([name, lines]) => [
      `icd10cm_${name}_${year}.xml`,
      bookXml(lines, year),
    ]),
  );
