import fc from 'fast-check';
import {expand} from '../../codes/search/expand/Expand.js';
import {createQuery} from '../../codes/search/expand/Query.js';
import {createNameReader} from '../../codes/search/indexing/ReadName.js';
import {createVocabulary} from '../../codes/search/indexing/Vocabulary.js';
import {withoutNoise} from '../../codes/search/parse/Noise.js';
import {parse} from '../../codes/search/parse/Parse.js';
import {order} from '../../codes/search/present/Order.js';
import {resolve} from '../../codes/search/resolve/Resolve.js';
import {retrieve} from '../../codes/search/retrieve/Retrieve.js';
import {score} from '../../codes/search/score/Score.js';
import {stem} from '../../codes/search/text/Stem.js';
import {searchingBundled} from './Searching.js';

const {database} = searchingBundled();

async function queryOf(text) {
  const {clauses, vocabulary} = await expand(database(), parse(text));
  return createQuery(clauses, vocabulary);
}

/** The best match for a code, from the names that `found` retrieves. */
async function matchOf(code, text, found = text) {
  const {names} = await retrieve(database(), await queryOf(found));
  const query = await queryOf(text);
  const [match] = score(
    query,
    names.filter(({target}) => target.code === code),
  ).sort((a, b) => a.total - b.total);
  return {query, match};
}

describe('indexing', () => {
  test.each([
    ['Abdomen, abdominal (wall)', {}, 's:abdomen S:abdominal (:wall'],
    ['Spur, bone', {isMainTerm: true}, 'h:spur p:bone'],
    ['Embolism and thrombosis', {isTabular: true}, 'c:embolism C:thrombosis'],
    ['Bite without foreign body of left ear', {}, 'c:bite -:foreign -:body b:left s:ear'],
    ['Otalgia, unspecified ear', {isTabular: true}, 'c:otalgia u:unspecified u:ear'],
    ['type II, stage 1', {}, 'l:type q:type2 l:stage q:stage1'],
  ])('%s has these roles', (text, options, roles) => {
    const vocabulary = createVocabulary();
    const {phrase} = createNameReader(vocabulary)(text, options);
    const words = new Map(
      vocabulary.families.flatMap((family) => family.words.map(({word, symbol}) => [symbol, word])),
    );
    expect(
      phrase
        .match(/../g)
        .map(([role, symbol]) => `${role}:${words.get(symbol)}`)
        .join(' '),
    ).toBe(roles);
  });

  test('forms of a word share a stem, and lookalikes do not', () => {
    const isShared = (pair) => new Set(pair.split(' ').map(stem)).size === 1;
    expect(
      ['stenotic stenosis', 'renal kidney', 'slipped slipping', 'hernia herniated'].filter((pair) => !isShared(pair)),
    ).toEqual([]);
    expect(
      ['radius radiation', 'ileum ileus', 'test testis', 'diverticulitis diverticulosis'].filter(isShared),
    ).toEqual([]);
  });
});

describe('parse', () => {
  const outline = (text) =>
    parse(text).map(({link, frame, words}) =>
      [
        link,
        frame,
        ...words.filter(({isCue}) => !isCue).map(({word, sense}) => (sense === 'present' ? word : `${sense}:${word}`)),
      ]
        .filter(Boolean)
        .join(' '),
    );

  test.each([
    ['1. HTN 2. CKD 3', ['line htn', 'line ckd 3']],
    ['cough, denies fever, chills. Rash', ['line cough', 'comma denied:fever', 'comma denied:chill', 'sentence rash']],
    ['chest pain r/o MI', ['line chest pain', 'cue uncertain:mi']],
    ['?PE, gout', ['line uncertain:pe', 'comma gout']],
    ['gout (father)', ['line family gout']],
    ['hx stroke and MI', ['line history stroke', 'and history mi']],
    ['65 yo M, cough x 3 days', ['line cough']],
    ['gout - start allopurinol 100 mg', ['line gout', 'comma planned:allopurinol']],
  ])('%s', (text, clauses) => expect(outline(text)).toEqual(clauses));

  test('noise is blanked in place, and each word is where its clause says', () => {
    const pieces = '1.|2)|x 3 days|65 yo|5 years ago|cough|no|hx|mother|and|,|;|\n|?|(|)|10 mg|32w4d|A1c 8.2|-'.split(
      '|',
    );
    const texts = fc.array(fc.constantFrom(...pieces)).map((parts) => parts.join(' '));
    const isInPlace = (text) =>
      withoutNoise(text).length === text.length &&
      parse(text).every(({start, end}) => start <= end && end <= text.length);
    fc.assert(fc.property(texts, isInPlace), {seed: 4, numRuns: 1000});
  });
});

