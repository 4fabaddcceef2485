import {AppText} from '../controls/AppText.js';
import {PillButton} from '../controls/PillButton.js';
import {usePush} from '../controls/UsePush.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {BillableButton} from './ChildCodes.js';
import {CodeList} from './CodeList.js';
import {Section} from './Section.js';

function Successors({retired, detail}) {
  const isSuccessor = ({code}) => retired.successors.some((successor) => successor.code === code);
  return (
    <Section testID="detail-successors" title={wording.successors(retired)}>
      {retired.isOfficial ? null : (
        <AppText testID="not-official" variant="small" tone="warning">
          {wording.notOfficial}
        </AppText>
      )}
      <CodeList rows={retired.successors} />
      {detail && !detail.children.every(isSuccessor) ? <BillableButton detail={detail} /> : null}
    </Section>
  );
}

function Guesses({retired, rows}) {
  const push = usePush();
  const search = () => push('lookUp', {query: retired.oldTitle});
  return (
    <Section testID="detail-nearest" title={wording.guesses}>
      <AppText tone="secondary">{wording.guessesHint}</AppText>
      <PillButton testID="search-old-title" label={wording.searchOldTitle} outlined onPress={search} />
      <CodeList rows={rows} />
    </Section>
  );
}

/** What to use in place of a code that was retired, or never existed. A split code's children may be another disease. */
export function Replacements({retired, detail, nearest}) {
  if (retired) {
    return retired.successors.length > 0 ? (
      <Successors retired={retired} detail={detail} />
    ) : (
      <Guesses retired={retired} rows={detail?.children ?? nearest} />
    );
  }
  return (
    <Section testID="detail-nearest" title={wording.nearest}>
      {nearest.length > 0 ? <CodeList rows={nearest} /> : <AppText tone="secondary">{wording.nothingNear}</AppText>}
    </Section>
  );
}
