import { useState, type ReactNode } from 'react';

import { removeCustomExercise } from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';
import { ConfirmSheet, IconButton, MenuSheet } from '../../ui';
import { useAction, useRead } from '../data';
import { CustomExerciseSheet } from './CustomExerciseSheet';
import { MergeExerciseSheet } from './MergeExerciseSheet';
import { describeEquipmentConflict, describeRemoval } from './planUsage';

const MERGE_LABEL = 'Merge into another exercise';

interface CustomExerciseMenuProps {
  exercise: StoredExercise;
  onMerged(targetId: string): void;
  onRemoved(): void;
}

export function CustomExerciseMenu({
  exercise,
  onMerged,
  onRemoved,
}: CustomExerciseMenuProps): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'merge' | 'remove' | null>(null);
  const remove = useAction(removeCustomExercise, onRemoved);
  const training = useRead(readCurrentTraining).data;
  const close = (): void => setSheet(null);
  if (!training) return null;

  return (
    <>
      {exercise.retired ? (
        <IconButton
          icon="git-merge-outline"
          label={MERGE_LABEL}
          onPress={() => setSheet('merge')}
        />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label="Edit or remove"
          onPress={() => setSheet('menu')}
        />
      )}
      {sheet === 'menu' && (
        <MenuSheet
          title={exercise.name}
          items={[
            { label: 'Edit exercise', icon: 'create-outline', onPress: () => setSheet('edit') },
            { label: MERGE_LABEL, icon: 'git-merge-outline', onPress: () => setSheet('merge') },
            {
              label: 'Remove from library',
              icon: 'trash-outline',
              danger: true,
              onPress: () => setSheet('remove'),
            },
          ]}
          onClose={close}
        />
      )}
      {sheet === 'edit' && (
        <CustomExerciseSheet
          start={exercise}
          getEquipmentWarning={(equipment) =>
            describeEquipmentConflict(exercise, equipment, training)
          }
          onClose={close}
        />
      )}
      {sheet === 'merge' && (
        <MergeExerciseSheet
          source={exercise}
          training={training}
          onMerged={onMerged}
          onClose={close}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          title="Remove this exercise?"
          message={describeRemoval(exercise, training)}
          confirmLabel="Remove"
          danger
          busy={remove.busy}
          onConfirm={() => remove.run(exercise.id)}
          onClose={close}
        />
      )}
    </>
  );
}
