import {useNavigation} from '@react-navigation/native';
import {CodeRow} from '../controls/CodeRow.js';
import {Rows} from './Section.js';

export function LinkedCodeRow({row}) {
  const navigation = useNavigation();
  return <CodeRow row={row} onPress={() => navigation.push('codeDetail', {code: row.code})} />;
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
