import {StyleSheet} from 'react-native';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {InCodeFont} from './InCodeFont.js';
import {pressOnKey} from './PressOnKey.js';
import {colors} from './Theme.js';
import {usePush} from './UsePush.js';

/** `text`, with each code and range as a link. Goes inside an AppText. */
export function CodeLinks({text}) {
  const push = usePush();
  const open = ({code, lastCode}) => (lastCode ? push('codeRange', {code, lastCode}) : push('codeDetail', {code}));

  return splitAtCodes(text).map((part, index) =>
    part.code ? (
      <InCodeFont
        key={index}
        testID={`link-${part.code}`}
        text={part.text}
        style={styles.link}
        {...pressOnKey({role: 'link', onPress: () => open(part)})}
      />
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  link: {color: colors.accent, textDecorationLine: 'underline'},
});
