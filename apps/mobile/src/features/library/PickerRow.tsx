import type { Experience } from '@tokkun/contract';
import { levelsBelow } from '@tokkun/rules';
import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StoredExercise } from '../../db/catalogRepo';
import { space } from '../../theme/tokens';
import { Icon, IconButton, ListRow, Row, Stack } from '../../ui';
import { labelOf } from '../../utils/labels';
import { DemoButton } from './DemoButton';
import { describeExercise } from './ExerciseRow';

interface PickerRowProps {
  exercise: StoredExercise;
  experience?: Experience;
  recent: boolean;
  selected: boolean;
  onPress(exercise: StoredExercise): void;
  onPreview(exercise: StoredExercise): void;
  /** Shows a checkbox for multiple selection. */
  onToggle?(exercise: StoredExercise): void;
}

export const PickerRow = memo(function PickerRow({
  exercise,
  experience,
  recent,
  selected,
  onPress,
  onPreview,
  onToggle,
}: PickerRowProps): ReactNode {
  const isAboveLevel = !!experience && levelsBelow(experience, exercise) < 0;
  const level = `${labelOf(exercise.difficulty)}${isAboveLevel ? ', above your level' : ''}`;
  const details = [
    recent && 'Recent',
    experience && !exercise.custom && level,
    describeExercise(exercise),
  ];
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
          subtitle={compact(details).join(' · ')}
          right={isAboveLevel ? <Icon name="warning-outline" size={18} tone="gold" /> : null}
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
