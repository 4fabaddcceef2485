import {dotted, undotted} from '../CodeText.js';
import {cleanText} from './CleanText.js';
import {hasWordsBeside, surroundingsOf, withoutCodeSetNames} from './Surroundings.js';

// The last two have a letter for a digit (JO6), or a digit for a letter (110), or are ICD-9's.
const CATEGORY = '(?:[A-Z]\\d[\\dA-Z]|QA\\d|[A-Z][ILO][\\dILO]|\\d{3})';
const AFTER_DOT = '\\d?\\.(?:\\d[\\dA-Z]{0,5}|[A-Z](?:[\\dX][\\dA-Z]{0,3}|[AB])?)';
const AFTER_WRONG_MARK = '[,-]\\d[\\dA-Z]{0,3}';
// "e11 9" is one code, but "Z3A 32 weeks" is a code and words.
const AFTER_SPACE = '\\.? \\d(?:[\\dX]{2}[\\dA-Z]|[\\dX]{0,2})(?= *(?:$|[\\n\\t,;]|[A-Z]\\d\\d))';
const TOKEN = new RegExp(
  `\\b(?:[A-Z]\\d[\\dAB](?:${AFTER_WRONG_MARK}|${AFTER_SPACE})|${CATEGORY}(?:${AFTER_DOT}|[\\dA-Z]{0,6}))\\b(?!\\.\\d)`,
  'gi',
);

const DOTTED = /^(?:[A-Z]\d|QA).+\./;
// Few words have the first shape. Many have the second (T1A, G10P9, V600E), so there the code set decides.
const PLAIN = /^[A-Z]\d(?:\d|[AB](?=[\d ,]))[ ,-]?(?:[\dX]*[ADS]?|\d[\dX]{2}[A-Z])$/;
const POSSIBLE = /^(?:[A-Z]\d[\dAB]|QA\d)[\dA-Z]{0,4}$/;
const LOOKALIKE = /^(?=.*\d)[A-Z01][\dILO]{2}\.?[\dILOX]{0,4}[ADS]?$/;
// A number that starts 99 and has five digits is a visit's CPT code.
const ICD9_NUMBER = /^(?!99\d{3})\d{3}\.?\d{0,2}$/;
const ICD9_LETTERED = /^(?:V(?!00|9[2-9])\d\d\.?\d\d?|E[089]\d\d\.\d)$/;
const TEMPERATURE = /^10\d\.\d$/;
// Within a sentence, "x10" is a count and "M1a" a tumour's stage.
const COUNT_OR_STAGE = /^(?:[xX][\d ,-]+|[A-Z]\d[a-z])$/;

const RANGE_GAP = /^(?:\.?-)?(?: *- *|\.-| +(?:to|through|thru) +)$/i;
const ONE_CODE = /^([^A-Z\d]*)([A-Z][A-Z\d. ]{0,14}?)[^A-Z\d]*$/i;
const CODE_OR_START = /^(?:[A-Z]\d|QA(?![A-Z]))[\dA-Z]{0,5}$/;

function shapeOf(typed, {isName, hasUnit, opensItem}) {
  const upper = typed.toUpperCase();
  if (DOTTED.test(upper)) {
    return 'dotted';
  }
  if (isName || (hasUnit && /^[\dQX]/.test(upper)) || (!opensItem && COUNT_OR_STAGE.test(typed))) {
    return null;
  }
  if (ICD9_NUMBER.test(upper)) {
    return 'number';
  }
  if (PLAIN.test(upper)) {
    return 'plain';
  }
  if (LOOKALIKE.test(upper) && /^\d|.[ILO]/.test(upper)) {
    return 'lookalike';
  }
  return POSSIBLE.test(upper) ? 'possible' : null;
}

function tokensOf(text) {
  const tokens = [];
  for (const {0: typed, index: from} of text.replace(/_/g, ' ').matchAll(TOKEN)) {
    const isFraction = /^\d\.\d/.test(text.slice(Math.max(0, from - 2), from + 1));
    if (/\d/.test(typed) && !isFraction) {
      const to = from + typed.length;
      const around = surroundingsOf(text, from, to);
      tokens.push({...around, from, to, text: typed.toUpperCase(), shape: shapeOf(typed, around)});
    }
  }
  return tokens.filter(({shape}) => shape);
}

