import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Keyboard} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {CodeRow} from '../controls/CodeRow.js';
import {StarButton} from '../Favorites/StarButton.js';

export const SearchResult = memo(function Result({row, onUsed}) {
  const navigation = useNavigation();

  function open() {
    Keyboard.dismiss();
    navigation.navigate('codeDetail', {code: row.code});
    onUsed();
  }

  return (
    <CodeRow row={row} accessory={<StarButton code={row} onStarred={onUsed} />} onPress={open}>
      {row.via?.text ? (
        <AppText variant="small" tone="secondary">
          {row.via.text}
        </AppText>
      ) : null}
    </CodeRow>
  );
});
