import {createContext, useContext, useEffect, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;
const SLOW_DOUBLE_TAP_MS = 700;
// How far a double tap's second touch may land from its first.
const REACH = 32;

const ActionsContext = createContext(null);
const SpotContext = createContext(null);

function createActions(setCover) {
  let lastTouch = null;
  const raiseFor = (ms) => () => {
    const spot = lastTouch;
    setCover((cover) => (cover?.spot === spot && cover.ms >= ms ? cover : spot && {spot, ms}));
  };
  return {
    raise: raiseFor(DOUBLE_TAP_MS),
    raiseLonger: raiseFor(SLOW_DOUBLE_TAP_MS),
    noteTouch({nativeEvent: {pageX, pageY}}) {
      lastTouch = {left: pageX - REACH, top: pageY - REACH};
      return false;
    },
  };
}

/** Fills a window. A Modal is a window of its own, and needs its own. */
export function ShieldedWindow({children}) {
  const spot = useContext(SpotContext);
  // A cover, since in the browser a child can take back the touches that its parent declines.
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={useContext(ActionsContext).noteTouch}>
      {children}
      {spot ? <View testID="tap-shield" collapsable={false} style={[styles.cover, spot]} /> : null}
    </View>
  );
}

/** Keeps a double tap from pressing what its first half put under the finger. */
export function TapShield({children}) {
  const [cover, setCover] = useState(null);
  const [actions] = useState(() => createActions(setCover));

  useEffect(() => {
    if (cover) {
      const timer = setTimeout(() => setCover(null), cover.ms);
      return () => clearTimeout(timer);
    }
  }, [cover]);

  return (
    <ActionsContext value={actions}>
      <SpotContext value={cover?.spot}>
        <ShieldedWindow>{children}</ShieldedWindow>
      </SpotContext>
    </ActionsContext>
  );
}

/** Returns `shield()`, after which the place of the last touch ignores touches for a moment. */
export const useTapShield = () => useContext(ActionsContext).raise;

/** Shields as the caller appears, as it goes, and as `step` changes; for `longer` where a step cannot be taken back. */
export function useShieldOnChange(step, {longer = false} = {}) {
  const actions = useContext(ActionsContext);
  const shield = longer ? actions.raiseLonger : actions.raise;
  useLayoutEffect(() => {
    shield();
    return shield;
  }, [shield, step]);
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  cover: {position: 'absolute', width: 2 * REACH, height: 2 * REACH},
});
