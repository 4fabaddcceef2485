import {distinctRows} from '../../CodeRows.js';
import {isTelling, isTellingKind} from '../expand/Query.js';
import {describedAs} from '../retrieve/Descriptions.js';
import {revised} from '../score/Features.js';
import {chipsFor} from './Chips.js';
import {doubtsAbout} from './Doubts.js';
import {readRows} from './Rows.js';

// Further down, a code's other 7th characters would only lengthen the list.
const ANSWERS_WITH_VARIANTS = 3;
const BY_TITLE = {source: 'title', text: null, entryId: null};

const variantsOf = (answer) => (answer.variants ?? []).map((code) => revised(answer, {code}));

const preferring = (items, test) => (items.some(test) ? items.filter(test) : items);

/** Where a condition's words `start` and `end`, without any heading or plan, and where more can be `added` to them. */
function placeOf({query, answers: [best] = []}) {
  const isRead = ({start}) => best?.readBy.some((reading, place) => reading && query.terms[place].start === start);
  const tells = (term) => term.kind !== 'light' && (term.sense === 'present' || isRead(term));
  const typed = preferring(query.clauses, ({isShared, isLent}) => !isShared && !isLent);
  const own = preferring(typed, ({terms}) => terms.some(tells));
  const {end} = own[own.length - 1];
  const last = own.flatMap(({terms}) => terms).findLast(({sense, kind}) => sense === 'present' && kind !== 'light');
  return {start: own[0].start, end, added: last?.end ?? end};
}

/** A condition's own words: "back pain", of "neck and back pain". */
function wordsOf(finding, text) {
  const {start, end} = placeOf(finding);
  const shared = finding.query.clauses
    .filter(({isShared}) => isShared)
    .flatMap(({terms}) => terms.map((term) => term.text));
  const words = [text.slice(start, end), ...new Set(shared)].join(' ').replace(/\s+/g, ' ').trim();
  return /\([^)]*$/.test(words) ? `${words})` : words;
}

function describe(vocabulary, finding, row, text) {
  const joined = finding.joined?.map((each) => wordsOf(each, text)) ?? null;
  const {added, ...place} = placeOf(finding.joined?.[0] ?? finding);
  const words = joined?.[0] ?? wordsOf(finding, text);
  return {
    ...place,
    text: words,
    query: finding.query.frame === 'adverse' ? `adverse effect of ${words}` : words,
    code: row?.code ?? null,
    joined,
    doubts: row ? doubtsAbout(vocabulary, finding) : [],
    chips: row ? chipsFor(finding, row, (more) => `${text.slice(0, added)} ${more}${text.slice(added)}`) : [],
  };
}

/** What the text denies, doubts or says of someone else, unless a first code has it: "without aura". */
function skippedIn(findings, text) {
  const skipped = findings.flatMap(({query, answers: [best]}) => {
    const unread = query.terms.filter(
      ({sense, kind}, place) =>
        sense !== 'present' && sense !== 'planned' && isTellingKind(kind) && !best?.readBy[place],
    );
    return query.clauses.flatMap(({terms}) => {
      const own = terms.filter(({sense}) => sense !== 'present');
      const isSkipped = own.some(({start}) => unread.some((term) => term.start === start));
      return isSkipped
        ? {text: text.slice(own[0].start, own[own.length - 1].end), reason: own[0].sense.replace('disowned', 'denied')}
        : [];
    });
  });
  return [...new Map(skipped.map((each) => [each.text, each])).values()];
}

/**
 * Each condition's best code in the order typed, then the others of each in turn, then their other 7th characters.
 * A code that was pasted as its whole description leads, even where a sibling has the same words.
 */
export async function present(reader, {clauses, vocabulary, findings: all, tooMany}, {text, limit}) {
  const findings = all.filter(({query, answers}) => answers.length > 0 || query.terms.some(isTelling));
  const firsts = findings.flatMap(({answers}) => answers.slice(0, 1));
  const others = findings.flatMap(({answers}) => answers.slice(1, Math.floor((limit + 1) / findings.length)));
  const variants = findings.flatMap(({answers}) => answers.slice(0, ANSWERS_WITH_VARIANTS).flatMap(variantsOf));
  const listed = distinctRows([...firsts, ...others, ...variants]);
  const [rows, described] = await Promise.all([readRows(reader, listed.slice(0, limit)), describedAs(reader, text)]);
  const quoted = described.map((row) => rows.find(({code}) => code === row.code) ?? {...row, via: BY_TITLE});
  const meant = quoted.find(({billable}) => billable);
  const isOverruled = meant && (findings.length > 1 || meant.code !== firsts[0]?.code);
  const bests = isOverruled ? [meant] : findings.map(({answers}) => rows.find(({code}) => code === answers[0]?.code));
  return {
    results: distinctRows([...bests.filter(Boolean), ...quoted, ...rows]).slice(0, limit),
    capped: listed.length > limit || findings.some(({isCut}) => isCut),
    conditions: isOverruled
      ? [{start: 0, end: text.length, text, query: text, code: meant.code, joined: null, doubts: [], chips: []}]
      : findings.map((finding, index) => describe(vocabulary, finding, bests[index], text)),
    skipped: isOverruled ? [] : skippedIn(all, text),
    reported: distinctRows(bests.flatMap((row) => [row, row?.manifestation].filter(Boolean))),
    clauses,
    tooMany,
  };
}
