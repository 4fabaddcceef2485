import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {fillFor, radii, space} from './Theme.js';

/** A short status. `tone`: secondary, warning, error or done. */
export function Badge({label, icon, tone = 'secondary', testID}) {
  return (
    <View testID={testID} style={[styles.badge, fillFor(tone)]}>
      {icon ? <Icon name={icon} tone={tone} size={16} /> : null}
      <AppText variant="small" tone={tone} bold style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
  label: {flexShrink: 1},
});
