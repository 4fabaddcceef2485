// Soft hyphens, zero-width and direction marks, and the signs after a brand, which NFKC would spell out as "TM".
const UNSEEN = /[\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff®™]|\ufe0f/g;
const APOSTROPHES = /[´`ʼ‘’‚‛′]/g;
const QUOTES = /[“”„‟″«»]/g;
const DASHES = /[\u2010-\u2015\u2043\u2212]/g;
const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// The cells of some tables run together when copied: "E11.9Type 2 diabetes", "E11.9I10".
const RUN_ON_CODE = /[A-Z]\d[\dAB]\.\d[\dX]{0,3}[A-Z]?(?=[A-WYZ](?:[a-z]{2}|\d\d))/g;

/** Pasted text as a plain keyboard would have typed it. Every kind of line end becomes "\n". */
export const cleanText = (text) =>
  text
    .replace(UNSEEN, '')
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKC')
    .replace(DASHES, '-')
    .replace(RUN_ON_CODE, '$& ')
    .replace(LINE_ENDS, '\n');
