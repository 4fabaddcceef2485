import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Ignores touches just after it appears or `step` changes, so a double tap cannot press what its first half revealed. */
export function TapShield({step = 'first', children}) {
  const [settledStep, setSettledStep] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  // A cover, since in the browser a child can take back the touches that its parent declines.
  return (
    <View style={styles.fill}>
      {children}
      {settledStep === step ? null : <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
