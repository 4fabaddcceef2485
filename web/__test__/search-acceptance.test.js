import {openOffline} from './support/OpenApp.js';
import {expectFirst, listedCodes} from './support/Results.js';

// How soon they are listed is measured by `npm run bench -- launch`.
test('Acceptance 1: on a fresh install, offline, "E11" lists the codes that start with it', async () => {
  const app = await openOffline();
  await app.search('E11');
  await app.id('code-E1101').waitFor();
  const codes = await listedCodes(app);
  expect(codes.slice(0, 4)).toEqual(['E11', 'E110', 'E1100', 'E1101']);
  expect(codes.filter((code) => !code.startsWith('E11'))).toEqual([]);
  expect(app.requests.filter((url) => !url.startsWith(app.url))).toEqual([]);
  expect(app.complaints).toEqual([]);
});

test('Acceptance 2: "e11.9" and "E119" put the same code first', async () => {
  const app = await openOffline();
  for (const query of ['e11.9', 'E119']) {
    await app.search('');
    await app.id('search-welcome').waitFor();
    await app.search(query);
    await expectFirst(app, 'E119');
  }
  await app.tap('code-E119');
  await app.shows('code-detail-screen', 'Type 2 diabetes mellitus without complications');
});
