import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../controls/EmptyState.js';
import {Heading} from '../controls/Heading.js';
import {Loaded} from '../controls/Loaded.js';
import {PillButton} from '../controls/PillButton.js';
import {scrollContent, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {SavedCodesCard} from '../Favorites/SavedCodesCard.js';
import {ScoreBars} from '../Practice/ScoreBars.js';
import {readFigures} from './Figures.js';
import {HistoryRow, useHistory} from './History.js';
import {ScoreChart} from './ScoreChart.js';
import {Totals} from './Totals.js';
import {WeakTopicsCard} from './WeakTopicsCard.js';

function FirstQuizInvitation() {
  const navigation = useNavigation();
  return (
    <EmptyState testID="progress-empty" icon="chart" {...progressWording.empty}>
      <PillButton
        testID="go-to-practice"
        label={progressWording.goToPractice}
        onPress={() => navigation.navigate('practice')}
      />
    </EmptyState>
  );
}

function Overview({figures}) {
  const hasAttempts = figures.attempts > 0;
  return (
    <View style={styles.overview}>
      {hasAttempts ? null : <FirstQuizInvitation />}
      <Totals figures={figures} />
      <SavedCodesCard />
      <WeakTopicsCard topics={figures.weakTopics} />
      {figures.scores.length > 0 ? <ScoreChart scores={figures.scores} /> : null}
      <ScoreBars testID="section-scores" title={progressWording.bySection} scores={figures.sections} />
      {hasAttempts ? <Heading centered>{progressWording.history}</Heading> : null}
    </View>
  );
}

const renderAttempt = ({item}) => <HistoryRow attempt={item} />;

function Progress({figures}) {
  const {rows, loadMore} = useHistory(figures);
  return (
    <FlatList
      testID="progress-list"
      contentContainerStyle={scrollContent}
      ListHeaderComponent={<Overview figures={figures} />}
      data={rows}
      renderItem={renderAttempt}
      windowSize={7}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}

export function ProgressTab() {
  const stored = useStored(readFigures, ['datasets', 'progress']);
  return <Loaded stored={stored}>{(figures) => <Progress figures={figures} />}</Loaded>;
}

const styles = StyleSheet.create({overview: {gap: space.l, paddingHorizontal: space.l, paddingTop: space.s}});
