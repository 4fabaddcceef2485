import {Pressable, StyleSheet} from 'react-native';
import {Icon} from './Icon.js';
import {pressOnKey} from './PressOnKey.js';
import {colors, TOUCH_TARGET} from './Theme.js';

export function IconButton({icon, label, tone, filled, disabled, children, ...props}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}
      {...pressOnKey({...props, disabled})}>
      <Icon name={icon} tone={disabled ? 'divider' : tone} filled={filled} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {backgroundColor: colors.chosenFill, borderRadius: TOUCH_TARGET / 4},
});
