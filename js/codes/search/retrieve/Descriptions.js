// A pasted description means its own code, however its words would be read. So each title is also found by a hash.
import {selectCodeRows} from '../../CodeRows.js';

const HASHES = 36 ** 4;
// A fracture has the most 7th characters, and "type IIIA, IIIB, or IIIC" the most commas.
const [MOST_SEVENTHS, MOST_COMMAS] = [16, 3];

const bare = (text) => text.toLowerCase().replace(/[^a-z0-9]+/g, '');

/** The full-text token of a title. Titles may share one, so every third character will do. */
export function titleKey(title) {
  const text = bare(title);
  let hash = text.length;
  for (let at = text.length - 1; at >= 0; at -= 3) {
    hash = (hash * 37 + text.charCodeAt(at)) % HASHES;
  }
  return `t${hash.toString(36)}`;
}

/** The rows of the codes whose long description is this text, but for its case and punctuation. */
export async function describedAs(reader, text) {
  const parts = text.split(',');
  const titles = parts.slice(0, MOST_COMMAS + 1).map((_, cut) => parts.slice(0, parts.length - cut).join());
  const rows = await selectCodeRows(
    reader,
    `WHERE c.position IN (
      SELECT own.position FROM search_text CROSS JOIN search_name ON id = docid CROSS JOIN code titled USING (code)
      CROSS JOIN code own ON own.position BETWEEN titled.position AND titled.position + ${MOST_SEVENTHS}
      WHERE words MATCH ? AND (own.position = titled.position OR own.seventh IS NOT NULL)
        AND abs(length(own.long_desc) - ${text.length}) < 5)`,
    [titles.map(titleKey).join(' OR ')],
  );
  const typed = bare(text);
  return rows.filter(({longDesc}) => bare(longDesc) === typed);
}
