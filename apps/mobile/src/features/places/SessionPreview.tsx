import { isLift, type PlanItem } from '@tokkun/rules';
import differenceBy from 'lodash/differenceBy';
import type { ReactNode } from 'react';

import { Notice, Row, Section, Stack, Text } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { ExercisePoster } from '../library';
import { joinWords } from '../plan/fitWording';
import { describeDose } from '../plan/wording';

interface SessionPreviewProps {
  items: PlanItem[];
  plannedItems: PlanItem[];
}

export function SessionPreview({ items, plannedItems }: SessionPreviewProps): ReactNode {
  const catalog = useCatalog();
  const unit = useUnit();
  if (items.length === 0) {
    return (
      <Notice
        icon="alert-circle-outline"
        title="Nothing in this workout fits"
        message="Choose more time, or another place."
      />
    );
  }
  const omittedNames = differenceBy(plannedItems, items, 'exerciseId')
    .filter((item) => isLift(item) || item.part === 'cardio')
    .map(({ exerciseId }) => catalog.exercise(exerciseId).name);

  return (
    <Section title="You will do">
      {items.map((item, index) => {
        const exercise = catalog.exercise(item.exerciseId);
        return (
          <Row key={index} accessible gap="md">
            <ExercisePoster exercise={exercise} size={40} />
            <Stack grow>
              <Text variant="strong">{exercise.name}</Text>
              <Text variant="caption">
                {describeDose(item, exercise, unit)}
                {item.superset !== null && ' · in rounds'}
              </Text>
            </Stack>
          </Row>
        );
      })}
      {omittedNames.length > 0 && (
        <Text variant="caption">Not today: {joinWords(omittedNames)}.</Text>
      )}
    </Section>
  );
}
