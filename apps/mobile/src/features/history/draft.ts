import type { Exercise } from '@tokkun/contract';
import {
  DEFAULT_REST_SECONDS,
  EMPTY_SET,
  appendSet,
  removeFromList,
  restoreToList,
  updateSets,
} from '@tokkun/rules';
import type {
  ExerciseList,
  Removal,
  RemovalTarget,
  SessionExercise,
  SessionSet,
} from '@tokkun/rules';

import { NO_GUIDANCE, type NewExercise } from '../../db/sessionExerciseRepo';

/** The exercises of a workout in the editor. Rows that are not stored yet have negative ids. */
export interface Draft {
  exercises: ExerciseList;
  /** The undo stack, oldest first. */
  removals: readonly Removal[];
  lowestId: number;
}

export type DraftAction =
  | { type: 'add-exercise'; exercise: NewExercise }
  | { type: 'add-set'; sessionExerciseId: number }
  | { type: 'change-set'; sessionExerciseId: number; set: SessionSet }
  | { type: 'change-note'; sessionExerciseId: number; note: string }
  | { type: 'remove'; target: RemovalTarget }
  | { type: 'undo' }
  | { type: 'clear-undo' };

export const createDraft = (exercises: ExerciseList): Draft => ({
  exercises,
  removals: [],
  lowestId: 0,
});

export function createNewDraft(exercises: readonly NewExercise[]): Draft {
  return exercises.reduce(
    (draft, exercise) => reduceDraft(draft, { type: 'add-exercise', exercise }),
    createDraft([]),
  );
}

export function createBlankExercise({ id, stat, logging, category }: Exercise): NewExercise {
  const restSeconds = DEFAULT_REST_SECONDS[category];
  return {
    exerciseId: id,
    stat,
    logging,
    note: '',
    superset: null,
    restSeconds,
    sets: [EMPTY_SET],
  };
}

function applyAction(
  { exercises, removals, lowestId }: Draft,
  action: DraftAction,
): Partial<Draft> {
  const id = lowestId - 1;
  switch (action.type) {
    case 'add-exercise': {
      const sets = action.exercise.sets.map((set, index) => ({
        ...set,
        id: id - index - 1,
        rejected: {},
      }));
      const added = { ...NO_GUIDANCE, ...action.exercise, id, sets };
      return { exercises: [...exercises, added], lowestId: id - sets.length };
    }
    case 'add-set':
      return { exercises: appendSet(exercises, action.sessionExerciseId, id), lowestId: id };
    case 'change-set':
      return {
        exercises: updateSets(exercises, action.sessionExerciseId, ({ sets }) =>
          sets.map((set) => (set.id === action.set.id ? action.set : set)),
        ),
      };
    case 'change-note':
      return {
        exercises: exercises.map((exercise) =>
          exercise.id === action.sessionExerciseId ? { ...exercise, note: action.note } : exercise,
        ),
      };
    case 'remove': {
      const result = removeFromList(exercises, action.target);
      return { exercises: result.exercises, removals: removals.concat(result.removal ?? []) };
    }
    case 'undo': {
      const removal = removals.at(-1);
      if (!removal) return {};
      return { exercises: restoreToList(exercises, removal), removals: removals.slice(0, -1) };
    }
    case 'clear-undo':
      return { removals: [] };
  }
}

function tickAllSets(exercise: SessionExercise): SessionExercise {
  if (exercise.sets.every((set) => set.done)) return exercise;
  return { ...exercise, sets: exercise.sets.map((set) => ({ ...set, done: true })) };
}

/** Every set stays ticked, so that one with a bad value stops the save instead of being dropped. */
export function reduceDraft(draft: Draft, action: DraftAction): Draft {
  const changed = { ...draft, ...applyAction(draft, action) };
  return { ...changed, exercises: changed.exercises.map(tickAllSets) };
}
