import {memo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {splitAtModifiers} from '../codes/index/Titles.js';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {codeFonts, colors, pressedLook, space, TOUCH_TARGET} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {Link, underlined} from './Link.js';
import {Reference} from './Reference.js';
import {TableCells} from './TableCells.js';

const ARROW_SIZE = 16;
const ARROW_ROOM = ARROW_SIZE + space.xs;

// A short title asks for no more than its own width, so that its codes stay beside it.
const leastWidthInEms = (title) => Math.min(7, 1.5 + 0.5 * title.length);

// Paths run ten deep, so the steps narrow to leave room for the words.
const indentOf = (depth) => space.s + ARROW_ROOM + 6 * (depth + Math.min(depth, 4));

// As in print, what is in parentheses is lighter: it may be absent from the diagnosis.
function Title({row}) {
  return (
    <AppText testID="entry-title" bold={row.path.length === 0} style={styles.words}>
      {splitAtModifiers(row.title).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text key={place} style={styles.modifier}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}

/** One line of a book. `em` is the body text's size, below which a title lets its code drop to the next line. */
export const OutlineRow = memo(function Row({row, isUnfolded, isMarked, markedColumn, em, onToggle}) {
  const push = usePush();
  const openCode = (code) => push('codeDetail', {code});
  const indent = {paddingLeft: indentOf(row.path.length)};
  const titleStyle = [styles.title, {flexBasis: leastWidthInEms(row.title) * em}];
  const codeLink = ({code, label}, text, spoken) => (
    <Link testID={`entry-code-${code}`} aria-label={spoken?.(label)} onPress={() => openCode(code)}>
      <AppText tone="accent" style={[styles.code, underlined]}>
        {text}
      </AppText>
    </Link>
  );

  return (
    <View
      testID={isMarked ? 'entry-marked' : 'entry'}
      aria-current={isMarked}
      style={[styles.row, isMarked && styles.marked]}>
      {isMarked ? <View style={styles.mark} /> : null}
      <View style={[styles.line, indent]}>
        {row.lastId > row.id ? (
          <Pressable
            testID="entry-toggle"
            role="button"
            aria-expanded={isUnfolded}
            style={({pressed}) => [titleStyle, styles.toggle, pressed && pressedLook]}
            onPress={() => onToggle(row.id)}>
            <Icon name={isUnfolded ? 'down' : 'forward'} size={ARROW_SIZE} />
            <Title row={row} />
          </Pressable>
        ) : (
          // A larger target for the code beside it, which is the link that a keyboard or screen reader finds.
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={({pressed}) => [titleStyle, pressed && row.code && pressedLook]}
            onPress={() => row.code && openCode(row.code.code)}>
            <Title row={row} />
          </Pressable>
        )}
        {row.code ? (
          <View style={styles.codes}>
            {codeLink(row.code, row.code.label)}
            {row.manifestation
              ? codeLink(row.manifestation, `[${row.manifestation.label}]`, wording.manifestation)
              : null}
          </View>
        ) : null}
        {row.references.map((reference) => (
          <Reference key={reference.kind} reference={reference} />
        ))}
      </View>
      {row.cells.length > 0 ? <TableCells row={row} markedColumn={markedColumn} em={em} onOpen={openCode} /> : null}
      {row.printed ? (
        <AppText testID="entry-corrected" variant="small" tone="secondary" style={[styles.corrected, indent]}>
          {wording.corrected(row.printed)}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
  marked: {backgroundColor: colors.chosenFill},
  mark: {position: 'absolute', top: 0, bottom: 0, width: space.xs, backgroundColor: colors.accent},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, paddingRight: space.l},
  title: {flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center'},
  toggle: {gap: space.xs, marginLeft: -ARROW_ROOM},
  words: {flex: 1, paddingVertical: space.s},
  modifier: {color: colors.secondary, fontWeight: 'normal'},
  codes: {maxWidth: '100%', marginLeft: 'auto', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
  code: {fontFamily: codeFonts.bold, textAlign: 'right'},
  corrected: {paddingRight: space.l, paddingBottom: space.m},
});
