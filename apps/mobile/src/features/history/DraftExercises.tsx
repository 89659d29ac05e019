import type { ExerciseList } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Button, useIsPainted } from '../../ui';
import { ExercisePicker } from '../library';
import { createBlankExercise, type DraftAction } from './draft';
import { DraftExerciseCard } from './DraftExerciseCard';

const VISIBLE_CARD_COUNT = 2;

interface DraftExercisesProps {
  exercises: ExerciseList;
  dispatch(action: DraftAction): void;
}

export function DraftExercises({ exercises, dispatch }: DraftExercisesProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const mountedExercises = useIsPainted() ? exercises : exercises.slice(0, VISIBLE_CARD_COUNT);
  return (
    <>
      {mountedExercises.map((exercise) => (
        <DraftExerciseCard key={exercise.id} draft={exercise} dispatch={dispatch} />
      ))}
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ExercisePicker
          title="Add exercise"
          onPick={(exercise) => {
            setIsPicking(false);
            dispatch({ type: 'add-exercise', exercise: createBlankExercise(exercise) });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
