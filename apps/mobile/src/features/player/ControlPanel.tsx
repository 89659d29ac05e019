import type { ReactNode } from 'react';

import { skipSets } from '../../actions/workout';
import {
  Card,
  DoubleTapGuard,
  FIXED_TEXT_MAX_SCALE,
  Row,
  Stack,
  Text,
  useIsCompact,
} from '../../ui';
import { useServices } from '../data';
import { useLogger } from '../logger/useLogger';
import { interruptCountdown } from './interruptCountdown';
import type { PlayerState } from './playerState';
import { SquareButton } from './SquareButton';
import { formatNextLine } from './wording';

export interface ControlsProps {
  state: PlayerState;
  /** The row of secondary actions, which is the same in every phase. */
  actions: ReactNode;
}

interface ControlPanelProps extends ControlsProps {
  dials: ReactNode;
  error?: string;
  /** The main button, and any beside it. */
  children: ReactNode;
}

/** The layout that every phase shares, so that the main button stays under the thumb. */
export function ControlPanel({
  state,
  actions,
  dials,
  error,
  children,
}: ControlPanelProps): ReactNode {
  const logger = useLogger();
  const { clock } = useServices();
  const isCompact = useIsCompact();
  const isResting = state.phase.name === 'rest';

  async function skipSet(): Promise<void> {
    if (await interruptCountdown(logger, clock.now()))
      await logger.edit(skipSets, [state.step.set.id]);
  }

  return (
    <Stack gap={isCompact ? 'xs' : 'md'}>
      <Card gap={isCompact ? 'xs' : 'sm'} padding={isCompact ? 'xs' : 'md'}>
        {dials}
        {error && (
          <Text role="alert" variant="caption" tone="danger" center>
            {error}
          </Text>
        )}
      </Card>
      {actions}
      {!isResting && (
        <Text
          variant={isCompact ? 'caption' : 'body'}
          tone="muted"
          center
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
        >
          {formatNextLine(state)}
        </Text>
      )}
      <DoubleTapGuard>
        <Row gap="sm">
          {children}
          {!isResting && (
            <SquareButton icon="play-skip-forward" label="Skip set" onPress={skipSet} />
          )}
        </Row>
      </DoubleTapGuard>
    </Stack>
  );
}
