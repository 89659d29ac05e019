import type { Mission } from '@tokkun/contract';
import { damageOf, estimateMissionMinutes, missionWork, sessionXp, takeTurn } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Badge, Card, Icon, Row, Stack, Text } from '../../ui';
import { useCatalog } from '../data';
import { ExercisePoster } from '../library';

export interface MissionProps {
  mission: Mission;
  isBossDefeated: boolean;
}

export function MissionWorth({ mission, isBossDefeated }: MissionProps): ReactNode {
  const catalog = useCatalog();
  const xp = sessionXp(missionWork(mission)).total;
  const isStanding = mission.steps.every(({ exerciseId }) => !catalog.exercise(exerciseId).onFloor);
  return (
    <Row gap="xs" wrap>
      <Badge tone="text" label={`${estimateMissionMinutes(mission)} min`} />
      <Badge label={`+${xp} XP`} />
      {!isBossDefeated && <Badge tone="danger" label={`${damageOf(xp)} damage`} />}
      {isStanding && <Badge tone="text" label="Standing" />}
    </Row>
  );
}

export function MissionCard({
  mission,
  isBossDefeated,
  onPress,
}: MissionProps & { onPress(): void }): ReactNode {
  // Missions open with much the same warm-up, so the middle step is the one that tells them apart.
  const { exerciseId } = takeTurn(mission.steps, Math.floor(mission.steps.length / 2));
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <ExercisePoster exercise={useCatalog().exercise(exerciseId)} size={60} />
        <Stack grow>
          <Text variant="figure">{mission.name}</Text>
          <Text variant="caption">{mission.summary}</Text>
        </Stack>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </Row>
      <MissionWorth mission={mission} isBossDefeated={isBossDefeated} />
    </Card>
  );
}
