const SNAPSHOT = 'snapshot';
const JOURNAL = 'journal';
const PAGE_BYTES = 4096;

function openIndexedDb() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('medical-coding-study', 1);
    request.onupgradeneeded = () => [SNAPSHOT, JOURNAL].forEach((name) => request.result.createObjectStore(name));
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// The browser refuses the whole of a blob whose file was cut short or removed.
async function readUpToFault(blob) {
  const parts = [];
  for (let [offset, length] = [0, 256 * PAGE_BYTES]; offset < blob.size && length >= PAGE_BYTES;) {
    try {
      parts.push(await blob.slice(offset, offset + length).arrayBuffer());
      offset += length;
    } catch (error) {
      // A file that is there, but gives nothing, may only be locked for the moment.
      if (offset === 0 && length === PAGE_BYTES && error.name !== 'NotFoundError') {
        throw error;
      }
      length /= 2;
    }
  }
  return new Blob(parts).arrayBuffer();
}

/**
 * Where the browser keeps the database: a snapshot of the file, and a journal of the transactions since.
 * Transactions are numbered; the snapshot carries the number of the last one that it includes.
 */
export async function openIndexedDbStore() {
  const idb = await openIndexedDb();

  // `work` returns requests, whose results are given once all of it has been stored.
  const transact = (mode, work) =>
    new Promise((resolve, reject) => {
      const tx = idb.transaction([SNAPSHOT, JOURNAL], mode, {durability: 'strict'});
      const requests = work(tx.objectStore(SNAPSHOT), tx.objectStore(JOURNAL));
      tx.oncomplete = () => resolve(requests.map((request) => request.result));
      tx.onabort = () => reject(tx.error ?? new Error('The browser did not store the change'));
    });

  return {
    async readSince(number) {
      const [snapshotNumber, entries] = await transact('readonly', (snapshot, journal) => [
        snapshot.get('number'),
        journal.getAll(IDBKeyRange.lowerBound(number, true)),
      ]);
      return {snapshotNumber, entries};
    },
    async readSnapshot() {
      const [blob] = await transact('readonly', (snapshot) => [snapshot.get('file')]);
      return new Uint8Array(await blob.arrayBuffer().catch(() => readUpToFault(blob)));
    },
    append: (entry) => transact('readwrite', (_, journal) => [journal.add(entry, entry.number)]),
    saveSnapshot: (bytes, number) =>
      transact('readwrite', (snapshot, journal) => [
        snapshot.put(new Blob([bytes]), 'file'),
        snapshot.put(number, 'number'),
        journal.clear(),
      ]),
  };
}
