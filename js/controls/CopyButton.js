import {useEffect, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {copyText} from '../platform/Clipboard';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {useServices} from './Services.js';
import {pressedLook, space, TOUCH_TARGET} from './Theme.js';
import {useSpoken} from './UseSpoken.js';
import {codeDetailWording as wording} from './wording/CodeDetailWording.js';
import {withCause} from './wording/CommonWording.js';

const CONFIRMATION_MS = 2000;

/** Copies `text`, and says for a moment that it has. */
export function CopyButton({text, label, style, testID}) {
  const {notify} = useServices();
  const [lastCopy, setLastCopy] = useState(null);
  const isCopied = lastCopy?.text === text;
  useSpoken(isCopied ? wording.copied : '');

  useEffect(() => {
    if (lastCopy) {
      const timer = setTimeout(() => setLastCopy(null), CONFIRMATION_MS);
      return () => clearTimeout(timer);
    }
  }, [lastCopy]);

  const copy = () =>
    copyText(text).then(
      () => setLastCopy({text}),
      (error) => notify(withCause(wording.notCopied, error)),
    );

  const tone = isCopied ? 'done' : 'accent';
  return (
    <Pressable
      testID={testID}
      role="button"
      style={({pressed}) => [styles.button, pressed && pressedLook, style]}
      onPress={copy}>
      <Icon name={isCopied ? 'check' : 'copy'} tone={tone} size={18} />
      <AppText aria-live="polite" variant="small" bold tone={tone} style={styles.label}>
        {isCopied ? wording.copied : label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs},
  label: {flexShrink: 1, paddingVertical: space.s},
});
