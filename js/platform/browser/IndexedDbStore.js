const SNAPSHOT = 'snapshot';
const JOURNAL = 'journal';

function openIndexedDb() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('medical-coding-study', 1);
    request.onupgradeneeded = () => [SNAPSHOT, JOURNAL].forEach((name) => request.result.createObjectStore(name));
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

// A blob whose file was cut short or removed refuses to be read. What is left of it, if anything, goes to be repaired.
const readBlob = (blob) =>
  blob.arrayBuffer().catch((error) => (error.name === 'NotFoundError' ? [] : new Response(blob).arrayBuffer()));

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
      return new Uint8Array(await readBlob(blob));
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
