import moment from 'moment';

const TIME_OF_DAY = /[\sT]\d{1,2}:[\d:.+-]+\s?(?:[AP]M|Z)?$/i;
const LONGEST_DATE = 40;
const UNAMBIGUOUS = ['YYYY M D', 'YYYYMMDD', 'MMM D YYYY', 'MMMM D YYYY', 'D MMM YYYY', 'D MMMM YYYY', 'D MMM YY'];
const MONTH_FIRST = [...UNAMBIGUOUS, 'M D YYYY', 'M D YY'];
const DAY_FIRST = [...UNAMBIGUOUS, 'D M YYYY', 'D M YY'];

function readDate(text, formats) {
  const parts = text
    .slice(0, LONGEST_DATE)
    .replace(TIME_OF_DAY, '')
    .replace(/[-/.,\s]+/g, ' ')
    .replace(/\b0(?=\d)/g, '')
    .trim();
  for (const format of /^(?:\w+ \w+ )?\d+$/.test(parts) ? formats : []) {
    const date = moment(parts, format, true);
    if (date.isValid()) {
      return date.valueOf();
    }
  }
}

// A spreadsheet's date, in a cell that has lost its format, is a count of days.
const readSerial = (text) =>
  /^[4-6]\d{4}$/.test(text) ? moment('1899-12-30').add(Number(text), 'days').valueOf() : undefined;

export const isDate = (text) => readDate(text, [...MONTH_FIRST, ...DAY_FIRST]) !== undefined;

/**
 * Reads a column of dates as a spreadsheet may have respelt it: `times`, by text, and a date that `couldBeDayFirst`
 * but is taken as month first, because nothing in the column says which.
 */
export function readDates(texts) {
  const distinct = [...new Set(texts)].filter(Boolean);
  const readAll = (formats) =>
    new Map(
      distinct
        .map((text) => [text, readSerial(text) ?? readDate(text, formats)])
        .filter(([, time]) => time !== undefined),
    );
  const [monthFirst, dayFirst] = [readAll(MONTH_FIRST), readAll(DAY_FIRST)];
  if (monthFirst.size !== dayFirst.size) {
    return {times: monthFirst.size > dayFirst.size ? monthFirst : dayFirst};
  }
  return {times: monthFirst, couldBeDayFirst: distinct.find((text) => monthFirst.get(text) !== dayFirst.get(text))};
}
