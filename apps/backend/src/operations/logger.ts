import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

import { unwrapFailure } from '../db/failures';

/** Libraries hang rows, claims and requests on their errors, so only these fields are logged. */
function serializeError(error: unknown): object {
  const { name, code, message, stack } = unwrapFailure(error);
  return { name, code, message, stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
