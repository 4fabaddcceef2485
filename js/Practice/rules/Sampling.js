import {groupedBy, isRightChoice} from './Scoring.js';

/** `section` is the part of the question bank that a mode draws from; without one it draws from all of them. */
export const MODES = {
  quick: {count: 10, section: 'drill'},
  sequencing: {count: 8, section: 'sequencing'},
  guidelines: {count: 10, section: 'guidelines'},
  case: {count: 5, section: 'case'},
  mock: {count: 60, fewestPerSection: 5, timeLimitSec: 90 * 60, withholdsFeedback: true},
  topic: {count: 10},
};

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function shuffled(items, random) {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const other = Math.floor(random() * (last + 1));
    [result[last], result[other]] = [result[other], result[last]];
  }
  return result;
}

/** The indexes of a question's options, in the order in which they are listed. */
export const listedOrder = (question) => question.options.map((_, index) => index);

function withShuffledOptions(question, random) {
  const order = shuffled(listedOrder(question), random);
  const isSequence = question.kind === 'sequence';
  if (isSequence && isRightChoice(question, order)) {
    order.push(order.shift());
  }
  return {
    ...question,
    options: order.map((index) => question.options[index]),
    correctIndex: isSequence ? null : order.indexOf(question.correctIndex),
    correctOrder: isSequence ? question.correctOrder.map((index) => order.indexOf(index)) : null,
  };
}

// Every group gets its minimum, and the places left are shared out one by one, by the Sainte-Laguë method.
function apportion(sizes, {count, fewestPerSection}) {
  const given = sizes.map((size) => Math.min(size, fewestPerSection));
  while (sum(given) < Math.min(count, sum(sizes))) {
    const claims = sizes.map((size, group) => size / (2 * given[group] + 1));
    given[claims.indexOf(Math.max(...claims))]++;
  }
  return given;
}

function inProportion(bank, mode, random) {
  const sections = groupedBy(bank, 'section');
  const sizes = sections.map((section) => section.length);
  return apportion(sizes, mode).flatMap((count, index) => shuffled(sections[index], random).slice(0, count));
}

/** Draws one attempt's questions, as they will be shown, for one of MODES. */
export function drawQuestions(bank, mode, random) {
  const pool = mode.fewestPerSection ? inProportion(bank, mode, random) : bank;
  return shuffled(pool, random)
    .slice(0, mode.count)
    .map((question) => withShuffledOptions(question, random));
}
