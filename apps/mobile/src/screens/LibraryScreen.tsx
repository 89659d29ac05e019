import { useCallback, useState, type ReactNode } from 'react';

import { CustomExerciseSheet } from '../features/library/CustomExerciseSheet';
import { ExerciseBrowser } from '../features/library/ExerciseBrowser';
import type { RenderRow } from '../features/library/ExerciseList';
import { ExerciseRow } from '../features/library/ExerciseRow';
import type { ScreenProps } from '../navigation/types';
import { Header, Screen } from '../ui';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const [newName, setNewName] = useState<string | null>(null);
  const open = useCallback(
    ({ id }: { id: string }) => navigation.navigate('ExerciseDetail', { exerciseId: id }),
    [navigation],
  );
  const renderRow = useCallback<RenderRow>(
    (exercise) => <ExerciseRow exercise={exercise} onPress={open} />,
    [open],
  );

  return (
    <Screen header={<Header title="Exercise library" />} ownScroll>
      <ExerciseBrowser renderRow={renderRow} onCreate={setNewName} />
      {newName !== null && (
        <CustomExerciseSheet
          start={{ name: newName }}
          onSaved={open}
          onClose={() => setNewName(null)}
        />
      )}
    </Screen>
  );
}
