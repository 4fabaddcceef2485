import {StyleSheet, View} from 'react-native';
import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {CodeLink} from '../controls/CodeLinks.js';
import {Icon} from '../controls/Icon.js';
import {space} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {searchWording as wording} from '../controls/wording/SearchWording.js';
import {Chip, ChipGroup} from './Chip.js';

/** One small line, far quieter than a Callout. `tone`: secondary or warning. */
export function Remark({tone = 'secondary', children, style, testID}) {
  return (
    <View testID={testID} style={[styles.remark, style]}>
      <Icon name={tone === 'warning' ? 'warning' : 'info'} tone={tone} size={18} />
      <AppText variant="small" tone={tone} bold={tone === 'warning'} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

/** Beneath a condition's code: what is not certain about it, and why it stands for several conditions. */
export function Cautions({condition: {doubts, joined}}) {
  return doubts.length > 0 || joined ? (
    <View style={styles.cautions}>
      {doubts.map((doubt, index) => (
        <Remark key={index} testID={`doubt-${doubt.kind}`} tone="warning">
          {wording.doubts[doubt.kind](doubt)}
          {doubt.code ? <CodeLink text={dotted(doubt.code)} to={doubt} /> : null}
        </Remark>
      ))}
      {joined ? <Remark testID="search-joined">{wording.joined}</Remark> : null}
    </View>
  ) : null;
}

/** Chips for what a condition leaves open. Each calls `onSearch` with the query that settles it. */
export function OpenDetails({condition: {chips}, onSearch}) {
  return chips.length > 0 ? (
    <View style={styles.details}>
      {chips.map(({kind, options}) => (
        <ChipGroup key={kind} name={wording.details[kind]}>
          {options.map(({words, query}) => (
            <Chip
              key={words}
              testID={`add-${words}`}
              text={words.replace(` ${kind}`, '')}
              label={wording.addDetail(words)}
              outlined
              onPress={() => onSearch(query)}
            />
          ))}
        </ChipGroup>
      ))}
    </View>
  ) : null;
}

/** What was not coded, and why. A search for it opens above this one, whose text may have been pasted. */
export function Skipped({skipped, style}) {
  const push = usePush();
  return (
    <ChipGroup testID="search-skipped" name={wording.notCoded} style={style}>
      {skipped.map((each) => (
        <Chip
          key={each.text}
          testID="search-anyway"
          text={wording.skipped(each)}
          label={wording.searchAnyway(wording.skipped(each))}
          onPress={() => push('lookUp', {query: each.text})}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  remark: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
  // Each part beneath a row reaches up into the padding of the one above it.
  cautions: {gap: space.xs, marginTop: -space.xs, paddingHorizontal: space.l, paddingBottom: space.m},
  details: {marginTop: -space.xs, paddingBottom: space.xs},
});
