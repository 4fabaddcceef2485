/** Runs a command's body; a failure prints its message, without a stack, and sets the exit code. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Resolves at Ctrl-C, or when the system asks the process to end. */
export const interrupted = () =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));
