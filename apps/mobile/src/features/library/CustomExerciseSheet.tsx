import { zodResolver } from '@hookform/resolvers/zod';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  exerciseDraftSchema,
  isNameTaken,
  NAME_TAKEN,
  saveCustomExercise,
  type ExerciseDraft,
} from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import { Button, Sheet } from '../../ui';
import { DiscardSheet } from '../../ui/DiscardSheet';
import { useAction, useCatalog } from '../data';
import { CustomExerciseFields } from './CustomExerciseFields';

const BLANK: ExerciseDraft = {
  name: '',
  category: 'strength',
  logging: 'weight-reps',
  muscles: [],
  equipment: [],
  instructions: '',
};

export interface DraftError {
  field: 'category' | 'muscles' | 'equipment';
  message: string;
}

interface CustomExerciseSheetProps {
  /** What the form begins with. With an id it edits that exercise. */
  start: Partial<ExerciseDraft> & { id?: string };
  /** A further rule of the caller's, such as a swap's. It is checked before anything is saved. */
  validateDraft?(draft: ExerciseDraft): DraftError | null;
  getEquipmentWarning?(equipment: ExerciseDraft['equipment']): string | null;
  onSaved?(exercise: StoredExercise): void;
  onClose(): void;
}

export function CustomExerciseSheet({
  start,
  validateDraft,
  getEquipmentWarning,
  onSaved,
  onClose,
}: CustomExerciseSheetProps): ReactNode {
  const { exercises } = useCatalog();
  const [leaving, setLeaving] = useState(false);
  const { name, muscles } = exerciseDraftSchema.shape;
  const { control, handleSubmit, formState } = useForm<ExerciseDraft>({
    defaultValues: { ...BLANK, ...start, name: start.id ? start.name : upperFirst(start.name) },
    resolver: zodResolver(
      exerciseDraftSchema
        .extend({
          name: name.refine((text) => !isNameTaken(exercises, text, start.id), NAME_TAKEN),
          muscles: muscles.min(1, 'Choose the muscle that works hardest'),
        })
        .superRefine((draft, context) => {
          const error = validateDraft?.(draft);
          if (error)
            context.addIssue({ code: 'custom', path: [error.field], message: error.message });
        }),
    ),
  });
  const save = useAction(saveCustomExercise, (exercise) => {
    onClose();
    onSaved?.(exercise);
  });
  const submit = handleSubmit((draft) => save.run(draft, start.id));

  return (
    <>
      <Sheet
        title={start.id ? 'Edit exercise' : 'New exercise'}
        onClose={formState.isDirty ? () => setLeaving(true) : onClose}
        footer={<Button label="Save exercise" busy={save.busy} onPress={submit} />}
      >
        <CustomExerciseFields control={control} getEquipmentWarning={getEquipmentWarning} />
      </Sheet>
      {leaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </>
  );
}
