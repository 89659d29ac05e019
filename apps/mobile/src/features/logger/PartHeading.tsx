import type { PlanPart, SessionExercise } from '@tokkun/rules';
import findLast from 'lodash/findLast';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Text } from '../../ui';
import { useLoggerState } from './useLogger';

const HEADINGS: Record<PlanPart, string> = {
  'warm-up': 'Warm-up',
  main: 'Strength',
  accessory: 'Strength',
  core: 'Core',
  cardio: 'Cardio',
  stretch: 'Cool-down',
};

function getHeading({
  target,
  superset,
}: Pick<SessionExercise, 'target' | 'superset'>): string | null {
  // A heading of its own would split core work from the rest of its superset.
  return target && HEADINGS[target.part === 'core' && superset !== null ? 'main' : target.part];
}

/** Names a part of a planned workout above its first exercise. */
export function PartHeading({ id }: { id: number }): ReactNode {
  const heading = useLoggerState(({ session: { exercises } }) => {
    const index = exercises.findIndex((exercise) => exercise.id === id);
    const plannedAbove = findLast(
      exercises.slice(0, index),
      (exercise) => exercise.target !== null,
    );
    const [above, own] = [plannedAbove, exercises[index]].map(
      (exercise) => exercise && getHeading(exercise),
    );
    return own === above ? null : own;
  });
  return (
    heading && (
      <Text variant="label" tone="accent" role="heading" style={styles.heading}>
        {heading}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
