import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';
import {Section} from './Section.js';

export function MissingCode({code}) {
  return (
    <Callout testID="detail-missing" tone="warning" title={wording.missing(dotted(code))} text={wording.missingHint} />
  );
}

export function NearestCodes({rows}) {
  return (
    <Section testID="detail-nearest" title={wording.nearest}>
      {rows.length > 0 ? <CodeList rows={rows} /> : <AppText tone="secondary">{wording.nothingNear}</AppText>}
    </Section>
  );
}
