import {StyleSheet} from 'react-native';
import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {Fold} from '../controls/Fold.js';
import {QuotedNote} from '../controls/QuotedNote.js';
import {fillFor, radii, space} from '../controls/Theme.js';
import {togetherWording as wording} from '../controls/wording/SearchWording.js';
import {CodeProblem, problemTitle} from './CodeProblem.js';

const KINDS = {
  problem: ({problem, isBrief}) => ({
    testID: `search-${problem.kind}-code`,
    title: problemTitle(problem),
    children: <CodeProblem problem={problem} isBrief={isBrief} />,
  }),
  conflict: ({finding: {codes, notes}}) => ({
    testID: 'check-conflict',
    tone: 'error',
    title: wording.conflict(codes.map(dotted)),
    children: (
      <>
        <QuotedNote note={notes[0]} />
        <AppText variant="small">{wording.conflictRule}</AppText>
      </>
    ),
  }),
  misordered: ({finding: {codes, notes}}) => ({
    testID: 'check-order',
    title: wording.misordered(codes.map(dotted)),
    children: <QuotedNote note={notes[0]} />,
  }),
  notBillable: ({codes}) => ({testID: 'check-billable', title: wording.notBillable(codes.map(dotted))}),
};

const calloutOf = (warning) => ({tone: 'warning', ...KINDS[warning.kind](warning)});

/** One of `listAnswer`'s items that must be acted on. */
export const Warning = ({warning, style}) => <Callout {...calloutOf(warning)} style={style} />;

/** Several warnings in one box, which names each and unfolds to explain them. */
export function Warnings({warnings, style}) {
  const callouts = warnings.map(calloutOf);
  const tone = callouts.some((callout) => callout.tone === 'error') ? 'error' : 'warning';
  const header = (
    <AppText bold tone={tone}>
      {wording.warnings(warnings.length)}
    </AppText>
  );
  return (
    <Fold
      testID="warnings"
      header={header}
      summary={callouts.map(({title}) => `• ${title}`).join('\n')}
      startsOpen={false}
      style={[styles.fold, fillFor(tone), style]}>
      {callouts.map((callout, index) => (
        <Callout key={warnings[index].key} {...callout} style={styles.unfolded} />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  fold: {gap: 0, paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radii.card},
  unfolded: {padding: 0, paddingVertical: space.s, backgroundColor: 'transparent'},
});
