import { useNavigation } from '@react-navigation/native';
import { MISSION_KINDS, type Mission, type MissionKind } from '@tokkun/contract';
import { estimateMissionMinutes } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useState, type ReactNode } from 'react';

import type { MissionsView } from '../../queries/workout/readMissions';
import { Section, Segmented, Stack, Text } from '../../ui';
import { MissionCard } from './MissionCard';
import { MissionSheet } from './MissionSheet';

const KINDS = MISSION_KINDS.map((value) => ({
  value,
  label: value === 'cool-down' ? 'Finisher' : upperFirst(value),
}));

function getLengthHeading(mission: Mission): string {
  const minutes = estimateMissionMinutes(mission);
  if (minutes < 10) return 'About 5 minutes';
  return minutes <= 15 ? '10 to 15 minutes' : 'About 20 minutes';
}

export function MissionList({ missions, isBossDefeated }: MissionsView): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<MissionKind>('mobility');
  const [opened, setOpened] = useState<Mission | null>(null);
  useEffect(() => navigation.addListener('blur', () => setOpened(null)), [navigation]);
  const missionsOfKind = missions.filter((mission) => mission.kind === kind);
  const sections = groupBy(sortBy(missionsOfKind, estimateMissionMinutes), getLengthHeading);

  return (
    <Stack gap="md">
      <Text tone="muted">
        Guided and gentle enough for any day, with no equipment. One or two a day is plenty.
      </Text>
      <Segmented label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {Object.entries(sections).map(([heading, sectionMissions]) => (
        <Section key={heading} title={heading}>
          {sectionMissions.map((mission) => (
            <MissionCard
              key={mission.id}
              mission={mission}
              isBossDefeated={isBossDefeated}
              onPress={() => setOpened(mission)}
            />
          ))}
        </Section>
      ))}
      {opened && (
        <MissionSheet
          mission={opened}
          isBossDefeated={isBossDefeated}
          onClose={() => setOpened(null)}
        />
      )}
    </Stack>
  );
}
