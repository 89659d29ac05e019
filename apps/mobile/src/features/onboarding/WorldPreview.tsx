import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useWorld } from '../../theme/WorldProvider';
import { Card, Text } from '../../ui';

const SHORT_SCREEN = 640;

/** Describes the world of the nearest WorldProvider. */
export function WorldPreview(): ReactNode {
  const { name, premise, rankNames } = useWorld();
  const roomy = useWindowDimensions().height > SHORT_SCREEN;
  return (
    <Card aria-live="polite" gap="xs" padding="md">
      {roomy && <Text variant="figure">{name}</Text>}
      <Text variant={roomy ? 'body' : 'caption'} tone="muted">
        {premise}
      </Text>
      <Text variant="caption" tone="accent">
        Rise from {rankNames.E} to {rankNames.S}.
      </Text>
    </Card>
  );
}
