import {Keyboard, StyleSheet, Text, View} from 'react-native';
import {Link} from '../Browse/Link.js';
import {AppText} from '../controls/AppText.js';
import {useOpenCode} from '../controls/CodeLinks.js';
import {CodeRow} from '../controls/CodeRow.js';
import {Icon} from '../controls/Icon.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {colors, space} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {browseWording} from '../controls/wording/BrowseWording.js';
import {searchWording as wording} from '../controls/wording/SearchWording.js';
import {StarButton} from '../Favorites/StarButton.js';
import {Cautions, OpenDetails} from './Remarks.js';

// Storing a recent search any sooner would hold up the reads of the page that opens.
const OPENING_MS = 500;

const withMarks = (parts) =>
  parts.map(({text, isMarked}, index) =>
    isMarked ? (
      <Text key={index} testID="difference" style={styles.difference}>
        {text}
      </Text>
    ) : (
      text
    ),
  );

function IndexPath({via: {source, text}, ...props}) {
  // The Drug Table has no main term that would name it.
  const path = source === 'drugs' ? `${browseWording.books.drugs.title} › ${text}` : text;
  return (
    <Link aria-label={wording.openEntry(path)} style={[styles.beneath, styles.path]} {...props}>
      <Icon name="book" size={18} />
      <AppText variant="small" tone="secondary" numberOfLines={1} ellipsizeMode="middle" style={styles.steps}>
        {path}
      </AppText>
    </Link>
  );
}

function Manifestation({row, ...props}) {
  return (
    <Link style={[styles.beneath, styles.manifestation]} {...props}>
      <AppText variant="small" numberOfLines={2}>
        {wording.manifestation}
        <InCodeFont text={row.displayCode} style={styles.secondCode} /> {row.longDesc}
      </AppText>
    </Link>
  );
}

/**
 * A code, and the way to it. `marks` are its `markDifferences`. As the best code for a `condition`, it also has that
 * condition's cautions and chips. It calls `onUsed` when it is opened or starred.
 */
export function SearchResult({row, marks, condition, accessory, onUsed, onSearch, children}) {
  const push = usePush();
  const openCode = useOpenCode();
  const {code, via, manifestation} = row;

  const leaveBy = (open) => () => {
    Keyboard.dismiss();
    open();
    setTimeout(onUsed, OPENING_MS);
  };

  return (
    <View testID={`found-${code}`} style={styles.result}>
      <CodeRow
        row={row}
        isRuled={false}
        decorate={marks && ((text) => withMarks(text === row.seventh ? marks.seventh : marks.shortDesc))}
        accessory={accessory === undefined ? <StarButton code={row} onStarred={onUsed} /> : accessory}
        onPress={leaveBy(() => openCode(row))}>
        {via?.source === 'inclusion' && via.text ? (
          <AppText variant="small" tone="secondary">
            {wording.includes(via.text)}
          </AppText>
        ) : null}
      </CodeRow>
      {condition ? <Cautions condition={condition} /> : null}
      {manifestation ? (
        <Manifestation testID={`then-${code}`} row={manifestation} onPress={leaveBy(() => openCode(manifestation))} />
      ) : null}
      {via?.entryId ? (
        <IndexPath
          testID={`via-${code}`}
          via={via}
          onPress={leaveBy(() => push('indexEntry', {entryId: via.entryId, column: via.column}))}
        />
      ) : null}
      {condition ? <OpenDetails condition={condition} onSearch={onSearch} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  result: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
  difference: {fontWeight: '700', color: colors.text, backgroundColor: colors.chosenFill},
  // A thumb's height, of which the top is the padding of what is above it.
  beneath: {marginTop: -space.l, paddingHorizontal: space.l},
  path: {flexDirection: 'row', alignItems: 'center', gap: 6},
  steps: {flex: 1},
  manifestation: {paddingVertical: space.m},
  secondCode: {color: colors.accent},
});
