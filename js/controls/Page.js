import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header} from './Header.js';
import {IconButton} from './IconButton.js';
import {colors} from './Theme.js';
import {useKeyboardOpen} from './UseKeyboardOpen.js';
import {commonWording} from './wording/CommonWording.js';

/** A screen of the stack: a header, whose left is Back unless given, above `children`. */
export function Page({title, left, right, children, testID}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar.
  const bottom = useKeyboardOpen() ? 0 : insets.bottom;
  // A second tap, while the page slides away, must not close the one beneath.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  const back = <IconButton testID="back" icon="back" label={commonWording.back} onPress={goBack} />;
  return (
    <View testID={testID} role="main" style={[styles.page, {paddingBottom: bottom}]}>
      <Header title={title} left={left ?? back} right={right} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({page: {flex: 1, backgroundColor: colors.page}});
