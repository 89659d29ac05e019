import type { Equipment } from '@tokkun/contract';
import difference from 'lodash/difference';
import type { ReactNode } from 'react';

import type { StoredExercise } from '../../db/catalogRepo';
import { Text } from '../../ui';
import { equipmentListLabel } from '../../utils/labels';

interface ExerciseWarningProps {
  exercise: StoredExercise;
  ownedEquipment: readonly Equipment[];
}

/** Marks a planned exercise that has left the library, or needs equipment that the user lacks. */
export function ExerciseWarning({ exercise, ownedEquipment }: ExerciseWarningProps): ReactNode {
  const missingEquipment = difference(exercise.equipment, ownedEquipment);
  if (!exercise.retired && missingEquipment.length === 0) return null;
  return (
    <Text variant="caption" tone="gold">
      {exercise.retired
        ? 'No longer in your library'
        : `Not in your equipment: ${equipmentListLabel(missingEquipment)}`}
    </Text>
  );
}
