import {Page} from '../controls/Page.js';

export function QuizScreen() {
  return <Page testID="quiz-screen" title="Quiz" />;
}
