import type { ReactNode } from 'react';

import type { Tone } from '../../theme/useTone';
import { ProgressBar, Row, Stack, Text } from '../../ui';
import { formatNumber } from '../../utils/format';

interface Count {
  progress: number;
  target: number;
  unit: string;
}

/** "60 / 100 reps" */
export function tallyText({ progress, target, unit }: Count): string {
  return `${formatNumber(progress)} / ${formatNumber(target)} ${unit}`;
}

/** How far a quest or a chapter has come. */
export function Tally({ tone, ...count }: Count & { tone?: Tone }): ReactNode {
  return (
    <Row gap="md">
      <Stack grow>
        <ProgressBar fraction={count.progress / count.target} tone={tone} height={6} />
      </Stack>
      <Text variant="caption" tone="text">
        {tallyText(count)}
      </Text>
    </Row>
  );
}
