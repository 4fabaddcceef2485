import {forEachInTurns} from '../../../storage/YieldToEventLoop.js';
import {DISEASES, DRUGS, isTable, NEOPLASMS} from '../../index/Books.js';
import {essentialText} from '../../index/Titles.js';
import {memoize} from '../Memoize.js';
import {writeReference} from '../retrieve/Rows.js';
import {asOptional, ROLE, TELLING_ROLES, TELLING_TOKEN} from '../text/Phrase.js';
import {isAdjective} from '../text/WordKinds.js';
import {standardWords} from '../text/Words.js';

const ENTRIES_PER_STEP = 4000;
const LONGEST_CHAIN = 5;

const ADVICE = / ?--? ?(code|omit|see)\b.*|\((conditions?|any condition) (in|classif)[^)]*\)|Note:.*/gi;
const ANY_SITE = /^(other )?specified (site|joint|organ|bone|part)s?\b/;
const GENERIC = new RegExp(`${ROLE.generic}(?!.[A-Z])`, 'g');
const ONE_NEEDED_WORD = new RegExp(`^${ROLE.lead}.([^${TELLING_ROLES}].)*$`);
const BARE_PART = /^(gland|bone|reading|structure)s?($| \(|, glandular)/;
// The Guidelines presume a link between conditions that the Index joins by one of these (I.A.15).
const LINK = /^(with|in)\b(?! (situ|remission))/;

function readReference([id, column, also, printed]) {
  // In "Hernia, by site, with gangrene" the last words are not part of the entry meant, but pick among its subterms.
  const picked = !column && /by (?:site|type)[^,]*, (?!if |or )(.+)/.exec(printed)?.[1];
  // A mass of an organ is a disease of it, but not an unspecified one.
  const more = printed === 'Disease, by site' ? 'specified' : picked || '';
  return {id: Number(id), column, isAlso: Boolean(also), more};
}

async function visitEntries(staging, visit) {
  const table = staging.twinOf('index_entry');
  const [{last}] = await staging.run(`SELECT MAX(id) AS last FROM ${table}`);
  for (let from = 1; from <= last; from += ENTRIES_PER_STEP) {
    const [{text}] = await staging.run(
      `SELECT group_concat(id || '|' || book || '|' || IFNULL(parent_id, 0) || '|' || last_id || '|' || title || '|' ||
        COALESCE(cells, code, '') || '|' || IFNULL(manifestation, '') ||
        COALESCE('|' || see_id || '|' || IFNULL(see_column, '') || '||' || see,
          '|' || see_also_id || '|' || IFNULL(see_also_column, '') || '|also|' || see_also, ''), char(10)) AS text
      FROM ${table} WHERE id >= ${from} AND id < ${from + ENTRIES_PER_STEP}`,
    );
    await forEachInTurns(text.split('\n'), visit);
  }
}

/** The `last` entry of a chain of references, whose code stands for `entry` when no more is said, and its `column`. */
function defaultOf(entry, entries) {
  let column = '';
  let last = entry;
  for (let steps = 0; !last.code && last.reference && !last.reference.more && steps < LONGEST_CHAIN; steps++) {
    column ||= last.reference.column;
    last = entries[last.reference.id];
  }
  return {last, column};
}

/**
 * Calls `addName` with each line of the Index that gives a code or a reference, as the whole path to it.
 * Resolves to the entries by id. A table's rows start with the words of its `heads`.
 */
export async function addIndexNames(staging, {readName, addName, families, entryOf, heads}) {
  const entries = [];
  const other = readName('other').phrase;
  const tokensOf = (phrase) => (phrase.match(TELLING_TOKEN) ?? []).map((token) => families[token.charCodeAt(1)]);
  const readSubterm = memoize((title) => {
    const {phrase, range} = readName(title.replace(ADVICE, '').replace(/^(\w+),? specified NEC$/, '$1 NEC'));
    return {
      phrase: ANY_SITE.test(title) ? ROLE.anySite + asOptional(phrase).slice(1) : phrase,
      range,
      isLink: LINK.test(title),
    };
  });

  function readEntry(line) {
    const fields = line.split('|');
    const book = Number(fields[1]);
    const parent = entries[Number(fields[2])];
    const title = fields[4];
    const isRoot = !parent && book === NEOPLASMS;
    const own =
      parent || heads[book]
        ? readSubterm(isRoot ? '' : title)
        : readName(title.replace(ADVICE, ''), {isMainTerm: true});
    // "Disease, His" and "major, in (due to)" have no word of their own, and must not pass for the line above.
    const words = parent?.code && fields[5] && !/[a-z-]/.test(own.phrase) ? own.phrase + other : own.phrase;
    // The main term whose "with" the entry stands under.
    const host = parent?.host ?? (own.isLink && book === DISEASES ? tokensOf(parent.phrase)[0] : undefined);
    if (host) {
      host.partners += own.phrase;
    }
    return {
      id: Number(fields[0]),
      book,
      parent,
      lastId: Number(fields[3]),
      title,
      code: fields[5],
      manifestation: fields[6],
      reference: fields.length > 7 ? readReference(fields.slice(7)) : undefined,
      // "Cataract, in eye disease" needs a second disease, not just an eye.
      phrase: (parent?.phrase ?? heads[book] ?? '') + (host ? words.replace(GENERIC, ROLE.qualifier) : words),
      range: own.range || parent?.range,
      host,
    };
  }

  function referenceOf({id, column, isAlso, more}) {
    const {lastId, phrase, book, reference} = entries[id];
    const picked = more && readName(more).phrase;
    const tokens = [...new Set(tokensOf(phrase + picked))].map(({token}) => token).join('');
    const leadsOn = book !== DRUGS && (lastId > id || book === NEOPLASMS || reference);
    return leadsOn ? writeReference({id, lastId, skipped: phrase.length, column, isAlso, more: picked, tokens}) : '';
  }

  function add(entry) {
    const {id, book, range} = entry;
    // As a line of its own, the "gland" of "Abscess, gland" is as telling as any site.
    const phrase =
      BARE_PART.test(entry.title) && book === DISEASES && entry.parent
        ? entry.parent.phrase + ROLE.site + entry.phrase.slice(entry.parent.phrase.length + 1)
        : entry.phrase;
    const {last, column} = defaultOf(entry, entries);
    // "Anemia, in neoplastic disease - see also Neoplasm" points to a second code, not to a better one.
    const isAside =
      entry.code &&
      entry.reference?.isAlso &&
      !entry.reference.column &&
      (entry.manifestation || (entries[entry.reference.id].book === NEOPLASMS && book !== NEOPLASMS));
    const reference = entry.reference && !isAside ? referenceOf(entry.reference) : '';
    const isSuggested = last !== entry && !column && entry.reference.isAlso;
    const mark = entry.host ? 'link' : isSuggested ? 'also' : '';
    if (!entry.parent && book === DISEASES && last.code && last.code < 'V' && ONE_NEEDED_WORD.test(phrase)) {
      standardWords(essentialText(entry.title))
        .filter((word, index) => index === 0 || !isAdjective(word))
        .forEach((word) => (entryOf(word).isCondition ||= entryOf(word).kind === 'content'));
    }
    if (last.code || reference) {
      const place = last === entry ? id : `${last.id} ${id}`;
      addName({
        source: isTable(last.book) ? last.book : book,
        code: last.code,
        phrase,
        range,
        place,
        column,
        reference,
        mark,
        manifestation: last.manifestation,
      });
    }
  }

  const referring = [];
  await visitEntries(staging, (line) => {
    const entry = readEntry(line);
    entries[entry.id] = entry;
    // A reference may lead to an entry that has not been read yet.
    if (entry.reference) {
      referring.push(entry);
    } else {
      add(entry);
    }
  });
  await forEachInTurns(referring, add);
  return entries;
}
