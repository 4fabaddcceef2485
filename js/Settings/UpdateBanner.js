import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {IconButton} from '../controls/IconButton.js';
import {colors, column, pressedLook, radii, space, TOUCH_TARGET} from '../controls/Theme.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';
import {useUpdater, useUpdateState} from './UpdatesProvider.js';

export function UpdateBanner() {
  const navigation = useNavigation();
  const {updater} = useUpdater();
  const hasBanner = useUpdateState((state) => state.hasBanner);
  if (!hasBanner) {
    return null;
  }
  return (
    <View style={styles.margin}>
      <View testID="update-banner" role="status" style={styles.banner}>
        <Pressable
          testID="update-banner-open"
          role="button"
          aria-label={settingsWording.bannerLabel}
          style={({pressed}) => [styles.target, pressed && pressedLook]}
          onPress={() => navigation.navigate('settings')}>
          <AppText variant="bar">{settingsWording.available}</AppText>
          <AppText variant="bar" bold tone="accent">
            {settingsWording.view}
          </AppText>
        </Pressable>
        <IconButton
          testID="update-banner-dismiss"
          icon="close"
          label={settingsWording.dismissBanner}
          onPress={updater.dismissBanner}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {...column, paddingHorizontal: space.l, paddingBottom: space.s},
  banner: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.card, backgroundColor: colors.chosenFill},
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.m,
  },
});
