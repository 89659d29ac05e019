import type { Category, Equipment, LoggingKind } from '@tokkun/contract';
import compact from 'lodash/compact';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';

import type { ExerciseDraft } from '../../actions/library';
import { FieldError, Segmented, Text, TextField } from '../../ui';
import { DropdownField } from '../../ui/Dropdown';
import { CATEGORY_OPTIONS, EQUIPMENT_OPTIONS, MUSCLE_OPTIONS } from './options';

const LOGGING_LABELS: Record<LoggingKind, string> = {
  'weight-reps': 'Weight and reps',
  'bodyweight-reps': 'Bodyweight reps',
  'assisted-reps': 'Assisted reps',
  time: 'Time',
  'weight-time': 'Weight and time',
  'time-distance': 'Time and distance',
};

/** The usual way comes first. */
const WAYS_TO_LOG: Record<Category, LoggingKind[]> = {
  strength: ['weight-reps', 'bodyweight-reps', 'assisted-reps', 'time', 'weight-time'],
  cardio: ['time-distance', 'time'],
  stretch: ['time'],
};

interface CustomExerciseFieldsProps {
  control: Control<ExerciseDraft>;
  getEquipmentWarning?(equipment: Equipment[]): string | null;
}

export function CustomExerciseFields({
  control,
  getEquipmentWarning,
}: CustomExerciseFieldsProps): ReactNode {
  const name = useController({ control, name: 'name' });
  const muscles = useController({ control, name: 'muscles' });
  const instructions = useController({ control, name: 'instructions' });
  const category = useController({ control, name: 'category' }).field;
  const logging = useController({ control, name: 'logging' }).field;
  const equipment = useController({ control, name: 'equipment' }).field;
  const [mainMuscle = null, secondMuscle = null] = muscles.field.value;
  const { errors } = useFormState({ control });
  const equipmentWarning = getEquipmentWarning?.(equipment.value);

  return (
    <>
      <TextField
        label="Name"
        ref={name.field.ref}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <Segmented
        label="Category"
        kind="choice"
        options={CATEGORY_OPTIONS}
        value={category.value}
        onChange={(chosen) => {
          if (chosen !== category.value) logging.onChange(WAYS_TO_LOG[chosen][0]);
          category.onChange(chosen);
        }}
      />
      {errors.category?.message && <FieldError>{errors.category.message}</FieldError>}
      <DropdownField
        label="Main muscle"
        options={MUSCLE_OPTIONS}
        value={mainMuscle}
        onChange={(muscle) => muscles.field.onChange(compact([muscle, secondMuscle]))}
        error={muscles.fieldState.error?.message}
      />
      {mainMuscle && (
        <DropdownField
          label="Also works"
          options={[{ value: null, label: 'Nothing else' }, ...MUSCLE_OPTIONS]}
          value={secondMuscle}
          onChange={(muscle) => muscles.field.onChange(compact([mainMuscle, muscle]))}
        />
      )}
      <DropdownField
        label="Logged as"
        options={union(WAYS_TO_LOG[category.value], [logging.value]).map((value) => ({
          value,
          label: LOGGING_LABELS[value],
        }))}
        value={logging.value}
        onChange={logging.onChange}
      />
      <DropdownField<string>
        label="Equipment"
        options={EQUIPMENT_OPTIONS}
        value={equipment.value[0] ?? 'none'}
        onChange={(item) => equipment.onChange(item === 'none' ? [] : [item])}
        error={errors.equipment?.message}
      />
      {equipmentWarning && (
        <Text variant="caption" tone="gold" role="alert">
          {equipmentWarning}
        </Text>
      )}
      <TextField
        label="Instructions (optional)"
        multiline
        value={instructions.field.value}
        onChangeText={instructions.field.onChange}
        error={instructions.fieldState.error?.message}
      />
    </>
  );
}
