import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {AppText} from '../../controls/AppText.js';
import {Icon} from '../../controls/Icon.js';
import {IconButton} from '../../controls/IconButton.js';
import {colors, OUTLINE_WIDTH, radii, space, TOUCH_TARGET} from '../../controls/Theme.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {dragHandleProps, dragListProps} from '../../platform/Dragging';
import {WithCodes} from '../QuestionText.js';

const {sequence: wording} = quizWording;

// Only the column of handles starts a drag, so that the rest of each row scrolls the page.
const HANDLE_COLUMN = {right: 0, width: TOUCH_TARGET + OUTLINE_WIDTH};

function SequenceRow({text, place, count, isDragged, onDrag, onMove}) {
  const arrow = (direction, to) => (
    <IconButton
      testID={`move-${direction}-${place}`}
      icon={direction}
      label={wording.move(text, direction)}
      disabled={to < 0 || to === count}
      onPress={() => onMove(to)}
    />
  );
  return (
    <View testID={`sequence-row-${place}`} style={[styles.row, isDragged && styles.dragged]}>
      <AppText testID="option-text" style={styles.text}>
        <WithCodes text={text} />
      </AppText>
      <View style={styles.controls}>
        <AppText variant="small" tone="accent" bold style={styles.place}>
          {wording.places[place]}
        </AppText>
        {arrow('up', place - 1)}
        {arrow('down', place + 1)}
        <Pressable testID={`drag-${place}`} aria-hidden tabIndex={-1} onPressIn={onDrag} {...dragHandleProps}>
          <View style={styles.handle}>
            <Icon name="grip" />
          </View>
        </Pressable>
      </View>
    </View>
  );
}

/** Options to put in order, by handle or by arrows. `onSettling(true)` lasts from a drop until its order is known. */
export function SequenceOptions({options, order, onReorder, onSettling}) {
  function move(option, to) {
    const others = order.filter((each) => each !== option);
    onReorder([...others.slice(0, to), option, ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(wording.moved(options[option], to));
  }

  function drop({data}) {
    onReorder(data);
    onSettling(false);
  }

  const renderItem = ({item: option, drag, isActive}) => (
    <SequenceRow
      text={options[option]}
      place={order.indexOf(option)}
      count={order.length}
      isDragged={isActive}
      onDrag={drag}
      onMove={(to) => move(option, to)}
    />
  );

  return (
    <View style={styles.sequence}>
      <AppText variant="small" tone="secondary">
        {wording.hint}
      </AppText>
      <DraggableFlatList
        data={order}
        keyExtractor={String}
        renderItem={renderItem}
        activationDistance={5}
        dragHitSlop={HANDLE_COLUMN}
        onRelease={() => onSettling(true)}
        onDragEnd={drop}
        {...dragListProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sequence: {gap: space.xs},
  row: {
    marginVertical: space.xs,
    borderRadius: radii.tile,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  dragged: {borderColor: colors.chosenOutline, backgroundColor: colors.chosenFill},
  text: {paddingHorizontal: space.m, paddingTop: space.m},
  controls: {flexDirection: 'row', alignItems: 'center'},
  place: {flex: 1, paddingLeft: space.m},
  handle: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});
