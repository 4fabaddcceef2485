import {readInstalled} from '../../datasets/Install.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';
import {readMarks} from '../ListQueries.js';

// The version of the codes whose effect on the favorites the user knows of.
const TOLD_VERSION = 'favoritesDescribedVersion';

/** If it cannot be stored the user is told once more, so a failure needs no message. */
export const rememberTold = (db, version) =>
  db.transaction((tx) => writeSetting(tx, TOLD_VERSION, version)).catch(() => {});

/** Resolves to {version, marks} if an update has left favorites marked and the user has not been told; else null. */
export async function readUpdateNews(db) {
  const news = await db.read(async (reader) => {
    const [installed, told] = await Promise.all([readInstalled(reader), readSetting(reader, TOLD_VERSION)]);
    const version = installed.codes?.version ?? null;
    // The first version that a device has is no update.
    return version === told ? null : {version, marks: told === null ? [] : await readMarks(reader)};
  });
  if (news?.marks.length === 0) {
    await rememberTold(db, news.version);
    return null;
  }
  return news;
}
