// The browser. Focus.js gives the phone the same names.

export const moveFocusTo = (element) => element.focus({preventScroll: true});

/** Returns the function that puts the keyboard's focus back where it is now. */
export function rememberFocus() {
  // A text box would raise a touch screen's keyboard.
  const element = document.querySelector(':focus-visible:not(input, textarea)');
  return () => element && moveFocusTo(element);
}

/** For a popup, which Escape leaves, as does Tab past either end. */
export const escapeProps = (onEscape) => ({
  onKeyDown(event) {
    const end = event.currentTarget[event.shiftKey ? 'firstElementChild' : 'lastElementChild'];
    if (event.key === 'Escape' || (event.key === 'Tab' && event.target === end)) {
      event.preventDefault();
      onEscape();
    }
  },
});
