// What debug builds say about the stack navigator's and draggable-flatlist's own code, and about the clipboard.
const LIBRARY_WARNINGS = [
  'InteractionManager has been deprecated',
  'Clipboard has been extracted',
  'is using an outdated JSX transform',
  '[Reanimated] Dependencies should only be used on the web',
];

const logged = [];

// Any other output fails the test: a phone's log is no place for a user's notes.
for (const level of ['log', 'info', 'warn', 'error']) {
  console[level] = (...parts) => {
    if (!LIBRARY_WARNINGS.some((warning) => String(parts[0]).includes(warning))) {
      logged.push(parts.join(' '));
    }
  };
}

afterEach(() => expect(logged.splice(0)).toEqual([]));
