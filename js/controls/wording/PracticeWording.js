import {counted} from './CommonWording.js';
import {quizWording} from './QuizWording.js';
import {scoreWording} from './ScoreWording.js';

const modes = {
  quick: 'Quick Drill',
  sequencing: 'Sequencing',
  guidelines: 'Guidelines Review',
  case: 'Case Scenarios',
  mock: 'Mock Exam',
  topic: 'Topic Drill',
};

const questions = (count) => counted(count, 'question');

const nameOf = ({mode, topicName}) => (topicName ? `${modes[mode]}: ${topicName}` : modes[mode]);

function standing(attempt, timeLeftMs) {
  const timer = attempt.timeLimitSec ? ` Its timer is running, with ${quizWording.timeLeft(timeLeftMs)}.` : '';
  return `${nameOf(attempt)}, ${scoreWording.answered(attempt)}.${timer}`;
}

const examLength = ({count, timeLimitSec}) => `${questions(count)} in ${timeLimitSec / 60} minutes`;

export const practiceWording = {
  contentNote: 'Lessons and questions are model-written and have not been reviewed by a certified coder.',
  modes,
  modeHints: {
    quick: ({count}) => `${questions(count)} on choosing the code`,
    sequencing: ({count}) => `${questions(count)} on reporting order`,
    guidelines: ({count}) => `${questions(count)} on the official rules`,
    case: ({count}) => `${counted(count, 'case')} to read and code`,
    mock: (mode) => `${examLength(mode)}, with feedback at the end`,
  },
  statuses: {in_progress: 'In progress', completed: 'Completed', abandoned: 'Abandoned', expired: 'Expired'},
  nameOf,
  standing,
  picker: {
    title: 'Choose sections',
    all: 'All sections',
    count: questions,
    start: (count) => `Start ${questions(count)}`,
    nothingChosen: 'Choose a section',
  },
  exam: {
    length: examLength,
    rules: [
      'The timer cannot be paused, and runs on if you leave the app.',
      'At zero the exam is scored, with unanswered questions as wrong, and counts toward your averages.',
      'You can look codes up as you go. Feedback comes at the end.',
    ],
    start: 'Start exam',
  },
  replace: {
    title: 'Start a new quiz?',
    message: (attempt, timeLeftMs) =>
      `You have one to resume in Practice: ${standing(attempt, timeLeftMs)} Starting another abandons it.`,
    confirm: 'Abandon and start',
  },
  resume: {title: 'Resume your quiz?', message: standing, confirm: 'Resume'},
  ranOut: {
    title: 'Your mock exam expired',
    message: ({scorePct}) => `Its time ran out, so it was submitted. You scored ${scoreWording.percent(scorePct)}.`,
    confirm: quizWording.seeResult,
  },
  notNow: 'Not now',
  deleted: {
    title: 'This attempt is not on this device',
    hint: 'Progress may have been reset. Start a new quiz in Practice.',
  },
  noQuestions: 'The installed data has no questions for this quiz.',
  notStarted: 'The quiz could not be started.',
  notResumed: 'Your unfinished quiz could not be opened.',
  timeNotSaved: 'The exam’s time could not be saved.',
};