describe('expand', () => {
  const readingsOf = async (text) =>
    (await queryOf(text)).readings
      .filter(({places}) => places.length > 0)
      .map(({words}) => words.map(({word}) => word).join(' '));

  test('an abbreviation becomes the terms of its meaning', async () => {
    expect((await queryOf('L CKD')).terms.map(({word, kind}) => `${word}:${kind}`)).toEqual([
      'left:side',
      'chronic:qualifier',
      'kidney:site',
      'disease:generic',
    ]);
  });

  test.each([
    ['broken', 'fracture'],
    ['eliquis', 'apixaban'],
    ['pnuemonia', 'pneumonia'],
    ['hyperlip', 'hyperlipidemia'],
    ['heart burn', 'heartburn'],
  ])('%s can be read as %s', async (text, reading) => expect(await readingsOf(text)).toContain(reading));
});

describe('retrieve', () => {
  const codesOf = async (text) =>
    (await retrieve(database(), await queryOf(text))).names.flatMap(({target}) => target.code.split(','));

  test.each([
    ['a name that has more words', 'legionnaires', 'A482'],
    ['a name among other words', 'purple hematemesis in tall sailor', 'K920'],
    ['a row that a reference leads to', 'osteosarcoma rib', 'C413'],
  ])('finds %s', async (_, text, code) => expect(await codesOf(text)).toContain(code));
});

describe('score', () => {
  test.each([
    ['omitted', 'K920', 'purple hematemesis'],
    ['assumed', 'J0190', 'sinusitis'],
    ['reading', 'J189', 'pnuemonia'],
    ['conflict', 'M25561', 'left knee pain', 'knee pain'],
  ])(
    'the %s part of %s is its largest for "%s", and the parts make the total',
    async (part, code, text, found = text) => {
      const {parts, total} = (await matchOf(code, text, found)).match;
      expect(parts[part]).toBe(Math.max(...Object.values(parts)));
      expect(Object.values(parts).reduce((sum, each) => sum + each)).toBeCloseTo(total);
    },
  );
});

describe('resolve', () => {
  test.each([
    ['S5253', 'colles fracture', 'S52539A'],
    ['S5253', 'left colles fracture nonunion', 'S52532K'],
    ['O149', 'preeclampsia 20 weeks', 'O1492'],
  ])('takes %s, for "%s", to %s', async (heading, text, code) => {
    const {query, match} = await matchOf(heading, text);
    expect((await resolve(database(), query, [match])).sort((a, b) => a.total - b.total)[0].code).toBe(code);
  });
});

test('present orders by total, once for each code, and drops what contradicts or falls far behind', () => {
  const answer = (code, total, parts) => ({
    code,
    total,
    missing: '',
    readBy: [],
    target: {code},
    parts: {omitted: 0, conflict: 0, ...parts},
  });
  const answers = [
    answer('B', 0.5),
    answer('C', 2, {conflict: 2}),
    answer('A', 0.1),
    answer('A', 0.3),
    answer('D', 3, {omitted: 3}),
  ];
  expect(order({}, answers).map(({code, total}) => [code, total])).toEqual([
    ['A', 0.1],
    ['B', 0.5],
  ]);
});
