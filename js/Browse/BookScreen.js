import {useMemo} from 'react';
import {BOOK_NAMES} from '../codes/index/Books.js';
import {locateEntry} from '../codes/index/IndexEntries.js';
import {EmptyState} from '../controls/EmptyState.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {useStored} from '../controls/UseStored.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {readInstalled} from '../datasets/Install.js';
import {Book} from './Book.js';
import {readIndexOutline} from './IndexOutline.js';
import {openedAt} from './OutlineView.js';
import {readTabularOutline} from './TabularOutline.js';

const readOutline = (db, name) =>
  name === 'tabular' ? readTabularOutline(db) : readIndexOutline(db, BOOK_NAMES.indexOf(name) + 1);

// Ids change with each release, so an update that arrives while a book is open takes it back to its start.
function createLoader(book, entryId) {
  let first;
  return async (db) => {
    const [installed, entry] = await Promise.all([
      readInstalled(db),
      Number.isInteger(entryId) ? locateEntry(db, entryId) : null,
    ]);
    const release = installed.codes?.checksum;
    first ??= {release, entry};
    const name = first.entry ? BOOK_NAMES[first.entry.book - 1] : book;
    const start = (release === first.release && first.entry) || {};
    const outline = await readOutline(db, name);
    const firstView = outline && (await openedAt(outline, start));
    return {name, outline, firstView, key: [release, name, start.id].join()};
  };
}

/** Opens the `book` of that name, or the one that holds `entryId`, at that entry and any `column` of its row. */
export function BookScreen({route}) {
  const {book, entryId, column} = route.params ?? {};
  const load = useMemo(() => createLoader(book, entryId), [book, entryId]);
  const stored = useStored(load, ['datasets']);

  return (
    <Page testID="book-screen" title={wording.books[stored.data?.name ?? book]?.title ?? wording.index}>
      <Loaded stored={stored}>
        {({key, ...opened}) =>
          opened.outline ? (
            <Book key={key} {...opened} startColumn={column} />
          ) : (
            <PageScroll>
              <EmptyState testID="book-missing" icon="book" title={wording.missing} hint={wording.missingHint} />
            </PageScroll>
          )
        }
      </Loaded>
    </Page>
  );
}
