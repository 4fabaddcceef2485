import {Pressable, StyleSheet} from 'react-native';
import {AppText} from './AppText.js';
import {colors, OUTLINE_WIDTH, pressedLook, radii, space, TOUCH_TARGET} from './Theme.js';

/** Filled for a page's main action, `outlined` for the others; `tone="error"` for one that destroys. */
export function PillButton({label, outlined = false, tone = 'accent', disabled = false, style, ...props}) {
  const look = {borderColor: colors[tone], backgroundColor: outlined ? colors.page : colors[tone]};
  const labelTone = outlined ? tone : 'inverse';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [styles.pill, disabled ? styles.disabled : look, pressed && pressedLook, style]}
      {...props}>
      <AppText bold centered tone={disabled ? 'secondary' : labelTone}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.s,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  disabled: {borderColor: colors.divider, backgroundColor: colors.sectionFill},
});
