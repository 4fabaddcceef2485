import {StyleSheet, Text} from 'react-native';
import {codeFonts} from '../controls/Theme.js';

/** Goes inside an AppText, and keeps its size and colour. */
export function InCodeFont({text}) {
  return <Text style={styles.code}>{text}</Text>;
}

const styles = StyleSheet.create({code: {fontFamily: codeFonts.bold, fontWeight: 'normal'}});
