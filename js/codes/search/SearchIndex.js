import tables from '../../../json/search/tables.json' with {type: 'json'};
import {forEachInTurns} from '../../storage/YieldToEventLoop.js';
import {DRUGS, EXTERNAL_CAUSES, NEOPLASMS} from '../index/Books.js';
import {addDrugNames} from './indexing/DrugNames.js';
import {addIndexNames} from './indexing/IndexNames.js';
import {countUses, fullTextOf} from './indexing/FullText.js';
import {createNameReader} from './indexing/ReadName.js';
import {addTabularNames} from './indexing/TabularNames.js';
import {createVocabulary, WORD_COLUMNS} from './indexing/Vocabulary.js';
import {lexiconWords} from './expand/Lexicon.js';
import {titleKey} from './retrieve/Descriptions.js';
import {writeCodeDetails, writeName} from './retrieve/Rows.js';
import {ROLE} from './text/Phrase.js';

export const SEARCH_TABLES = [
  'search_code',
  'search_key',
  'search_name',
  'search_text',
  'search_vocabulary',
  'search_word',
];

// A key and an id fit in one exact number, and numbers sort fastest.
const IDS = 2 ** 20;

function* rowsOf(items, rowOf) {
  for (let index = 0; index < items.length; index++) {
    yield rowOf(items[index], index + 1);
  }
}

/** The rows of search_key in its own order, in which they are stored fastest and smallest. */
function* keyRows(keyed) {
  const sorted = Float64Array.from(keyed).sort();
  for (let index = 0; index < sorted.length; index++) {
    if (sorted[index] !== sorted[index - 1]) {
      yield [Math.floor(sorted[index] / IDS), sorted[index] % IDS];
    }
  }
}

/** Resolves to every official name, shortest first, having filled search_code on the way. */
async function collectNames(staging, vocabulary) {
  const {families, entryOf} = vocabulary;
  const readName = createNameReader(vocabulary);
  const byLength = [];

  const unsaid = new RegExp(`[ch]([${readName(tables.unsaidInCauses).phrase.replace(/\w/g, '')}])`, 'g');

  function addName(name) {
    // Nobody says "car occupant injured in transport accident".
    if (name.source === EXTERNAL_CAUSES || (name.code > 'V' && name.code < 'Y')) {
      name.phrase = name.phrase.replace(unsaid, `${ROLE.light}$1`);
    }
    const length = countUses(name.phrase, families);
    // A medicine has an adverse effect and an underdosing, where a poison's last cells are empty.
    if (name.source === DRUGS && length === 1 && !name.code.endsWith(',')) {
      families[name.phrase.charCodeAt(name.phrase.search(/[cspx]/) + 1)].drugUses++;
    }
    (byLength[length] ??= []).push(name);
    return name;
  }

  const headOf = ({head}) =>
    readName(head).phrase.replace(/c/gi, (role) => (role === ROLE.content ? ROLE.table : ROLE.table.toUpperCase()));
  const builder = {
    readName,
    addName,
    families,
    entryOf,
    heads: {[NEOPLASMS]: headOf(tables.neoplasms), [DRUGS]: headOf(tables.drugs)},
  };
  const codes = await addTabularNames(staging, builder);
  await staging.insert(
    'search_code',
    ['code', 'title', 'details'],
    rowsOf(codes, (entry) => [entry.code, entry.title, writeCodeDetails(entry)]),
  );
  const entries = await addIndexNames(staging, builder);
  await addDrugNames({codes, entries}, builder);
  return [].concat(...byLength.filter(Boolean));
}

/** Fills SEARCH_TABLES from the code set and its Index. */
export async function fillSearchTables(staging) {
  const vocabulary = createVocabulary();
  const names = await collectNames(staging, vocabulary);
  const keyed = [];
  // With the shortest names at the lowest ids, a full-text query can stop after its first matches.
  await staging.insert(
    'search_text',
    ['docid', 'words'],
    rowsOf(names, ({phrase, title}, id) => [
      id,
      fullTextOf(phrase, vocabulary.families, (key) => keyed.push(key * IDS + id)) + (title ? titleKey(title) : ''),
    ]),
  );
  await staging.insert('search_key', ['pair', 'name_id'], keyRows(keyed));
  await staging.insert(
    'search_name',
    ['id', 'code', 'body'],
    rowsOf(names, (name, id) => [id, name.code, writeName(name)]),
  );
  await forEachInTurns(lexiconWords(), vocabulary.entryOf);
  await staging.insert('search_word', WORD_COLUMNS, vocabulary.rows());
  await staging.insert('search_vocabulary', ['stems'], [[await vocabulary.writeStems()]]);
  // Each step left a segment of its own, and a query would have to read them all.
  const text = staging.twinOf('search_text');
  await staging.run(`INSERT INTO ${text} (${text}) VALUES ('optimize')`);
}
