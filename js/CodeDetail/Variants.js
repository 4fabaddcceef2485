import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {pressOnKey} from '../controls/PressOnKey.js';
import {colors, OUTLINE_WIDTH, pressedLook, radii, space, TOUCH_TARGET} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';

function Choices({name, rows, current, labelOf, testID}) {
  const navigation = useNavigation();
  return (
    <View testID={testID} role="radiogroup" aria-label={name} style={styles.choices}>
      {rows.map((row) => (
        <Pressable
          key={row.code}
          testID={`variant-${row.code}`}
          aria-label={`${labelOf(row)}: ${row.displayCode}, ${row.longDesc}`}
          aria-checked={row.code === current}
          style={({pressed}) => [styles.choice, row.code === current && styles.chosen, pressed && pressedLook]}
          {...pressOnKey({role: 'radio', onPress: () => navigation.setParams({code: row.code})})}>
          <AppText centered bold={row.code === current}>
            {labelOf(row)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const sideLabel = ({side}) => wording.side(side);
const characterOf = ({code}) => code[6];
const firstWordOf = ({seventh}) => seventh.split(' ')[0];

/** The code's other sides and 7th characters. Choosing one turns this page to it, so Back still leads to the search. */
export function Variants({detail, sides}) {
  const {code} = detail;
  // In E11.321, the 7th character is the side.
  const isSide = (row) => sides.some((side) => side.code === row.code);
  const alternatives = detail.alternatives.every(isSide) ? [] : detail.alternatives;
  // "A initial" and "D subsequent" explain themselves. A fracture's sixteen have room only for their letters.
  const hasWords = alternatives.length <= 3 && new Set(alternatives.map(firstWordOf)).size === alternatives.length;
  const seventhLabel = hasWords ? (row) => `${characterOf(row)} ${firstWordOf(row)}` : characterOf;
  return sides.length + alternatives.length > 0 ? (
    <View style={styles.variants}>
      {sides.length > 0 ? (
        <Choices testID="detail-sides" name={wording.sides} rows={sides} current={code} labelOf={sideLabel} />
      ) : null}
      {alternatives.length > 1 ? (
        <Choices
          testID="detail-sevenths"
          name={wording.sevenths}
          rows={alternatives}
          current={code}
          labelOf={seventhLabel}
        />
      ) : null}
      {hasWords ? null : (
        <AppText testID="detail-seventh" variant="small" tone="secondary">
          {wording.seventh(detail)}
        </AppText>
      )}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  variants: {gap: space.s},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  choice: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radii.tile,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
  },
  chosen: {borderColor: colors.chosenOutline, backgroundColor: colors.chosenFill},
});
