import { useNavigation } from '@react-navigation/native';
import { MISSION_KINDS, type Mission, type MissionKind } from '@tokkun/contract';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useState, type ReactNode } from 'react';

import { Segmented, Stack, Text } from '../../ui';
import { MissionCard } from './MissionCard';
import { MissionSheet } from './MissionSheet';

const KINDS = MISSION_KINDS.map((value) => ({ value, label: upperFirst(value) }));

export function MissionList({ missions }: { missions: readonly Mission[] }): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<MissionKind>('mobility');
  const [opened, setOpened] = useState<Mission | null>(null);
  useEffect(() => navigation.addListener('blur', () => setOpened(null)), [navigation]);

  return (
    <Stack gap="md">
      <Text tone="muted">
        Short, guided and gentle enough for any day, with no equipment. One or two a day is plenty.
      </Text>
      <Segmented label="Kind" options={KINDS} value={kind} onChange={setKind} />
      {missions
        .filter((mission) => mission.kind === kind)
        .map((mission) => (
          <MissionCard key={mission.id} mission={mission} onPress={() => setOpened(mission)} />
        ))}
      {opened && <MissionSheet mission={opened} onClose={() => setOpened(null)} />}
    </Stack>
  );
}
