import {undotted} from './CodeText.js';

const CODE = '(?:[A-Z]\\d[0-9A-Z]|QA\\d)(?:\\.[0-9A-Z]{1,4})?';
const MORE_CHARACTERS = '(?:\\.?-)?';
const UP_TO = '(?: ?[-–] ?|\\.-| to )';
const MENTION = new RegExp(`\\b(${CODE})(?:${MORE_CHARACTERS}${UP_TO}(${CODE}))?\\b(?:\\.?-(?!\\w))?`, 'g');
// What follows these is a name that only looks like a code: vitamin B12, LGMD R22.
const BEFORE_A_NAME = /(?:vitamin|LGMD|parvovirus|HLA|coenzyme|hemoglobin)[ -]$/i;

/** Splits text into parts: {text}, with `code` where it names one, and `lastCode` too where it names a range. */
export function splitAtCodes(text) {
  const parts = [];
  let end = 0;
  for (const match of text.matchAll(MENTION)) {
    const [mention, first, last] = match;
    const before = text.slice(end, match.index);
    if (mention.length > 3 || !BEFORE_A_NAME.test(before)) {
      parts.push({text: before}, {text: mention, code: undotted(first), lastCode: last && undotted(last)});
      end = match.index + mention.length;
    }
  }
  return [...parts, {text: text.slice(end)}].filter((part) => part.text);
}
