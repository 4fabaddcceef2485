import {ScrollView, StyleSheet} from 'react-native';
import {scrollContent, space} from './Theme.js';

/** A page's padded, scrolling column. */
export function PageScroll(props) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />
  );
}

const styles = StyleSheet.create({
  content: {...scrollContent, gap: space.l, paddingHorizontal: space.l, paddingTop: space.s},
});
