import { setNumbers } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { markSet } from '../../actions/workout';
import { useCatalog } from '../data';
import { takesPlates } from './ExerciseMenu';
import { findSet } from './loggerState';
import { PlatesSheet } from './PlatesSheet';
import { SetMenu } from './SetMenu';
import { useLogger, useLoggerState } from './useLogger';

export function SetSheet({ name, id }: { name: 'menu' | 'plates'; id: number }): ReactNode {
  const { edit, remove, show, closeSheet } = useLogger();
  const catalog = useCatalog();
  const place = useLoggerState(({ session }) => findSet(session, id));
  if (!place) return null;
  const { set, exercise } = place;
  const catalogExercise = catalog.exercise(exercise.exerciseId);
  if (name === 'plates') {
    return <PlatesSheet exercise={catalogExercise} weightKg={set.weightKg} onClose={closeSheet} />;
  }

  return (
    <SetMenu
      set={set}
      number={setNumbers(exercise.sets)[exercise.sets.indexOf(set)] ?? 1}
      onMark={(marks) => edit(markSet, { setId: id, ...marks })}
      onPlates={
        takesPlates(catalogExercise) ? () => show({ of: 'set', name: 'plates', id }) : undefined
      }
      onRemove={() => remove({ kind: 'set', id })}
      onClose={closeSheet}
    />
  );
}
