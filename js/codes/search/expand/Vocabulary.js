import {inChunks, MAX_VARIABLES, placeholders} from '../../../storage/Rows.js';
import {bestGuesses, lettersOf, otherStartsOf, slipsAllowed, soundOf} from './Spelling.js';

const MOST_COMPLETIONS = 8;
// Hundreds of words can be cut down to a few letters, and only the common ones are.
const [SHORT_WORD, MOST_SHORTENED] = [6, 50];

/**
 * Adds what the release has of these stems to `vocabulary`: for each, its `uses`, `isDrug`, `partners`, the `symbols`
 * of all of its words, and each word's own in `forms`. One that it lacks is null.
 */
export async function learnStems(reader, vocabulary, stems) {
  const wanted = [...new Set(stems)].filter((stem) => !vocabulary.has(stem));
  wanted.forEach((stem) => vocabulary.set(stem, null));
  for (const chunk of inChunks(wanted, MAX_VARIABLES)) {
    const [{text}] = await reader.query(
      `SELECT group_concat(stem || ' ' || word || ' ' || symbol || token || ' ' || uses || ' ' || is_drug || ' ' || partners) AS text
      FROM search_word WHERE stem IN (${placeholders(chunk.length)})`,
      chunk,
    );
    for (const row of text?.split(',') ?? []) {
      const [stem, word, [symbol, token], uses, isDrug, partners] = row.split(' ');
      const entry = vocabulary.get(stem) ?? {
        token,
        uses: Number(uses),
        isDrug: isDrug === '1',
        partners,
        symbols: '',
        forms: new Map(),
      };
      entry.symbols += symbol;
      entry.forms.set(word, symbol);
      vocabulary.set(stem, entry);
    }
  }
}

/** The commonest words that start with `start`. */
export const completionsOf = (reader, start) =>
  reader.query(
    `SELECT word FROM search_word WHERE word > ? AND word < ? ORDER BY uses DESC, length(word) LIMIT ${MOST_COMPLETIONS}`,
    [start, `${start}~`],
  );

const withoutLowestBit = (bits) => `(${bits} & (${bits} - 1))`;
const hasAtMostBits = (bits, count) => (count === 0 ? `${bits} = 0` : hasAtMostBits(withoutLowestBit(bits), count - 1));

/** The known words that a misspelt or shortened one may stand for, best first, each with its `doubt`. */
export async function respellingsOf(reader, word) {
  const [letters, slips] = [lettersOf(word), slipsAllowed(word)];
  const [extra, lacking] = [`(letters & ~${letters})`, `(~letters & ${letters})`];
  const otherStarts = otherStartsOf(word);
  const similar = await reader.query(
    `SELECT * FROM (SELECT word, uses FROM search_word WHERE word > ? AND word < ? AND (
      abs(length(word) - ${word.length}) <= ${slips} AND ${hasAtMostBits(extra, slips)} AND ${hasAtMostBits(lacking, slips)}
      OR ${lacking} = 0 AND word GLOB ?) ORDER BY uses DESC LIMIT ${word.length <= SHORT_WORD ? MOST_SHORTENED : -1})
    UNION SELECT word, uses FROM search_word WHERE sound = ?
    UNION SELECT word, uses FROM search_word WHERE word IN (${placeholders(otherStarts.length)})`,
    [word[0], `${word[0]}~`, `${[...word].join('*')}*`, soundOf(word), ...otherStarts],
  );
  return bestGuesses(word, similar);
}
