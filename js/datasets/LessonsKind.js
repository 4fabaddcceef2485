import {checkRecords, rule, text, wholeNumber} from './Shape.js';
import {checkTopics, TOPIC_COLUMNS, topicOf, topicValues} from './Topics.js';

export const lessonsKind = {
  format: 1,
  tables: ['lesson'],

  validate(dataset) {
    const topicId = checkTopics(dataset);
    checkRecords('Lesson', dataset.records, (lesson) => ({
      topicId,
      section: rule("its topic's section", (section) => section === topicOf(dataset, lesson).section),
      title: text,
      bodyMarkdown: text,
      order: wholeNumber,
    }));
  },

  fill: (dataset, staging) =>
    staging.insert(
      'lesson',
      ['id', ...TOPIC_COLUMNS, 'title', 'body_markdown', 'sort_order'],
      dataset.records.map((lesson) => [
        lesson.id,
        ...topicValues(dataset, lesson),
        lesson.title,
        lesson.bodyMarkdown,
        lesson.order,
      ]),
    ),
};
