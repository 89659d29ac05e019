import type { ReactNode } from 'react';

import type { FightView } from '../../queries/game/fightView';
import { useTerms } from '../../theme/useTerms';
import { Card, ProgressBar, Row, Stack, Text } from '../../ui';
import { BossPortrait } from '../boss/BossPortrait';
import { hpText } from '../boss/fightText';
import { useTimeLeft } from '../quests/useTimeLeft';
import { useOpenBattles } from './useOpenBattles';
import { WayIn } from './WayIn';

export function BossCard({ fight }: { fight: FightView }): ReactNode {
  const { capitalTerm } = useTerms();
  const timeLeft = useTimeLeft(fight.deadline);
  const defeated = fight.status === 'defeated';
  return (
    <Card padding="md" onPress={useOpenBattles('boss')}>
      <Row gap="md">
        <BossPortrait fight={fight} />
        <Stack gap="xs" grow>
          <Row gap="xs">
            <Text variant="label" grow>
              {capitalTerm('boss')}
            </Text>
            <WayIn />
          </Row>
          <Text variant="figure">{fight.boss.name}</Text>
          <ProgressBar fraction={fight.hp / fight.maxHp} tone="health" />
          <Row justify="space-between" wrap>
            <Text variant="caption">{hpText(fight)}</Text>
            <Text variant="caption" tone={defeated ? 'gold' : 'muted'}>
              {defeated ? 'Defeated' : `${timeLeft} left`}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
