import {StyleSheet, View} from 'react-native';
import {Heading} from '../controls/Heading.js';
import {space} from '../controls/Theme.js';

export function Section({title, children, testID}) {
  return (
    <View testID={testID} style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

/** List rows pad themselves, so within the page's padding they reach back out to its edges. */
export function Rows({children}) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  section: {gap: space.s, paddingTop: space.xs},
  rows: {marginHorizontal: -space.l},
});
