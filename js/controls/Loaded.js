import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from './EmptyState.js';
import {PillButton} from './PillButton.js';
import {Spinner} from './Spinner.js';
import {space} from './Theme.js';
import {commonWording} from './wording/CommonWording.js';

// Most reads end sooner, and a spinner that only flashes delays what follows it.
const UNNOTICED_MS = 300;

function LateSpinner() {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLate ? <Spinner style={styles.spinner} /> : null;
}

/** Shows what `useStored` gave: its failure, a spinner, or `children(data)`. */
export function Loaded({stored: {data, error, reload}, children}) {
  if (error) {
    return (
      <EmptyState
        testID="load-failed"
        icon="warning"
        title={commonWording.loadFailed}
        hint={commonWording.cause(error)}>
        <PillButton testID="load-retry" label={commonWording.tryAgain} onPress={reload} />
      </EmptyState>
    );
  }
  if (data === undefined) {
    return <LateSpinner />;
  }
  return children(data);
}

const styles = StyleSheet.create({spinner: {padding: space.xl}});
