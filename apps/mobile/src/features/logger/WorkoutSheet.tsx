import type { ReactNode } from 'react';

import { noteSession, renameSession } from '../../actions/workout';
import { MenuSheet } from '../../ui';
import { AbandonSheet } from './AbandonSheet';
import { AddPicker } from './ExercisePickers';
import type { WorkoutSheetName } from './loggerState';
import { ReorderSheet } from './ReorderSheet';
import { TextSheet } from './TextSheet';
import { useLogger, useLoggerState } from './useLogger';

export function WorkoutSheet({ name }: { name: WorkoutSheetName }): ReactNode {
  const { edit, show, closeSheet } = useLogger();
  const session = useLoggerState((state) => state.session);
  const open = (next: WorkoutSheetName) => () => show({ of: 'workout', name: next });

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
      return <AddPicker />;
    case 'reorder':
      return <ReorderSheet />;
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
