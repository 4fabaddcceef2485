// A rule is a test with the words that complete "… must be".
export const rule = (expected, test) => ({expected, test});

export const text = rule('text', (value) => typeof value === 'string' && value.trim() !== '');
export const wholeNumber = rule('a whole number', (value) => Number.isSafeInteger(value) && value >= 0);
export const absent = rule('null', (value) => value === null || value === undefined);
export const oneOf = (values) => rule(`one of ${values.join(', ')}`, (value) => values.includes(value));
export const listOf = (item) =>
  rule(`a list, each item ${item.expected}`, (value) => Array.isArray(value) && value.every(item.test));
export const filledList = rule('a list that is not empty', (value) => Array.isArray(value) && value.length > 0);

/** Throws an error that names `label` and the first field of `record` to break its rule. */
export function checkFields(label, record, rules) {
  if (record === null || typeof record !== 'object') {
    throw new Error(`${label} must be an object`);
  }
  for (const [field, {expected, test}] of Object.entries(rules)) {
    if (!test(record[field])) {
      throw new Error(`${label}: ${field} must be ${expected}`);
    }
  }
}

/** Checks records that each have an id of their own. `rulesFor(record)` gives the rules of the other fields. */
export function checkRecords(noun, records, rulesFor) {
  const ids = new Set();
  records.forEach((record, index) => {
    checkFields(`${noun} number ${index + 1}`, record, {id: text});
    checkFields(`${noun} ${record.id}`, record, {id: rule('unique', (id) => !ids.has(id)), ...rulesFor(record)});
    ids.add(record.id);
  });
}
