import { SESSION_XP, type RankProgress } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { Row, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { StreakBadge } from '../character/StreakBadge';
import { XpBar } from '../character/XpBar';
import { SummarySection } from './RewardSummary';

interface XpCardProps {
  result: SessionResult;
  /** Includes whatever has been claimed since. */
  progress: RankProgress;
}

export function XpCard({ result: { game, setCount }, progress }: XpCardProps): ReactNode {
  const parts = [
    { name: 'Showing up', xp: game.xp.base },
    { name: formatCount(setCount, 'set'), xp: game.xp.sets },
    { name: 'Reps', xp: game.xp.reps },
    { name: 'Timed work', xp: game.xp.minutes },
  ].filter(({ xp }) => xp > 0);
  const overCap = sumBy(parts, 'xp') - game.xp.total;

  return (
    <SummarySection>
      <Row gap="sm">
        <Text variant="label" role="heading" grow>
          Experience
        </Text>
        {game.streak.extended && game.streak.days > 0 && (
          <StreakBadge days={game.streak.days} trained />
        )}
      </Row>
      <XpBar progress={progress} before={game.before} />
      <Text variant="caption">
        {parts.map(({ name, xp }) => `${name} +${xp}`).join(' · ')}
        {overCap > 0 && ` · Over the ${SESSION_XP.cap} XP limit −${overCap}`}
      </Text>
    </SummarySection>
  );
}
