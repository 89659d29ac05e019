import type { Category } from '@tokkun/contract';

import { SECOND, type Instant } from '../calendar';
import type { Rest } from './model';

/** For an exercise with no rest of its own and none from the plan. */
export const DEFAULT_REST_SECONDS: Record<Category, number> = {
  strength: 90,
  cardio: 30,
  stretch: 0,
};
export const MAX_REST_SECONDS = 600;
export const REST_STEP_SECONDS = 15;
/** A countdown that is ended sooner than this was not used to time the set. */
const MIN_HELD_SECONDS = 3;
const STALE_TIMER_MS = 3 * SECOND;

/** A rest is a deadline, so it keeps running while the phone is locked or the app is closed. */
export function startRest(seconds: number, now: Instant): Rest | null {
  return seconds > 0
    ? { endsAt: now + seconds * SECOND, seconds, timedSetId: null, pausedAt: null }
    : null;
}

/** Never more than the whole rest, even if the clock is set back. */
export function restSecondsLeft(rest: Rest | null, now: Instant): number {
  if (!rest) return 0;
  const remainingMs = rest.endsAt - (rest.pausedAt ?? now);
  return Math.max(0, Math.min(rest.seconds, Math.ceil(remainingMs / SECOND)));
}

/** A timer that has run out stays as it is. */
export function pauseTimer(timer: Rest, now: Instant): Rest {
  return timer.pausedAt === null && now < timer.endsAt ? { ...timer, pausedAt: now } : timer;
}

export function resumeTimer(timer: Rest, now: Instant): Rest {
  return { ...timer, endsAt: timer.endsAt + now - (timer.pausedAt ?? now), pausedAt: null };
}

/** The time to log for a countdown that ends at `now`. Null if it has only just started. */
export function getHeldSeconds(countdown: Rest, now: Instant): number | null {
  const heldSeconds = countdown.seconds - restSecondsLeft(countdown, now);
  return heldSeconds < MIN_HELD_SECONDS ? null : heldSeconds;
}

/** True if `timer` ran out too long ago to signal, as while the app was closed. */
export const isTimerStale = (timer: Rest, now: Instant): boolean =>
  now - timer.endsAt > STALE_TIMER_MS;

/** Null when the rest was over already, or is now. */
export function shiftRest(rest: Rest | null, bySeconds: number, now: Instant): Rest | null {
  if (!rest || rest.endsAt <= now) return null;
  const endsAt = rest.endsAt + bySeconds * SECOND;
  const seconds = rest.seconds + bySeconds;
  return endsAt > now && seconds > 0 ? { ...rest, endsAt, seconds } : null;
}
