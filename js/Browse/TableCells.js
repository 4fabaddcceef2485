import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {codeFonts, colors, OUTLINE_WIDTH, radii, space} from '../controls/Theme.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {Link} from './Link.js';

const LEAST_WIDTH_IN_EMS = 5.5;

/** A table row's six cells, three to a line, or fewer as the text grows. `em` is the body text's size. */
export function TableCells({row, markedColumn, em, onOpen}) {
  const size = {minWidth: LEAST_WIDTH_IN_EMS * em};
  return (
    <View style={styles.cells}>
      {row.cells.map((cell, column) => {
        const heading = wording.columns[row.book][column];
        const contents = (
          <>
            <AppText variant="caption" bold={column === markedColumn} centered>
              {heading}
            </AppText>
            <AppText tone={cell ? 'accent' : 'secondary'} centered style={styles.code}>
              {cell?.label ?? '–'}
            </AppText>
          </>
        );
        const style = [styles.cell, size, column === markedColumn && styles.marked];
        const props = {testID: `cell-${column}`, 'aria-label': `${heading}: ${cell?.label ?? wording.noCode}`, style};
        return cell ? (
          <Link key={heading} {...props} onPress={() => onOpen(cell.code)}>
            {contents}
          </Link>
        ) : (
          <View key={heading} accessible role="img" {...props}>
            {contents}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingHorizontal: space.s, paddingBottom: space.m},
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingVertical: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.sectionFill,
  },
  marked: {
    outlineWidth: OUTLINE_WIDTH,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    backgroundColor: colors.page,
  },
  code: {fontFamily: codeFonts.bold},
});
