import { DrizzleQueryError } from 'drizzle-orm';

type Failure = Error & { code?: string };

/** Socket errors, and PostgreSQL's classes for connections, resources and shutdown. */
const OUTAGE_CODE = /^(E[A-Z_]+$|08|53|55000|57)/;
/** The driver's own errors have no code. */
const OUTAGE_MESSAGE = /connection (terminated|error)|timeout/i;
const FOREIGN_KEY_VIOLATION = '23503';

/** Drizzle's wrapper quotes the query's parameters, which must reach no log or terminal. */
export function unwrapFailure(error: unknown): Failure {
  return (error instanceof DrizzleQueryError ? error.cause : error) as Failure;
}

export function describeFailure(error: unknown): string {
  const { message, code, name } = unwrapFailure(error);
  // A refused connection to a host with several addresses has a code and an empty message.
  return message || code || name;
}

export function isOutage(error: unknown): boolean {
  const { code, message } = unwrapFailure(error);
  return code ? OUTAGE_CODE.test(code) && !code.startsWith('ERR_') : OUTAGE_MESSAGE.test(message);
}

/** Every foreign key references `users`, so a violation means that the user was just deleted. */
export function isDeletedUserError(error: unknown): boolean {
  return unwrapFailure(error).code === FOREIGN_KEY_VIOLATION;
}
