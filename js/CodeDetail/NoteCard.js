import {StyleSheet, View} from 'react-native';
import {INSTRUCTION_KINDS} from '../codes/NoteKinds.js';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {Icon} from '../controls/Icon.js';
import {colors, fillFor, radii, space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';

const LOOKS = {excludes1: {tone: 'error', icon: 'blocked'}, excludes2: {tone: 'warning', icon: 'info'}};
const BULLETED_KINDS = ['inclusionTerm', 'includes', 'excludes1', 'excludes2', ...INSTRUCTION_KINDS];

export function NoteCard({group: {kind, lead, items}}) {
  const {tone, icon} = LOOKS[kind] ?? {};
  const meaning = wording.noteMeanings[kind];
  return (
    <View testID={`tabular-${kind}`} style={[styles.card, lead ? styles.instruction : fillFor(tone)]}>
      <View style={styles.label}>
        {icon ? <Icon name={icon} tone={tone} size={20} /> : null}
        <AppText style={styles.words}>
          <AppText bold tone={tone}>
            {wording.noteLabels[kind]}
          </AppText>
          <CodeLinks text={lead} />
        </AppText>
      </View>
      {meaning ? (
        <AppText variant="small" tone="secondary">
          {meaning}
        </AppText>
      ) : null}
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          {BULLETED_KINDS.includes(kind) ? <AppText aria-hidden>•</AppText> : null}
          <AppText style={styles.words}>
            <CodeLinks text={item} />
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, padding: space.m, borderRadius: radii.card},
  instruction: {borderWidth: 1, borderColor: colors.outline},
  label: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  item: {flexDirection: 'row', gap: space.s, paddingTop: space.xs},
  words: {flex: 1},
});
