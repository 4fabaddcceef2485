import {SCORED_STATUSES, scorePct} from '../Practice/rules/Scoring.js';
import {ATTEMPT_FIELDS} from '../Practice/store/AttemptRows.js';
import {readLessons} from '../Study/Lessons.js';

const CHARTED_SCORES = 20;
const HISTORY_PAGE = 30;
const WEAK = {recentAttempts: 10, fewestAnswers: 5, belowPct: 70, mostShown: 3};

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
// A topic that an update removed has nothing left to drill.
const SELECT_RECENT_TOPICS = `
  SELECT topic_id AS id, topic_name AS name, MAX(number) AS latest, SUM(is_correct) AS correct, COUNT(*) AS total
  FROM (${latestScored(WEAK.recentAttempts)}) recent CROSS JOIN attempt_answer ON attempt_id = recent.id
  WHERE topic_id IN (SELECT topic_id FROM question)
  GROUP BY topic_id`;

const asScore = ({id, name, correct, total}) => ({id, name, correct, total, scorePct: scorePct(correct, total)});

/** The weakest of `topics`, lowest first. Each has `correct` out of the `total` answers given to it. */
export const weakestTopics = (topics) =>
  topics
    .filter(({correct, total}) => total >= WEAK.fewestAnswers && 100 * correct < WEAK.belowPct * total)
    .sort((a, b) => a.correct * b.total - b.correct * a.total || b.total - a.total)
    .slice(0, WEAK.mostShown);

/** Ended attempts, newest first: the first page, or the one that follows the attempt `after`. */
export const readHistoryPage = (reader, after) =>
  reader.query(
    `SELECT ${ATTEMPT_FIELDS} FROM quiz_attempt
     WHERE status <> 'in_progress' ${after ? 'AND number < CAST(? AS INTEGER)' : ''}
     ORDER BY number DESC LIMIT ${HISTORY_PAGE}`,
    after ? [after.number] : [],
  );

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
