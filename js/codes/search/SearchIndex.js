import {writeBody} from './entries/Entries.js';
import {visitTabularCodes} from './entries/IndexSource.js';
import {createWordCollector} from './entries/IndexWords.js';
import {addedDetail} from './entries/PlainChild.js';
import {remembered} from './Remembered.js';
import {ROLE} from './text/Phrases.js';
import {ENCOUNTER_WORDS, LIGHT_WORDS} from './text/WordKinds.js';

export const SEARCH_TABLES = ['search_entry', 'search_text', 'search_word'];

const lengthOf = (phrase) =>
  phrase.filter(({role, word}) => (role === ROLE.plain || role === ROLE.added) && !LIGHT_WORDS.has(word)).length;

function addRoots(roots, {title, aliases}) {
  const add = ({root}) => roots.add(root);
  title.forEach(add);
  aliases.forEach(([, phrase]) => phrase.forEach(add));
  return roots;
}

const ownRoots = (entry) => addRoots(new Set(entry.sevenths?.roots), entry);

function textRow(entry) {
  const roots = ownRoots(entry);
  const ownCount = roots.size;
  for (let ancestor = entry.parent; ancestor; ancestor = ancestor.parent) {
    addRoots(roots, ancestor);
  }
  const all = [...roots];
  return [entry.id, all.slice(0, ownCount).join(' '), all.slice(ownCount).join(' ')];
}

// In "of unspecified retina" only the side is open: the parent's title shows that the retina is part of the meaning.
const withParentRoles = (title, parent) =>
  title.map(
    (each) =>
      (each.role === ROLE.open && parent?.title.find(({word, role}) => word === each.word && role !== ROLE.negated)) ||
      each,
  );

// Square brackets at the end of a simple title hold another name for all of it: "Acute nasopharyngitis [common cold]".
// It is no note, so it has no ordinal.
function synonymsIn(title) {
  const synonym = title.endsWith(']') && !/,| (of|in|due|with|by|for|and) /.test(title) && /\[(.+)\]/.exec(title);
  return synonym ? [['', synonym[1]]] : [];
}

function titleLayers(entry) {
  const layers = [];
  let rest = entry.title;
  for (let ancestor = entry.parent; ancestor; ancestor = ancestor.parent) {
    const inherited = ancestor.title.map(({root}) => root);
    layers.push(rest.filter(({root}) => !inherited.includes(root)));
    rest = rest.filter(({root}) => inherited.includes(root));
  }
  return [...layers, rest];
}

async function collectEntries(staging, collector) {
  const readAliases = (pairs) => pairs.map(([label, text]) => [label, collector.readPhrase(text)]);
  const seventhSets = [];
  const seventhSet = remembered((lines) => {
    const set = {code: '', title: [], aliases: readAliases(lines.split('\n').map((line) => [line[0], line.slice(1)]))};
    // The first is the default, so "stable" goes before "with macular edema".
    const adds = ([, phrase]) => Number(phrase[0]?.role === ROLE.added);
    set.aliases = [...set.aliases.filter((each) => !adds(each)), ...set.aliases.filter(adds)];
    set.roots = [
      ...new Set(
        set.aliases.flatMap(([, phrase]) =>
          phrase.filter(({word}) => !ENCOUNTER_WORDS.has(word)).map(({root}) => root),
        ),
      ),
    ];
    seventhSets.push(set);
    return set;
  });
  const byPosition = new Map();
  const byLength = [];

  await visitTabularCodes(staging, (row) => {
    const entry = {
      id: 0,
      plain: undefined,
      plainDetail: Infinity,
      code: row.code,
      billable: row.billable,
      parent: byPosition.get(row.parentPosition),
      title: withParentRoles(collector.readPhrase(row.title), byPosition.get(row.parentPosition)),
      aliases: readAliases([...synonymsIn(row.title), ...row.terms]),
      sevenths: row.sevenths ? seventhSet(row.sevenths) : undefined,
    };
    byPosition.set(row.position, entry);
    const detail = entry.parent ? addedDetail(entry) : Infinity;
    if (detail < entry.parent?.plainDetail) {
      Object.assign(entry.parent, {plain: entry, plainDetail: detail});
    }
    collector.countUses(ownRoots(entry));
    const length = Math.min(lengthOf(entry.title), ...entry.aliases.map(([, phrase]) => lengthOf(phrase)));
    byLength[length] = byLength[length] ?? [];
    byLength[length].push(entry);
  });
  return {codes: byLength.flat(), seventhSets};
}

function* mapped(items, change) {
  for (const item of items) {
    yield change(item);
  }
}

/** Fills SEARCH_TABLES from the code tables that have just been staged. */
export async function fillSearchTables(staging) {
  const collector = createWordCollector();
  const {codes, seventhSets} = await collectEntries(staging, collector);
  const entries = codes.concat(seventhSets);
  entries.forEach((entry, index) => {
    entry.id = index + 1;
  });

  const written = (phrase) => phrase.map(collector.tokenOf).join(' ');
  const entryRow = (entry) => [
    entry.id,
    entry.parent?.id ?? 0,
    entry.plain?.id ?? 0,
    entry.sevenths?.id ?? 0,
    entry.code,
    writeBody({
      billable: entry.billable,
      layers: titleLayers(entry).map(written),
      aliases: entry.aliases.map(([label, phrase]) => [label, written(phrase)]),
    }),
  ];

  await staging.insert(
    'search_entry',
    ['id', 'parent_id', 'plain_id', 'sevenths_id', 'code', 'body'],
    mapped(entries, entryRow),
  );
  await staging.insert('search_text', ['docid', 'own', 'inherited'], mapped(codes, textRow));
  await staging.insert('search_word', ['word', 'spelling', 'uses', 'letters', 'sound'], collector.vocabularyRows());
  // Each step left a segment of its own, and a query would have to read them all.
  const text = staging.twinOf('search_text');
  await staging.run(`INSERT INTO ${text} (${text}) VALUES ('optimize')`);
}
