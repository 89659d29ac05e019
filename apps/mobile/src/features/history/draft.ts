import type { Exercise } from '@tokkun/contract';
import {
  EMPTY_SET,
  typeIntoSet,
  type Session,
  type SessionExercise,
  type SessionSet,
  type SetField,
  type Unit,
} from '@tokkun/rules';

import type { SetMarks } from '../../actions/workout';

export type DraftExercise = Pick<
  SessionExercise,
  'id' | 'exerciseId' | 'logging' | 'note' | 'superset' | 'sets'
>;

/**
 * A finished workout while it is being corrected. Every set stays ticked, so that one with a bad
 * value stops the save instead of being dropped from it.
 */
export interface SessionDraft extends Pick<Session, 'name' | 'note'> {
  sessionId: number;
  exercises: DraftExercise[];
}

export function draftOf({ id, name, note, exercises }: Session): SessionDraft {
  return { sessionId: id, name, note, exercises };
}

/** Below zero, where no stored row has one. */
const freshId = (rows: { id: number }[]): number => Math.min(0, ...rows.map(({ id }) => id)) - 1;

export function withExercise(
  draft: SessionDraft,
  { id: exerciseId, logging }: Exercise,
): SessionDraft {
  const added = {
    id: freshId(draft.exercises),
    exerciseId,
    logging,
    note: '',
    superset: null,
    sets: [],
  };
  return { ...draft, exercises: [...draft.exercises, withAnotherSet(added)] };
}

/** An exercise that is left with no sets leaves the workout. */
export function withChanged(draft: SessionDraft, changed: DraftExercise): SessionDraft {
  const exercises = draft.exercises.map((exercise) =>
    exercise.id === changed.id ? changed : exercise,
  );
  return { ...draft, exercises: exercises.filter(({ sets }) => sets.length > 0) };
}

export function withAnotherSet(exercise: DraftExercise): DraftExercise {
  const { sets } = exercise;
  const last = sets.at(-1) ?? EMPTY_SET;
  const added = {
    ...last,
    id: freshId(sets),
    done: true,
    warmUp: false,
    effort: null,
    rejected: {},
  };
  return { ...exercise, sets: [...sets, added] };
}

export function withoutSet(exercise: DraftExercise, setId: number): DraftExercise {
  return { ...exercise, sets: exercise.sets.filter(({ id }) => id !== setId) };
}

export function withMarks(
  exercise: DraftExercise,
  set: SessionSet,
  marks: SetMarks,
): DraftExercise {
  return withSet(exercise, { ...set, ...marks });
}

export function withTyped(
  exercise: DraftExercise,
  set: SessionSet,
  { field, text, unit }: { field: SetField; text: string; unit: Unit },
): DraftExercise {
  return withSet(exercise, { ...typeIntoSet(set, field, text, unit), done: true });
}

function withSet(exercise: DraftExercise, changed: SessionSet): DraftExercise {
  return { ...exercise, sets: exercise.sets.map((set) => (set.id === changed.id ? changed : set)) };
}
