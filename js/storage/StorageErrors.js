// Each host words these its own way: SQLite of several ages, the operating system, the browser.
const FULL = /SQLITE_FULL|disk is full|no space left|quota/i;
const DAMAGED =
  /image is malformed|malformed database|is not a database|unsupported file format|vtable constructor failed/i;

export const isStorageFull = (error) => FULL.test(error?.message ?? '');

/** Whether the stored file itself is at fault, so that trying again cannot help. */
export const isDamage = (error) => DAMAGED.test(error?.message ?? '');

/** Resolves to what `reading` does, or to null if it meets damage. Any other failure is passed on. */
export const unlessDamaged = (reading) => reading.catch((error) => (isDamage(error) ? null : Promise.reject(error)));
