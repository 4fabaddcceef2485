import {codesOf} from '../FavoriteQueries.js';
import {readFilterTexts, readMarks, readSortedCodes} from '../ListQueries.js';
import {createFilter} from './Filter.js';

export const FIRST_ROWS = 20;

/** Finds saved codes. `openedOf(code)` gives the {longDesc, note} of a favorite that is already in memory. */
export function createListing(db, openedOf) {
  // Read once, at the first filter. A favorite that changes later is opened by that, so its own text is used.
  let texts = null;

  function readTexts() {
    texts ??= readFilterTexts(db).catch((error) => {
      texts = null;
      throw error;
    });
    return texts;
  }

  async function keepMatching(codes, typed) {
    const [unopened, matches] = [await readTexts(), createFilter(typed)];
    return codes.filter((code) => {
      const opened = openedOf(code);
      return matches(code, opened ? `${opened.longDesc ?? ''}\n${opened.note}` : (unopened.get(code) ?? ''));
    });
  }

  async function keepMarked(codes) {
    const marked = new Set(codesOf(await readMarks(db)));
    return codes.filter((code) => marked.has(code));
  }

  return {
    /** Resolves to the first `limit` `codes`, and with `typed` or `onlyMarked` to how many were `found` in all. */
    async find({sort, limit, typed = '', onlyMarked = false}) {
      if (!typed && !onlyMarked) {
        return {codes: await readSortedCodes(db, sort, limit)};
      }
      const all = await readSortedCodes(db, sort);
      const candidates = onlyMarked ? await keepMarked(all) : all;
      const codes = typed && candidates.length > 0 ? await keepMatching(candidates, typed) : candidates;
      return {codes: codes.slice(0, limit), found: codes.length};
    },
    /** Reads ahead what the first filter needs. If it fails, so will that, and say why. */
    prepare: () => readTexts().catch(() => {}),
    forget: () => (texts = null),
  };
}
