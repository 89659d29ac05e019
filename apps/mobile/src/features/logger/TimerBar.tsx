import { REST_STEP_SECONDS, formatClock, type Rest } from '@tokkun/rules';
import { memo, type ReactNode } from 'react';

import { adjustRest, resumeCountdown, skipRest } from '../../actions/workout';
import { Button, DoubleTapGuard, Ring, Row, Stack, Text } from '../../ui';
import { RestReminderOffer } from './RestReminderOffer';
import { useLogger, useLoggerState } from './useLogger';
import { useRunningTimer } from './useRunningTimer';

export function TimerBar(): ReactNode {
  // A countdown must not run out and tick its set while the user is asked about it.
  const timer = useLoggerState(({ session, countdownOffer }) =>
    countdownOffer ? null : session.rest,
  );
  if (!timer) return null;
  return (
    <>
      {timer.timedSetId === null && <RestReminderOffer />}
      <DoubleTapGuard>
        <RunningTimer timer={timer} />
      </DoubleTapGuard>
    </>
  );
}

function RunningTimer({ timer }: { timer: Rest }): ReactNode {
  const logger = useLogger();
  const left = useRunningTimer(timer);
  const resting = timer.timedSetId === null;
  const isPaused = timer.pausedAt !== null;
  const countdownLabel = isPaused ? 'Paused' : 'Keep going';

  return (
    <Row gap="sm" role="group" aria-label={resting ? 'Rest' : 'Countdown'}>
      <Ring size={36} width={5} fraction={left / timer.seconds} />
      <Stack grow>
        <Text variant="label">{resting ? 'Rest' : countdownLabel}</Text>
        <Text role="timer" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatClock(left)}
        </Text>
      </Stack>
      {isPaused && <Button small label="Resume" onPress={() => logger.edit(resumeCountdown)} />}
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
