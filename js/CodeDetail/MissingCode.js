import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';
import {CodePanel} from './CodePanel.js';
import {Section} from './Section.js';

const NOT_VALID = {label: wording.notValid, icon: 'blocked', tone: 'error'};

export function MissingCode({code}) {
  return (
    <CodePanel testID="detail-missing" displayCode={dotted(code)} status={NOT_VALID}>
      <AppText>{wording.missing(dotted(code))}</AppText>
    </CodePanel>
  );
}

export function NearestCodes({rows}) {
  return (
    <Section testID="detail-nearest" title={wording.nearest}>
      {rows.length > 0 ? <CodeList rows={rows} /> : <AppText tone="secondary">{wording.nothingNear}</AppText>}
    </Section>
  );
}
