import {StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {usePush} from '../controls/UsePush.js';
import {codeDetailWording} from '../controls/wording/CodeDetailWording.js';
import {problemWording as wording} from '../controls/wording/SearchWording.js';
import {Chip} from './Chip.js';

function Retirement({retired}) {
  const push = usePush();
  const hasSuccessors = retired.successors.length > 0;
  const caveat = hasSuccessors ? !retired.isOfficial && codeDetailWording.notOfficial : wording.noSuccessor;
  return (
    <>
      <AppText variant="small">{[wording.retired(retired), caveat].filter(Boolean).join(' ')}</AppText>
      {hasSuccessors ? null : (
        <Chip
          testID="search-old-title"
          text={codeDetailWording.searchOldTitle}
          outlined
          style={styles.chip}
          onPress={() => push('lookUp', {query: retired.oldTitle})}
        />
      )}
    </>
  );
}

export function problemTitle({typed, kind, history}) {
  const isSplit = history?.retired?.change === 'split';
  return ((kind === 'icd9' && wording.icd9) || (isSplit && wording.split) || wording.unknown)(typed);
}

/** Why a typed code cannot be used. If it `isBrief`, the codes offered for it are links here, and not rows below. */
export function CodeProblem({problem: {kind, history, offered, offeredAs}, isBrief}) {
  const retired = history?.retired;
  const codes = offered.map(({displayCode}) => displayCode);
  return (
    <>
      {kind === 'icd9' ? <AppText variant="small">{wording.icd9Hint}</AppText> : null}
      {retired ? <Retirement retired={retired} /> : null}
      {isBrief && codes.length > 0 ? (
        <AppText>
          <CodeLinks text={wording.offeredInBrief(offeredAs, codes)} />
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({chip: {alignSelf: 'flex-start'}});
