/** A percentage, to one decimal. */
export const scorePct = (correct, total) => (total === 0 ? 0 : Math.round((1000 * correct) / total) / 10);

/** A choice is an option's index or, for a sequence, every index in order. */
export const rightChoice = (question) => (question.kind === 'sequence' ? question.correctOrder : question.correctIndex);

export const isRightChoice = (question, choice) => JSON.stringify(choice) === JSON.stringify(rightChoice(question));

/** Each question carries its `answer`, or null, which counts as wrong. */
export function scoreOf(questions) {
  const correct = questions.filter(({answer}) => answer?.isCorrect).length;
  return {correct, total: questions.length, scorePct: scorePct(correct, questions.length)};
}

/** Lists of the items that share a value of `field`, in order of first appearance. */
export function groupedBy(items, field) {
  const values = new Set(items.map((item) => item[field]));
  return [...values].map((value) => items.filter((item) => item[field] === value));
}

const scoresBy = (idField, nameField) => (questions) =>
  groupedBy(questions, idField).map((group) => ({id: group[0][idField], name: group[0][nameField], ...scoreOf(group)}));

export const scoresByTopic = scoresBy('topicId', 'topicName');

export const scoresBySection = scoresBy('topicSection', 'topicSection');

export const SCORED_STATUSES = ['completed', 'expired'];

export const isScored = ({status}) => SCORED_STATUSES.includes(status);
