import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSpring, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {afterPaint} from '../../controls/Afterwards.js';
import {Icon} from '../../controls/Icon.js';
import {colors, space} from '../../controls/Theme.js';
import {isRemovingSwipe, TAP_SLOP} from './SwipeRules.js';

const SLIDE_AWAY = {duration: 120};
const SPRING_BACK = {overshootClamping: true};

const CanSwipeContext = createContext(true);

/** Gestures take long to set up, so the rows inside this get theirs just after its first frame. */
export function SwipesAfterFirstFrame({children}) {
  const [isPainted, setIsPainted] = useState(false);
  // A deferred value could come late, and rows are mounted again when it does, which would drop a press.
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return <CanSwipeContext value={isPainted}>{children}</CanSwipeContext>;
}

function Sliding({onRemove, children}) {
  const {width} = useWindowDimensions();
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({transform: [{translateX: offset.value}]}));

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-2 * TAP_SLOP)
        .failOffsetX(TAP_SLOP)
        .failOffsetY([-TAP_SLOP, TAP_SLOP])
        .onUpdate(({translationX}) => {
          offset.value = Math.min(0, translationX);
        })
        .onEnd((swipe, wasLifted) => {
          offset.value =
            wasLifted && isRemovingSwipe(swipe)
              ? withTiming(-width, SLIDE_AWAY, (isFinished) => isFinished && scheduleOnRN(onRemove))
              : withSpring(0, SPRING_BACK);
        }),
    [offset, onRemove, width],
  );

  return (
    <>
      <View style={styles.beneath}>
        <Icon name="trash" tone="inverse" />
      </View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slid}>{children}</Animated.View>
      </GestureDetector>
    </>
  );
}

/** Slides `children` to the left under the finger. A swipe to the right is left to iOS, where it means Back. */
export function SwipeToRemove({onRemove, children, ...props}) {
  const canSwipe = useContext(CanSwipeContext);
  return (
    <View style={styles.frame} {...props}>
      {canSwipe ? <Sliding onRemove={onRemove}>{children}</Sliding> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  // Short of the row's edges, so that no red shows between rows of a fractional height.
  beneath: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 1,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.error,
  },
});
