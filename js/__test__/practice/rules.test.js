import fc from 'fast-check';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {scoreWording} from '../../controls/wording/ScoreWording.js';
import {QUESTION_SECTIONS} from '../../datasets/QuestionsKind.js';
import {drawQuestions, MODES} from '../../Practice/rules/Sampling.js';
import {isRightChoice, scoreOf, scorePct, scoresByTopic} from '../../Practice/rules/Scoring.js';
import {advancedTo, endTime, timeLeftMs} from '../../Practice/rules/Timing.js';
import {MINUTE, seededRandom, START} from './support/Quizzes.js';

const always = (...args) => fc.assert(fc.property(...args), {seed: 2027, numRuns: 200});

const orders = fc
  .integer({min: 3, max: 5})
  .chain((length) => fc.shuffledSubarray([0, 1, 2, 3, 4].slice(0, length), {minLength: length}));
const randoms = fc.oneof(
  fc.integer({min: 1, max: 1e9}).map(seededRandom),
  fc.constantFrom(0, 0.5, 1 - Number.EPSILON).map((stuck) => () => stuck),
);
const sectionSizes = fc.array(fc.oneof(fc.nat(6), fc.nat(150)), {minLength: 4, maxLength: 4});

const bankOf = (sizes) =>
  sizes.flatMap((size, index) =>
    Array.from({length: size}, (_, number) => ({
      id: `${index}-${number}`,
      section: QUESTION_SECTIONS[index],
      kind: 'single',
      options: ['right', 'b', 'c', 'd'],
      correctIndex: 0,
    })),
  );

function mockCounts(sizes, random = seededRandom(1)) {
  const drawn = drawQuestions(bankOf(sizes), MODES.mock, random);
  return QUESTION_SECTIONS.map((name) => drawn.filter(({section}) => section === name).length);
}

describe('scoring', () => {
  test.each([
    [7, 10, 70],
    [2, 3, 66.7],
    [1, 60, 1.7],
    [1, 16, 6.3],
    [23, 80, 28.8],
    [0, 0, 0],
  ])('%i of %i is %d%%', (correct, total, expected) => {
    expect(scorePct(correct, total)).toBe(expected);
  });

  test('a score is the nearest tenth, unanswered questions are wrong, and the topics add up to the whole', () => {
    const marked = fc.record({topicId: fc.constantFrom('a', 'b', 'c'), mark: fc.constantFrom('right', 'wrong', null)});
    always(fc.array(marked, {maxLength: 60, size: 'max'}), (marks) => {
      const questions = marks.map(({topicId, mark}) => ({topicId, answer: mark && {isCorrect: mark === 'right'}}));
      const correct = marks.filter(({mark}) => mark === 'right').length;
      const score = scoreOf(questions);
      expect(score).toMatchObject({correct, total: marks.length});
      expect(String(score.scorePct)).toMatch(/^\d+(\.\d)?$/);
      expect(Math.abs(score.scorePct - (100 * correct) / (marks.length || 1))).toBeLessThan(0.0501);
      for (const field of ['correct', 'total']) {
        expect(scoresByTopic(questions).reduce((sum, topic) => sum + topic[field], 0)).toBe(score[field]);
      }
    });
  });

  test('a sequence is right only when every code is in its place', () => {
    always(orders, orders, (correctOrder, choice) => {
      const question = {kind: 'sequence', correctOrder};
      const isSame = choice.length === correctOrder.length && choice.every((code, at) => code === correctOrder[at]);
      expect(isRightChoice(question, choice)).toBe(isSame);
      expect(isRightChoice(question, [...correctOrder])).toBe(true);
      expect(isRightChoice(question, correctOrder.slice(0, -1))).toBe(false);
    });
  });
});

