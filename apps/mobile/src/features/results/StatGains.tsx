import type { StatGain } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { formatCount } from '../../utils/format';
import { StatRows } from '../character/StatList';
import { SummarySection } from './RewardSummary';

const noteOf = ({ points }: StatGain): string =>
  points > 0 ? `+${formatCount(points, 'point')}` : 'Bonus';

export function StatGains({ gains }: { gains: StatGain[] }): ReactNode {
  if (gains.length === 0) return null;
  return (
    <SummarySection title="Stat gains">
      <StatRows stats={gains} noteOf={noteOf} />
    </SummarySection>
  );
}
