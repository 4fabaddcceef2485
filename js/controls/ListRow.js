import {Pressable, StyleSheet, View} from 'react-native';
import {Icon} from './Icon.js';
import {colors, space, TOUCH_TARGET} from './Theme.js';

/**
 * A row that opens something. An `accessory` is a control of its own beside it, in place of the arrow. Where more
 * follows beneath the row, `isRuled={false}` leaves the hairline to the caller.
 */
export function ListRow({leading, accessory, isRuled = true, children, ...props}) {
  // Most rows are only lines of text, and a list is quicker for each view that it does without.
  const hasIcons = Boolean(leading) || !accessory;
  return (
    <View style={[styles.row, isRuled && styles.ruled]}>
      <Pressable
        role="button"
        style={({pressed}) => [styles.target, hasIcons && styles.withIcons, pressed && styles.pressed]}
        {...props}>
        {hasIcons ? (
          <>
            {leading}
            <View style={styles.body}>{children}</View>
            {accessory ? null : <Icon name="forward" tone="inputOutline" size={18} />}
          </>
        ) : (
          children
        )}
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.page,
  },
  ruled: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  withIcons: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  pressed: {backgroundColor: colors.sectionFill},
  body: {flex: 1, gap: 2},
});
