import {useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {escapeProps, moveFocusTo, rememberFocus} from '../platform/Focus';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {IconButton} from './IconButton.js';
import {pressOnKey} from './PressOnKey.js';
import {useTapShield} from './TapShield.js';
import {colors, OUTLINE_WIDTH, radii, space, TOUCH_TARGET} from './Theme.js';
import {useBackButton} from './UseBackButton.js';
import {commonWording} from './wording/CommonWording.js';

const INERT_TRIGGER = {TriggerTouchableComponent: () => null};

function takeFocus(item) {
  if (item) {
    moveFocusTo(item);
  }
}

/** An icon that opens a menu of `items`: {label, onSelect, testID}, with `chosen` where they are alternatives. */
export function MenuButton({icon, label, items, testID}) {
  const menu = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const shield = useTapShield();
  const restoreFocus = useRef(null);
  const close = () => menu.current.close();
  useBackButton(isOpen, close);

  function open() {
    shield();
    restoreFocus.current = rememberFocus();
    menu.current.open();
  }

  function onClose() {
    setIsOpen(false);
    restoreFocus.current();
  }

  function select(item) {
    shield();
    close();
    item.onSelect();
  }

  // The library's own trigger and options take no role or state, so ours stand in their place.
  return (
    <Menu ref={menu} onOpen={() => setIsOpen(true)} onClose={onClose}>
      <IconButton testID={testID} icon={icon} label={label} aria-expanded={isOpen} onPress={open} />
      <MenuTrigger customStyles={INERT_TRIGGER} />
      <MenuOptions optionsContainerStyle={styles.menu}>
        <View role="menu" aria-label={label} {...escapeProps(close)}>
          {items.map((item, index) => (
            <Pressable
              key={item.label}
              testID={item.testID}
              ref={index === 0 ? takeFocus : null}
              aria-label={item.chosen ? commonWording.chosen(item.label) : item.label}
              style={({pressed}) => [styles.item, (pressed || item.chosen) && styles.chosen]}
              {...pressOnKey({role: 'menuitem', onPress: () => select(item)})}>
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
