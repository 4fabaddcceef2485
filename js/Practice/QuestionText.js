import {StyleSheet, View} from 'react-native';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {AppText} from '../controls/AppText.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {colors, radii, space} from '../controls/Theme.js';

/** `text` with its codes in the font for codes. They are not links, which would give the answer away. */
export function WithCodes({text}) {
  return splitAtCodes(text).map((part, index) => (part.code ? <InCodeFont key={index} text={part.text} /> : part.text));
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
  scenario: {padding: space.m, borderRadius: radii.card, backgroundColor: colors.sectionFill},
});
