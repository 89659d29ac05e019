import { listLandedHits } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readPastFights, type BossView } from '../../queries/game/readBoss';
import { BelowFold, Card, Section, Stack, Text } from '../../ui';
import { useRead } from '../data';
import { WeekPlanCard } from '../weekPlan/WeekPlanCard';
import { BossHeading } from './BossHeading';
import { BossLinks } from './BossLinks';
import { DamageLog } from './DamageLog';
import { PastFightCard } from './PastFightCard';
import { Spoils } from './Spoils';

export function BossDetails(view: BossView): ReactNode {
  const { fight, weekPlan } = view;
  return (
    <Stack gap="md">
      <BossHeading fight={fight} />
      {fight.hp > 0 ? <WeekPlanCard plan={weekPlan} hasMissionsButton /> : <Spoils fight={fight} />}
      <BelowFold>
        <FightHistory {...view} />
      </BelowFold>
    </Stack>
  );
}

function FightHistory({ fight, damageLog, unclaimed }: BossView): ReactNode {
  const previous = useRead(readPastFights, null).data?.[0];
  return (
    <>
      {unclaimed.map((victory) => (
        <PastFightCard key={victory.weekStart} fight={victory} />
      ))}
      <DamageLog hits={listLandedHits(fight, damageLog)} />
      <Card gap="sm">
        <Text variant="label" role="heading">
          What is known
        </Text>
        <Text>{fight.boss.lore}</Text>
      </Card>
      {fight.hp > 0 && <Spoils fight={fight} />}
      {previous?.status === 'escaped' && (
        <Section title="The one that got away">
          <PastFightCard fight={previous} />
        </Section>
      )}
      <BossLinks weekStart={fight.weekStart} hasPastFights={previous !== undefined} />
    </>
  );
}
