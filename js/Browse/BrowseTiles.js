import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Heading} from '../controls/Heading.js';
import {Icon} from '../controls/Icon.js';
import {space} from '../controls/Theme.js';
import {Tile} from '../controls/Tile.js';
import {usePush} from '../controls/UsePush.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';

const arrow = <Icon name="forward" tone="inputOutline" size={18} />;

/** The way into each of the books. */
export function BrowseTiles() {
  const push = usePush();
  return (
    <View testID="browse-tiles" style={styles.tiles}>
      <Heading>{wording.browse}</Heading>
      {Object.entries(wording.books).map(([book, {title, summary}]) => (
        <Tile key={book} testID={`browse-${book}`} trailing={arrow} onPress={() => push('book', {book})}>
          <AppText bold>{title}</AppText>
          <AppText variant="small" tone="secondary">
            {summary}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({tiles: {gap: space.s}});
