import type { ReactNode } from 'react';

import type { FightView } from '../../queries/game/fightView';
import { useTerms } from '../../theme/useTerms';
import { Card, MovingBar, Row, Stack, Text } from '../../ui';
import { BossPortrait } from '../boss/BossPortrait';
import { hpText } from '../boss/fightText';
import { BossClaim } from '../boss/Spoils';

export function HitCard({ fight, hpBefore }: { fight: FightView; hpBefore: number }): ReactNode {
  const { capitalTerm } = useTerms();
  const defeated = fight.status === 'defeated';
  return (
    <Card tone={defeated ? 'gold' : undefined} padding="md">
      <Row gap="md">
        <BossPortrait fight={fight} />
        <Stack gap="xs" grow>
          <Text variant="label" tone={defeated ? 'gold' : 'danger'}>
            {capitalTerm('boss')} {defeated ? 'defeated' : 'hit'}
          </Text>
          <Text variant="figure">{fight.boss.name}</Text>
          <MovingBar from={hpBefore / fight.maxHp} to={fight.hp / fight.maxHp} tone="health" />
          <Text variant="caption">{hpText(fight)}</Text>
        </Stack>
      </Row>
      {defeated && <BossClaim fight={fight} small />}
    </Card>
  );
}
