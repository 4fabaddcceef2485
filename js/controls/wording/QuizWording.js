import moment from 'moment';
import {counted} from './CommonWording.js';
import {scoreWording} from './ScoreWording.js';

const places = ['1st', '2nd', '3rd', '4th', '5th'];

// Rounded up, so that 0:00 shows only when no time is left.
function countdown(milliseconds) {
  const left = moment.duration(Math.ceil(milliseconds / 1000), 'seconds');
  return `${Math.floor(left.asMinutes())}:${String(left.seconds()).padStart(2, '0')}`;
}

export const quizWording = {
  title: 'Quiz',
  place: (number, total) => `Question ${number} of ${total}`,
  progress: 'Questions answered',
  countdown,
  timeLeft: (milliseconds) => `${counted(Math.ceil(moment.duration(milliseconds).asMinutes()), 'minute')} left`,
  lookUp: 'Look up a code',
  options: 'Answers',
  sequence: {
    hint: 'The codes start out of order. Drag them by their handles, or use the arrows.',
    places,
    move: (option, direction) => `Move ${direction}: ${option}`,
    moved: (option, place) => `Now ${places[place]}: ${option}`,
  },
  submit: 'Submit',
  next: 'Next',
  seeResult: 'See result',
  correct: 'Correct',
  incorrect: 'Incorrect',
  yourAnswer: 'Your answer',
  correctAnswer: 'Correct answer',
  answerNotSaved: 'Your answer was not saved.',
  quit: {
    title: 'Quit this quiz?',
    message: 'It will be saved as abandoned, and will not count toward your averages.',
    confirm: 'Quit',
    cancel: 'Keep going',
    failed: 'The quiz could not be ended, so it is waiting in Practice.',
  },
};

export const resultWording = {
  title: 'Result',
  count: ({correct, total}) => `${scoreWording.outOf(correct, total)} correct`,
  notes: {
    expired: (attempt) => `Time ran out with ${scoreWording.answered(attempt)}. The rest count as wrong.`,
    abandoned: (attempt) => `Ended with ${scoreWording.answered(attempt)}. It does not count toward your averages.`,
  },
  byTopic: 'By topic',
  wrongAnswers: 'Wrong answers',
  question: (number, topicName) => `Question ${number} · ${topicName}`,
  unanswered: 'Not answered',
  done: 'Done',
};
