import { restSecondsLeft, type Rest } from '@tokkun/rules';
import { useEffect } from 'react';

import type { NotificationText } from '../../services/reminders';
import { useServices } from '../data';
import type { Logger } from './loggerStore';

export function timerAlertText(timer: Rest): NotificationText {
  return timer.timedSetId === null
    ? { title: 'Rest is over', body: 'Time for your next set.' }
    : { title: 'Time is up', body: 'That set is done.' };
}

/** Keeps the phone's alert on the stored deadline. Leaving the logger leaves the alert in place. */
export function useTimerAlert(logger: Logger): void {
  const { clock, restAlert } = useServices();
  useEffect(
    () =>
      logger.subscribe(({ session: { rest } }, before) => {
        if (rest === before.session.rest) return;
        const left = restSecondsLeft(rest, clock.now());
        const request =
          rest && left > 0 ? restAlert.schedule(left, timerAlertText(rest)) : restAlert.cancel();
        request.catch(console.warn);
      }),
    [logger, clock, restAlert],
  );
}
