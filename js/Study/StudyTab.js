import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Heading} from '../controls/Heading.js';
import {Icon} from '../controls/Icon.js';
import {ListRow} from '../controls/ListRow.js';
import {Loaded} from '../controls/Loaded.js';
import {colors, scrollContent, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {studyWording} from '../controls/wording/StudyWording.js';
import {ContentNote} from '../Practice/PracticeTab.js';
import {groupedBy} from '../Practice/rules/Scoring.js';
import {readLessons} from './Lessons.js';

function Section({lessons}) {
  const navigation = useNavigation();
  return (
    <View>
      <Heading style={styles.heading}>{lessons[0].section}</Heading>
      {lessons.map((lesson) => (
        <ListRow
          key={lesson.id}
          testID={`open-${lesson.id}`}
          aria-label={studyWording.row(lesson)}
          leading={
            lesson.isRead ? <Icon name="circleChecked" tone="done" /> : <Icon name="circle" tone="inputOutline" />
          }
          onPress={() => navigation.navigate('lesson', {lessonId: lesson.id})}>
          <AppText>{lesson.title}</AppText>
        </ListRow>
      ))}
    </View>
  );
}

export function StudyTab() {
  const stored = useStored(readLessons, ['datasets', 'progress']);
  return (
    <Loaded stored={stored}>
      {(lessons) => (
        <ScrollView contentContainerStyle={scrollContent}>
          <ContentNote style={styles.note} />
          {groupedBy(lessons, 'section').map((group) => (
            <Section key={group[0].section} lessons={group} />
          ))}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.l, paddingBottom: space.m},
  heading: {paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.sectionFill},
});
