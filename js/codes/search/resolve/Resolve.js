import {queryAsText} from '../../../storage/TextRows.js';
import {CODES_AS_TEXT, readCodes} from '../retrieve/Rows.js';
import {
  assumedCost,
  conflictCost,
  omittedCost,
  readingCost,
  revised,
  unconfirmedCost,
  withCost,
} from '../score/Features.js';
import {hasAll, matchPhrase, matchRest} from '../score/Match.js';
import {takeOtherSites} from '../score/Score.js';
import {READING, SCORE} from '../score/Weights.js';
import {ROLE} from '../text/Phrase.js';
import {mistakesCue, place} from './Placement.js';
import {createSeventhRanker} from './Sevenths.js';

// Only the best few matches are worth reading their families for.
const MOST_RESOLVED = 4;
const RESOLVED_WITHIN = 0.6;
const LARGEST_FAMILY = 70;
// Words that a title offers for one another: "abdominal and pelvic", "pregnancy, childbirth, and the puerperium".
const CHOICES = /[a-z].(?:\(.)*(?:[A-Z].(?:\(.)*)+/g;

const leastOf = (matches) => Math.min(...matches.map(({total}) => total));
const parentOf = (code) => (code.length > 3 ? code.slice(0, -1).replace(/(...)X+$/, '$1') : code);

/** The start of the codes among which a match is settled. One that leaves something open can move to a sibling. */
function familyOf(query, {code, named, target}) {
  const hasMore = query.terms.some(
    ({kind, sense, readings}, at) =>
      !named[at] && sense === 'present' && kind !== 'frame' && kind !== 'light' && readings.length > 0,
  );
  const isOpen = target.code !== code || target.title.includes(ROLE.open);
  // Its siblings also show which sides could be offered.
  const mayLackSide = isOpen && target.size === 0 && /^.{3,}[09]$/.test(code);
  return mayLackSide || (hasMore && (isOpen || target.title.includes(ROLE.negated))) ? parentOf(code) : code;
}

async function readFamilies(reader, starts) {
  if (starts.length === 0) {
    return [];
  }
  const select = `SELECT * FROM (SELECT code FROM search_code WHERE code >= ? AND code < ? ORDER BY length(code) LIMIT ${LARGEST_FAMILY})`;
  const rows = await queryAsText(
    reader,
    `SELECT ${CODES_AS_TEXT} FROM search_code c WHERE code IN (${starts.map(() => select).join(' UNION ALL ')})`,
    starts.flatMap((start) => [start, `${start}~`]),
  );
  return readCodes(rows);
}

/** The words that a family's codes can have without adding anything. */
function sharedIn(family) {
  const titles = family.filter(({size}) => size === 0).map(({title}) => title);
  // "Of right shoulder" adds only the side, if every side is a shoulder's.
  const sided = titles.filter((title) => title.includes(ROLE.side));
  const ofEachSide = (sided[0]?.match(/s./g) ?? []).filter(
    (token) => sided.filter((title) => title.includes(token[1])).length * 3 >= sided.length * 2,
  );
  const leftOpen = titles.join('').match(/u./g) ?? [];
  return ofEachSide.join('') + leftOpen.join('');
}

const symbolsIn = (phrase) => phrase.match(/../g).map((token) => token[1]);

/** The words of a heading that its codes need not have typed. Of its choices, none is the default once one is picked. */
function givenBy({bySymbol}, title) {
  return title.replace(CHOICES, (choices) => {
    const picked = symbolsIn(choices).filter((symbol) =>
      bySymbol[symbol.charCodeAt(0)]?.some(({price}) => price < READING.synonym),
    );
    return picked.length > 0 || choices.includes(ROLE.open.toUpperCase()) ? picked.join('') : choices;
  });
}

/** The match at each code of its family that can be billed, at the cost of what that code adds. */
function atEachLeaf(query, match, family) {
  const own = family.find(({code}) => code === match.code);
  const shared = sharedIn(family);
  const given = givenBy(query, own.title) + shared;
  const stated = (own.title.match(/[cxsqb].(?:[A-Z].)*/g) ?? []).map(symbolsIn);
  const isBelow = ({code}) => code.startsWith(match.code);
  const saysTheSame = ({title, context}) =>
    stated.every((choices) => choices.some((symbol) => title.includes(symbol) || context.includes(symbol)));
  const ofEachSide = shared.replace(/u./g, '');
  const leaves = family.filter((leaf) => leaf.size === 0 && (isBelow(leaf) || saysTheSame(leaf)));
  const conflicts = leaves.map((leaf) => (leaf === own ? 0 : conflictCost(query, match, leaf.title, leaf.range)));
  const least = Math.min(...conflicts);
  return leaves
    .filter((_, index) => conflicts[index] === least)
    .map((leaf) => {
      const text = match.name.phrase + leaf.title + leaf.context + leaf.below;
      // A reading may have counted on a word that only another code of the family has.
      const readBy = match.named.map((reading) =>
        reading?.words.length > 1 && !hasAll(text + own.title, reading.words) ? null : reading,
      );
      const prices = match.prices.map((price, at) => (readBy[at] ? price : 0));
      const state = matchPhrase(
        query,
        {
          phrase: leaf.title,
          text,
          range: leaf.range,
          given: leaf.isPlain && parentOf(leaf.code) === match.code ? leaf.title : given,
        },
        {prices, readBy},
      );
      matchRest(query, state, ofEachSide, text, 0);
      matchRest(query, state, leaf.context, text, READING.family);
      matchRest(query, state, leaf.below, text, 0);
      const madeGood = own.title.includes(ROLE.anySite) ? 0 : takeOtherSites(query, leaf.title, state);
      const parts = {
        omitted: omittedCost(query, state),
        reading: readingCost(state),
        assumed: assumedCost(match.untyped + state.assumed - madeGood),
        conflict: Math.max(match.parts.conflict, least),
        order: match.parts.order,
        source: match.parts.source + (isBelow(leaf) ? 0 : READING.form),
      };
      return revised(match, {
        code: leaf.code,
        target: leaf,
        missing: match.missing + state.missing,
        readBy: state.readBy,
        parts,
      });
    });
}

/** A left eyelid is no unspecified one, though its codes must also say upper or lower. */
function withSideKept({terms, symbolsOf}, match, leaves) {
  const side = terms.findIndex(({kind}) => kind === 'side');
  const addsLevel = ({missing}) =>
    missing.length === match.missing.length + 1 &&
    (symbolsOf('upper') + symbolsOf('lower')).includes(missing.slice(-1));
  const sided = leaves.filter(({readBy}) => readBy[side]);
  const lead = sided.length > 0 && sided.every(addsLevel) ? leastOf(sided) - leastOf(leaves) + SCORE.order : 0;
  return leaves.map((leaf) => withCost(leaf, leaf.readBy[side] ? -lead : 0));
}

/** The match's billable codes, and after the best of them any heading that it names. */
function settle(query, match, family) {
  const leaves = family.some(({code}) => code === match.code)
    ? withSideKept(query, match, atEachLeaf(query, match, family)).filter((leaf) => !mistakesCue(query, leaf))
    : [];
  if (leaves.length === 0) {
    return match.target.code === match.code && match.target.size === 0 ? match : withCost(match, SCORE.heading);
  }
  if (leaves.some(({code}) => code === match.code)) {
    return leaves;
  }
  // Every code below "Blindness, both eyes" needs more words, which does not make another condition likelier.
  const behind = Math.max(0, leastOf(leaves) - match.total);
  const forgiven = match.total < READING.broader ? Math.max(0, behind - SCORE.unsettled) : 0;
  return [...leaves, withCost(match, behind + SCORE.heading)].map((answer) => withCost(answer, -forgiven));
}

/**
 * Takes matches to codes: by column and class, then for the best few by side, range or any other detail of their
 * family, and last by 7th character. Each answer is a match with its `code`, and the `variants` of that with other 7th
 * characters. One code can have many answers.
 */
export async function resolve(reader, query, matches) {
  const seen = new Set();
  const placed = matches
    .flatMap((match) => place(query, match))
    .sort((a, b) => a.total - b.total)
    .filter(({code}) => !seen.has(code) && seen.add(code));
  const leaders = placed
    .slice(0, MOST_RESOLVED)
    .filter(
      ({total}) =>
        total <=
        placed[0].total +
          (placed[0].target.size === 0 && !placed[0].named.includes(null) ? READING.family : RESOLVED_WITHIN),
    );
  const starts = leaders.map((match) => familyOf(query, match));
  const isSettled = ({code, target}, start) => start === code && target.code === code && target.size === 0;
  const wanted = leaders.flatMap((match, index) =>
    isSettled(match, starts[index]) ? [] : [match.code, starts[index]],
  );
  const codes = await readFamilies(reader, [...new Set(wanted)]);
  let answers = leaders.flatMap((match, index) =>
    settle(
      query,
      match,
      codes.filter(({code}) => code.startsWith(starts[index])),
    ),
  );
  answers = answers.map((answer) => withCost(answer, answer.condition ? 0 : unconfirmedCost(query, answer)));
  // What was not looked into must not overtake what was.
  const least = leastOf(answers);
  const others = placed
    .slice(leaders.length)
    .map((match) => settle(query, withCost(match, Math.max(0, least - match.total)), []));

  const rankSevenths = createSeventhRanker(query);
  return [...answers, ...others].map((answer) => {
    const {target, code} = answer;
    if (!target.sevenths || target.code !== code) {
      return answer;
    }
    const [first, ...variants] = rankSevenths(answer).map((character) => code.padEnd(6, 'X') + character);
    return revised(answer, {code: first, variants});
  });
}
