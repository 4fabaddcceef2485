// A phone leaves an app time to save as it goes to the background.
export const carryUnsaved = () => {};
