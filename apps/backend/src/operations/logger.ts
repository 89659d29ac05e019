import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { unwrapFailure } from '../db/failures';
import { ApiError } from '../http/errors';

/** Does not match a scoped package in a path, such as `node_modules/@hono`. */
const EMAIL_ADDRESS = /\S*[^\s/]@\S+/g;

function redactAddresses(text: string | undefined): string | undefined {
  return text?.replace(EMAIL_ADDRESS, '[address]');
}

/** Libraries attach rows, claims and requests to their errors, so only these fields are logged. */
function serializeError(error: unknown): object {
  const cause = error instanceof ApiError ? error.cause : undefined;
  const { name, code, message, stack } = unwrapFailure(cause ?? error);
  return { name, code, message: redactAddresses(message), stack: redactAddresses(stack) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
