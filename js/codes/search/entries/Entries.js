// How a row of search_entry is written and read. A phrase is a list of tokens parted by spaces, and a token is
// a word after its role and its rarity: "=5migraine -7aura". A number is followed by what it counts: "=32@stage".

const PHRASES = ';';
const FIELDS = '|';
const SCALE = '@';
const MAX_RARITY = 9;

/** From 1, for a word that a great many codes use, to 9 for one that few do: the inverse document frequency. */
export const rarityOf = (uses) => Math.max(1, Math.min(MAX_RARITY, Math.round(10.5 - Math.log(uses + 1))));

export const writeToken = ({role, word, scale}, rarity) => role + rarity + word + (scale && SCALE + scale);

export function readToken(token) {
  const parts = token.slice(2).split(SCALE);
  return {role: token[0], rarity: Number(token[1]), word: parts[0], scale: parts[1] ?? ''};
}

/**
 * `layers` is the title: first the words that the parent's title lacks, then those that came with the parent, and so on.
 * `aliases` are [label, phrase] pairs: inclusion terms by their ordinal, or meanings by their 7th character.
 */
export const writeBody = ({billable = false, layers = [], aliases}) =>
  [Number(billable), layers.join(PHRASES), aliases.flat().join(PHRASES)].join(FIELDS);

/** All the rows `e` of a query as one text, which crosses a phone's bridge far faster than as many rows. */
export const ENTRIES_AS_TEXT = `group_concat(${[
  'e.id',
  'e.parent_id',
  'e.plain_id',
  'e.sevenths_id',
  'e.code',
  'e.body',
].join(` || '${FIELDS}' || `)})`;

function readAliases(text) {
  const aliases = [];
  const parts = text.split(PHRASES);
  for (let index = 1; index < parts.length; index += 2) {
    aliases.push({label: parts[index - 1], phrase: parts[index]});
  }
  return aliases;
}

/** Reads those of ENTRIES_AS_TEXT that `byId` lacks into it, and gives them, linked to their `parent` and `sevenths`. */
export function readEntries(text, byId) {
  const entries = [];
  for (const row of text?.split(',') ?? []) {
    const fields = row.split(FIELDS);
    if (!byId.has(fields[0])) {
      const entry = {
        id: Number(fields[0]),
        parent: fields[1],
        plain: fields[2],
        sevenths: fields[3],
        code: fields[4],
        billable: fields[5] === '1',
        layers: fields[6].split(PHRASES),
        aliases: readAliases(fields[7]),
      };
      byId.set(fields[0], entry);
      entries.push(entry);
    }
  }
  entries.forEach((entry) => {
    entry.parent = byId.get(entry.parent);
    entry.plain = byId.get(entry.plain);
    entry.sevenths = byId.get(entry.sevenths)?.aliases;
  });
  return entries.filter((entry) => entry.code !== '');
}
