/** E119 → E11.9. Codes are stored and passed around without their dot. */
export const dotted = (code) => (code.length > 3 ? `${code.slice(0, 3)}.${code.slice(3)}` : code);

// Word processors and phone keyboards turn a hyphen into any of the longer dashes.
const TRAILING_MARK = /[-,\u2010-\u2015\u2212]/;

/** A code as typed ("e11.9,", "E11.-", "e11 9") → its stored form. */
export function undotted(text) {
  const code = text.toUpperCase().replace(/[.\s]/g, '');
  let end = code.length;
  while (end > 0 && TRAILING_MARK.test(code[end - 1])) {
    end--;
  }
  return code.slice(0, end);
}

/** Whether a value has the shape of a stored code. The second and third characters can be letters: QA0, C4A. */
export const isStoredCode = (value) => typeof value === 'string' && /^[A-Z][0-9A-Z]{2,6}$/.test(value);
