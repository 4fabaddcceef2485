import {act, render, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ReleaseWarning} from '../../controls/ReleaseWarning.js';
import {ServicesContext} from '../../controls/Services.js';
import {installDataset} from '../../datasets/Install.js';
import {createChanges} from '../../storage/Changes.js';
import {firstRecords} from '../refresh/support/Fixtures.js';
import {openEmpty} from '../support/TestDatabase.js';

test("the warning follows the day and the installed code set's dates", async () => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  let time = Date.parse('2026-09-30T23:00');
  const services = {db: await openEmpty(), changes: createChanges(), now: () => time};
  const warning = () => screen.queryByTestId('release-warning');
  const until = (check) => waitFor(check, {timeout: 20000});

  async function install(version, validFrom, validTo) {
    const dataset = {...firstRecords('codes', version, 5), validFrom, validTo};
    await installDataset(services.db, dataset, {checksum: version, now: services.now});
    services.changes.announce('datasets');
  }

  async function wakeAt(moment) {
    time = Date.parse(moment);
    await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  }

  await install('2027.0', '2026-10-01', '2027-09-30');
  render(
    <ServicesContext value={services}>
      <ReleaseWarning />
    </ServicesContext>,
  );
  await until(() => expect(warning()).toHaveTextContent(/not in force yet.*October 1, 2026/));
  await wakeAt('2026-10-01T00:00');
  expect(warning()).toBeNull();
  await wakeAt('2027-10-01T00:00');
  expect(warning()).toHaveTextContent(/has expired.*September 30, 2027/);
  await install('2028.0', '2027-10-01', '2028-09-30');
  await until(() => expect(warning() === null).toBe(true));
});
