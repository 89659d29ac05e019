import type { Clash } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Card, Text } from '../../ui';
import { describeClash } from './wording';

export function ClashCard({ clashes }: { clashes: Clash[] }): ReactNode {
  if (clashes.length === 0) return null;
  return (
    <Card tone="gold" gap="xs" padding="md">
      <Text variant="label" tone="gold" role="heading">
        Two hard days in a row
      </Text>
      <Text>{clashes.map(describeClash).join(' ')} Move a day, or go easy on the second.</Text>
    </Card>
  );
}
