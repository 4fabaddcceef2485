const KEY = 'unsavedNotes';

const readLeft = () => JSON.parse(localStorage.getItem(KEY)) ?? [];

/**
 * A closing page cannot wait for the database. It leaves `unsavedNotes()` in localStorage, which stores at once, and
 * another tab or the next launch passes them to `restoreNotes`. Returns the function that stops this.
 */
export function carryUnsavedNotes({unsavedNotes, restoreNotes}) {
  function leave() {
    const notes = unsavedNotes();
    if (notes.length > 0) {
      localStorage.setItem(KEY, JSON.stringify([...readLeft(), ...notes]));
    }
  }

  function take() {
    const notes = readLeft();
    if (notes.length > 0) {
      localStorage.removeItem(KEY);
      restoreNotes(notes);
    }
  }

  const listeners = Object.entries({pagehide: leave, pageshow: take, storage: take});
  listeners.forEach((listener) => window.addEventListener(...listener));
  take();
  return () => listeners.forEach((listener) => window.removeEventListener(...listener));
}
