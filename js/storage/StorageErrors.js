/** Each host words it its own way: SQLite, the operating system, the browser's quota. */
export const isStorageFull = (error) => /SQLITE_FULL|disk is full|no space left|quota/i.test(error?.message ?? '');
