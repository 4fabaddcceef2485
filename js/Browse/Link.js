import {Pressable, StyleSheet} from 'react-native';
import {pressOnKey} from '../controls/PressOnKey.js';
import {pressedLook, TOUCH_TARGET} from '../controls/Theme.js';

/** A link that stands by itself, and is as large as a thumb. */
export function Link({onPress, style, ...props}) {
  return (
    <Pressable
      style={({pressed}) => [styles.link, style, pressed && pressedLook]}
      {...pressOnKey({role: 'link', onPress})}
      {...props}
    />
  );
}

export const {underlined} = StyleSheet.create({underlined: {textDecorationLine: 'underline'}});

const styles = StyleSheet.create({
  link: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center'},
});
