import {MODES} from '../rules/Sampling.js';

const SELECT_QUESTIONS = `
  SELECT id, topic_id AS topicId, topic_name AS topicName, topic_section AS topicSection, section, kind, stem, scenario,
    options, correct_index AS correctIndex, correct_order AS correctOrder, rationale
  FROM question`;

function selectQuestions(reader, {mode, topicId}) {
  if (mode === 'topic') {
    return reader.query(`${SELECT_QUESTIONS} WHERE topic_id = ?`, [topicId]);
  }
  const {section} = MODES[mode];
  return section ? reader.query(`${SELECT_QUESTIONS} WHERE section = ?`, [section]) : reader.query(SELECT_QUESTIONS);
}

/** The questions that a plan may draw: {mode}, with a `topicId` for a topic drill or `sections` to narrow it. */
export async function readBank(reader, plan) {
  const rows = await selectQuestions(reader, plan);
  return rows
    .filter((row) => !plan.sections || plan.sections.includes(row.topicSection))
    .map((row) => ({...row, options: JSON.parse(row.options), correctOrder: JSON.parse(row.correctOrder)}));
}

/** Every subject area, with the number of questions that it has for the mode. */
export const readSectionCounts = (reader, mode) =>
  reader.query(
    'SELECT topic_section AS name, SUM(section = ?) AS count FROM question GROUP BY topic_section ORDER BY MIN(rowid)',
    [MODES[mode].section],
  );
