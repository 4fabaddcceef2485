import {StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Fold} from '../controls/Fold.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {colors, space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {NoteCard, NoteLines} from './NoteCard.js';
import {groupNotes} from './NoteGroups.js';
import {Section} from './Section.js';

function LevelNotes({level}) {
  const header = (
    <>
      <AppText>
        <InCodeFont text={wording.notesFrom(level)} />
      </AppText>
      {level.isOwn ? null : (
        <AppText variant="small" tone="secondary">
          {level.title}
        </AppText>
      )}
    </>
  );
  return (
    <Fold
      testID={`notes-${level.level}-${level.name}`}
      header={header}
      summary={wording.noteKinds([...new Set(level.notes.map((note) => note.kind))])}
      startsOpen={level.level !== 'chapter'}
      style={styles.level}>
      {groupNotes(level.notes).map((group, index) => (
        <NoteCard key={index} kind={group.kind}>
          <NoteLines group={group} />
        </NoteCard>
      ))}
    </Fold>
  );
}

/** The notes that are not among the code's rules, level by level. */
export function OtherNotes({levels, hasRules}) {
  if (hasRules && levels.length === 0) {
    return null;
  }
  return (
    <Section testID="detail-notes" title={hasRules ? wording.otherNotes : wording.notes}>
      {levels.length === 0 ? <AppText tone="secondary">{wording.noNotes}</AppText> : null}
      {levels.map((level) => (
        <LevelNotes key={level.level + level.name} level={level} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  level: {paddingVertical: space.xs, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});
