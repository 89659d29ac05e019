import moment from 'moment';

import { HOUR, localDateOf, type Instant } from '../calendar';
import type { Session, SessionStart } from './model';

/** A Finish that comes this long after the last tick was forgotten. */
const FORGOTTEN_AFTER = HOUR;

export function sessionStartAt(startedAt: Instant): SessionStart {
  return {
    startedAt,
    day: localDateOf(startedAt),
    startTime: moment(startedAt).format('HH:mm:ss'),
  };
}

/** A session resumed on another day with nothing ticked starts then. */
export function startsAfresh(session: Pick<Session, 'day' | 'lastTickAt'>, now: Instant): boolean {
  return session.lastTickAt === null && localDateOf(now) !== session.day;
}

export function sessionEndAt(
  { startedAt, lastTickAt }: Pick<Session, 'startedAt' | 'lastTickAt'>,
  now: Instant,
): Instant {
  const forgotten = lastTickAt !== null && now - lastTickAt > FORGOTTEN_AFTER;
  return Math.max(startedAt, forgotten ? lastTickAt : now);
}
