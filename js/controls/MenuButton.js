import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {IconButton} from './IconButton.js';
import {useTapShield} from './TapShield.js';
import {colors, OUTLINE_WIDTH, radii, space, TOUCH_TARGET} from './Theme.js';
import {useBackButton} from './UseBackButton.js';
import {commonWording} from './wording/CommonWording.js';

const INERT_TRIGGER = {TriggerTouchableComponent: () => null};

/** An icon that opens a menu of `items`: {label, onSelect, testID}, with `chosen` where they are alternatives. */
export function MenuButton({icon, label, items, testID}) {
  const menu = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const shield = useTapShield();
  useBackButton(isOpen, () => menu.current.close());

  function open() {
    shield();
    menu.current.open();
  }

  function select(item) {
    shield();
    menu.current.close();
    item.onSelect();
  }

  // The library's own trigger and options take no role or state, so ours stand in their place.
  return (
    <Menu ref={menu} onOpen={() => setIsOpen(true)} onClose={() => setIsOpen(false)}>
      <IconButton testID={testID} icon={icon} label={label} aria-expanded={isOpen} onPress={open} />
      <MenuTrigger customStyles={INERT_TRIGGER} />
      <MenuOptions optionsContainerStyle={styles.menu}>
        <View role="menu" aria-label={label}>
          {items.map((item) => (
            <Pressable
              key={item.label}
              testID={item.testID}
              role="menuitem"
              aria-label={item.chosen ? commonWording.chosen(item.label) : item.label}
              style={({pressed}) => [styles.item, (pressed || item.chosen) && styles.chosen]}
              onPress={() => select(item)}>
              <AppText style={styles.label}>{item.label}</AppText>
              {item.chosen ? <Icon name="check" /> : null}
            </Pressable>
          ))}
        </View>
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 250,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  chosen: {backgroundColor: colors.chosenFill},
  label: {flex: 1},
});
