import {StyleSheet, Text, View} from 'react-native';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {AppText} from '../controls/AppText.js';
import {codeFonts, colors, radii, space} from '../controls/Theme.js';

/** `text` with its codes in the font for codes. They are not links, which would give the answer away. */
export function WithCodes({text}) {
  return splitAtCodes(text).map((part, index) => (
    <Text key={index} style={part.code && styles.code}>
      {part.text}
    </Text>
  ));
}

export function QuestionText({question: {scenario, stem}}) {
  return (
    <>
      {scenario ? (
        <View testID="scenario" style={styles.scenario}>
          <AppText>
            <WithCodes text={scenario} />
          </AppText>
        </View>
      ) : null}
      <AppText testID="stem" bold>
        <WithCodes text={stem} />
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: codeFonts.bold, fontWeight: 'normal'},
  scenario: {padding: space.m, borderRadius: radii.card, backgroundColor: colors.sectionFill},
});
