import {useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {ServicesContext} from '../controls/Services.js';
import {Spinner} from '../controls/Spinner.js';
import {colors, space} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {storageWording} from '../controls/wording/StorageWording.js';
import {CrashCard, RepairCard} from './CrashCard.js';
import {startServices} from './StartServices.js';

// Most launches end sooner, and a spinner would only flash and hold them up.
const SPINNER_AFTER_MS = 400;

function Waiting({text}) {
  return (
    <View testID="starting" role="main" style={styles.waiting}>
      <AppText role="heading" variant="title" tone="accent" centered>
        {commonWording.appName}
      </AppText>
      <Spinner />
      <AppText aria-live="polite" tone="secondary" centered>
        {text}
      </AppText>
    </View>
  );
}

/** Shows `children` once the database is ready. During a repair they are covered, and keep their state. */
export function Startup({notify, children}) {
  const [{services, error}, setOutcome] = useState({});
  const [busyText, setBusyText] = useState(null);
  const [report, setReport] = useState(null);
  const [isOutdated, setIsOutdated] = useState(false);
  const [round, setRound] = useState(0);
  const [hasOpened, setHasOpened] = useState(false);
  const [isSlow, setIsSlow] = useState(false);

  // A plain effect would wait for a blank frame to be painted.
  useLayoutEffect(() => {
    const spinnerTimer = setTimeout(() => setIsSlow(true), SPINNER_AFTER_MS);
    const starting = startServices({
      notify,
      onBusy: setBusyText,
      onRepaired: setReport,
      onOutdated: () => setIsOutdated(true),
    }).finally(() => clearTimeout(spinnerTimer));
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
    setIsSlow(true);
    setRound(round + 1);
  }

  function chooseCover() {
    if (report) {
      return <RepairCard report={report} onDone={() => setReport(null)} />;
    }
    if (isOutdated) {
      return <CrashCard title={storageWording.reload} error={storageWording.otherVersionOpen} />;
    }
    if (error) {
      return <CrashCard title={commonWording.couldNotStart} error={error} onRetry={retry} />;
    }
    return busyText || (isSlow && !services) ? <Waiting text={busyText} /> : null;
  }

  const cover = chooseCover();
  const isCovered = cover !== null;
  if (services && !isCovered && !hasOpened) {
    setHasOpened(true);
  }
  return (
    <View style={styles.fill}>
      {hasOpened ? (
        <View collapsable={false} inert={isCovered} aria-hidden={isCovered} style={styles.fill}>
          <ServicesContext value={services}>{children}</ServicesContext>
        </View>
      ) : null}
      {isCovered ? <View style={styles.cover}>{cover}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  cover: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.page},
  waiting: {flex: 1, justifyContent: 'center', gap: space.l, padding: space.l},
});
