import type { ReactNode } from 'react';

import type { FightView } from '../../queries/game/fightView';
import { Card, Row, Stack, Text } from '../../ui';
import { formatDate, formatNumber } from '../../utils/format';
import { BossPortrait } from './BossPortrait';
import { BossClaim } from './Spoils';

export function PastFightCard({ fight }: { fight: FightView }): ReactNode {
  const won = fight.status === 'defeated';
  const claimable = won && !fight.claimed;
  const dealt = fight.maxHp - fight.hp;
  const escape = dealt > 0 ? `Escaped, after taking ${formatNumber(dealt)} damage` : 'Escaped';
  return (
    <Card
      role="group"
      aria-label={fight.boss.name}
      tone={claimable ? 'gold' : undefined}
      padding="md"
    >
      <Row gap="md">
        <BossPortrait fight={fight} />
        <Stack gap="xs" grow>
          <Text variant="label">Week of {formatDate(fight.weekStart, 'D MMM YYYY')}</Text>
          <Text variant="figure">{fight.boss.name}</Text>
          <Text variant="caption" tone={won ? 'gold' : 'muted'}>
            {won ? `Defeated at rank ${fight.rank}` : escape}
          </Text>
        </Stack>
      </Row>
      {!won && <Text tone="muted">{fight.line}</Text>}
      {claimable && <BossClaim fight={fight} small />}
    </Card>
  );
}
