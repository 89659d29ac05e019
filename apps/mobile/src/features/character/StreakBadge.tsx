import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Badge } from '../../ui';
import { formatNumber } from '../../utils/format';

/** Its icon fills in once today counts. */
export function StreakBadge({ days, trained }: { days: number; trained: boolean }): ReactNode {
  const { term } = useTerms();
  return (
    <Badge
      icon={trained ? 'flame' : 'flame-outline'}
      tone="flame"
      label={`${formatNumber(days)}-day ${term('streak')}`}
    />
  );
}
