import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PillButton} from '../controls/PillButton.js';
import {column, space} from '../controls/Theme.js';
import {useShortlist} from './UseShortlist.js';

/** A page's main action, which stores a batch and then shows the list. With no `plan` it is disabled. */
export function BatchButton({action, plan, label}) {
  const navigation = useNavigation();
  const shortlist = useShortlist();
  const [isBusy, setIsBusy] = useState(false);
  // A phone can queue a second tap before the first is drawn.
  const wasPressed = useRef(false);

  async function store() {
    wasPressed.current = true;
    setIsBusy(true);
    Keyboard.dismiss();
    if ((await shortlist.storeBatch(action, plan)) && navigation.isFocused()) {
      navigation.popTo('favorites');
    } else {
      wasPressed.current = false;
      setIsBusy(false);
    }
  }

  return (
    <View style={styles.foot}>
      <PillButton
        testID={`${action}-confirm`}
        label={label}
        disabled={!plan || isBusy}
        onPress={() => wasPressed.current || store()}
      />
    </View>
  );
}

const styles = StyleSheet.create({foot: {...column, paddingHorizontal: space.l, paddingVertical: space.s}});
