import type { ReactNode } from 'react';

import type { Tone } from '../theme/useTone';
import { Card } from './Card';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** One of two or three figures that share a Row. */
export function FigureTile({ label, value, tone }: FigureTileProps): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="xs"
      padding="md"
      style={{ flexGrow: 1, flexShrink: 1 }}
    >
      <Text variant="label">{label}</Text>
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
    </Card>
  );
}
