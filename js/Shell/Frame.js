import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {initialWindowMetrics, SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {TapShield} from '../controls/TapShield.js';
import {colors} from '../controls/Theme.js';
import {GestureRoot} from '../platform';

// The tab bar's colour runs to the bottom edge, so it and each page keep clear of the home bar themselves.
const SAFE_EDGES = ['top', 'left', 'right'];
// A browser has no metrics at first, and without any the provider would draw nothing until it had measured.
const NO_INSETS = {insets: {top: 0, right: 0, bottom: 0, left: 0}};

/** Keeps every screen clear of the status bar, notches and the keyboard. */
export function Frame({children}) {
  return (
    <GestureRoot style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
        <StatusBar barStyle="dark-content" />
        <TapShield>
          <MenuProvider>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <SafeAreaView edges={SAFE_EDGES} style={styles.fill}>
                {children}
              </SafeAreaView>
            </KeyboardAvoidingView>
          </MenuProvider>
        </TapShield>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, backgroundColor: colors.page}});
