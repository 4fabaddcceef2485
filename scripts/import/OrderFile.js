// Fixed columns: order number, code, billable flag, short description, long description.
const ROW = /^(\d{5}) (?=[A-Z][0-9A-Z]{2,6} +[01] )(.{7}) ([01]) .{60} (\S.*)$/;

function describeBadLine(line, index, count) {
  if (index === 0) {
    return line.startsWith('<')
      ? 'it is XML. Are the order file and the Tabular List swapped?'
      : 'line 1 does not have the columns of icd10cm-order-YEAR.txt';
  }
  return index === count - 1
    ? `it is truncated in the middle of line ${index + 1}`
    : `line ${index + 1} does not have the expected columns`;
}

/** The order file's text → `{code, billable, longDesc}` for each row. */
export function parseOrderFile(text) {
  return text.split(/\r\n?|\n/).map((line, index, lines) => {
    const match = ROW.exec(line);
    if (!match) {
      throw new Error(describeBadLine(line, index, lines.length));
    }
    const [, number, code, flag, longDesc] = match;
    if (Number(number) !== index + 1) {
      throw new Error(`line ${index + 1} has order number ${number}, so rows are missing, repeated or out of order`);
    }
    return {code: code.trimEnd(), billable: Number(flag), longDesc: longDesc.trimEnd()};
  });
}

export const orderFormat = {
  role: 'order file',
  usualName: 'icd10cm-order-YEAR.txt',
  namePattern: /^icd10cm[-_]order(?!.*addenda).*\.txt$/i,
  parse: parseOrderFile,
};
