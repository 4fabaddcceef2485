import {CodeRow} from '../controls/CodeRow.js';
import {usePush} from '../controls/UsePush.js';
import {Rows} from './Section.js';

export function LinkedCodeRow({row}) {
  const push = usePush();
  return <CodeRow row={row} onPress={() => push('codeDetail', {code: row.code})} />;
}

export function CodeList({rows}) {
  return (
    <Rows>
      {rows.map((row) => (
        <LinkedCodeRow key={row.code} row={row} />
      ))}
    </Rows>
  );
}
