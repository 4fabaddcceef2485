import {StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {PillButton} from '../controls/PillButton.js';
import {useTapShield} from '../controls/TapShield.js';
import {space} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {attentionWording as wording} from '../controls/wording/AttentionWording.js';
import {useFavorite, useOpened, useShortlist} from './UseShortlist.js';

/** What an update has done to a saved code, if anything, and the way to settle it. `code` is undotted. */
export function FavoriteStatus({code}) {
  const shortlist = useShortlist();
  const push = usePush();
  const shield = useTapShield();
  useOpened(code);
  const favorite = useFavorite(code);
  if (!favorite?.mark) {
    return null;
  }

  function acceptTitle() {
    shield();
    shortlist.acceptTitle(favorite);
  }

  const {label, tone, advice} = wording.marks[favorite.mark];
  return (
    <Callout testID="favorite-status" tone={tone} title={label} text={advice}>
      {favorite.mark === 'split' ? null : <AppText bold>{(favorite.savedAs ?? favorite).longDesc}</AppText>}
      {favorite.mark === 'retitled' ? (
        <PillButton
          testID="accept-title"
          label={wording.acceptTitle}
          outlined
          style={styles.action}
          onPress={acceptTitle}
        />
      ) : (
        <PillButton
          testID="open-replace"
          label={wording.openReplace}
          style={styles.action}
          onPress={() => push('replaceFavorite', {code})}
        />
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({action: {marginTop: space.s, paddingHorizontal: space.m}});
