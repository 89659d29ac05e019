import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Card, Text } from '../../ui';
import { MissionsButton } from '../missions/MissionsButton';

export function RestDay(): ReactNode {
  const { capitalTerm } = useTerms();
  return (
    <Card role="tabpanel" aria-label={capitalTerm('restDay')}>
      <Text variant="heading" role="heading">
        {capitalTerm('restDay')}
      </Text>
      <Text tone="muted">
        Muscles rebuild on rest days, and a rest day never breaks your streak. If you want to move,
        keep it easy.
      </Text>
      <MissionsButton />
    </Card>
  );
}
