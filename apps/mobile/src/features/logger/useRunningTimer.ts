import { isTimerStale, type Rest } from '@tokkun/rules';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { adjustRest } from '../../actions/workout';
import { useAudio, useCountdownCue } from '../audio';
import { useServices } from '../data';
import type { Logger } from './loggerStore';
import { useSecondsLeft } from './TimeLeft';
import { useLogger } from './useLogger';
import { timerAlertText } from './useTimerAlert';

async function endTimer(logger: Logger, timer: Rest): Promise<void> {
  AccessibilityInfo.announceForAccessibility(timerAlertText(timer).title);
  if (timer.timedSetId !== null) await logger.tick(timer.timedSetId);
  // Clears a timer that has run out, and spares one that a tick has started since.
  await logger.edit(adjustRest, 0);
  await notificationAsync(NotificationFeedbackType.Success);
}

/** Returns the seconds left, sounds the last of them, and ends `timer` at zero. */
export function useRunningTimer(timer: Rest): number {
  const logger = useLogger();
  const { clock } = useServices();
  const { playSound } = useAudio();
  const secondsLeft = useSecondsLeft(timer);
  const isOver = secondsLeft === 0;
  useCountdownCue(secondsLeft);
  useEffect(() => {
    if (!isOver) return;
    if (timer.timedSetId === null && !isTimerStale(timer, clock.now())) playSound('restEnd');
    void endTimer(logger, timer);
  }, [isOver, logger, timer, clock, playSound]);
  return secondsLeft;
}
