/** Resolves at Ctrl-C, or when the system asks the process to end. */
export const interrupted = () =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));
