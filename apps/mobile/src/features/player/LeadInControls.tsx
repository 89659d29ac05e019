import { findSetFault } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { startCountdown } from '../../actions/workout';
import { Button, Text } from '../../ui';
import { useUnit } from '../data';
import { useLogger, useLoggerState } from '../logger/useLogger';
import { ControlPanel, type ControlsProps } from './ControlPanel';
import { LeadInClock } from './LeadInClock';
import { SetSteppers } from './SetSteppers';
import { SquareButton } from './SquareButton';
import { useIsVisible } from './useIsVisible';

/** Starts a timed set by itself, but only while the user can see the player. */
export function LeadInControls(props: ControlsProps): ReactNode {
  const logger = useLogger();
  const { step } = props.state;
  const { set, entry } = step;
  const [isPaused, setIsPaused] = useState(false);
  const isVisible = useIsVisible();
  const isSheetOpen = useLoggerState(({ sheet }) => sheet !== null);
  const fault = findSetFault(set, entry.logging, useUnit());
  const startSet = (): void => void logger.edit(startCountdown, set.id);

  const status =
    isVisible && !isPaused && !isSheetOpen && !fault ? (
      // The key restarts the clock at each press of a stepper.
      <LeadInClock key={`${set.seconds} ${set.weightKg}`} state={props.state} onEnd={startSet} />
    ) : (
      <Text variant="figure" tone="muted">
        Paused
      </Text>
    );

  return (
    <ControlPanel
      {...props}
      dials={<SetSteppers step={step} timeCaption={status} />}
      error={fault?.message}
    >
      <SquareButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => setIsPaused(!isPaused)}
      />
      <Button grow label="Start now" disabled={!!fault} onPress={startSet} />
    </ControlPanel>
  );
}
