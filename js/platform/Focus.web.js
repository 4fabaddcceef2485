// The browser. Focus.js gives the phone the same names.

export const moveFocusTo = (element) => element.focus({preventScroll: true});

/** Returns the function that puts the keyboard's focus back where it is now. */
export function rememberFocus() {
  // A text box would raise a touch screen's keyboard.
  const element = document.querySelector(':focus-visible:not(input, textarea)');
  return () => element && moveFocusTo(element);
}

export const escapeProps = (onEscape) => ({onKeyDown: ({key}) => key === 'Escape' && onEscape()});
