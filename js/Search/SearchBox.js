import {useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon} from '../controls/Icon.js';
import {IconButton} from '../controls/IconButton.js';
import {codeFonts, colors, OUTLINE_WIDTH, radii, space, textSize, TOUCH_TARGET} from '../controls/Theme.js';
import {searchWording} from '../controls/wording/SearchWording.js';

export function SearchBox({text, onChangeText, onSubmit, onClear}) {
  const input = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  function clear() {
    onClear();
    input.current.focus();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      <TextInput
        ref={input}
        testID="search-box"
        role="searchbox"
        aria-label={searchWording.boxLabel}
        placeholder={searchWording.placeholder}
        placeholderTextColor={colors.secondary}
        value={text}
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {text ? <IconButton testID="search-clear" icon="close" label={searchWording.clear} onPress={clear} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.l,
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
    fontSize: textSize(18).fontSize,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
