// The release's stems are one sorted text. It is read once and searched unsplit, which spares each search a statement.
import {queryAsText} from '../../../storage/TextRows.js';
import {readSearchStamp} from '../../SearchTables.js';
import {memoize} from '../Memoize.js';
import {REMEMBERED_WORDS} from '../text/Stem.js';

/** The line of a sorted text that has this start, or ''. */
function lineStarting(text, start) {
  for (let low = 0, high = text.length; low < high;) {
    const from = text.lastIndexOf('\n', Math.floor((low + high) / 2) - 1) + 1;
    const line = text.slice(from, text.indexOf('\n', from));
    if (line.startsWith(start)) {
      return line;
    }
    if (line < start) {
      low = from + line.length + 1;
    } else {
      high = from;
    }
  }
  return '';
}

/** After a stem's own fields comes one for each of its words: its symbol, "!" for a condition or else ":", and its letters. */
function readStem(line) {
  const fields = line.split(' ');
  const entry = {
    token: fields[1],
    uses: Number(fields[2]),
    isDrug: fields[3] !== '',
    partners: fields[4],
    symbols: '',
    forms: new Map(),
    conditions: [],
  };
  for (const field of fields.slice(5)) {
    entry.symbols += field[0];
    entry.forms.set(field.slice(2), field[0]);
    if (field[1] === '!') {
      entry.conditions.push(field.slice(2));
    }
  }
  return entry;
}

// For each database, its vocabulary, with the `stamp` of the tables that it came from.
const kept = new WeakMap();

/**
 * Resolves to the release's vocabulary. `get(stem)` gives the stem's `uses`, `isDrug`, `partners`, the `symbols` of all
 * of its words, each word's own in `forms`, and those that are `conditions` by themselves; or null. `wordOf(symbol)`
 * gives a word back. What is found with it stands only if `confirmVocabulary` then says so.
 */
export async function readVocabulary(reader) {
  if (!kept.has(reader)) {
    const [stamp, [text = '']] = await Promise.all([
      readSearchStamp(reader),
      queryAsText(reader, 'SELECT stems FROM search_vocabulary'),
    ]);
    const get = memoize((stem) => {
      const line = lineStarting(text, `${stem} `);
      return line ? readStem(line) : null;
    }, REMEMBERED_WORDS);
    kept.set(reader, {stamp, get, wordOf: memoize((symbol) => new RegExp(`${symbol}[!:](\\S+)`).exec(text)?.[1])});
  }
  return kept.get(reader);
}

/** Whether a vocabulary is still that of the tables. If not, the next is read afresh. */
export async function confirmVocabulary(reader, vocabulary) {
  const stamp = await readSearchStamp(reader);
  if (kept.get(reader)?.stamp !== stamp) {
    kept.delete(reader);
  }
  return vocabulary.stamp === stamp;
}
