import type { Mission, MissionKind } from '@tokkun/contract';
import { damageOf, formatDuration, missionWork, sessionXp } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Badge, Card, Crest, Icon, Row, Stack, Text, type IconName } from '../../ui';

const KIND_ICONS: Record<MissionKind, IconName> = {
  mobility: 'leaf',
  cardio: 'pulse',
  core: 'shield-half',
};

export function MissionWorth({ mission }: { mission: Mission }): ReactNode {
  const work = missionWork(mission);
  const xp = sessionXp(work).total;
  return (
    <Row gap="xs" wrap>
      <Badge tone="text" label={formatDuration(work.seconds)} />
      <Badge label={`+${xp} XP`} />
      <Badge tone="danger" label={`${damageOf(xp)} damage`} />
    </Row>
  );
}

export function MissionCard({
  mission,
  onPress,
}: {
  mission: Mission;
  onPress(): void;
}): ReactNode {
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <Crest icon={KIND_ICONS[mission.kind]} />
        <Stack grow>
          <Text variant="figure">{mission.name}</Text>
          <Text variant="caption">{mission.summary}</Text>
        </Stack>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </Row>
      <MissionWorth mission={mission} />
    </Card>
  );
}
