import {useCallback} from 'react';
import {EmptyState} from '../controls/EmptyState.js';
import {Heading} from '../controls/Heading.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {PillButton} from '../controls/PillButton.js';
import {useShieldOnChange} from '../controls/TapShield.js';
import {useStored} from '../controls/UseStored.js';
import {studyWording} from '../controls/wording/StudyWording.js';
import {useQuizStart} from '../Practice/UseQuizStart.js';
import {useSave} from '../Practice/UseSave.js';
import {readLesson, setLessonRead} from './Lessons.js';
import {LessonText} from './LessonText.js';

function Lesson({lesson}) {
  const save = useSave(studyWording.notMarked);
  const {start, dialog} = useQuizStart();
  useShieldOnChange(lesson.isRead);
  return (
    <>
      <PageScroll testID="lesson-text">
        <Heading testID="lesson-title" variant="title" tone="text">
          {lesson.title}
        </Heading>
        <LessonText markdown={lesson.body} />
        <PillButton
          testID="mark-read"
          label={lesson.isRead ? studyWording.markAsUnread : studyWording.markAsRead}
          outlined
          onPress={() => save((services) => setLessonRead(services, lesson.id, !lesson.isRead))}
        />
        <PillButton
          testID="practice-topic"
          label={studyWording.practice}
          onPress={() => start({mode: 'topic', topicId: lesson.topicId})}
        />
      </PageScroll>
      {dialog}
    </>
  );
}

export function LessonScreen({route}) {
  const {lessonId = null} = route.params;
  const load = useCallback((db) => readLesson(db, lessonId), [lessonId]);
  const stored = useStored(load, ['datasets', 'progress']);
  return (
    <Page testID="lesson-screen" title={studyWording.lesson}>
      <Loaded stored={stored}>
        {(lesson) => (lesson ? <Lesson lesson={lesson} /> : <EmptyState icon="book" {...studyWording.removed} />)}
      </Loaded>
    </Page>
  );
}
