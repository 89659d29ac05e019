import { describeFailure } from '../db/failures';

/** Runs a program's body. A failure is one message and exit status 1. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exit(1);
  });
}

/** The listeners stay, so that a signal which npm passes on again cannot cut a shutdown short. */
export function stopRequested(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}
