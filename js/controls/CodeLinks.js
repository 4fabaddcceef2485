import {StyleSheet} from 'react-native';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {InCodeFont} from './InCodeFont.js';
import {pressOnKey} from './PressOnKey.js';
import {colors} from './Theme.js';
import {usePush} from './UsePush.js';

/** Returns `open({code, lastCode})`, which opens the code's page or, given a `lastCode`, the range's. */
export function useOpenCode() {
  const push = usePush();
  return ({code, lastCode}) => (lastCode ? push('codeRange', {code, lastCode}) : push('codeDetail', {code}));
}

/** `text` as a link `to` a code or a range. Goes inside an AppText. */
export function CodeLink({to, ...props}) {
  const open = useOpenCode();
  return <InCodeFont style={styles.link} {...pressOnKey({...props, role: 'link', onPress: () => open(to)})} />;
}

/** `text`, with each code and range as a link. Goes inside an AppText. */
export const CodeLinks = ({text}) =>
  splitAtCodes(text).map((part, index) =>
    part.code ? <CodeLink key={index} testID={`link-${part.code}`} text={part.text} to={part} /> : part.text,
  );

const styles = StyleSheet.create({
  link: {color: colors.accent, textDecorationLine: 'underline'},
});
