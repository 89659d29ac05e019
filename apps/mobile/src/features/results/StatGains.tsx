import { STAT_GROWTH, type StatGain } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { formatCount } from '../../utils/format';
import { StatRows } from '../character/StatList';
import { SummarySection } from './RewardSummary';

function describeGain({ points, level, fraction }: StatGain): string {
  if (points === 0) return 'Raised by a reward.';
  const remainingSetCount = Math.round((1 - fraction) * STAT_GROWTH.pointsPerLevel);
  return `${formatCount(points, 'set')} done. ${remainingSetCount} more to reach ${level + 1}.`;
}

export function StatGains({ gains }: { gains: StatGain[] }): ReactNode {
  if (gains.length === 0) return null;
  return (
    <SummarySection title="Stat gains">
      <StatRows stats={gains} noteOf={describeGain} />
    </SummarySection>
  );
}
