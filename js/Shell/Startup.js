import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {ServicesContext} from '../controls/Services.js';
import {Spinner} from '../controls/Spinner.js';
import {space} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {CrashCard} from './CrashCard.js';
import {startServices} from './StartServices.js';

/** Shows `children` once the database is ready. */
export function Startup({notify, children}) {
  const [{services, error}, setOutcome] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const starting = startServices(notify);
    starting.then(
      (started) => setOutcome({services: started}),
      (failure) => setOutcome({error: failure}),
    );
    return () => {
      starting.then(({db}) => db.close()).catch(() => {});
    };
  }, [notify, round]);

  function retry() {
    setOutcome({});
    setRound(round + 1);
  }

  if (error) {
    return <CrashCard title={commonWording.couldNotStart} error={error} onRetry={retry} />;
  }
  if (!services) {
    return (
      <View testID="starting" role="main" style={styles.starting}>
        <AppText role="heading" variant="title" tone="accent" centered>
          {commonWording.appName}
        </AppText>
        <Spinner />
      </View>
    );
  }
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

const styles = StyleSheet.create({starting: {flex: 1, justifyContent: 'center', gap: space.l}});
