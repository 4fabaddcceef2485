import {undotted} from '../../codes/CodeText.js';
import {cleanText} from '../../codes/typed/CleanText.js';

const CODE = '(?:[a-z]\\d[0-9a-z]|qa\\d)[0-9a-z]*(?:\\.[0-9a-z]+)*';
const CODE_OR_RANGE = new RegExp(`\\b${CODE}(?:[-\\u2013]${CODE})?`, 'gi');
const LONE_CODE = /^[a-z]\d\d[. ]{1,2}\d[0-9a-z]{0,3}$/i;
const RANGE_DASH = /[-\u2013]/;
const PUNCTUATION = '\\s,;|/&+:.*#>=_`"\'()[\\]{}\\u200b-\\u2015\\u2018-\\u201d\\u2022\\u00b7-';
const BULLET = new RegExp(`^(?:\\d{1,5}(?=[.),;|\\s]))?[${PUNCTUATION}]*$`);
const ONLY_JOINING = new RegExp(`^[${PUNCTUATION}]*(?:(?:and|or)[${PUNCTUATION}]*)?$`, 'i');
const LIST_MARK = /[,;|]/;

// What is left of the text beside a code, without the marks that only set it apart.
function bare(text) {
  const words = text
    .replace(/^[\s.,;|:)\]\u2013\u2014-]+/, '')
    .replace(/[\s,;|:([\u2013\u2014-]{1,20}$/, '')
    .replace(/^\(([^()]*)\)$/, '$1');
  return ONLY_JOINING.test(words) ? '' : words;
}

const hasOnlyCodes = (text) => bare(text.replace(CODE_OR_RANGE, ' ')) === '';

// A mistyped code must be reported, and a word of the same shape must not.
function codesIn(line, isCategory) {
  const isList = hasOnlyCodes(line);
  const isCode = (text) =>
    text.includes('.') || isCategory(text.slice(0, 3).toUpperCase()) || (isList && /^.\d\d/.test(text));
  return Array.from(line.matchAll(CODE_OR_RANGE))
    .filter(([written]) => isCode(written))
    .map(({0: written, index}) => ({written, start: index, end: index + written.length}));
}

// Where codes come before their words, one in the middle of those words is only mentioned.
function listedOf(codes, line) {
  const listed = [codes[0]];
  codes.slice(1).forEach((code, index) => {
    const gap = line.slice(codes[index].end, code.start).trim();
    if (LIST_MARK.test(gap.slice(-1)) || (listed[listed.length - 1] === codes[index] && ONLY_JOINING.test(gap))) {
      listed.push(code);
    }
  });
  return listed;
}

/**
 * Reads a line as people type one: "E11.9, I10", "1. E11.9 - check the A1c", "Diabetes (E11.9)".
 * Returns its `entries`, each {code, beside}, the `strays` that belong to none, and any `title` before them.
 * `isCategory(characters)` tells a code from a word of the same shape, such as A1c or B12.
 */
export function readLine(line, isCategory) {
  const cleaned = cleanText(line).trim();
  if (LONE_CODE.test(cleaned)) {
    return {entries: [{code: undotted(cleaned), beside: []}], strays: []};
  }
  const codes = codesIn(line, isCategory);
  if (codes.length === 0) {
    return {entries: [], strays: bare(line) ? [line.trim()] : []};
  }
  const [opening, rest] = [line.slice(0, codes[0].start), line.slice(codes[0].start)];
  if (codes.length > 1 && opening.trim().endsWith(':') && hasOnlyCodes(rest)) {
    return {...readLine(rest, isCategory), title: opening.trim()};
  }

  const codesLead = BULLET.test(opening);
  const items = codesLead ? listedOf(codes, line) : codes;
  const [entries, strays] = [[], []];
  items.forEach(({written, start, end}, index) => {
    const isLast = index === items.length - 1;
    const before = codesLead ? '' : bare(line.slice(items[index - 1]?.end, start));
    const following = codesLead || isLast ? line.slice(end, items[index + 1]?.start).trim() : '';
    const isStray = items.length > 1 && LIST_MARK.test(following.charAt(0));
    const after = isStray ? '' : bare(following);
    if (RANGE_DASH.test(written)) {
      strays.push(`${before} ${written} ${after}`.trim());
    } else {
      entries.push({code: undotted(written), beside: [before, after].filter(Boolean)});
    }
    if (isStray && bare(following)) {
      strays.push(bare(following));
    }
  });
  return {entries, strays};
}
