import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Keyboard, StyleSheet, Text} from 'react-native';
import {highlight} from '../codes/search/Highlight.js';
import {AppText} from '../controls/AppText.js';
import {CodeRow} from '../controls/CodeRow.js';
import {colors} from '../controls/Theme.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {StarButton} from '../Favorites/StarButton.js';

export const SearchResult = memo(function Result({row, terms, onUsed}) {
  const navigation = useNavigation();

  const highlighted = (text) =>
    highlight(text, terms).map((part, index) =>
      part.matched ? (
        <Text key={index} testID="matched-word" style={styles.matched}>
          {part.text}
        </Text>
      ) : (
        part.text
      ),
    );

  function open() {
    Keyboard.dismiss();
    navigation.navigate('codeDetail', {code: row.code});
    onUsed();
  }

  return (
    <CodeRow row={row} decorate={highlighted} accessory={<StarButton code={row} onStarred={onUsed} />} onPress={open}>
      {row.includes ? (
        <AppText variant="small" tone="secondary">
          {searchWording.includes}
          {highlighted(row.includes)}
        </AppText>
      ) : null}
    </CodeRow>
  );
});

const styles = StyleSheet.create({
  matched: {fontWeight: '600', color: colors.text, backgroundColor: colors.chosenFill},
});
