const UNIT =
  '(?:h|hrs?|hours?|d|days?|wks?|weeks?|mos?|months?|yrs?|years?|mins?|minutes?|times|' +
  'lbs?|pounds?|kg|g|grams?|mg|mcg|ml|cc|cm|mm|mmhg|mmol|units?|bpm|degrees?)';

const CODE_SET = `ICD[- ]?(?:10|9)(?! ${UNIT}\\b)(?:[- ]?CM)?\\b`;
const HEADING = '(?:(?:primary|principal|secondary|admitting) )?(?:dx|diagnos[ie]s|codes?)(?: ?\\d(?=:))?\\b';
// "ICD" alone is a defibrillator, unless a code follows it.
const LABEL_BEFORE = new RegExp(`(?:\\b(?:${CODE_SET}|ICD\\b|${HEADING})[\\s:#=-]*)+$`, 'i');
const LABEL_AFTER = new RegExp(`^(?:\\.?[-*%](?![A-Z\\d]))?(?: ?\\(${CODE_SET}\\))?`, 'i');
const LABEL_ANYWHERE = new RegExp(`\\b${CODE_SET}(?: ${HEADING})*(?: for\\b)?:?`, 'gi');

const LIST_MARK = '(?:\\d{1,2}|[A-L])[.)]';
const ITEM_START = new RegExp(`(?:(?:^|[\\n\\t,;:([])[^A-Z\\d]*|(?:^|\\s)\\(?${LIST_MARK} *)$`, 'i');
const LIST_FILLER = new RegExp(`\\b(?:${LIST_MARK}(?!\\d)|(?:and|or|with|vs)\\b|${HEADING})|#\\d\\d?\\b`, 'gi');

// Vitamin B12, the lowest thoracic vertebrae, gases, interleukins, insulin strengths, and doses such as "q12h".
const NAME = new RegExp(
  `^(?:B12|T1[0-2])(?!\\d)|^(?:[CNPSV]O2|[HN]2O2?|IL\\d+|U[1-5]00|KI67|O157|P16|P450|G20210A|[QX][\\d-]+${UNIT})$`,
  'i',
);
const BEFORE_A_NAME = /\b(?:vit|vitamin|LGMD|parvo|parvovirus|HLA|co|coenzyme|hemoglobin|delta|room|bed)[ -]$/i;
const AFTER_A_NAME = /^[ -](?:masks?|respirators?|mutation|antigen|virus|parvovirus)\b/i;
const BEFORE_A_UNIT = new RegExp(`^ ?(?:${UNIT}\\b(?!/o)|[%°]|[FC]\\b(?!/))`, 'i');

// No label or list mark is longer, and a long paste is not read again for each code in it.
const REACH = 60;

const spaces = (text) => text.replace(/[^\n]/g, ' ');

/** `text` with spaces in place of each `{start, end}`. Its length and its line ends stay. */
export function blanked(text, spans) {
  let kept = '';
  for (const {start, end} of spans) {
    kept += text.slice(kept.length, start);
    kept += spaces(text.slice(kept.length, end));
  }
  return kept + text.slice(kept.length);
}

/** `text` with spaces in place of "ICD-10", "ICD 10 code for" and the like. */
export const withoutCodeSetNames = (text) => text.replace(LABEL_ANYWHERE, spaces);

/** Whether `text` says anything outside `spans`, beyond what holds a list together. */
export const hasWordsBeside = (text, spans) =>
  /[A-Z\d]/i.test(withoutCodeSetNames(blanked(text, spans)).replace(LIST_FILLER, ''));

/**
 * What stands around something shaped like a code: its `label`, its `start` and `end` with that label, whether it opens
 * a line or an item of a list, and whether it reads as a name ("parvovirus B19") or as an amount ("x14 days").
 */
export function surroundingsOf(text, start, end) {
  // Most searches are one code, and need not wait for these patterns to be compiled.
  if (end - start === text.length) {
    return {label: '', start, end, opensItem: true, isName: NAME.test(text), hasUnit: false};
  }
  const before = text.slice(Math.max(0, start - REACH), start);
  const after = text.slice(end, end + REACH);
  const label = LABEL_BEFORE.exec(before)?.[0] ?? '';
  return {
    label,
    start: start - label.length,
    end: end + LABEL_AFTER.exec(after)[0].length,
    opensItem: label !== '' || ITEM_START.test(before),
    isName: NAME.test(text.slice(start, end)) || BEFORE_A_NAME.test(before) || AFTER_A_NAME.test(after),
    hasUnit: BEFORE_A_UNIT.test(after),
  };
}
