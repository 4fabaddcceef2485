import {StyleSheet, Text} from 'react-native';
import {codeFonts} from './Theme.js';

/** Goes inside an AppText, and keeps its size and colour. */
export function InCodeFont({text, style, ...props}) {
  return (
    <Text style={[styles.code, style]} {...props}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({code: {fontFamily: codeFonts.bold, fontWeight: 'normal'}});
