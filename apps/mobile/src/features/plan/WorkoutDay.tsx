import { useNavigation } from '@react-navigation/native';
import { groupBySuperset } from '@tokkun/rules';
import type { PlanItem, PlanPart, Profile, Routine } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import type { NextTarget } from '../../queries/plan/readNextTargets';
import { Button, IconButton, Row, Section, Stack, Text, useIsPainted } from '../../ui';
import { useCatalog } from '../data';
import { PlanItemList } from './PlanItemList';
import { SwapSheet } from './SwapSheet';
import { describeRoutineSize } from './wording';

/** The exercises and supersets that fit on a tall phone's first screenful. */
const FIRST_SCREEN_GROUP_COUNT = 6;

const SECTION_OF: Record<PlanPart, string> = {
  'warm-up': 'Warm-up',
  main: 'Strength',
  accessory: 'Strength',
  core: 'Strength',
  cardio: 'Cardio',
  stretch: 'Stretches',
};

/** Keeps the routine's order and its supersets, so an own routine may have two sections with one title. */
function splitIntoSections(groups: readonly PlanItem[][]): [title: string, items: PlanItem[]][] {
  const sections: [string, PlanItem[]][] = [];
  for (const group of groups) {
    const title = SECTION_OF[group[0]?.part ?? 'main'];
    const [lastTitle, lastItems] = sections.at(-1) ?? [];
    if (lastTitle === title) lastItems?.push(...group);
    else sections.push([title, [...group]]);
  }
  return sections;
}

interface WorkoutDayProps {
  routine: Routine;
  nextTargets: readonly NextTarget[];
  profile: Profile;
  onMove?(): void;
}

export function WorkoutDay({ routine, nextTargets, profile, onMove }: WorkoutDayProps): ReactNode {
  const navigation = useNavigation();
  const [swapping, setSwapping] = useState<string | null>(null);
  const catalog = useCatalog();
  const groups = groupBySuperset(routine.items);
  const mountedGroups = useIsPainted() ? groups : groups.slice(0, FIRST_SCREEN_GROUP_COUNT);
  return (
    <Stack role="tabpanel" aria-label={routine.name} gap="lg">
      <Stack>
        <Row gap="sm">
          <Text variant="heading" role="heading" grow>
            {routine.name}
          </Text>
          {onMove && (
            <Button label="Move" icon="calendar-outline" variant="plain" small onPress={onMove} />
          )}
          <IconButton
            icon="create-outline"
            label={`Edit ${routine.name}`}
            tone="accent"
            onPress={() =>
              navigation.navigate('EditRoutine', { kind: 'routine', routineId: routine.id })
            }
          />
        </Row>
        <Text tone="muted">{describeRoutineSize(routine, catalog.exercise)}</Text>
      </Stack>
      {splitIntoSections(mountedGroups).map(([title, items], index) => (
        <Section key={index} title={title}>
          <PlanItemList
            items={items}
            getNextTarget={(item) => nextTargets[routine.items.indexOf(item)]}
            ownedEquipment={profile.equipment}
            onSwap={setSwapping}
          />
        </Section>
      ))}
      {swapping && (
        <SwapSheet
          routine={routine}
          exerciseId={swapping}
          profile={profile}
          onClose={() => setSwapping(null)}
        />
      )}
    </Stack>
  );
}
