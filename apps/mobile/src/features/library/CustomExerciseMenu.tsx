import { useState, type ReactNode } from 'react';

import { removeCustomExercise } from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import { ConfirmSheet, IconButton, MenuSheet } from '../../ui';
import { useAction } from '../data';
import { CustomExerciseSheet } from './CustomExerciseSheet';

interface CustomExerciseMenuProps {
  exercise: StoredExercise;
  onRemoved(): void;
}

export function CustomExerciseMenu({ exercise, onRemoved }: CustomExerciseMenuProps): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'edit' | 'remove' | null>(null);
  const remove = useAction(removeCustomExercise, onRemoved);
  const close = (): void => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Edit or remove"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={exercise.name}
          items={[
            { label: 'Edit exercise', icon: 'create-outline', onPress: () => setSheet('edit') },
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
      {sheet === 'edit' && <CustomExerciseSheet start={exercise} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title="Remove this exercise?"
          message={`${exercise.name} leaves your library. The sets and records that you logged stay in your history.`}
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
