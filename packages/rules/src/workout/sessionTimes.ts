import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import moment from 'moment';

import { HOUR, SECOND, localDateOf, type Instant, type LocalDate } from '../calendar';
import type { Session, SessionStart } from './model';

/** A longer gap between two sets is idle time, and no part of the workout. */
const MAX_GAP_MS = HOUR;
const AUTO_FINISH_TIMEOUT_MS = 4 * HOUR;

type TickedSession = SessionStart & Pick<Session, 'ticks'>;

export function sessionStartAt(startedAt: Instant): SessionStart {
  return {
    startedAt,
    day: localDateOf(startedAt),
    startTime: moment(startedAt).format('HH:mm:ss'),
  };
}

/** A workout imported with only a date is stored as starting at midnight. */
export function hasStartTime({ kind, startTime }: Pick<Session, 'kind' | 'startTime'>): boolean {
  return kind !== 'imported' || startTime !== '00:00:00';
}

/** True if nothing has been done since Start and it has been idle, so that it starts again now. */
export function shouldRestart({ startedAt, ticks, rest }: Session, now: Instant): boolean {
  return ticks.length === 0 && !rest?.timedSetId && Math.abs(now - startedAt) > MAX_GAP_MS;
}

/** The start and end of a session that is finished at `finishedAt`, without its idle gaps. */
export function calculateSessionTimes(
  { startedAt, day, startTime, ticks }: TickedSession,
  finishedAt: Instant,
): SessionStart & { endedAt: Instant } {
  const events = [...sortBy(ticks, 'tickedAt'), { tickedAt: finishedAt, seconds: null }];
  let start = { startedAt, day, startTime };
  let previous = startedAt;
  let durationMs = 0;
  for (const [index, { tickedAt, seconds }] of events.entries()) {
    const gapMs = Math.max(0, tickedAt - previous);
    const workMs = (seconds ?? 0) * SECOND;
    const isIdle = gapMs - workMs > MAX_GAP_MS;
    if (isIdle && index === 0) start = sessionStartAt(tickedAt);
    else durationMs += isIdle ? workMs : gapMs;
    previous += gapMs;
  }
  return { ...start, endedAt: start.startedAt + durationMs };
}

export interface FinishTime {
  finishedAt: Instant;
  /** The date whose fight and quests the session counts for. */
  finishedOn: LocalDate;
}

/** The last tick of a session that has been idle for four hours and began on another date. */
export function findAutoFinishTime(session: TickedSession, now: Instant): FinishTime | null {
  const finishedAt = max(session.ticks.map(({ tickedAt }) => tickedAt));
  if (finishedAt === undefined || now - finishedAt < AUTO_FINISH_TIMEOUT_MS) return null;
  const { startedAt, day, startTime } = calculateSessionTimes(session, finishedAt);
  if (localDateOf(now) === day) return null;
  // Counted from the frozen local start, because the time zone may have changed since.
  const localEnd = moment.utc(`${day}T${startTime}`).add(finishedAt - startedAt);
  return { finishedAt, finishedOn: localEnd.format('YYYY-MM-DD') };
}
