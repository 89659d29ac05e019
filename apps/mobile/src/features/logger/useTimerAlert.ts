import { restSecondsLeft, type Rest } from '@tokkun/rules';
import { useEffect } from 'react';

import type { NotificationText } from '../../services/reminders';
import { useAccount, useLogError, useServices } from '../data';
import type { Logger } from './loggerStore';

export function timerAlertText(timer: Rest): NotificationText {
  return timer.timedSetId === null
    ? { title: 'Rest is over', body: 'Time for your next set.' }
    : { title: 'Time is up', body: 'That set is done.' };
}

/** Keeps the phone's alert on the stored deadline. Leaving the logger leaves the alert in place. */
export function useTimerAlert(logger: Logger): void {
  const { clock, restAlert } = useServices();
  const { settings } = useAccount();
  const logError = useLogError('background');

  useEffect(() => {
    function syncAlert(): void {
      const { rest } = logger.getState().session;
      const secondsLeft = restSecondsLeft(rest, clock.now());
      const request =
        rest?.pausedAt === null && secondsLeft > 0 && settings.getState().restReminder !== 'off'
          ? restAlert.schedule(secondsLeft, timerAlertText(rest))
          : restAlert.cancel();
      request.catch(logError);
    }

    const unsubscribers = [
      logger.subscribe(({ session }, previous) => {
        if (session.rest !== previous.session.rest) syncAlert();
      }),
      settings.subscribe(({ restReminder }, previous) => {
        if (restReminder !== previous.restReminder) syncAlert();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [logger, settings, clock, restAlert, logError]);
}
