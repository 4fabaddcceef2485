// The browser, whose launch does not wait for the other screens' code.
import {useState} from 'react';
import {Loaded} from '../controls/Loaded.js';
import {useStored} from '../controls/UseStored.js';
import {lazyScript} from '../platform/browser/LazyModule.js';

const script = lazyScript(() => import(/* webpackChunkName: "screens" */ './NamedScreen.js'));

const Fetched = (props) => (
  <Loaded stored={useStored(script.load)}>{({NamedScreen}) => <NamedScreen {...props} />}</Loaded>
);

// React.lazy would suspend once even when the code is there.
export function LaterScreen(props) {
  const [Screen] = useState(() => script.exports?.NamedScreen ?? Fetched);
  return <Screen {...props} />;
}
