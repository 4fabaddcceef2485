import {counted} from './CommonWording.js';
import {scoreWording} from './ScoreWording.js';

export const progressWording = {
  empty: {title: 'Take your first quiz', hint: 'Your scores, weak topics and history will appear here.'},
  goToPractice: 'Go to Practice',
  attempts: 'Attempts',
  average: 'Average',
  lessonsRead: 'Lessons read',
  leftOut: (count) => `Averages leave out ${counted(count, 'abandoned attempt')}.`,
  trend: (count) => (count === 1 ? 'Last score' : `Last ${count} scores`),
  spokenTrend: (scores) => `Scores, oldest first: ${scores.map(scoreWording.percent).join(', ')}`,
  latest: (score) => `Latest: ${scoreWording.percent(score)}`,
  bySection: 'Average by section',
  weakTopics: 'Weak topics',
  noWeakTopics: 'Answer more questions to find weak areas',
  drill: 'Drill',
  drillTopic: (name) => `Drill ${name}`,
  history: 'History',
  notScored: 'Not scored',
  olderNotLoaded: 'Older attempts could not be loaded.',
};

const KEPT = 'Saved codes, their notes and read lessons are kept.';

export const resetWording = {
  title: 'Progress',
  explanation: `Delete every quiz attempt and answer. ${KEPT}`,
  action: 'Reset progress',
  question: 'Reset progress?',
  warning: `Every quiz attempt and answer will be deleted. This cannot be undone. ${KEPT}`,
  done: 'Your progress has been reset.',
  failed: 'Your progress was not reset.',
};
