import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {space} from './Theme.js';

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({icon, title, hint, children, testID}) {
  return (
    <View testID={testID} style={styles.state}>
      <Icon name={icon} tone="outline" size={44} />
      <AppText variant="heading" centered style={styles.line}>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="secondary" centered style={styles.line}>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {alignItems: 'center', gap: space.m, padding: space.xl},
  line: {alignSelf: 'stretch'},
});
