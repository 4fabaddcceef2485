import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {Badge} from './Badge.js';
import {ListRow} from './ListRow.js';
import {space} from './Theme.js';
import {commonWording} from './wording/CommonWording.js';

const asWritten = (text) => text;

/**
 * One code in any list. Its description is never cut, since codes often differ only in their last word.
 * `decorate` can mark up the wording; `children` add lines beneath it.
 */
export function CodeRow({row, decorate = asWritten, children, ...props}) {
  const code = (
    <AppText variant="code" tone="accent">
      {row.displayCode}
    </AppText>
  );
  return (
    <ListRow testID={`code-${row.code}`} {...props}>
      {row.billable === false ? (
        <View style={styles.top}>
          {code}
          <Badge label={commonWording.notBillable} tone="warning" />
        </View>
      ) : (
        code
      )}
      <AppText>{decorate(row.shortDesc)}</AppText>
      {row.seventh ? (
        <AppText variant="small" tone="secondary">
          {decorate(row.seventh)}
        </AppText>
      ) : null}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({top: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s}});
