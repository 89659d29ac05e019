import type { ReactNode } from 'react';

import { useTerms } from '../../theme/useTerms';
import { Badge } from '../../ui';
import { formatNumber } from '../../utils/format';

export function StreakBadge({ days }: { days: number }): ReactNode {
  const { term } = useTerms();
  return (
    <Badge
      icon={days > 0 ? 'flame' : 'flame-outline'}
      tone={days > 0 ? 'flame' : 'muted'}
      label={`${formatNumber(days)}-day ${term('streak')}`}
    />
  );
}
