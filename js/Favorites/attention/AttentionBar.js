import {Pressable, StyleSheet, Text, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {Icon} from '../../controls/Icon.js';
import {colors, fillFor, pressedLook, radii, space, TOUCH_TARGET} from '../../controls/Theme.js';

/** A warning that is also a button, whose `action` says what it does. An `accessory` is a control beside it. */
export function AttentionBar({title, text, action, accessory, variant = 'small', ...props}) {
  return (
    <View style={styles.bar}>
      <Pressable role="button" style={({pressed}) => [styles.target, pressed && pressedLook]} {...props}>
        <Icon name="warning" tone="warning" size={22} />
        <View style={styles.body}>
          {title ? (
            <AppText bold tone="warning">
              {title}
            </AppText>
          ) : null}
          <AppText variant={variant}>
            {text} <Text style={styles.action}>{action}</Text>
          </AppText>
        </View>
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {...fillFor('warning'), flexDirection: 'row', alignItems: 'center', borderRadius: radii.card},
  target: {flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', gap: space.s, padding: space.m},
  body: {flex: 1},
  action: {color: colors.accent, fontWeight: '600'},
});
