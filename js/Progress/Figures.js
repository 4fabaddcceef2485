import {SCORED_STATUSES, scorePct} from '../Practice/rules/Scoring.js';
import {readLessons} from '../Study/Lessons.js';
import {readHistoryPage} from './History.js';
import {RECENT_ATTEMPTS, weakestTopics} from './WeakTopics.js';

const CHARTED_SCORES = 20;

const SCORED = `FROM quiz_attempt WHERE status IN (${SCORED_STATUSES.map((status) => `'${status}'`).join()})`;
const latestScored = (count) => `SELECT number, id, score_pct ${SCORED} ORDER BY number DESC LIMIT ${count}`;

// Whole tenths add up exactly, where decimals would not.
const SELECT_TOTALS = `
  SELECT COUNT(*) AS scored, TOTAL(ROUND(10 * score_pct)) AS tenths,
    (SELECT COUNT(*) FROM quiz_attempt WHERE status = 'abandoned') AS abandoned
  ${SCORED}`;

const SELECT_SECTIONS = `
  SELECT topic_section AS id, topic_section AS name, SUM(correct) AS correct, SUM(total) AS total
  FROM section_score
  GROUP BY topic_section
  ORDER BY (SELECT MIN(rowid) FROM question WHERE question.topic_section = section_score.topic_section)`;

// Beside MAX, SQLite takes the name from the latest attempt, which matters once an update has renamed the topic.
const SELECT_RECENT_TOPICS = `
  SELECT topic_id AS id, topic_name AS name, MAX(number) AS latest, SUM(is_correct) AS correct, COUNT(*) AS total
  FROM (${latestScored(RECENT_ATTEMPTS)}) recent CROSS JOIN attempt_answer ON attempt_id = recent.id
  GROUP BY topic_id`;

const asScore = ({id, name, correct, total}) => ({id, name, correct, total, scorePct: scorePct(correct, total)});

/** All that Progress shows when it opens. Only scored attempts enter an average, the chart or a weak topic. */
export const readFigures = (db) =>
  db.read(async (reader) => {
    const [[{scored, abandoned, tenths}], latest, sections, topics, lessons, history] = await Promise.all([
      reader.query(SELECT_TOTALS),
      reader.query(latestScored(CHARTED_SCORES)),
      reader.query(SELECT_SECTIONS),
      reader.query(SELECT_RECENT_TOPICS),
      readLessons(reader),
      readHistoryPage(reader),
    ]);
    return {
      attempts: scored + abandoned,
      abandoned,
      average: scored === 0 ? null : Math.round(tenths / scored) / 10,
      scores: latest.map((attempt) => attempt.score_pct).reverse(),
      sections: sections.map(asScore),
      weakTopics: weakestTopics(topics.map(asScore)),
      lessons: {read: lessons.filter(({isRead}) => isRead).length, total: lessons.length},
      history,
    };
  });
