import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Afterwards} from '../controls/Afterwards.js';
import {AppText} from '../controls/AppText.js';
import {codeFonts, space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {NoteCard, NoteLines} from './NoteCard.js';
import {groupNotes} from './NoteGroups.js';

function RuleCard({kind, levels}) {
  return (
    <NoteCard kind={kind}>
      {levels.map((level, place) => (
        <Fragment key={level.level + level.name}>
          <AppText variant="small" tone="secondary" style={[styles.source, place > 0 && styles.later]}>
            {wording.notesFrom(level)}
          </AppText>
          {groupNotes(level.notes).map((group, index) => (
            <NoteLines key={index} group={group} />
          ))}
        </Fragment>
      ))}
    </NoteCard>
  );
}

/** What a coder must act on, from every level: one card for each kind, its nearest notes first. */
export function CodeRules({rules}) {
  const [first, ...others] = rules.map((rule) => <RuleCard key={rule.kind} {...rule} />);
  return first ? (
    <View testID="detail-rules" style={styles.cards}>
      {first}
      <Afterwards>{others}</Afterwards>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  cards: {gap: space.s},
  source: {fontFamily: codeFonts.bold},
  later: {marginTop: space.xs},
});
