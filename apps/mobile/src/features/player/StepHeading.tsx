import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { Row, Stack, Text } from '../../ui';
import { useUnit } from '../data';
import type { PlayerState } from './playerState';
import { useIsCompact } from './useIsCompact';
import { formatPosition, formatStepTarget } from './wording';

/** Never scrolls or truncates, so the name and the side are always in view. */
export function StepHeading({ state: { step, phase } }: { state: PlayerState }): ReactNode {
  const isCompact = useIsCompact();
  const target = formatStepTarget(step, useUnit());

  return (
    <Stack>
      <Text variant="label" tone="accent">
        {formatPosition(step)}
      </Text>
      <Row gap="sm">
        <Text
          grow
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.2}
        >
          {step.exercise.name}
        </Text>
        {step.side && (
          <Text variant={isCompact ? 'figure' : 'heading'} tone="gold" maxFontSizeMultiplier={1.2}>
            {upperFirst(step.side)} side
          </Text>
        )}
      </Row>
      {phase.name === 'rest' && (
        <Text variant="figure" tone="gold">
          Up next{target && `: ${target}`}
        </Text>
      )}
    </Stack>
  );
}
