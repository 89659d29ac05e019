import { estimateDayMinutes, plannedWork, sessionXp } from '@tokkun/rules';
import type { PlanDay, PlanPart, Profile } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';

import { Button, ListGroup, Row, Section, Stack, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useCatalog } from '../data';
import { PlanItemRow } from './PlanItemRow';
import { SwapSheet } from './SwapSheet';

const SECTION_OF: Record<PlanPart, string> = {
  'warm-up': 'Warm-up',
  main: 'Strength',
  accessory: 'Strength',
  core: 'Strength',
  cardio: 'Cardio',
  stretch: 'Stretches',
};

interface WorkoutDayProps {
  day: PlanDay;
  profile: Profile;
  onMove(): void;
}

export function WorkoutDay({ day, profile, onMove }: WorkoutDayProps): ReactNode {
  const [swapping, setSwapping] = useState<string | null>(null);
  const minutes = estimateDayMinutes(day, useCatalog().exercise);
  const sections = groupBy(day.items, ({ part }) => SECTION_OF[part]);
  return (
    <Stack role="tabpanel" aria-label={day.name} gap="lg">
      <Stack>
        <Row gap="sm">
          <Text variant="heading" role="heading" grow>
            {day.name}
          </Text>
          <Button label="Move" icon="calendar-outline" variant="plain" small onPress={onMove} />
        </Row>
        <Text tone="muted">
          {formatCount(day.items.length, 'exercise')} · {minutes} min · about{' '}
          {sessionXp(plannedWork(day)).total} XP
        </Text>
      </Stack>
      {Object.entries(sections).map(([title, items]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {items.map((item) => (
              <PlanItemRow
                key={item.exerciseId}
                item={item}
                onSwap={() => setSwapping(item.exerciseId)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {swapping && (
        <SwapSheet
          day={day}
          exerciseId={swapping}
          profile={profile}
          onClose={() => setSwapping(null)}
        />
      )}
    </Stack>
  );
}
