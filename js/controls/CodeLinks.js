import {StyleSheet, Text} from 'react-native';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {pressOnKey} from './PressOnKey.js';
import {codeFonts, colors} from './Theme.js';
import {usePush} from './UsePush.js';

/** `text`, with each code and range as a link. Goes inside an AppText. */
export function CodeLinks({text}) {
  const push = usePush();
  const open = ({code, lastCode}) => (lastCode ? push('codeRange', {code, lastCode}) : push('codeDetail', {code}));

  return splitAtCodes(text).map((part, index) =>
    part.code ? (
      <Text
        key={index}
        testID={`link-${part.code}`}
        style={styles.link}
        {...pressOnKey({role: 'link', onPress: () => open(part)})}>
        {part.text}
      </Text>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  link: {color: colors.accent, fontFamily: codeFonts.bold, fontWeight: 'normal', textDecorationLine: 'underline'},
});
