import {StyleSheet, View} from 'react-native';
import {INSTRUCTION_KINDS} from '../codes/NoteKinds.js';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {Icon} from '../controls/Icon.js';
import {LabelledText} from '../controls/QuotedNote.js';
import {colors, fillFor, radii, space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';

const LOOKS = {excludes1: {tone: 'error', icon: 'blocked'}, excludes2: {tone: 'warning', icon: 'info'}};
const LISTED_KINDS = ['inclusionTerm', 'includes', 'excludes1', 'excludes2', ...INSTRUCTION_KINDS];

/** The lines of one of `groupNotes`' groups. */
export function NoteLines({group: {kind, lead, items}}) {
  return (
    <>
      {lead ? <LabelledText kind={kind} text={lead} /> : null}
      {items.map((item, index) => (
        <AppText key={index} style={LISTED_KINDS.includes(kind) ? styles.item : styles.paragraph}>
          <CodeLinks text={item} />
        </AppText>
      ))}
    </>
  );
}

/** The card for notes of one kind. An instruction's label is part of its text, so its card has no heading. */
export function NoteCard({kind, children}) {
  const isInstruction = INSTRUCTION_KINDS.includes(kind);
  const {tone, icon} = LOOKS[kind] ?? {};
  const meaning = wording.noteMeanings[kind];
  return (
    <View testID={`tabular-${kind}`} style={[styles.card, isInstruction ? styles.instruction : fillFor(tone)]}>
      {isInstruction ? null : (
        <View style={styles.label}>
          {icon ? <Icon name={icon} tone={tone} size={20} /> : null}
          <AppText bold tone={tone} style={styles.words}>
            {wording.noteLabels[kind]}
          </AppText>
        </View>
      )}
      {children}
      {meaning ? (
        <AppText variant="small" tone="secondary" style={styles.paragraph}>
          {meaning}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, padding: space.m, borderRadius: radii.card},
  instruction: {borderWidth: 1, borderColor: colors.outline},
  label: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  words: {flex: 1},
  paragraph: {marginTop: space.xs},
  // A rule beside each item marks it as a bullet would, with a third of the views.
  item: {marginTop: space.xs, paddingLeft: space.s, borderLeftWidth: 2, borderColor: colors.inputOutline},
});
