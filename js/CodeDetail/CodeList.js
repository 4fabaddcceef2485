import {Afterwards} from '../controls/Afterwards.js';
import {CodeRow} from '../controls/CodeRow.js';
import {usePush} from '../controls/UsePush.js';
import {Rows} from './Section.js';

const ROWS_IN_VIEW = 6;

export function LinkedCodeRow({row}) {
  const push = usePush();
  return <CodeRow row={row} onPress={() => push('codeDetail', {code: row.code})} />;
}

const asLink = (row) => <LinkedCodeRow key={row.code} row={row} />;

export function CodeList({rows}) {
  return (
    <Rows>
      {rows.slice(0, ROWS_IN_VIEW).map(asLink)}
      <Afterwards>{rows.slice(ROWS_IN_VIEW).map(asLink)}</Afterwards>
    </Rows>
  );
}
