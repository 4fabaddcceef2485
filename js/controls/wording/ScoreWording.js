import moment from 'moment';
import {withThousands} from './CommonWording.js';

const percent = (scorePct) => `${scorePct}%`;

const outOf = (part, whole) => `${withThousands(part)} of ${withThousands(whole)}`;

function duration({startedAt, endedAt}) {
  const span = moment.duration(moment(endedAt).diff(startedAt));
  const hours = Math.floor(span.asHours());
  if (hours > 0) {
    return `${hours} h ${span.minutes()} min`;
  }
  return span.minutes() > 0 ? `${span.minutes()} min ${span.seconds()} s` : `${span.seconds()} s`;
}

export const scoreWording = {
  percent,
  outOf,
  share: ({correct, total, scorePct}) => `${percent(scorePct)} · ${outOf(correct, total)}`,
  answered: ({answered, total}) => `${outOf(answered, total)} answered`,
  when: (attempt) => `${moment(attempt.startedAt).format('lll')} · ${duration(attempt)}`,
};
