import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {State} from 'react-native-gesture-handler';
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

// On a phone a press ends as the pan takes the touch over, a moment before the pan reports that it has.
const HANDOVER_MS = 100;

function SequenceRow({text, place, count, isDragged, onGrip, onGripEnd, onMove}) {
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
        <Pressable
          testID={`drag-${place}`}
          aria-hidden
          tabIndex={-1}
          onPressIn={onGrip}
          onPressOut={onGripEnd}
          {...dragHandleProps}>
          <View style={styles.handle}>
            <Icon name="grip" />
          </View>
        </Pressable>
      </View>
    </View>
  );
}

/** A list that is good for one drag, which always ends in `onDrop(from, to)`. */
function DragList({options, order, onMove, onDragBegin, onDrop}) {
  const values = useRef(null);
  const handover = useRef(null);
  useEffect(() => () => clearTimeout(handover.current), []);

  function grip(drag) {
    // The library keeps the distance of a pan that held no row, and would move this one by it.
    values.current.touchTranslate.set(0);
    drag();
  }

  // The library misses the end of a touch that was brief, or that the page's scrolling took from it.
  function dropUnlessPanned(place) {
    const isPanned = () => values.current.panGestureState.get() === State.ACTIVE;
    clearTimeout(handover.current);
    handover.current = setTimeout(() => isPanned() || onDrop(place, place), HANDOVER_MS);
  }

  function renderItem({item: option, drag, isActive}) {
    const place = order.indexOf(option);
    return (
      <SequenceRow
        text={options[option]}
        place={place}
        count={order.length}
        isDragged={isActive}
        onGrip={() => grip(drag)}
        onGripEnd={() => dropUnlessPanned(place)}
        onMove={(to) => onMove(place, to)}
      />
    );
  }

  return (
    <DraggableFlatList
      data={order}
      keyExtractor={String}
      renderItem={renderItem}
      activationDistance={5}
      dragHitSlop={HANDLE_COLUMN}
      onAnimValInit={(animatedValues) => (values.current = animatedValues)}
      onDragBegin={onDragBegin}
      onRelease={(from) => onDrop(from, values.current.spacerIndexAnim.get())}
      {...dragListProps}
    />
  );
}

/** Options to put in order, by handle or by arrows. `onDragging` tells whether a row is held. */
export function SequenceOptions({options, order, onReorder, onDragging}) {
  // Each drop draws a new list from `order`, so no offset outlives its drag, to flicker or to show another order.
  const [drops, setDrops] = useState(0);

  function move(from, to) {
    const others = order.filter((_, place) => place !== from);
    onReorder([...others.slice(0, to), order[from], ...others.slice(to)]);
    AccessibilityInfo.announceForAccessibility(wording.moved(options[order[from]], to));
  }

  function drop(from, to) {
    if (from !== to) {
      move(from, to);
    }
    setDrops((count) => count + 1);
    onDragging(false);
  }

  return (
    <View style={styles.sequence}>
      <AppText variant="small" tone="secondary">
        {wording.hint}
      </AppText>
      <DragList
        key={drops}
        options={options}
        order={order}
        onMove={move}
        onDragBegin={() => onDragging(true)}
        onDrop={drop}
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
