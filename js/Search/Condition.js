import {Pressable, StyleSheet, View} from 'react-native';
import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {colors, pressedLook, space, textSize, TOUCH_TARGET} from '../controls/Theme.js';
import {searchWording as wording} from '../controls/wording/SearchWording.js';
import {Chip, ChipGroup} from './Chip.js';
import {choiceKey} from './Choices.js';
import {Remark} from './Remarks.js';
import {useAskForCode} from './RouteParams.js';
import {SearchResult} from './SearchResult.js';

/** One condition of a list: its words, which lead to its other codes, above the code that it has now. */
export function Condition({condition, onChoose, ...resultProps}) {
  const {text, query, code, joined, row, isChosen} = condition;
  const askForCode = useAskForCode();
  const key = choiceKey(condition);
  const words = joined ? wording.joinedWords(joined) : text;

  return (
    <View testID="condition">
      <Pressable
        testID="other-codes"
        role="button"
        style={({pressed}) => [styles.band, pressed && pressedLook]}
        onPress={() => askForCode({key, words, query: joined?.join(' with ') ?? query, code: row?.code})}>
        <AppText testID="condition-words" variant="small" bold numberOfLines={3} style={styles.words}>
          {words}
        </AppText>
        <View style={styles.action}>
          <AppText variant="small" tone="accent">
            {row ? wording.otherCodes : wording.findCode}
          </AppText>
          <Icon name="forward" size={16} />
        </View>
      </Pressable>
      {row ? (
        <SearchResult row={row} condition={isChosen ? null : condition} {...resultProps}>
          {isChosen ? (
            <ChipGroup testID="your-choice" name={wording.yourChoice} style={styles.choice}>
              <Chip
                testID="undo-choice"
                text={wording.undoChoice(code && dotted(code))}
                outlined
                onPress={() => onChoose(key, null)}
              />
            </ChipGroup>
          ) : null}
        </SearchResult>
      ) : (
        <Remark testID="condition-uncoded" tone="warning" style={styles.uncoded}>
          {wording.nothingFound}
        </Remark>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: colors.sectionFill,
  },
  // In large text, the words take a line of their own.
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 10 * textSize(14).fontSize},
  action: {flexDirection: 'row', alignItems: 'center', gap: 2},
  choice: {marginTop: -space.xs, paddingBottom: space.xs},
  uncoded: {padding: space.l},
});
