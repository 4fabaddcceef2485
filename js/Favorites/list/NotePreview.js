import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {colors, space} from '../../controls/Theme.js';

/** The start of a note, above any `children`. */
export function NotePreview({note = '', children, testID}) {
  const preview = note.replace(/\s+/g, ' ').trim();
  return preview || children ? (
    <View testID={testID} style={styles.note}>
      <AppText variant="small" tone="secondary" numberOfLines={2}>
        {preview}
      </AppText>
      {children}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  note: {gap: 2, marginTop: space.xs, paddingLeft: space.s, borderLeftWidth: 2, borderColor: colors.outline},
});
