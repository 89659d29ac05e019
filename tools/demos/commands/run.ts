/** Runs a command. A failure is reported as one line, and a bug with its stack. */
export function run(command: () => Promise<void> | void): void {
  Promise.resolve()
    .then(command)
    .catch((error: Error) => {
      console.error(error instanceof TypeError && !('code' in error) ? error : error.message);
      process.exit(1);
    });
}
