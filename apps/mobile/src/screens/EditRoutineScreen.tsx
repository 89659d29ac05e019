import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { RoutineEditor } from '../features/routines/editor/RoutineEditor';
import type { ScreenProps } from '../navigation/types';
import { readRoutineEditor } from '../queries/routines/readRoutineEditor';
import { Header, Notice, Screen } from '../ui';

export function EditRoutineScreen({ route }: ScreenProps<'EditRoutine'>): ReactNode {
  const read = useRead(readRoutineEditor, route.params);
  if (read.data) return <RoutineEditor view={read.data} />;
  return (
    <Screen header={<Header title="Routine" />}>
      <Loaded read={read}>
        {() => (
          <Notice
            icon="trash-outline"
            title="No longer here"
            message="It was deleted. Go back to see the rest."
          />
        )}
      </Loaded>
    </Screen>
  );
}
