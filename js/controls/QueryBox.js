import {useRef, useState} from 'react';
import {PixelRatio, StyleSheet, TextInput, View} from 'react-native';
import {growingInputStyle} from '../platform/GrowingInput';
import {Icon} from './Icon.js';
import {IconButton} from './IconButton.js';
import {Spinner} from './Spinner.js';
import {codeFonts, colors, OUTLINE_WIDTH, radii, space, textSize, TOUCH_TARGET} from './Theme.js';

// Enter still submits. A phone goes by submitBehavior, and react-native-web by blurOnSubmit.
const MULTILINE = {multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true};

// The box does not scroll away, so it cannot grow as far as the results can.
const MAX_SCALE = 1.5;
const TEXT = textSize(18, MAX_SCALE);

/**
 * A box to search or filter in. One that `keepsLines` keeps the line ends of what is pasted, and grows to show a few.
 * Its testIDs are `name`-box and `name`-clear; other props go to its TextInput.
 */
export function QueryBox({name, label, clearLabel, text, keepsLines, isBusy, onSubmit, onClear, style, ...props}) {
  const input = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function clear() {
    onClear();
    input.current.focus();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      <View style={styles.icon}>{isBusy ? <Spinner /> : <Icon name="search" />}</View>
      <TextInput
        ref={input}
        testID={`${name}-box`}
        role="searchbox"
        aria-label={label}
        placeholderTextColor={colors.secondary}
        value={text}
        maxFontSizeMultiplier={MAX_SCALE}
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        // Android's landscape editor would cover the results.
        disableFullscreenUI
        style={[styles.input, keepsLines && styles.lines]}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...(keepsLines && MULTILINE)}
        {...props}
      />
      {text ? <IconButton testID={`${name}-clear`} icon="close" label={clearLabel} onPress={clear} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.inputOutline,
  },
  focused: {borderColor: colors.accent, outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.accent},
  icon: {position: 'absolute', left: space.m, pointerEvents: 'none'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: TOUCH_TARGET - space.xs,
    color: colors.text,
    fontFamily: codeFonts.regular,
    // A line height would push one-line text off centre on iOS.
    fontSize: TEXT.fontSize,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: {
    ...TEXT,
    ...growingInputStyle,
    // Three lines, or two of large text: with more, a small phone would have no room for a result.
    maxHeight: 23 + Math.max(75, 2 * TEXT.lineHeight * Math.min(PixelRatio.getFontScale(), MAX_SCALE)),
    // A clear border, since padding scrolls away with the text and lets it touch the outline.
    borderTopWidth: 10,
    borderBottomWidth: 10,
    borderColor: 'transparent',
    paddingTop: 1.5,
    paddingBottom: 1.5,
    textAlignVertical: 'top',
  },
});
