import { BOSS } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { claimBoss } from '../../actions/game/claims';
import type { FightView } from '../../queries/game/fightView';
import { Badge, Card, Row, Text } from '../../ui';
import { ClaimButton } from '../results/ClaimButton';
import { useClaim } from '../results/useClaim';

export function BossClaim({ fight, small }: { fight: FightView; small?: boolean }): ReactNode {
  const claim = useClaim(claimBoss);
  return (
    <ClaimButton
      label="Claim rewards"
      subject={fight.boss.name}
      claimed={fight.claimed}
      small={small}
      onPress={() => claim.run(fight.weekStart)}
    />
  );
}

/** What the fight pays, with Claim once it is won. */
export function Spoils({ fight }: { fight: FightView }): ReactNode {
  const won = fight.status === 'defeated';
  return (
    <Card tone={won && !fight.claimed ? 'gold' : undefined}>
      <Text variant="label" role="heading">
        {won ? 'Victory rewards' : 'Win to earn'}
      </Text>
      <Row gap="sm" wrap>
        <Badge tone="gold" icon="flash" label={`${BOSS.rewardXp} XP`} />
        <Badge
          tone="gold"
          icon="trending-up"
          label={`Your ${BOSS.statsRaised} lowest stats each rise by ${BOSS.statBonus}`}
        />
        <Badge tone="gold" icon="ribbon" label={`Title: ${fight.boss.title}`} />
      </Row>
      {won && <BossClaim fight={fight} />}
    </Card>
  );
}
