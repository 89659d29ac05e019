import { REST_STEP_SECONDS, formatClock, type Rest } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { adjustRest, pauseCountdown, resumeCountdown, skipRest } from '../../actions/workout';
import { Button, Ring } from '../../ui';
import { useLogger } from '../logger/useLogger';
import { useRunningTimer } from '../logger/useRunningTimer';
import { ControlPanel, type ControlsProps } from './ControlPanel';
import { Dial } from './Dial';
import { SquareButton } from './SquareButton';

interface TimerControlsProps extends ControlsProps {
  timer: Rest;
}

export function CountdownControls({ timer, ...props }: TimerControlsProps): ReactNode {
  const logger = useLogger();
  const secondsLeft = useRunningTimer(timer);
  const isPaused = timer.pausedAt !== null;
  const tone = isPaused ? 'muted' : 'accent';
  const completeSet = (): void => void logger.tick(props.state.step.set.id);

  const dial = (
    <Dial
      role="timer"
      value={formatClock(secondsLeft)}
      caption={isPaused ? 'Paused' : 'Keep going'}
      tone={tone}
      left={<Ring size={56} fraction={secondsLeft / timer.seconds} tone={tone} />}
      right={<SquareButton icon="checkmark" label="End set now" onPress={completeSet} />}
    />
  );
  return (
    <ControlPanel {...props} dials={dial}>
      <Button
        grow
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => logger.edit(isPaused ? resumeCountdown : pauseCountdown)}
      />
    </ControlPanel>
  );
}

export function RestControls({ timer, ...props }: TimerControlsProps): ReactNode {
  const logger = useLogger();
  const secondsLeft = useRunningTimer(timer);
  const renderButton = (sign: 1 | -1): ReactNode => (
    <SquareButton
      icon={sign > 0 ? 'add' : 'remove'}
      label={`Rest ${REST_STEP_SECONDS} seconds ${sign > 0 ? 'more' : 'less'}`}
      onPress={() => logger.edit(adjustRest, sign * REST_STEP_SECONDS)}
    />
  );

  const dial = (
    <Dial
      role="timer"
      value={formatClock(secondsLeft)}
      caption="Rest"
      tone="done"
      left={renderButton(-1)}
      right={renderButton(1)}
    />
  );
  return (
    <ControlPanel {...props} dials={dial}>
      <Button grow label="Skip rest" variant="secondary" onPress={() => logger.edit(skipRest)} />
    </ControlPanel>
  );
}
