import { REST_STEP_SECONDS, formatClock, isTimerStale, type Rest } from '@tokkun/rules';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { memo, useDeferredValue, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { adjustRest, skipRest } from '../../actions/workout';
import { Button, Ring, Row, Stack, Text } from '../../ui';
import { useAudio, useCountdownCue } from '../audio';
import { useServices } from '../data';
import type { Logger } from './loggerStore';
import { RestReminderOffer } from './RestReminderOffer';
import { useSecondsLeft } from './TimeLeft';
import { useLogger, useLoggerState } from './useLogger';
import { timerAlertText } from './useTimerAlert';

export function TimerBar(): ReactNode {
  // A countdown must not run out and tick its set while the user is asked about it.
  const timer = useLoggerState(({ session, countdownOffer }) =>
    countdownOffer ? null : session.rest,
  );
  // The bar mounts in a deferred render, so that the tick that starts the timer is painted first.
  const isVisible = useDeferredValue(timer !== null);
  if (!timer || !isVisible) return null;
  return (
    <>
      {timer.timedSetId === null && <RestReminderOffer />}
      <RunningTimer timer={timer} />
    </>
  );
}

async function endTimer(logger: Logger, timer: Rest): Promise<void> {
  AccessibilityInfo.announceForAccessibility(timerAlertText(timer).title);
  if (timer.timedSetId !== null) await logger.tick(timer.timedSetId);
  // Clears a timer that has run out, and spares one that a tick has started since.
  await logger.edit(adjustRest, 0);
  await notificationAsync(NotificationFeedbackType.Success);
}

function RunningTimer({ timer }: { timer: Rest }): ReactNode {
  const logger = useLogger();
  const { clock } = useServices();
  const { playSound } = useAudio();
  const left = useSecondsLeft(timer);
  const over = left === 0;
  const resting = timer.timedSetId === null;
  useCountdownCue(left);
  useEffect(() => {
    if (!over) return;
    if (resting && !isTimerStale(timer, clock.now())) playSound('restEnd');
    void endTimer(logger, timer);
  }, [over, resting, logger, timer, clock, playSound]);

  return (
    <Row gap="sm" role="group" aria-label={resting ? 'Rest' : 'Countdown'}>
      <Ring size={36} width={5} fraction={left / timer.seconds} />
      <Stack grow>
        <Text variant="label">{resting ? 'Rest' : 'Keep going'}</Text>
        <Text role="timer" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatClock(left)}
        </Text>
      </Stack>
      <TimerControls resting={resting} />
    </Row>
  );
}

/** Memoized, because its parent renders every second. */
const TimerControls = memo(function TimerControls({ resting }: { resting: boolean }): ReactNode {
  const logger = useLogger();
  const renderStepButton = (sign: 1 | -1): ReactNode => (
    <Button
      small
      variant="secondary"
      label={`${sign > 0 ? '+' : '−'}${REST_STEP_SECONDS}`}
      spokenLabel={`${sign > 0 ? '+' : '−'}${REST_STEP_SECONDS} seconds`}
      onPress={() => logger.edit(adjustRest, sign * REST_STEP_SECONDS)}
    />
  );

  return (
    <Row gap="xs">
      {resting && renderStepButton(-1)}
      {resting && renderStepButton(1)}
      <Button
        small
        variant="secondary"
        label={resting ? 'Skip' : 'Stop'}
        onPress={() => (resting ? logger.edit(skipRest) : logger.stopCountdown())}
      />
    </Row>
  );
});
