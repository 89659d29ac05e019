import type { StatGain } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Section } from '../../ui';
import { formatCount } from '../../utils/format';
import { StatList } from '../character/StatList';

const noteOf = ({ points }: StatGain): string =>
  points > 0 ? `+${formatCount(points, 'point')}` : 'Bonus';

export function StatGains({ gains }: { gains: StatGain[] }): ReactNode {
  if (gains.length === 0) return null;
  return (
    <Section title="Stat gains">
      <StatList stats={gains} noteOf={noteOf} />
    </Section>
  );
}
