import { SESSION_XP, type RankProgress } from '@tokkun/rules';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { Card, Row, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { StreakBadge } from '../character/StreakBadge';
import { XpBar } from '../character/XpBar';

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
    <Card>
      <Row gap="sm">
        <Text variant="label" role="heading" grow>
          Experience
        </Text>
        {game.streak.extended && game.streak.days > 0 && (
          <StreakBadge days={game.streak.days} trained />
        )}
      </Row>
      <Stack gap="xs">
        {parts.map(({ name, xp }) => (
          <Part key={name} name={name} amount={`+${xp}`} />
        ))}
        {overCap > 0 && (
          <Part name={`Over the ${SESSION_XP.cap} XP limit`} amount={`−${overCap}`} />
        )}
      </Stack>
      <XpBar progress={progress} before={game.before} />
    </Card>
  );
}

function Part({ name, amount }: { name: string; amount: string }): ReactNode {
  return (
    <Row accessible gap="sm">
      <Text tone="muted" grow>
        {name}
      </Text>
      <Text variant="figure">{amount}</Text>
    </Row>
  );
}
