import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import tables from '../../../../json/search/tables.json' with {type: 'json'};
import {DRUGS, NEOPLASMS} from '../../index/Books.js';
import {omittedCost, revised, withCost} from '../score/Features.js';
import {OMITTED, READING, SCORE} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {stem} from '../text/Stem.js';

const [PRIMARY, SECONDARY, ADVERSE_EFFECT] = [0, 1, 4];

function neoplasmCell(cells, column, {says, isTyped}) {
  const {usualSitesOfMetastasis, skinCancers, illDefinedSites} = tables.neoplasms;
  // "Metastatic breast cancer" has spread from the breast, but some sites are where cancers spread to.
  const isSiteUnclear =
    column <= SECONDARY && isTyped('metastatic') && !['metastasis', 'secondary', 'disease', 'lesion'].some(isTyped);
  const meant = isSiteUnclear ? Number(isAmong(cells[PRIMARY], usualSitesOfMetastasis)) : column;
  const cell = meant === PRIMARY && !cells[PRIMARY] ? SECONDARY : meant;
  const code = cells[cell];
  const [, character] = Object.entries(skinCancers).find(([word]) => says(word)) ?? [];
  return character
    ? {
        column: cell,
        code: code.replace(/^(C44\d)0/, `$1${character}`),
        cost: isAmong(code, illDefinedSites) ? SCORE.otherSite : 0,
      }
    : {column: cell, code};
}

/** A table row's cell. Where the Index names a column, only a word that its line lacks overrules that. */
function cellOf(query, {name, readBy}, cells) {
  const table = name.source === NEOPLASMS ? tables.neoplasms : tables.drugs;
  const stems = [];
  readBy.forEach((reading) => reading?.words.forEach((word) => word.isNegated || stems.push(word.stem)));
  const typed = query.terms.map(({word, sense}) => sense === 'present' && word);
  const isTyped = (word) => typed.includes(word);
  const says = (word) => isTyped(word) || stems.includes(stem(word));
  const [asked] =
    table.columns.find(([column, word]) => (column === PRIMARY && name.column ? isTyped(word) : says(word))) ?? [];
  const column = asked ?? Number(name.column || table.default);
  // What is no medicine has no adverse effect, only a toxic one.
  const drugCell = {code: cells[column] || (column === ADVERSE_EFFECT ? cells[0] : '')};
  return {
    column,
    isColumnOpen: asked === undefined && column === table.default,
    ...(name.source === NEOPLASMS ? neoplasmCell(cells, column, {says, isTyped}) : drugCell),
  };
}

/** Whether the name has the frame's cue, and means it: "status epilepticus" is no history, nor one's own a family's. */
function hasCue(query, {readBy, code, name, isColumnOpen}) {
  const reading = readBy[query.cuePlace];
  const isDrugEvent = name.source === DRUGS && !isColumnOpen;
  return Boolean(reading) && (isDrugEvent || isAmong(code, circumstances.codesWith[reading.words[0]?.word] ?? 'A-Z'));
}

/** Whether an answer has the cue's word in another sense, which nobody typed. */
export function mistakesCue(query, answer) {
  const word = answer.readBy[query.cuePlace]?.words[0]?.word;
  return (
    Boolean(word) && !hasCue(query, answer) && !query.terms.some((term) => term.kind !== 'frame' && term.word === word)
  );
}

/** The match as it stands once a class's code says what the cue does. */
function withCueRead(query, match) {
  const cue = {places: [query.cuePlace], words: [], cost: 0};
  const [named, readBy] = [match.named, match.readBy].map((readings) =>
    readings.map((each, at) => (at === query.cuePlace ? cue : each)),
  );
  const parts = {...match.parts, omitted: omittedCost(query, {readBy})};
  return revised(match, {named, readBy, parts});
}

/**
 * The match with the `code` that it stands for, as yet perhaps a heading: a table row's by its column, and a history's
 * or a screening's by the class of its `condition`. Nothing, if there is no such code.
 */
export function place(query, match) {
  const cell = match.code.includes(',') && cellOf(query, match, match.code.split(','));
  const placed = cell
    ? withCost(revised(match, {code: cell.code, column: cell.column, isColumnOpen: cell.isColumnOpen}), cell.cost)
    : match;
  const {code} = placed;
  if (
    query.frame === 'history' &&
    isAmong(code, circumstances.codesWith.family) &&
    !query.terms.some(({word}) => word === 'family')
  ) {
    return [];
  }
  if (!code || !query.frame || hasCue(query, placed)) {
    return code ? [placed] : [];
  }
  if (mistakesCue(query, placed)) {
    return [];
  }
  const classes = circumstances.classes[query.frame === 'status' ? 'history' : query.frame];
  const classCode = Object.keys(classes).find((each) => isAmong(code, classes[each]));
  if (!classCode) {
    return match.name.source === DRUGS || /^(family|adverse|underdosing)$/.test(query.frame)
      ? []
      : [withCost(placed, Math.min(READING.family, query.terms[query.cuePlace].weight))];
  }
  const classed = withCost(revised(withCueRead(query, match), {code: classCode, condition: code}), OMITTED.frame);
  // Charts also say "history of" for a condition that goes on.
  return query.frame === 'history' ? [classed, withCost(revised(placed, {isPast: true}), READING.synonym)] : [classed];
}
