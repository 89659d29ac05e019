import { suitsLimits } from '@tokkun/rules';
import { useMemo, type ReactNode } from 'react';

import { addExercises, swapSessionExercise } from '../../actions/workout';
import { readRecentExerciseIds } from '../../queries/library/exerciseHistory';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { readSessionAbilities } from '../../queries/workout/readSessionAbilities';
import { useCatalog, useRead } from '../data';
import { ExercisePicker } from '../library';
import { sortBySimilarity } from '../library/sortBySimilarity';
import { useLogger } from './useLogger';

// Each picker waits for its read, so that rows never reorder under a tap. The reads only sort the
// list, so a failed one still opens the picker.

export function AddPicker(): ReactNode {
  const logger = useLogger();
  const recentIds = useRead(readRecentExerciseIds);
  if (recentIds.isPending) return null;

  async function addAndReveal(exerciseIds: string[]): Promise<void> {
    await logger.choose(addExercises, exerciseIds);
    const [firstSet] = logger.getState().session.exercises.at(-exerciseIds.length)?.sets ?? [];
    if (firstSet) logger.setState({ spotlight: { setId: firstSet.id } });
  }

  return (
    <ExercisePicker
      title="Add exercise"
      recentIds={recentIds.data}
      onPick={({ id }) => addAndReveal([id])}
      onPickMany={addAndReveal}
      onClose={logger.closeSheet}
    />
  );
}

export function SwapPicker({ entry }: { entry: LoggerExercise }): ReactNode {
  const { choose, closeSheet } = useLogger();
  const catalog = useCatalog();
  const { data: abilities, isPending } = useRead(readSessionAbilities);
  const original = catalog.exercise(entry.exerciseId);
  const candidates = useMemo(() => {
    const suitable = catalog.exercises.filter((exercise) =>
      suitsLimits(exercise, abilities?.limits ?? []),
    );
    return sortBySimilarity(suitable, original, abilities?.equipment ?? []);
  }, [catalog, original, abilities]);
  if (isPending) return null;

  return (
    <ExercisePicker
      title="Swap exercise"
      exercises={candidates}
      replacing={original}
      experience={abilities?.experience}
      onPick={({ id }) =>
        choose(swapSessionExercise, { sessionExerciseId: entry.id, exerciseId: id })
      }
      onClose={closeSheet}
    />
  );
}
