import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {column, space, TOUCH_TARGET} from './Theme.js';

export function Header({title, left, right}) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <AppText role="heading" aria-level={1} variant="title" tone="accent" centered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {...column, flexDirection: 'row', alignItems: 'center', padding: space.xs},
  side: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center'},
  title: {flex: 1},
});
