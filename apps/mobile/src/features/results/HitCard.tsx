import type { ReactNode } from 'react';

import type { FightView } from '../../queries/game/fightView';
import { MovingBar, Row, Stack, Text } from '../../ui';
import { BossPortrait } from '../boss/BossPortrait';
import { hpText } from '../boss/fightText';
import { SummarySection } from './RewardSummary';

export function HitCard({ fight, hpBefore }: { fight: FightView; hpBefore: number }): ReactNode {
  return (
    <SummarySection accessible>
      <Row gap="md">
        <BossPortrait fight={fight} size={52} />
        <Stack gap="xs" grow>
          <Text variant="figure">{fight.boss.name}</Text>
          <MovingBar from={hpBefore / fight.maxHp} to={fight.hp / fight.maxHp} tone="health" />
          <Text variant="caption">{hpText(fight)}</Text>
        </Stack>
      </Row>
      {fight.quote && <Text tone="muted">“{fight.quote}”</Text>}
    </SummarySection>
  );
}
