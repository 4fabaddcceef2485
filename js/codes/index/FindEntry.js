import {NEOPLASMS} from './Books.js';
import {essentialText, plainWords} from './Titles.js';

// Of "Fracture, pathological", "Fracture, traumatic" and the like, this many are searched for the words that follow.
const MOST_TRIED = 4;

// LIKE knows the case of ASCII letters only, so a title that starts with any other is always a candidate.
const mainTermsFrom = (reader, {book, firstId}, initial) =>
  reader.query(
    `SELECT id, last_id, title FROM index_entry
     WHERE id >= CAST(? AS INTEGER) AND parent_id IS NULL AND book = CAST(? AS INTEGER)
       AND (title LIKE ? OR title NOT GLOB '[A-Za-z0-9]*') ORDER BY id`,
    [firstId, book, `${initial}%`],
  );

const subtermsOf = (reader, id) =>
  reader.query(
    `SELECT e.id, e.last_id, e.title FROM index_entry above CROSS JOIN index_entry e
     WHERE above.id = CAST(? AS INTEGER) AND e.id BETWEEN above.id + 1 AND above.last_id AND e.parent_id = above.id
     ORDER BY e.id`,
    [id],
  );

// How many of `words` begin the title, or one of its alternatives: "Abdomen, abdominal".
function matchTitle(entry, words) {
  const parts = essentialText(entry.title).split(',').map(plainWords);
  const matches = parts.map((_, skipped) => {
    const name = parts.slice(skipped).flat();
    const isWhole = (place) => name[place] === words[place] || `${name[place]}s` === words[place];
    const unmatched = words.findIndex((word, place) => !name[place]?.startsWith(word) && !isWhole(place));
    const count = unmatched < 0 ? words.length : unmatched;
    return {count, endsOnWord: count > 0 && isWhole(count - 1), skipped};
  });
  return {...entry, ...matches.sort(byCloseness)[0]};
}

const byCloseness = (one, other) =>
  other.count - one.count || other.endsOnWord - one.endsOnWord || one.skipped - other.skipped;

async function descend(reader, entries, words) {
  const sizeOf = (match) => (match.count < words.length ? match.last_id - match.id : 0);
  const matches = entries
    .map((entry) => matchTitle(entry, words))
    .filter(({count}) => count > 0)
    .sort((one, other) => byCloseness(one, other) || sizeOf(other) - sizeOf(one) || one.id - other.id);
  let best = null;
  for (const {id, count, endsOnWord} of matches.slice(0, MOST_TRIED)) {
    const rest = words.slice(count);
    const deeper = rest.length > 0 ? await descend(reader, await subtermsOf(reader, id), rest) : null;
    const found = deeper
      ? {...deeper, path: [{id}, ...deeper.path]}
      : {id, path: [], unfolds: endsOnWord || rest.length > 0, unmatched: rest};
    if (found.unmatched.length === 0) {
      return found;
    }
    best = best?.unmatched.length <= found.unmatched.length ? best : found;
  }
  return best;
}

/**
 * The entry to which typed words lead, main term first: "fract fem neck". Resolves to null, or to its `id`, the
 * `path` of ids above it, the words left `unmatched`, and whether it `unfolds`, which a term that is only begun does not.
 */
export async function findEntry(reader, {book, firstId}, typed) {
  const words = plainWords(essentialText(typed));
  if (words.length === 0) {
    return null;
  }
  // Every site is a subterm of the Neoplasm Table's one main term, which nobody would type first.
  const site = book === NEOPLASMS ? await descend(reader, await subtermsOf(reader, firstId), words) : null;
  return site ?? descend(reader, await mainTermsFrom(reader, {book, firstId}, words[0][0]), words);
}
