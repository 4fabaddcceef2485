import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {EmptyState} from '../controls/EmptyState.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {rememberFocus} from '../platform/Focus';
import {CrashGuard} from './CrashGuard.js';

const BadAddress = () => (
  <Page testID="bad-address" title={commonWording.appName}>
    <PageScroll>
      <EmptyState icon="warning" title={commonWording.loadFailed} hint={commonWording.badAddress} />
    </PageScroll>
  </Page>
);

/** A keyboard user who comes back to the screen goes on from the control that led away. */
function useKeptFocus() {
  const restore = useRef(null);
  useFocusEffect(
    useCallback(() => {
      restore.current?.();
      return () => (restore.current = rememberFocus());
    }, []),
  );
}

/** Around each screen of the stack. One that came from an address may lack the parameters that it relies on. */
export function ScreenLayout({route, children}) {
  useKeptFocus();
  return route.path ? <CrashGuard fallback={<BadAddress />}>{children}</CrashGuard> : children;
}