describe('sampling', () => {
  test.each(Object.keys(MODES))('%s draws nothing from an empty bank, and all of a tiny one', (mode) => {
    expect(drawQuestions([], MODES[mode], seededRandom(1))).toEqual([]);
    expect(drawQuestions(bankOf([1, 0, 2, 0]), MODES[mode], seededRandom(1))).toHaveLength(3);
  });

  test('a draw is as long as the mode or the bank allows, repeats nothing, and leaves the bank alone', () => {
    always(sectionSizes, fc.constantFrom(...Object.values(MODES)), randoms, (sizes, mode, random) => {
      const bank = bankOf(sizes);
      const drawn = drawQuestions(bank, mode, random);
      expect(drawn).toHaveLength(Math.min(mode.count, bank.length));
      expect(new Set(drawn.map(({id}) => id)).size).toBe(drawn.length);
      expect(drawn.filter(({options, correctIndex}) => options[correctIndex] !== 'right')).toEqual([]);
      expect(JSON.stringify(bank)).toBe(JSON.stringify(bankOf(sizes)));
    });
  });

  test('every question and every place for the right option comes up about equally often', () => {
    const random = seededRandom(7);
    const drawn = Array.from({length: 5000}, () => drawQuestions(bankOf([20]), MODES.quick, random)).flat();
    const shareWith = (field, value) => drawn.filter((question) => question[field] === value).length / drawn.length;
    bankOf([20]).forEach(({id}) => expect(shareWith('id', id)).toBeCloseTo(1 / 20, 2));
    [0, 1, 2, 3].forEach((place) => expect(shareWith('correctIndex', place)).toBeCloseTo(1 / 4, 1));
  });

  test('a sequence never starts in the right order, and its key follows the shuffle', () => {
    always(orders, randoms, (correctOrder, random) => {
      const options = correctOrder.map((_, index) => `code ${index}`);
      const right = correctOrder.map((index) => options[index]);
      const [shown] = drawQuestions([{kind: 'sequence', options, correctOrder}], MODES.sequencing, random);
      expect(shown.options).not.toEqual(right);
      expect(shown.correctOrder.map((index) => shown.options[index])).toEqual(right);
    });
  });

  test.each([
    {sizes: [100, 50, 100, 50], expected: [20, 10, 20, 10]},
    {sizes: [58, 43, 59, 58], expected: [16, 12, 16, 16]},
    {sizes: [1000, 6, 2, 0], expected: [53, 5, 2, 0]},
    {sizes: [900, 300, 6, 6], expected: [38, 12, 5, 5]},
  ])('a mock exam from $sizes draws $expected', ({sizes, expected}) => {
    expect(mockCounts(sizes)).toEqual(expected);
  });

  test('a mock exam has 5 of each section where there are 5, and otherwise follows the bank', () => {
    always(sectionSizes, randoms, (sizes, random) => {
      const counts = mockCounts(sizes, random);
      const available = sizes.reduce((sum, size) => sum + size);
      const shares = sizes.map((size) => (Math.min(60, available) * size) / available);
      const isMinimumIdle = shares.every((share) => share >= 5);
      expect(counts.filter((count, at) => count < Math.min(5, sizes[at]))).toEqual([]);
      expect(counts.filter((count, at) => isMinimumIdle && Math.abs(count - shares[at]) > 1)).toEqual([]);
    });
  });
});

describe('timing', () => {
  const exam = {startedAt: START, seenAt: START, elapsedMs: 0, timeLimitSec: MODES.mock.timeLimitSec};
  const readings = fc.array(fc.integer({min: -200 * MINUTE, max: 200 * MINUTE}));

  test('on a clock that only goes forward, time left is 90 minutes less the time since the start', () => {
    always(readings, (offsets) => {
      const times = [0, ...offsets.map(Math.abs)].sort((a, b) => a - b);
      const last = times.reduce((attempt, offset) => advancedTo(attempt, START + offset), exam);
      expect(timeLeftMs(last)).toBe(Math.max(0, 90 * MINUTE - times.at(-1)));
    });
  });

  test('whatever the clock does, time left never grows, and a second later it is a second less', () => {
    always(readings, (offsets) => {
      offsets.reduce((before, offset) => {
        const after = advancedTo(before, START + offset);
        expect(timeLeftMs(after)).toBeLessThanOrEqual(timeLeftMs(before));
        expect(timeLeftMs(advancedTo(after, START + offset + 1000))).toBe(Math.max(0, timeLeftMs(after) - 1000));
        expect(endTime(after) + timeLeftMs(after)).toBe(START + 90 * MINUTE);
        return after;
      }, exam);
    });
  });

  test('however far a clock is set back, and in however many steps it is corrected, no time is lost', () => {
    always(fc.array(fc.nat(600)), (minutesSlow) => {
      const clock = [...minutesSlow, 0].map((slow, second) => START + 10 * MINUTE + second * 1000 - slow * MINUTE);
      expect(timeLeftMs(clock.reduce(advancedTo, exam))).toBe(80 * MINUTE - minutesSlow.length * 1000);
    });
  });

  test.each([
    [90 * MINUTE, '90:00', '1 h 30 min'],
    [65000, '1:05', '1 min 5 s'],
    [1, '0:01', '0 s'],
    [0, '0:00', '0 s'],
  ])('%i ms is a countdown of %s and a duration of %s', (ms, countdown, duration) => {
    expect(quizWording.countdown(ms)).toBe(countdown);
    expect(scoreWording.when({startedAt: START, endedAt: START + ms}).split(' · ')[1]).toBe(duration);
  });
});
