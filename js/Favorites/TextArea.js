import {StyleSheet, TextInput} from 'react-native';
import {colors, OUTLINE_WIDTH, radii, space, textSize, TOUCH_TARGET} from '../controls/Theme.js';
import {growingInputStyle} from '../platform/GrowingInput';

/** A box of one line that grows with its text. */
export function TextArea({isFocused, style, ...props}) {
  return (
    <TextInput
      multiline
      // Android's landscape editor would cover the page, and all that it says about the text.
      disableFullscreenUI
      placeholderTextColor={colors.secondary}
      style={[styles.box, isFocused && styles.focused, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    ...textSize(16),
    ...growingInputStyle,
    minHeight: TOUCH_TARGET,
    // What a small phone has left between its header and its keyboard.
    maxHeight: 160,
    paddingHorizontal: space.m,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
    color: colors.text,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.inputOutline,
    outlineColor: colors.accent,
  },
  focused: {borderColor: colors.accent},
});
