import { getHeldSeconds, type Instant } from '@tokkun/rules';

import { pauseCountdown, resumeCountdown } from '../../actions/workout';
import type { Logger } from '../logger/loggerStore';

/** A shorter effort is simply started over, with no question. */
const MIN_OFFERED_SECONDS = 60;

/** `Logger.stopCountdown`, with the countdown paused until the user has answered. */
export async function offerToLogCountdown(logger: Logger): Promise<boolean> {
  await logger.edit(pauseCountdown);
  const isStopped = await logger.stopCountdown();
  if (!isStopped) await logger.edit(resumeCountdown);
  return isStopped;
}

/**
 * Call before a change that may discard the countdown. Pauses it, and offers to log a long effort.
 * Resolves to false if the user chose to keep going.
 */
export async function interruptCountdown(logger: Logger, now: Instant): Promise<boolean> {
  const { rest } = logger.getState().session;
  if (!rest?.timedSetId) return true;
  if ((getHeldSeconds(rest, now) ?? 0) >= MIN_OFFERED_SECONDS) return offerToLogCountdown(logger);
  await logger.edit(pauseCountdown);
  return true;
}
