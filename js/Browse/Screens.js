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
    const release = (await readInstalled(db)).codes?.checksum;
    first ??= {release, entry: Number.isInteger(entryId) ? await locateEntry(db, entryId) : null};
    const name = first.entry ? BOOK_NAMES[first.entry.book - 1] : book;
    const startId = release === first.release ? first.entry?.id : undefined;
    const outline = await readOutline(db, name);
    const firstView = outline && (await openedAt(outline, {id: startId}));
    return {name, outline, firstView, key: [release, name, startId].join()};
  };
}

/** Opens the `book` of that name, or the one that holds `entryId`, at that entry and any `column` of its row. */
function BookScreen({route}) {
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

export const browseScreens = {book: () => BookScreen, indexEntry: () => BookScreen};
