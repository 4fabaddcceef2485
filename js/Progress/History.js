import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {ListRow} from '../controls/ListRow.js';
import {useServices} from '../controls/Services.js';
import {space, textSize} from '../controls/Theme.js';
import {withCause} from '../controls/wording/CommonWording.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';
import {isScored} from '../Practice/rules/Scoring.js';
import {readHistoryPage} from './Figures.js';

/** The `rows` of History read so far, from the first page that came with `figures`; `loadMore()` adds a page. */
export function useHistory(figures) {
  const {db, notify} = useServices();
  const [longer, setLonger] = useState(null);
  const rows = longer?.figures === figures ? longer.rows : figures.history;

  function loadMore() {
    if (rows.length < figures.attempts) {
      readHistoryPage(db, rows[rows.length - 1]).then(
        (page) => setLonger({figures, rows: [...rows, ...page]}),
        (error) => notify(withCause(progressWording.olderNotLoaded, error)),
      );
    }
  }

  return {rows, loadMore};
}

export function HistoryRow({attempt}) {
  const navigation = useNavigation();
  const hasScore = isScored(attempt);
  return (
    <ListRow testID="history-row" onPress={() => navigation.navigate('result', {attemptId: attempt.id})}>
      <View style={styles.line}>
        <AppText bold style={styles.name}>
          {practiceWording.nameOf(attempt)}
        </AppText>
        <AppText bold={hasScore} tone={hasScore ? 'accent' : 'secondary'}>
          {hasScore ? scoreWording.percent(attempt.scorePct) : progressWording.notScored}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="small" tone="secondary" style={styles.wraps}>
          {scoreWording.when(attempt)}
        </AppText>
        <AppText variant="small" tone="secondary">
          {practiceWording.statuses[attempt.status]}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s},
  name: {flexGrow: 1, flexBasis: 10 * textSize(16).fontSize, flexShrink: 1},
  wraps: {flexShrink: 1},
});
