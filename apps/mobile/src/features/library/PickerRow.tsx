import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StoredExercise } from '../../db/catalogRepo';
import { space } from '../../theme/tokens';
import { IconButton, ListRow, Row, Stack } from '../../ui';
import { DemoButton } from './DemoButton';
import { describeExercise } from './ExerciseRow';

interface PickerRowProps {
  exercise: StoredExercise;
  recent: boolean;
  selected: boolean;
  onPress(exercise: StoredExercise): void;
  onPreview(exercise: StoredExercise): void;
  /** Shows a checkbox for multiple selection. */
  onToggle?(exercise: StoredExercise): void;
}

export const PickerRow = memo(function PickerRow({
  exercise,
  recent,
  selected,
  onPress,
  onPreview,
  onToggle,
}: PickerRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      <DemoButton
        exercise={exercise}
        label={`Preview ${exercise.name}`}
        onPress={() => onPreview(exercise)}
      />
      <Stack grow>
        <ListRow
          title={exercise.name}
          subtitle={`${recent ? 'Recent · ' : ''}${describeExercise(exercise)}`}
          right={null}
          onPress={() => onPress(exercise)}
        />
      </Stack>
      {onToggle && (
        <IconButton
          role="checkbox"
          aria-checked={selected}
          label={`Select ${exercise.name}`}
          icon={selected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={selected ? 'accent' : 'muted'}
          onPress={() => onToggle(exercise)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingLeft: space.lg, paddingRight: space.xs } });
