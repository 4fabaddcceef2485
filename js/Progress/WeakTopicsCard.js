import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {space} from '../controls/Theme.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';
import {useQuizStart} from '../Practice/UseQuizStart.js';

export function WeakTopicsCard({topics}) {
  const {start, dialog} = useQuizStart();
  return (
    <Panel testID="weak-topics" title={progressWording.weakTopics}>
      {topics.length === 0 ? (
        <AppText tone="secondary" centered>
          {progressWording.noWeakTopics}
        </AppText>
      ) : null}
      {topics.map((topic) => (
        <View key={topic.id} testID={`weak-${topic.id}`} style={styles.topic}>
          <View style={styles.words}>
            <AppText bold>{topic.name}</AppText>
            <AppText variant="small" tone="secondary">
              {scoreWording.share(topic)}
            </AppText>
          </View>
          <PillButton
            testID={`drill-${topic.id}`}
            label={progressWording.drill}
            aria-label={progressWording.drillTopic(topic.name)}
            onPress={() => start({mode: 'topic', topicId: topic.id})}
          />
        </View>
      ))}
      {dialog}
    </Panel>
  );
}

const styles = StyleSheet.create({
  topic: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s},
  // With less room than this, the button goes beneath the name.
  words: {flexGrow: 1, flexBasis: 150},
});
