import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {pressOnKey} from '../controls/PressOnKey.js';
import {colors, column, pressedLook, radii, space, TAB_BAR_HEIGHT} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {tabListProps} from '../platform/Roles';

export const TabBar = memo(function Tabs({tabs, current, onSelect}) {
  const {bottom} = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, {paddingBottom: bottom}]}>
      <View testID="tabs" {...tabListProps} style={styles.tabs}>
        {tabs.map(({name, icon}) => {
          const isCurrent = name === current;
          return (
            <Pressable
              key={name}
              testID={`tab-${name}`}
              aria-label={commonWording.tabs[name]}
              aria-selected={isCurrent}
              style={({pressed}) => [styles.tab, pressed && pressedLook]}
              {...pressOnKey({role: 'tab', onPress: () => onSelect(name)})}>
              <View style={[styles.pill, isCurrent && styles.currentPill]}>
                <Icon name={icon} tone={isCurrent ? 'accent' : 'inverse'} />
              </View>
              <AppText variant="tab" tone="inverse" bold={isCurrent}>
                {commonWording.tabs[name]}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.accent},
  tabs: {...column, flexDirection: 'row'},
  tab: {flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2},
  pill: {paddingHorizontal: space.l, paddingVertical: 3, borderRadius: radii.pill},
  currentPill: {backgroundColor: colors.chosenFill},
});
