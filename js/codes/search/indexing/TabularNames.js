import tables from '../../../../json/search/tables.json' with {type: 'json'};
import {forEachInTurns} from '../../../storage/YieldToEventLoop.js';
import {memoize} from '../Memoize.js';
import {isAmong} from '../text/CodeRanges.js';
import {INCLUSION, ROLE, TITLE} from '../text/Phrase.js';

const POSITIONS_PER_STEP = 4000;
// A wider family has nearly any word somewhere, so that it says nothing of the heading.
const MOST_CODES_BELOW = 60;

// "Conditions classifiable to E08-E13" cites codes, where "vitamin B12" and "T11 vertebra" do not.
const citesCodes = (term) => /classifi|conditions? (listed )?in|categor/i.test(term);

/** The Tabular codes of a stretch of positions, each with its inclusion `terms` and a line for each 7th character. */
async function readCodes(staging, from) {
  const [codes, notes] = ['code', 'code_note'].map(staging.twinOf);
  const inStep = `position >= ${from} AND position < ${from + POSITIONS_PER_STEP}`;
  return staging.run(
    `SELECT position, parent_position AS parentPosition, code, long_desc AS title,
      (SELECT group_concat(ordinal || ' ' || text, char(10)) FROM ${notes}
        WHERE position = c.position AND kind IN ('inclusionTerm', 'includes')) AS terms,
      CASE WHEN (SELECT seventh FROM ${codes} WHERE position = c.position + 1) IS NOT NULL THEN
        (SELECT group_concat(substr(code, 7) || seventh, char(10)) FROM ${codes}
          WHERE code > c.code AND code < c.code || '~' AND parent_position = c.position) END AS sevenths
    FROM ${codes} c WHERE ${inStep} AND seventh IS NULL`,
  );
}

/** `known`, followed by the words of `phrase` that it and `skipped` lack, none of them needed. */
function withNewWords(known, phrase, skipped) {
  let words = known;
  for (let index = 0; index < phrase.length; index += 2) {
    const symbol = phrase[index + 1];
    if (!skipped.includes(symbol)) {
      const token = (phrase[index] === ROLE.negated ? ROLE.negated : ROLE.optional) + symbol;
      words += words.includes(token) ? '' : token;
    }
  }
  return words;
}

// "Dislocation and sprain of ankle" does not make each code below it a dislocation.
const withoutChoices = (phrase) => phrase.replace(/[a-z].(?:\(.)*(?:[A-Z].(?:\(.)*)+|[-ru]./g, '');

/** Adds a code, and all that its descendants have passed up to it, to its parent's `size` and words `below`. */
function passUp({parent, title, below, size}) {
  if (parent) {
    parent.size += size + 1;
    parent.below = parent.size > MOST_CODES_BELOW ? '' : withNewWords(parent.below, title + below, parent.title);
  }
}

/**
 * Calls `addName` with each title and inclusion term of the Tabular List. Resolves to its codes, but for those that
 * only add a 7th character: each {code, text, title, context, below, range, sevenths, size}.
 */
export async function addTabularNames(staging, {readName, addName}) {
  const readSevenths = memoize((lines) => {
    const meanings = lines.split('\n').map((line) => [line[0], readName(line.slice(1), {isTabular: true}).phrase]);
    return {
      sevenths: meanings.map(([character, phrase]) => character + phrase).join(' '),
      below: withNewWords('', meanings.map(([, phrase]) => phrase).join(''), ''),
    };
  });
  const understoodOf = (category) =>
    readName(Object.entries(tables.understood).find(([ranges]) => isAmong(category, ranges))?.[1] ?? '').phrase;
  const byPosition = new Map();

  function addCode({position, parentPosition, code, title: text, terms, sevenths: lines}) {
    const parent = byPosition.get(parentPosition);
    const name = readName(text, {isTabular: true, parent: parent?.title});
    const {sevenths = '', below = ''} = lines ? readSevenths(lines) : {};
    if (parent) {
      parent.inherited ??= withNewWords(parent.context, withoutChoices(parent.title), '');
    }
    const context = withNewWords('', parent ? parent.inherited : understoodOf(code), name.phrase);
    const {phrase: title, range} = name;
    const entry = {
      code,
      text,
      title,
      range,
      context,
      below,
      sevenths,
      parent,
      inherited: null,
      size: 0,
      isPlain: false,
    };
    byPosition.set(position, entry);
    entry.title = addName({source: TITLE, code, phrase: title, range, title: text}).phrase;
    for (const line of terms?.split('\n') ?? []) {
      const space = line.indexOf(' ');
      if (!citesCodes(line)) {
        const term = readName(line.slice(space + 1));
        entry.isPlain ||=
          line.endsWith(' NOS') &&
          (term.phrase.match(/[cspxq]./g) ?? []).every((token) => parent?.title.includes(token[1]));
        addName({source: INCLUSION, code, place: line.slice(0, space), ...term});
      }
    }
    // Brackets at the end of a simple title hold another name for all of it: "Acute nasopharyngitis [common cold]".
    if (text.endsWith(']') && !/,| (of|in|due|with|by|for|and) /.test(text)) {
      addName({source: INCLUSION, code, ...readName(text.slice(text.indexOf('[') + 1, -1))});
    }
  }

  const [{last}] = await staging.run(`SELECT MAX(position) AS last FROM ${staging.twinOf('code')}`);
  for (let from = 0; from <= last; from += POSITIONS_PER_STEP) {
    await forEachInTurns(await readCodes(staging, from), addCode);
  }
  const codes = [...byPosition.values()];
  await forEachInTurns([...codes].reverse(), passUp);
  return codes;
}
