import {absent, checkRecords, listOf, oneOf, rule, text, wholeNumber} from './Shape.js';
import {checkTopics, TOPIC_COLUMNS, topicValues} from './Topics.js';

export const QUESTION_SECTIONS = ['drill', 'sequencing', 'guidelines', 'case'];

const optionsRule = (fewest, most) =>
  rule(
    `a list of ${fewest} to ${most} different texts`,
    (options) =>
      listOf(text).test(options) &&
      new Set(options).size === options.length &&
      options.length >= fewest &&
      options.length <= most,
  );

const choiceRules = ({options}) => ({
  options: optionsRule(2, 8),
  correctIndex: rule('the index of an option', (index) => wholeNumber.test(index) && index < options.length),
  correctOrder: absent,
});

const sequenceRules = ({options}) => ({
  options: optionsRule(3, 5),
  correctIndex: absent,
  correctOrder: rule(
    "a list of each option's index, once",
    (order) => Array.isArray(order) && order.length === options.length && options.every((_, at) => order.includes(at)),
  ),
});

const COLUMNS = {
  id: (question) => question.id,
  section: (question) => question.section,
  kind: (question) => question.kind,
  stem: (question) => question.stem,
  scenario: (question) => question.scenario ?? null,
  options: (question) => JSON.stringify(question.options),
  correct_index: (question) => question.correctIndex ?? null,
  correct_order: (question) => (question.correctOrder ? JSON.stringify(question.correctOrder) : null),
  rationale: (question) => question.rationale,
  related_codes: (question) => JSON.stringify(question.relatedCodes),
};

export const questionsKind = {
  format: 1,
  tables: ['question'],

  validate(dataset) {
    const topicId = checkTopics(dataset);
    checkRecords('Question', dataset.records, (question) => ({
      topicId,
      section: oneOf(QUESTION_SECTIONS),
      kind: oneOf(['single', 'sequence', 'case']),
      stem: text,
      scenario: question.kind === 'case' || !absent.test(question.scenario) ? text : absent,
      ...(question.kind === 'sequence' ? sequenceRules(question) : choiceRules(question)),
      rationale: text,
      relatedCodes: listOf(text),
    }));
  },

  fill: (dataset, staging) =>
    staging.insert(
      'question',
      [...TOPIC_COLUMNS, ...Object.keys(COLUMNS)],
      dataset.records.map((question) => [
        ...topicValues(dataset, question),
        ...Object.values(COLUMNS).map((valueOf) => valueOf(question)),
      ]),
    ),
};
