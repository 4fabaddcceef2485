/**
 * The driver of a database that is a file. The host gives `connect()` to it, `connectDraft()` to a copy of the bundled
 * file beside it, `removeDraft()`, and `keepDraft()`, which renames the draft over the file.
 * It connects at the first statement, so that a file too damaged to open can still be replaced.
 */
export function createFileDriver(fileName, {connect, connectDraft, removeDraft, keepDraft}) {
  let connection = null;
  let isClosed = false;

  function refuseIfClosed() {
    if (isClosed) {
      throw new Error('database not open');
    }
  }

  async function disconnect() {
    const last = connection;
    connection = null;
    await last?.close();
  }

  async function fillDraft(fill) {
    const draft = await connectDraft();
    try {
      const [{file}] = await draft.execute('PRAGMA database_list', []);
      const result = await fill(draft, {path: file.replace(/[^/\\]+$/, '') + fileName, unapplied: []});
      // A write-ahead log would not be renamed with its file.
      await draft.execute('PRAGMA wal_checkpoint(TRUNCATE)', []);
      return result;
    } finally {
      await draft.close();
    }
  }

  return {
    async execute(sql, params = []) {
      refuseIfClosed();
      connection ??= await connect();
      return connection.execute(sql, params);
    },

    async replaceFile(fill) {
      refuseIfClosed();
      await disconnect();
      try {
        const result = await fillDraft(fill);
        await keepDraft();
        return result;
      } finally {
        await removeDraft();
      }
    },

    close() {
      isClosed = true;
      return disconnect();
    },
  };
}