// Numbers and lookalikes are taken for codes only where nothing else would stand.
function standsAsCode({shape, text, label, opensItem}, {isList, tokens}) {
  const isLabelled = /ICD[- ]?\d/i.test(label);
  if (shape !== 'number') {
    return shape !== 'lookalike' || isList || isLabelled;
  }
  if (text.includes('.')) {
    return isList || isLabelled || (opensItem && !TEMPERATURE.test(text));
  }
  return isLabelled || (isList && !label && (tokens.length === 1 || tokens.some((token) => /\D/.test(token.text))));
}

function asTypedCode({shape, text, label, opensItem, start, end}, isList) {
  const code = text.replace(/[. ,]/g, '');
  const isIcd9 = shape === 'number' || (ICD9_LETTERED.test(text) && !label.includes('10'));
  return {
    kind: isIcd9 ? 'icd9' : 'code',
    start,
    end,
    typed: isIcd9 || code.includes('-') ? text : dotted(code),
    code,
    isSure: shape === 'plain' ? isList || opensItem || text.length > 5 : shape !== 'possible',
  };
}

// A dash also parts the codes of a list: "E11.9 - I10", "E11-I10-N18".
function opensRange(text, tokens, index) {
  const gapAfter = (at) => (tokens[at] && tokens[at + 1] ? text.slice(tokens[at].to, tokens[at + 1].from) : '');
  const isLinked = (at) => RANGE_GAP.test(gapAfter(at));
  if (!isLinked(index) || isLinked(index - 1) || isLinked(index + 1)) {
    return false;
  }
  const [first, last] = [undotted(tokens[index].text), undotted(tokens[index + 1].text)];
  const shared = gapAfter(index) === ' - ' ? 3 : 1;
  const areAlike = first.length + last.length === 6 || first.slice(0, shared) === last.slice(0, shared);
  return POSSIBLE.test(first) && POSSIBLE.test(last) && first < last && areAlike;
}

/** The whole text as one code or its start, whatever dots and spaces it has ("E 11.9", "S72.001 A"), or null. */
export function asOneCode(text) {
  const [, lead, typed = ''] = ONE_CODE.exec(withoutCodeSetNames(text)) ?? [];
  const code = undotted(typed);
  return CODE_OR_START.test(code)
    ? {kind: 'start', start: lead.length, end: lead.length + typed.length, typed: dotted(code), code, isSure: false}
    : null;
}

/**
 * What reads as a code in cleaned text, in order: `{kind, start, end, typed, code, isSure}`.
 * - `kind`: 'code', 'start' (two characters, alone), 'range' (which adds `lastCode`) or 'icd9'
 * - `start` and `end` cover any label; `typed` is for showing, and `code` is undotted
 * - `isSure`: false where it is a word unless the code set has it
 */
export function findTypedCodes(text) {
  const tokens = /\d/.test(text) ? tokensOf(text) : [];
  if (tokens.length === 0) {
    const whole = asOneCode(text);
    return whole?.code.length === 2 ? [whole] : [];
  }
  const isList = !hasWordsBeside(text, tokens);
  const kept = tokens.filter((token) => standsAsCode(token, {isList, tokens}));
  const found = [];
  for (let index = 0; index < kept.length; index++) {
    const first = asTypedCode(kept[index], isList);
    if (opensRange(text, kept, index)) {
      const {end, typed, code} = asTypedCode(kept[++index], isList);
      found.push({...first, kind: 'range', end, typed: `${first.typed}-${typed}`, lastCode: code, isSure: true});
    } else {
      found.push(first);
    }
  }
  return found;
}

/** The same for two queries that differ only in how they were typed: "e11 9" and "E119", "Chest  pain" and "chest pain". */
export function queryIdentity(typed) {
  const text = cleanText(typed);
  const found = findTypedCodes(text);
  const isList = found.length > 0 && !hasWordsBeside(text, found);
  const identity = isList ? found.map((each) => each.typed).join(' ') : (asOneCode(text)?.typed ?? text);
  return identity.toLowerCase().replace(/\s+/g, ' ').trim();
}
