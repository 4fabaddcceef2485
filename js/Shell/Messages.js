import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MessageBar} from '../controls/MessageBar.js';
import {useTapShield} from '../controls/TapShield.js';
import {column, space, TAB_BAR_HEIGHT} from '../controls/Theme.js';
import {useKeyboardOpen} from '../controls/UseKeyboardOpen.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {UndoBar} from '../Favorites/UndoBar.js';

const NOTICE_MS = 10000;

/** The bars that float above every screen, so that they outlast a move to another. */
export function Messages({notice, onDismiss}) {
  const insets = useSafeAreaInsets();
  const bottom = useKeyboardOpen() ? 0 : TAB_BAR_HEIGHT + insets.bottom;
  const shield = useTapShield();

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(onDismiss, NOTICE_MS);
      return () => clearTimeout(timer);
    }
  }, [notice, onDismiss]);

  function dismiss() {
    shield();
    onDismiss();
  }

  return (
    <View style={[styles.messages, {bottom}]}>
      {notice ? (
        <MessageBar testID="notice" text={notice.text} actionLabel={commonWording.dismiss} onAction={dismiss} />
      ) : null}
      <UndoBar />
    </View>
  );
}

const styles = StyleSheet.create({
  messages: {...column, position: 'absolute', gap: space.s, padding: space.s, pointerEvents: 'box-none'},
});
