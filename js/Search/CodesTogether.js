import {StyleSheet, View} from 'react-native';
import {codeLine} from '../codes/CodeRows.js';
import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {CopyButton} from '../controls/CopyButton.js';
import {Fold} from '../controls/Fold.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {QuotedNote} from '../controls/QuotedNote.js';
import {colors, OUTLINE_WIDTH, radii, space} from '../controls/Theme.js';
import {togetherWording as wording} from '../controls/wording/SearchWording.js';
import {Remark} from './Remarks.js';

function Notes({title, findings}) {
  return findings.length > 0 ? (
    <>
      <AppText role="heading" aria-level={2} bold tone="accent">
        {title}
      </AppText>
      {findings.map(({codes, notes}, index) => (
        <View key={index}>
          <AppText>
            <InCodeFont text={codes.map(dotted).join(', ')} />
          </AppText>
          <QuotedNote note={notes[0]} />
        </View>
      ))}
    </>
  ) : null;
}

function WhatWasChecked({count, checks: {conflicts, misordered, notBillable, reminders, unchecked}}) {
  const problems = conflicts.length + misordered.length + notBillable.length;
  const header = (
    <AppText variant="small" bold>
      {wording.checked(count, reminders.length + unchecked.length)}
    </AppText>
  );
  return (
    <Fold
      testID="checked"
      header={header}
      summary={problems > 0 ? wording.problemsFound : wording.nothingFound}
      startsOpen={false}
      style={styles.checked}>
      <View style={styles.notes}>
        <AppText variant="small" tone="secondary">
          {wording.scope}
        </AppText>
        <Notes title={wording.reminders} findings={reminders} />
        <Notes title={wording.unchecked(unchecked.length)} findings={unchecked} />
      </View>
    </Fold>
  );
}

/** What was checked of an answer's codes, and the buttons that copy them. */
export function CodesTogether({answer: {reported, checks, conditions}, style}) {
  const uncoded = conditions.filter(({row}) => !row).length;
  const doubted = conditions.filter(({doubts, isChosen}) => doubts.length > 0 && !isChosen).length;
  return (
    <View testID="codes-together" style={[styles.card, style]}>
      {checks ? <WhatWasChecked count={reported.length} checks={checks} /> : null}
      {conditions.length > 1 && uncoded + doubted > 0 ? (
        <Remark testID="to-review" tone="warning" style={styles.review}>
          {wording.toReview(uncoded, doubted)}
        </Remark>
      ) : null}
      <View style={styles.buttons}>
        <CopyButton
          testID="copy-all"
          label={wording.copyAll}
          text={reported.map((row) => row.displayCode).join(', ')}
        />
        <CopyButton testID="copy-all-lines" label={wording.copyLines} text={reported.map(codeLine).join('\n')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: space.m, borderRadius: radii.card, borderWidth: OUTLINE_WIDTH, borderColor: colors.outline},
  checked: {gap: 0, paddingVertical: 2, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
  notes: {gap: space.m, paddingBottom: space.m},
  review: {paddingTop: space.s},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.l},
});
