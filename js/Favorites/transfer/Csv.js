// A spreadsheet runs a cell that starts like this, unless an apostrophe comes first. Text that already has
// apostrophes there gets one more, so that taking one away always gives back what was written.
const LIKE_A_FORMULA = /^['‘’]*(?:[\t\r\n]|\s*[-=+@\uff1d\uff0b\uff0d\uff20])/;

/** A cell that a spreadsheet reads as this text, and never runs. */
export const textCell = (text) => (text ? `"${LIKE_A_FORMULA.test(text) ? "'" : ''}${text.replace(/"/g, '""')}"` : '');

/** Takes away the apostrophe that `textCell` adds, even if a word processor has curled it. */
export const unguarded = (cell) => (/^['‘’]/.test(cell) && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell);

// The quote that closes the one at `start`, or -1. A quote within the text is doubled.
function closingQuote(text, start) {
  let quote = text.indexOf('"', start + 1);
  while (quote >= 0 && text[quote + 1] === '"') {
    quote = text.indexOf('"', quote + 2);
  }
  return quote;
}

/**
 * Yields each row of a table that has anything in it, as {cells, text, isCutShort}.
 * A cell is quoted only if its quotes enclose all of it, since a spreadsheet copies other quotes as they are.
 */
export function* readRows(text, separator) {
  const plain = new RegExp(`[^${separator}\\r\\n]*`, 'y');
  const plainFrom = (place) => {
    plain.lastIndex = place;
    return plain.exec(text)[0];
  };

  for (let place = 0; place < text.length;) {
    const [start, cells] = [place, []];
    let isCutShort = false;
    do {
      const written = plainFrom(place);
      const opening = written.trimStart()[0] === '"' ? text.indexOf('"', place) : -1;
      const closing = opening < 0 ? -1 : closingQuote(text, opening);
      const after = closing < 0 ? null : plainFrom(closing + 1);
      if (after?.trim() === '') {
        cells.push(text.slice(opening + 1, closing).replace(/""/g, '"'));
        place = closing + after.length + 2;
      } else {
        cells.push(written.trim());
        place += written.length + 1;
        isCutShort ||= opening >= 0 && closing < 0 && separator !== '\t';
      }
    } while (text[place - 1] === separator);
    if (cells.some(Boolean)) {
      yield {cells, text: text.slice(start, place - 1), isCutShort};
    }
  }
}
