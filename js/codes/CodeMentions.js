const CODE = '(?:[A-Z]\\d[0-9A-Z]|QA\\d)(?:\\.[0-9A-Z]{1,4})?';
const MENTION = new RegExp(`\\b(${CODE})(?:(?:\\.?-)? ?[-–] ?(${CODE}))?\\b(?:\\.?-(?!\\w))?`, 'g');

/** Splits text into parts: {text}, with `code` where it names one, and `lastCode` too where it names a range. */
export function splitAtCodes(text) {
  const parts = [];
  let end = 0;
  for (const match of text.matchAll(MENTION)) {
    parts.push({text: text.slice(end, match.index)});
    parts.push({text: match[0], code: match[1].replace('.', ''), lastCode: match[2]?.replace('.', '')});
    end = match.index + match[0].length;
  }
  return [...parts, {text: text.slice(end)}].filter((part) => part.text);
}
