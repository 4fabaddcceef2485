import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/IconButton.js';
import {useServices} from '../controls/Services.js';
import {useTapShield} from '../controls/TapShield.js';
import {column, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {attentionWording as wording} from '../controls/wording/AttentionWording.js';
import {AttentionBar} from './attention/AttentionBar.js';
import {readUpdateNews, rememberTold} from './attention/UpdateNews.js';
import {LIST_TOPICS} from './Shortlist.js';

/** Says that saved codes need attention after an update, until it is followed or dismissed. It goes below a header. */
export function AttentionBanner() {
  const {db, changes} = useServices();
  const navigation = useNavigation();
  const shield = useTapShield();
  const news = useStored(readUpdateNews, LIST_TOPICS).data;
  const [closedVersion, setClosedVersion] = useState(null);
  if (!news || news.version === closedVersion) {
    return null;
  }

  function close() {
    shield();
    setClosedVersion(news.version);
    rememberTold(db, news.version).then(() => changes.announce('favorites'));
  }

  function review() {
    navigation.navigate('favorites', {show: 'marked'});
    close();
  }

  return (
    <View role="status" style={styles.margin}>
      <AttentionBar
        testID="attention-banner"
        variant="bar"
        text={wording.afterUpdate(news.marks.length)}
        action={wording.review}
        accessory={<IconButton testID="attention-dismiss" icon="close" label={wording.dismiss} onPress={close} />}
        onPress={review}
      />
    </View>
  );
}

const styles = StyleSheet.create({margin: {...column, paddingHorizontal: space.l, paddingBottom: space.s}});
