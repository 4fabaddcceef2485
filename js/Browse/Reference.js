import {StyleSheet, Text} from 'react-native';
import {BOOK_NAMES} from '../codes/index/Books.js';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {colors, space} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {Link, underlined} from './Link.js';

/** The parameters of the screen `indexEntry`. A table row's `column` is marked too. */
export const entryParams = (entryId, column) => (column === null ? {entryId} : {entryId, column});

/** A "see" or "see also". One that leads to no entry or book is plain text, in which any code is a link. */
export function Reference({reference: {kind, text, entryId, column, book}}) {
  const push = usePush();
  const instruction = <Text style={styles.instruction}>{wording[kind]} </Text>;
  if (!entryId && !book) {
    return (
      <AppText variant="small" style={styles.plain}>
        {instruction}
        <CodeLinks text={text} />
      </AppText>
    );
  }
  const open = () =>
    entryId ? push('indexEntry', entryParams(entryId, column)) : push('book', {book: BOOK_NAMES[book - 1]});
  return (
    <Link testID={`reference-${kind}`} onPress={open}>
      <AppText variant="small">
        {instruction}
        <Text style={[styles.target, underlined]}>{text}</Text>
      </AppText>
    </Link>
  );
}

const styles = StyleSheet.create({
  instruction: {fontStyle: 'italic'},
  plain: {paddingVertical: space.s},
  target: {color: colors.accent},
});
