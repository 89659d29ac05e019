import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';

import type { StoredExercise } from '../../db/catalogRepo';
import { ListRow } from '../../ui';
import { equipmentListLabel, labelOf } from '../../utils/labels';
import { ExercisePoster } from './ExercisePoster';

interface ExerciseRowProps {
  exercise: StoredExercise;
  /** Takes the chevron's place. */
  right?: ReactNode;
  onPress(exercise: StoredExercise): void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  right,
  onPress,
}: ExerciseRowProps): ReactNode {
  const { category, muscles, equipment, custom } = exercise;
  const focus = category === 'cardio' ? category : (muscles[0] ?? category);
  return (
    <ListRow
      title={exercise.name}
      subtitle={compact([custom && 'Custom', labelOf(focus), equipmentListLabel(equipment)]).join(
        ' · ',
      )}
      left={<ExercisePoster exercise={exercise} size={52} />}
      right={right}
      onPress={() => onPress(exercise)}
    />
  );
});
