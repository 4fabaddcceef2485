// A span is some neighbouring clauses. These are the places where it could part into conditions.
import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {framingOf} from '../expand/Meanings.js';

const [LOCAL, BLAMING] = [chart.local, chart.blaming].map((words) => new Set(words.split('|')));

// The Index has a birth under these.
const INFANTS = /^(infant|baby)$/;

// From the loosest links to the tightest.
const LEVELS = [['line'], ['unrelated'], ['sentence'], ['anew'], ['comma'], ['and', 'with', 'due', 'cue']];

const kindsIn = ({terms}) => terms.filter(({sense}) => sense === 'present').map(({kind}) => kind);

/** "Left knee", "stage 3" and "no fever" only add to a neighbour. */
function couldBeCondition(clause) {
  const kinds = kindsIn(clause);
  const isNamedByIdiom = ({terms, words}) =>
    terms[0].isInIdiom &&
    terms[0].sense === 'present' &&
    !kinds.includes('site') &&
    words.some(({kind}) => kind === 'content');
  // Alone, "OD" is more often the right eye than an overdose.
  const mayBeSide = kinds.length === 1 && clause.readings.some(({words}) => words[0]?.kind === 'side');
  return (
    (clause.terms.some(({kind, sense, word}) => kind === 'content' && sense === 'present' && !INFANTS.test(word)) &&
      !mayBeSide) ||
    (kinds.includes('site') && kinds.includes('generic')) ||
    clause.readings.some((each) => !each.isExact && isNamedByIdiom(each))
  );
}

/** Whether some clauses surely name a condition: by a word that the Index codes, by shorthand, or at a site. */
export const namesCondition = (span) =>
  span.some(
    (clause) =>
      clause.terms.some(
        ({isCondition, spelling, kind, sense, isOrganism, isDrug}) =>
          sense === 'present' &&
          (isCondition || (isDrug ? clause.frame === 'allergy' : !spelling && kind === 'content' && !isOrganism)),
      ) ||
      (kindsIn(clause).includes('site') && couldBeCondition(clause)),
  );

/** A slash parts "DVT/PE", but offers two words for one thing in "embolism/thrombosis". */
export const isOffered = ([{words, terms}]) => words[0]?.gap === '/' && Boolean(terms[0]?.spelling);

/** A clause of only these of its terms. */
const clauseOf = (clause, terms) => ({
  ...clause,
  start: terms[0] === clause.terms[0] ? clause.start : terms[0].start,
  end: terms[terms.length - 1].end,
  terms,
  readings: clause.readings.filter((reading) => reading.terms.every((term) => terms.includes(term))),
});

/** Some of a finding's own terms as a span of their own. */
export const spanOf = ({query}, test) =>
  query.clauses
    .filter(({terms, isLent}) => !isLent && terms.some(test))
    .map((clause) => clauseOf(clause, clause.terms.filter(test)));

/** Clauses that tell of a condition, and are no part of its own words. */
export const asLent = (span) => span.map((clause) => ({...clause, isLent: true}));

/** The same clauses under another frame, or none. */
export function inFrame(span, frame) {
  const cue = frame && [{word: frame, text: frame}];
  const framing = frame && framingOf(frame, cue);
  return span.map((clause) => ({...clause, frame, cue, framing}));
}

/** Items in runs, with a new one wherever `startsRun(item, previous)`. */
function runsOf(items, startsRun) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || startsRun(item, items[index - 1], runs[runs.length - 1])) {
      runs.push([]);
    }
    runs[runs.length - 1].push(item);
  });
  return runs;
}

const withFragmentsJoined = (parts) =>
  runsOf(
    parts,
    (part, _, run) =>
      part.some(couldBeCondition) && (isOffered(part) ? namesCondition(run.flat()) : run.flat().some(couldBeCondition)),
  ).map((run) => run.flat());

const sharing = (clause, test) => ({...clauseOf(clause, clause.terms.filter(test)), link: 'with', isShared: true});

/** "Neck and back pain" as two spans, each with one site and the words that they share. */
function atEachSite(span) {
  const head = span.find((clause) => couldBeCondition(clause) && kindsIn(clause).includes('site'));
  const sites = span.filter((clause) => clause !== head && kindsIn(clause).includes('site'));
  if (!head || sites.length === 0 || ![head, ...sites].some(({link}) => link === 'and')) {
    return [span];
  }
  const rest = span.filter((clause) => clause !== head && !sites.includes(clause));
  const [sided] = kindsIn(head).includes('side') ? [] : sites.filter((clause) => kindsIn(clause).includes('side'));
  const sharedSide = sided ? [sharing(sided, ({kind}) => kind === 'side')] : [];
  const withHead = (clause) => {
    const shared = head.terms.filter(
      ({kind}) => kind !== 'site' && !(kind === 'side' && kindsIn(clause).includes(kind)),
    );
    return [
      {...clauseOf(head, shared), isShared: true},
      {...clause, link: 'with'},
    ];
  };
  return span
    .filter((clause) => !rest.includes(clause))
    .map((clause) => [...(clause === head ? [head, ...sharedSide] : withHead(clause)), ...rest]);
}

