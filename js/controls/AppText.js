import {StyleSheet, Text} from 'react-native';
import {codeFonts, colors, textSize} from './Theme.js';

// Bars have no room to grow as far as a page's text can.
const MAX_SCALES = {title: 1.4, tab: 1.25, bar: 1.4, figure: 1.4};

/**
 * `variant`: body, small, caption, heading, title, figure, code, bar or tab. `tone`: a name from the theme's colors.
 * Inside it, use a bare Text, which inherits both.
 */
export function AppText({variant = 'body', tone = 'text', bold, centered, style, ...props}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      style={[styles.any, styles[variant], tones[tone], bold && styles.bold, centered && styles.centered, style]}
      {...props}
    />
  );
}

const tones = StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])));

const styles = StyleSheet.create({
  // In a browser's row, a word longer than the line would otherwise run off it.
  any: {minWidth: 0},
  body: textSize(16),
  small: textSize(14),
  caption: textSize(13),
  heading: {...textSize(18), fontWeight: '600'},
  title: {...textSize(20, MAX_SCALES.title), fontWeight: '600'},
  figure: {...textSize(32, MAX_SCALES.figure), fontFamily: codeFonts.bold},
  code: {...textSize(18), fontFamily: codeFonts.bold},
  bar: textSize(14, MAX_SCALES.bar),
  tab: textSize(13, MAX_SCALES.tab),
  bold: {fontWeight: '600'},
  centered: {textAlign: 'center'},
});
