/** Puts `text` in a multiline box as one edit. Playwright's `fill` lays out a long text line by line. */
export const paste = (box, text) =>
  box.evaluate((element, pasted) => {
    Object.getOwnPropertyDescriptor(HTMLTextAreaElement.prototype, 'value').set.call(element, pasted);
    element.dispatchEvent(new Event('input', {bubbles: true}));
  }, text);