/** In "pain and swelling of left ankle" both are there. */
const withSitesShared = (parts) =>
  parts.map((part, index) => {
    const isPlace = ({kind, sense}) => sense === 'present' && (kind === 'site' || kind === 'side');
    const isBare = part.length === 1 && part[0].terms.every(({word, kind}) => LOCAL.has(word) || kind === 'light');
    const neighbours = [
      /^(and|with)$/.test(parts[index + 1]?.[0].link) && parts[index + 1],
      part[0].link === 'and' && parts[index - 1],
    ];
    const sited =
      isBare &&
      neighbours
        .filter(Boolean)
        .flat()
        .find((clause) => kindsIn(clause).includes('site') && clause.terms.some(({word}) => LOCAL.has(word)));
    return sited ? [...part, sharing(sited, isPlace)] : part;
  });

/** Words that tell of a condition's cause have a code of their own: "MRSA cellulitis", "diabetic ulcer of calf". */
function atCause([clause, ...others]) {
  const blaming = clause.terms.findIndex(({kind}) => kind === 'content');
  const isAgent =
    !BLAMING.has(clause.terms[blaming]?.word) ||
    !clause.terms.some(({isCondition, spelling}, index) => (isCondition || !spelling) && index > blaming);
  const isOfCause = ({isOrganism, sense, word}, index) =>
    sense === 'present' && (isAgent ? isOrganism : index === blaming || word.startsWith('type'));
  const [cause, effect] = [true, false].map((is) =>
    clause.terms.filter((term, index) => Boolean(isOfCause(term, index)) === is),
  );
  if (
    clause.frame ||
    cause.length === 0 ||
    !effect.some(({kind}) => kind === 'content') ||
    !effect.some(({kind, word}) => kind === 'site' || (kind === 'content' && !word.startsWith('infect')))
  ) {
    return undefined;
  }
  const following = {link: 'with', isCause: false};
  return isAgent
    ? [[clauseOf(clause, effect), ...others], [{...clauseOf(clause, cause), ...following, isAgent}]]
    : [[{...clauseOf(clause, cause), isBlamed: true}], [{...clauseOf(clause, effect), ...following}, ...others]];
}

/** Shorthand needs no commas: "HTN CHF CKD 3", "obesity BMI 42". */
function atShorthand(span) {
  const pieces = span.flatMap((clause) => {
    const isShorthand = ({spelling, start, isDrug}) =>
      !spelling &&
      !isDrug &&
      couldBeCondition({terms: clause.terms.filter((term) => term.start === start), readings: []});
    const runs = runsOf(clause.terms, (term, previous) => term.start === previous.end + 1 && isShorthand(term));
    return runs.length > 1 ? runs.map((terms) => clauseOf(clause, terms)) : clause;
  });
  return withFragmentsJoined(pieces.map((piece) => [piece]));
}

// No one code has both sites of "colon cancer with liver mets".
const hasPrimaryAndSpread = (parts) =>
  parts.flat().some(({terms}) => terms.some(({word}) => word === 'metastasis')) &&
  parts.filter((part) => part.some((clause) => kindsIn(clause).includes('site'))).length > 1;

/** The span's `parts`, cut at its loosest links. Those of a list (`isList`) are never one condition. */
export function partsOf(span) {
  const byCause = span.slice(1).every(({link}) => link === 'with') && atCause(span);
  if (byCause?.[0]?.[0].isBlamed) {
    return {parts: byCause, isUnmarked: true};
  }
  for (const links of LEVELS) {
    const parts = withFragmentsJoined(runsOf(span, ({link}) => links.includes(link)));
    if (parts.length > 1) {
      return {
        parts: withSitesShared(parts),
        isList: LEVELS.indexOf(links) < 3 || hasPrimaryAndSpread(parts) || span.some(({isUnrelated}) => isUnrelated),
      };
    }
  }
  const sited = atEachSite(span);
  return sited.length > 1
    ? {parts: sited, isBySite: true}
    : {parts: atCause(span) ?? atShorthand(span), isUnmarked: true};
}
