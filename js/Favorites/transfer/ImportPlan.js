import {readCodeHistories} from '../../codes/CodeHistory.js';
import {readCodeRows} from '../../codes/CodeRows.js';
import {dotted} from '../../codes/CodeText.js';
import {byCode, codesOf, newFavorite, readFavorites, splitCodes} from '../FavoriteQueries.js';
import {fitNote, joinNotes} from '../NoteText.js';
import {readPastedList} from './PastedList.js';
import {readDates} from './SavedDates.js';

/** In characters. 5,000 favorites with full notes come to 3.2 million. */
export const IMPORT_LIMIT = 5000000;

async function readCategories(reader) {
  const [{codes}] = await reader.query('SELECT group_concat(code) AS codes FROM code WHERE length(code) = 3');
  return new Set(splitCodes(codes));
}

const titled = (title) => ({shortDesc: title, longDesc: title, seventh: null});

// The row to save for an entry, with the mark that it will have; null if there is no such code.
function rowFor({code, description, isOurs}, current, {retired = null, retitled = []} = {}) {
  if (!current) {
    // Our own list can come from a device with newer codes, or older history, than this one.
    const title = retired?.oldTitle ?? (isOurs ? description : null);
    return title === null
      ? null
      : {
          code,
          displayCode: dotted(code),
          ...titled(title),
          wasBillable: Boolean(retired?.lastBillableDay),
          mark: 'missing',
        };
  }
  if (retired) {
    return {...current, wasBillable: true, mark: 'split'};
  }
  const hasOldTitle = description !== current.longDesc && retitled.some(({oldTitle}) => oldTitle === description);
  return hasOldTitle ? {...current, savedAs: titled(description), mark: 'retitled'} : current;
}

// What stands beside a code goes into its note, unless it is the code's own description.
function noteOf({beside, note}, {longDesc, shortDesc}) {
  const withoutTitle = (text) => {
    const title = [longDesc, shortDesc].find((each) => text.toLowerCase().startsWith(each.toLowerCase()));
    const rest = title && /^\.?\s*(?:$|[-,;|:\u2013\u2014]\s*([^]*))/.exec(text.slice(title.length));
    return rest ? rest[1] : text;
  };
  return [...beside.map(withoutTitle), note].filter(Boolean).join('\n');
}

function addNote(item, note) {
  const fitted = fitNote('', note);
  const joined = item.note === '' && !item.saved ? fitted.text : joinNotes(item.note, fitted.text);
  if (joined === null) {
    item.noteLoss = 'noRoom';
  } else if (fitted.isShortened) {
    item.noteLoss ??= 'cut';
  }
  item.note = joined ?? item.note;
}

async function lookUp(reader, entries) {
  const codes = [...new Set(codesOf(entries))];
  const current = await readCodeRows(reader, codes);
  const mayHaveChanged = ({code, description}) =>
    !current.get(code)?.billable || (description && description !== current.get(code).longDesc);
  return {
    current,
    saved: byCode(await readFavorites(reader, codes)),
    histories: await readCodeHistories(reader, [...new Set(codesOf(entries.filter(mayHaveChanged)))]),
  };
}

/**
 * What importing `text` would do. Beside what `readPastedList` left out, it gives:
 * - `items`, one for each code: its `row`, its `saved` favorite if any, the `note` that it will have, and any
 *   `noteLoss`: the list's note is 'cut', or has 'noRoom' below the other
 * - `unreadDate` and `couldBeDayFirst`: an example of each kind of doubtful date, if there is one
 */
export async function previewImport(reader, text) {
  const categories = await readCategories(reader);
  const {entries, unreadable, ...leftOut} = readPastedList(text, (characters) => categories.has(characters));
  const {current, saved, histories} = await lookUp(reader, entries);
  const dates = entries.map(({date}) => date);
  const {times, couldBeDayFirst} = readDates(dates);

  const items = new Map();
  for (const entry of entries) {
    const {code} = entry;
    const row = saved.get(code) ?? rowFor(entry, current.get(code), histories.get(code));
    if (!row) {
      unreadable.push({text: [dotted(code), ...entry.beside, entry.note].join(' ').trim(), why: 'unknown'});
      continue;
    }
    if (!items.has(code)) {
      items.set(code, {row, saved: saved.get(code), note: row.note ?? '', createdAt: times.get(entry.date)});
    }
    addNote(items.get(code), noteOf(entry, row));
  }
  const unreadDate = dates.find((date) => date && !times.has(date));
  return {...leftOut, items: [...items.values()], unreadable, unreadDate, couldBeDayFirst};
}

export const changesNote = ({saved, note}) => Boolean(saved) && note !== saved.note;

/** The plan, for `storeBatch`, that imports `text`. Its first code becomes the newest. */
export const planImport =
  (text) =>
  async (tx, {time, newId}) => {
    const {items} = await previewImport(tx, text);
    return {
      added: items
        .filter(({saved}) => !saved)
        .map(({row, note, createdAt = time}) => ({...newFavorite(row, newId(), time), note, createdAt}))
        .reverse(),
      renoted: items.filter(changesNote).map(({saved, note}) => ({favorite: saved, note})),
      removed: [],
    };
  };
