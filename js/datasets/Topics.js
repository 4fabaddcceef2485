import {checkFields, checkRecords, filledList, rule, text} from './Shape.js';

export const TOPIC_COLUMNS = ['topic_id', 'topic_name', 'topic_section'];

export const topicOf = (dataset, record) => dataset.topics.find((topic) => topic.id === record.topicId);

export function topicValues(dataset, record) {
  const {id, name, section} = topicOf(dataset, record);
  return [id, name, section];
}

/** Checks the dataset's topics, and returns the rule for a record's topicId. */
export function checkTopics(dataset) {
  checkFields('The dataset', dataset, {topics: filledList});
  checkRecords('Topic', dataset.topics, () => ({name: text, section: text}));
  return rule('the id of a listed topic', (topicId) => Boolean(topicOf(dataset, {topicId})));
}
