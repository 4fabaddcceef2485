import fs from 'node:fs';
import {drive, eventually, openApp, seededDatabase} from './support/OpenApp.js';
import {expectFirst} from './support/Results.js';

const isDatabase = (url) => url.endsWith('.sqlite');

// Answers the first request for the database with `answer(response)`, and leaves later ones to the real file.
function firstDatabaseRequest(answer) {
  let isAnswered = false;
  return (request, response) => {
    if (isAnswered || !isDatabase(request.url)) {
      return false;
    }
    isAnswered = true;
    answer(response);
    return true;
  };
}

async function submit(app, query) {
  await app.search(query);
  await app.id('search-box').press('Enter');
  await app.id('recent-search').filter({hasText: query}).waitFor();
}

const expectRecent = (app, queries) =>
  eventually(async () => expect((await app.id('recent-search').allInnerTexts()).sort()).toEqual(queries));

test("two tabs see each other's writes, and a reload keeps them without fetching the database again", async () => {
  const first = await openApp();
  const second = drive(await first.context.newPage());
  await second.page.goto(first.url);
  await second.ready();

  await Promise.all([submit(first, 'asthma'), submit(second, 'gout')]);
  await expectRecent(first, ['asthma', 'gout']);
  await expectRecent(second, ['asthma', 'gout']);
  await first.reload();
  await expectRecent(first, ['asthma', 'gout']);
  expect(first.requests.filter(isDatabase)).toHaveLength(1);
});

test.each([
  ['is cut half-way', (response) => response.writeHead(200).write('SQLite format 3', () => response.destroy())],
  ['gets a sign-in page', (response) => response.end('<html>Sign in to this network</html>')],
])('an install that %s shows the card, and recovers', async (_, answer) => {
  const app = await openApp({intercept: firstDatabaseRequest(answer), waitUntilReady: false});
  await app.shows('crash-card', 'The app could not start');
  await app.tap('crash-retry');
  await app.search('e11.9');
  await expectFirst(app, 'E119');
});

test('an app update with newer codes replaces the older ones for good, and keeps user rows', async () => {
  const olderInstall = await seededDatabase((db) =>
    db.transaction(async (tx) => {
      await tx.query("UPDATE dataset_meta SET version = '2020.0' WHERE kind = 'codes'");
      await tx.query("DELETE FROM code WHERE code = 'U071'");
      await tx.query("INSERT INTO recent_search (query, used_at) VALUES ('gout', 1)");
    }),
  );
  const app = await openApp({
    intercept: firstDatabaseRequest((response) => fs.createReadStream(olderInstall).pipe(response)),
  });
  await submit(app, 'covid-19');
  await app.reload();
  await app.search('covid-19');
  await expectFirst(app, 'U071');
  await expectRecent(app, ['covid-19', 'gout']);
  expect(app.requests.filter(isDatabase)).toHaveLength(2);
});
