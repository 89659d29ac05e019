import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { FIXED_TEXT_MAX_SCALE, Row, Stack, Text, useIsCompact } from '../../ui';
import { useUnit } from '../data';
import type { PlayerState } from './playerState';
import { formatPosition, formatStepTarget } from './wording';

/** Never scrolls or truncates, so the name and the side are always in view. */
export function StepHeading({ state: { step, phase } }: { state: PlayerState }): ReactNode {
  const isCompact = useIsCompact();
  const target = formatStepTarget(step, useUnit());

  return (
    <Stack>
      <Text variant="label" tone="accent" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
        {formatPosition(step)}
      </Text>
      <Row gap="sm">
        <Text
          grow
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
        >
          {step.exercise.name}
        </Text>
        {step.side && (
          <Text
            variant={isCompact ? 'figure' : 'heading'}
            tone="gold"
            maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
          >
            {upperFirst(step.side)} side
          </Text>
        )}
      </Row>
      {phase.name === 'rest' && (
        <Text variant="figure" tone="gold" maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
          Up next{target && `: ${target}`}
        </Text>
      )}
    </Stack>
  );
}
