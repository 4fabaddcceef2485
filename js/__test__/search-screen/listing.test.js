import {searchCodes} from '../../codes/search/SearchCodes.js';
import {choiceKey, isEditOf, withChoices} from '../../Search/Choices.js';
import {listAnswer} from '../../Search/Listing.js';
import {openBundled} from '../support/TestDatabase.js';

/** `taken` has the code chosen for the condition at each place. */
async function answerTo(query, taken = {}) {
  const db = await openBundled();
  const answer = await searchCodes(db, query);
  const choices = Object.entries(taken).map(([place, code]) => [choiceKey(answer.conditions[place]), {code}]);
  return withChoices(db, answer, Object.fromEntries(choices));
}

const outline = (items) => items.map(({kind, key}) => (kind === 'row' ? key : kind)).join(' ');
const reportedIn = ({reported}) => reported.map(({code}) => code);

describe('the list', () => {
  test.each([
    ['HTN, CKD 3', /^together condition condition$/],
    ['gout\nzzqqxx\ndenies fever', /^together condition condition skipped$/],
    ['zzqqxx\nqqxxzz', /^empty$/],
    ['denies fever', /^empty skipped$/],
    ['alzheimer dementia', /^G309 together G/],
    ['M54.50 S39.012A E11', /^warnings together M5450 S39012A E11$/],
    ['M54.50 S39.012A', /^conflict together M5450 S39012A$/],
    ['J45.909 N18.3', /^problem together J45909 N183$/],
    ['J54.909', /^problem offered J45909/],
    ['M54.5', /^problem M545 M5450 M5451 M5459$/],
    ['M72.2', /^problem offered M67A01 .* matches M722$/],
    ['E11.99, I10.0', /^problem problem$/],
    ['I10, E11.99, J45.909', /^problem together I10 J45909$/],
    ['401.9', /^problem$/],
    ['V70.0', /^problem V700 /],
  ])('for %j', async (query, expected) => {
    const items = listAnswer(await answerTo(query));
    expect(outline(items)).toMatch(expected);
    expect(new Set(items.map(({key}) => key)).size).toBe(items.length);
  });

  test('has only rows while a code is being chosen', async () => {
    expect(outline(listAnswer(await answerTo('HTN, CKD 3'), {isChoosing: true}))).toMatch(/^I129 N1830 [A-Z]\d/);
  });
});

describe('a chosen code', () => {
  test('is reported and checked in place of the first', async () => {
    const answer = await answerTo('low back pain\ngout', {1: 'S39012A'});
    expect(reportedIn(answer)).toEqual(['M5450', 'S39012A']);
    expect(answer.checks.conflicts.map(({codes}) => codes)).toEqual([['M5450', 'S39012A']]);
  });

  test.each([
    ["takes the first one's manifestation away", 'alzheimer dementia\ngout', {0: 'F0390'}, ['F0390', 'M109']],
    ['replaces one of two codes for the same words', 'bilateral knee pain', {1: 'M1712'}, ['M25561', 'M1712']],
    ['is reported once if another condition has it', 'gout\nasthma', {1: 'M109'}, ['M109']],
    ['is dropped once the code set lacks it', 'gout\nasthma', {1: 'J45999'}, ['M109', 'J45909']],
  ])('%s', async (_, query, taken, codes) => {
    expect(reportedIn(await answerTo(query, taken))).toEqual(codes);
  });

  test.each([
    ['HTN\nknee pain, left', true],
    ['HTN\ngout\nknee pain', true],
    ['knee pain', true],
    ['g\nknee pain', true],
    ['gout\nknee pain', false],
    ['H', false],
    ['', false],
  ])('outlasts a change of "HTN\\nknee pain" to %j: %s', (after, isKept) => {
    expect(isEditOf('HTN\nknee pain', after)).toBe(isKept);
  });
});
