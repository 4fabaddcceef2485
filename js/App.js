import {useCallback, useState} from 'react';
import {FavoritesProvider} from './Favorites/FavoritesProvider.js';
import {UpdatesProvider} from './Settings/UpdatesProvider.js';
import {CrashGuard} from './Shell/CrashGuard.js';
import {Frame} from './Shell/Frame.js';
import {Messages} from './Shell/Messages.js';
import {Routes} from './Shell/Routes.js';
import {Startup} from './Shell/Startup.js';

export function App() {
  const [notice, setNotice] = useState(null);
  const notify = useCallback((text) => {
    const shown = {text};
    setNotice(shown);
    return () => setNotice((current) => (current === shown ? null : current));
  }, []);
  const dismissNotice = useCallback(() => setNotice(null), []);

  return (
    <Frame>
      <Startup notify={notify}>
        <CrashGuard>
          <FavoritesProvider>
            <UpdatesProvider>
              <Routes />
              <Messages notice={notice} onDismiss={dismissNotice} />
            </UpdatesProvider>
          </FavoritesProvider>
        </CrashGuard>
      </Startup>
    </Frame>
  );
}
