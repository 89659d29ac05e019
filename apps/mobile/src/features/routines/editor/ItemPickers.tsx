import { createItem, hasExercise, transferItem, type PlanItem } from '@tokkun/rules';
import { useMemo, type ReactNode } from 'react';

import type { StoredExercise } from '../../../db/catalogRepo';
import { readRecentExerciseIds } from '../../../queries/library/exerciseHistory';
import { applySavedRest } from '../../../queries/routines/readRoutineEditor';
import { useCatalog, useRead, useServices } from '../../data';
import { ExercisePicker } from '../../library';
import { sortBySimilarity } from '../../library/sortBySimilarity';
import { useEditor } from './useEditor';

export function AddItemsPicker({ onClose }: { onClose(): void }): ReactNode {
  const { items, profile, preferences, dispatch } = useEditor();
  const catalog = useCatalog();
  const { toast } = useServices();
  const recentIds = useRead(readRecentExerciseIds);
  // Waiting keeps the rows from reordering under a tap.
  if (recentIds.isPending) return null;

  function addExercises(exerciseIds: string[]): void {
    const exercises = exerciseIds.map((id) => catalog.exercise(id));
    const duplicate = exercises.find(({ id }) => hasExercise({ items }, id));
    if (duplicate) toast(`${duplicate.name} is already in this routine.`);
    const newItems = exercises
      .filter(({ id }) => !hasExercise({ items }, id))
      .map((exercise) => applySavedRest(createItem(exercise, profile), preferences));
    dispatch({ type: 'add', items: newItems });
    onClose();
  }

  return (
    <ExercisePicker
      title="Add exercise"
      recentIds={recentIds.data}
      onPick={({ id }) => addExercises([id])}
      onPickMany={addExercises}
      onClose={onClose}
    />
  );
}

interface SwapItemPickerProps {
  item: PlanItem;
  onSwap(item: PlanItem): void;
  onClose(): void;
}

/** Offers any exercise, the most similar first. */
export function SwapItemPicker({ item, onSwap, onClose }: SwapItemPickerProps): ReactNode {
  const { items, profile, preferences } = useEditor();
  const catalog = useCatalog();
  const current = catalog.exercise(item.exerciseId);
  const candidates = useMemo(() => {
    const unused = catalog.exercises.filter(({ id }) => !hasExercise({ items }, id));
    return sortBySimilarity(unused, current, profile.equipment);
  }, [catalog, items, current, profile]);

  function swapFor(replacement: StoredExercise): void {
    const swapped = transferItem(item, { current, replacement }, createItem(replacement, profile));
    onSwap(applySavedRest(swapped, preferences));
    onClose();
  }

  return (
    <ExercisePicker
      title={`Swap ${current.name}`}
      exercises={candidates}
      replacing={current}
      onPick={swapFor}
      onClose={onClose}
    />
  );
}
