import moment from 'moment';
import {dotted} from '../../codes/CodeText.js';
import {textCell} from './Csv.js';

const HEADER = 'Code,Description,Note,Date saved\n';

const lineOf = ({code, longDesc, note, createdAt}) =>
  `${dotted(code)},${textCell(longDesc)},${textCell(note)},${moment(createdAt).format('YYYY-MM-DD')}\n`;

/**
 * `favorites`, newest first, as CSV in parts of at most `limit` characters: {text, count}.
 * The first part has the oldest, because each import goes on top of the list.
 */
export function writeParts(favorites, limit) {
  const parts = [];
  let room = 0;
  for (const line of favorites.map(lineOf).reverse()) {
    if (line.length > room) {
      parts.push([]);
      room = limit - HEADER.length;
    }
    parts[parts.length - 1].push(line);
    room -= line.length;
  }
  return parts.map((lines) => ({text: HEADER + lines.reverse().join(''), count: lines.length}));
}
