import { wholeMinutes } from '@tokkun/rules';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';

import type { FinaleView } from '../../queries/game/readFinale';
import { Card, Row, Stack, Text } from '../../ui';
import { formatNumber } from '../../utils/format';

export function FinaleTotals({ story, xpTotal }: FinaleView): ReactNode {
  const totals = Object.entries({
    Workouts: story.sessions,
    Weeks: story.weeks,
    Sets: story.sets,
    Reps: story.reps,
    'Timed minutes': wholeMinutes(story.seconds),
    'Total XP': xpTotal,
  });
  return (
    <Card tone="gold" gap="lg" padding="md">
      {chunk(totals, 3).map((row, rowIndex) => (
        <Row key={rowIndex} align="flex-start">
          {row.map(([label, total]) => (
            <Stack
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${formatNumber(total)}`}
              grow
            >
              <Text variant="heading" tone="gold" center maxFontSizeMultiplier={1.1}>
                {formatNumber(total)}
              </Text>
              <Text variant="caption" center>
                {label}
              </Text>
            </Stack>
          ))}
        </Row>
      ))}
    </Card>
  );
}
