import {useCallback, useMemo, useState} from 'react';
import {FlatList, Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {useTopFirst} from '../controls/Afterwards.js';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {colors, scrollContent, space, textSize} from '../controls/Theme.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {Link} from './Link.js';
import {OutlineRow} from './OutlineRow.js';
import {PathBar} from './PathBar.js';

// About a screenful. A table's rows are three times as tall as the Index's.
const FIRST_ROWS = {plain: 10, withCells: 3};
const IN_VIEW = {itemVisiblePercentThreshold: 10};

const idOf = (row) => String(row.id);

const Earlier = ({onPress}) => (
  <Link testID="browse-earlier" style={styles.earlier} onPress={onPress}>
    <Icon name="up" size={16} />
    <AppText variant="small" tone="accent">
      {wording.earlier}
    </AppText>
  </Link>
);

/** A view's rows, beneath the path of whichever is at the top. */
export function OutlineList({view, actions, hasEarlier, topLevel, markedColumn}) {
  const {rows, unfolded, markedId} = view;
  const em = textSize(16).fontSize * useWindowDimensions().fontScale;
  const [batch] = useState(rows.some((row) => row.cells.length > 0) ? FIRST_ROWS.withCells : FIRST_ROWS.plain);
  // The upper half is what the keyboard leaves in view.
  const shown = useTopFirst(rows, Math.ceil(batch / 2));
  const [path, setPath] = useState(rows[0].path);
  const followTop = useCallback(({viewableItems: [top]}) => top && setPath(top.item.path), []);

  const renderRow = useCallback(
    ({item}) => (
      <OutlineRow
        row={item}
        isUnfolded={unfolded.has(item.id)}
        isMarked={item.id === markedId}
        markedColumn={item.id === markedId ? markedColumn : undefined}
        em={em}
        onToggle={actions.toggle}
      />
    ),
    [unfolded, markedId, markedColumn, em, actions],
  );
  // As one element, it leaves the rows alone when the path changes.
  const earlier = useMemo(() => <Earlier onPress={actions.stepBack} />, [actions]);

  return (
    <>
      <PathBar path={path} topLevel={topLevel} onOpen={actions.open} />
      <FlatList
        testID="browse-list"
        data={shown}
        keyExtractor={idOf}
        renderItem={renderRow}
        initialNumToRender={batch}
        maxToRenderPerBatch={batch}
        windowSize={7}
        viewabilityConfig={IN_VIEW}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContent}
        ListHeaderComponent={hasEarlier ? earlier : null}
        onViewableItemsChanged={followTop}
        onScrollBeginDrag={Keyboard.dismiss}
        onEndReached={shown === rows ? actions.extend : undefined}
        onEndReachedThreshold={1}
      />
    </>
  );
}

const styles = StyleSheet.create({
  earlier: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
