import {Fold} from '../controls/Fold.js';
import {Heading} from '../controls/Heading.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';

// An open fracture's fifteen would push the notes far down the page.
const MOST_UNFOLDED = 2;

export function OtherSevenths({detail: {code, alternatives}}) {
  const others = alternatives.filter((row) => row.code !== code);
  if (others.length === 0) {
    return null;
  }
  return (
    <Fold
      testID="detail-sevenths"
      header={<Heading>{wording.otherSevenths}</Heading>}
      summary={others.map((row) => row.code[6]).join(', ')}
      startsOpen={others.length <= MOST_UNFOLDED}>
      <CodeList rows={others.map((row) => ({...row, shortDesc: row.seventh, seventh: null}))} />
    </Fold>
  );
}
