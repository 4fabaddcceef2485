import {StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Fold} from '../controls/Fold.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {colors, space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {NoteCard} from './NoteCard.js';
import {groupNotes} from './NoteGroups.js';
import {Section} from './Section.js';

function LevelNotes({level, isOwn}) {
  const header = (
    <>
      <AppText>
        <InCodeFont text={isOwn ? wording.ownNotes : wording.notesFrom(level)} />
      </AppText>
      {isOwn ? null : (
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
        <NoteCard key={index} group={group} />
      ))}
    </Fold>
  );
}

export function GoverningNotes({levels}) {
  const withNotes = levels.filter(({notes}) => notes.length > 0);
  return (
    <Section testID="detail-notes" title={wording.notes}>
      {withNotes.length === 0 ? <AppText tone="secondary">{wording.noNotes}</AppText> : null}
      {withNotes.map((level) => (
        <LevelNotes key={level.level + level.name} level={level} isOwn={level === levels[0]} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  level: {paddingVertical: space.xs, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});
