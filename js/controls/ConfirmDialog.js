import {Modal, ScrollView, StyleSheet} from 'react-native';
import {AppText} from './AppText.js';
import {Panel} from './Panel.js';
import {PillButton} from './PillButton.js';
import {ShieldedWindow, useShieldOnChange} from './TapShield.js';
import {colors, space} from './Theme.js';
import {commonWording} from './wording/CommonWording.js';

/** Asks while it is rendered. Android's back button and Escape call `onDismiss`, or else `onCancel`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonWording.cancel,
  destructive = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
  testID = 'dialog',
}) {
  useShieldOnChange();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}>
      <ShieldedWindow>
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
          <Panel testID={testID} title={title} style={styles.dialog}>
            <AppText centered>{message}</AppText>
            <PillButton
              testID={`${testID}-confirm`}
              label={confirmLabel}
              tone={destructive ? 'error' : 'accent'}
              onPress={onConfirm}
            />
            <PillButton testID={`${testID}-cancel`} label={cancelLabel} outlined onPress={onCancel} />
          </Panel>
        </ScrollView>
      </ShieldedWindow>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  centre: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: 2 * space.xl},
  dialog: {width: '100%', maxWidth: 420, alignSelf: 'center', padding: space.xl},
});
