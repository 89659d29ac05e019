import type { ReactNode } from 'react';

import { addExercises, noteSession, renameSession } from '../../actions/workout';
import { MenuSheet } from '../../ui';
import { ExercisePicker } from '../library';
import { AbandonSheet } from './AbandonSheet';
import type { WorkoutSheetName } from './loggerState';
import { TextSheet } from './TextSheet';
import { useLogger, useLoggerState } from './useLogger';

export function WorkoutSheet({ name }: { name: WorkoutSheetName }): ReactNode {
  const { edit, choose, show, closeSheet, setState } = useLogger();
  const session = useLoggerState((state) => state.session);
  const open = (next: WorkoutSheetName) => () => show({ of: 'workout', name: next });

  async function add(exerciseId: string): Promise<void> {
    await choose(addExercises, [exerciseId]);
    setState((state) => {
      const [first] = state.session.exercises.at(-1)?.sets ?? [];
      return { spotlight: first ? { setId: first.id } : null };
    });
  }

  switch (name) {
    case 'menu':
      return (
        <MenuSheet
          title={session.name}
          onClose={closeSheet}
          items={[
            { label: 'Add exercise', icon: 'add', onPress: open('add') },
            {
              label: session.note ? 'Edit note' : 'Add note',
              icon: 'create-outline',
              onPress: open('note'),
            },
            { label: 'Rename', icon: 'text-outline', onPress: open('name') },
            {
              label: 'Abandon workout',
              icon: 'trash-outline',
              danger: true,
              onPress: open('abandon'),
            },
          ]}
        />
      );
    case 'add':
      return (
        <ExercisePicker title="Add exercise" onPick={({ id }) => add(id)} onClose={closeSheet} />
      );
    case 'note':
      return (
        <TextSheet
          title="Workout note"
          kind="note"
          initial={session.note}
          onSave={(note) => edit(noteSession, note)}
          onClose={closeSheet}
        />
      );
    case 'name':
      return (
        <TextSheet
          title="Rename workout"
          kind="name"
          initial={session.name}
          onSave={(typed) => edit(renameSession, typed)}
          onClose={closeSheet}
        />
      );
    case 'abandon':
      return <AbandonSheet kind="workout" onClose={closeSheet} />;
  }
}
