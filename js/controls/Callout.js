import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {fillFor, radii, space} from './Theme.js';

const ICONS = {secondary: 'info', warning: 'warning', error: 'blocked', done: 'circleChecked'};

/** A message within a page. `tone`: secondary, warning, error or done. */
export function Callout({tone = 'secondary', title, text, children, style, ...props}) {
  return (
    <View style={[styles.callout, fillFor(tone), style]} {...props}>
      <Icon name={ICONS[tone]} tone={tone} size={22} />
      <View style={styles.body}>
        {title ? (
          <AppText bold tone={tone === 'secondary' ? 'text' : tone}>
            {title}
          </AppText>
        ) : null}
        {text ? <AppText>{text}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radii.card},
  body: {flex: 1, gap: space.xs},
});
