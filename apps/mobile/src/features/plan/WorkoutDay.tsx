import type { PlanPart, Profile, Routine } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';

import type { NextTarget } from '../../queries/plan/readNextTargets';
import { Button, Row, Section, Stack, Text } from '../../ui';
import { useCatalog } from '../data';
import { PlanItemList } from './PlanItemList';
import { SwapSheet } from './SwapSheet';
import { describeRoutineSize } from './wording';

const SECTION_OF: Record<PlanPart, string> = {
  'warm-up': 'Warm-up',
  main: 'Strength',
  accessory: 'Strength',
  core: 'Strength',
  cardio: 'Cardio',
  stretch: 'Stretches',
};

interface WorkoutDayProps {
  routine: Routine;
  nextTargets: readonly NextTarget[];
  profile: Profile;
  onMove?(): void;
}

export function WorkoutDay({ routine, nextTargets, profile, onMove }: WorkoutDayProps): ReactNode {
  const [swapping, setSwapping] = useState<string | null>(null);
  const catalog = useCatalog();
  const sections = groupBy(routine.items, ({ part }) => SECTION_OF[part]);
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
        </Row>
        <Text tone="muted">{describeRoutineSize(routine, catalog.exercise)}</Text>
      </Stack>
      {Object.entries(sections).map(([title, items]) => (
        <Section key={title} title={title}>
          <PlanItemList
            items={items}
            getNextTarget={(item) => nextTargets[routine.items.indexOf(item)]}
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
