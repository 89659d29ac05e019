import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import type { StoredExercise } from '../../db/catalogRepo';
import { ListRow } from '../../ui';
import { equipmentListLabel, labelOf } from '../../utils/labels';
import { ExercisePoster } from './ExercisePoster';

/** "Custom · Chest · Barbell, bench" */
export function describeExercise({ category, muscles, equipment, custom }: StoredExercise): string {
  const focus = category === 'cardio' ? category : (muscles[0] ?? category);
  return compact([custom && 'Custom', labelOf(focus), equipmentListLabel(equipment)]).join(' · ');
}

interface ExerciseRowProps {
  exercise: StoredExercise;
  onPress(exercise: StoredExercise): void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  onPress,
}: ExerciseRowProps): ReactNode {
  return (
    <ListRow
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      left={<ExercisePoster exercise={exercise} size={52} />}
      onPress={() => onPress(exercise)}
    />
  );
});
