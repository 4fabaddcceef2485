import {createContext, useContext, useEffect, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;
// How far a double tap's second touch may land from its first.
const REACH = 32;

const ActionsContext = createContext(null);
const SpotContext = createContext(null);

function createActions(setSpot) {
  let lastTouch = null;
  return {
    raise: () => setSpot(lastTouch),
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
  const [spot, setSpot] = useState(null);
  const [actions] = useState(() => createActions(setSpot));

  useEffect(() => {
    if (spot) {
      const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [spot]);

  return (
    <ActionsContext value={actions}>
      <SpotContext value={spot}>
        <ShieldedWindow>{children}</ShieldedWindow>
      </SpotContext>
    </ActionsContext>
  );
}

/** Returns `shield()`, after which the place of the last touch ignores touches for a moment. */
export const useTapShield = () => useContext(ActionsContext).raise;

/** Shields as the caller appears, as it goes, and as `step` changes. */
export function useShieldOnChange(step) {
  const shield = useTapShield();
  useLayoutEffect(() => {
    shield();
    return shield;
  }, [shield, step]);
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  cover: {position: 'absolute', width: 2 * REACH, height: 2 * REACH},
});
