import {Page} from '../controls/Page.js';

export function LessonScreen() {
  return <Page testID="lesson-screen" title="Lesson" />;
}
