const KEY = 'unsavedNotes';

const readLeft = () => JSON.parse(localStorage.getItem(KEY)) ?? [];

/**
 * A closing page cannot wait for the database. It leaves `unsaved()` in localStorage, which stores at once, and
 * another tab or the next launch passes it to `restore`. Returns the function that stops this.
 */
export function carryUnsaved({unsaved, restore}) {
  function leave() {
    const edits = unsaved();
    if (edits.length > 0) {
      localStorage.setItem(KEY, JSON.stringify([...readLeft(), ...edits]));
    }
  }

  function take() {
    const edits = readLeft();
    if (edits.length > 0) {
      localStorage.removeItem(KEY);
      restore(edits);
    }
  }

  const listeners = Object.entries({pagehide: leave, pageshow: take, storage: take});
  listeners.forEach((listener) => window.addEventListener(...listener));
  take();
  return () => listeners.forEach((listener) => window.removeEventListener(...listener));
}
