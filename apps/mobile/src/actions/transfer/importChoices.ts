import type { LocalDate, Measurement } from '@tokkun/rules';
import {
  subtractBodyWeight,
  type BodyWeightQuestion,
  type FileWorkout,
  type Reconciliation,
  type WorkoutChange,
} from '@tokkun/transfer';
import sortBy from 'lodash/sortBy';

/** What the user decides in the preview. */
export interface ImportChoices {
  /** The changed workouts that take the file's version. */
  takenSessionIds: ReadonlySet<number>;
  correctsUnits: boolean;
  restoresDeleted: boolean;
  skipsFuture: boolean;
  /** Null until the user has answered. */
  includesBodyWeight: boolean | null;
}

/** What a file offers, and what the user takes of it. */
export interface ImportOptions {
  reconciliation: Reconciliation;
  newMeasurements: Measurement[];
  bodyWeightQuestion: BodyWeightQuestion | null;
  today: LocalDate;
  choices: ImportChoices;
}

export interface ImportSelection {
  /** Oldest first. */
  workouts: FileWorkout[];
  changes: WorkoutChange[];
  measurements: Measurement[];
}

/** Nothing that is stored is lost unless the user asks for it. */
export function createDefaultChoices({ changed }: Reconciliation): ImportChoices {
  const extended = changed.filter(({ onlyAddsSets }) => onlyAddsSets);
  return {
    takenSessionIds: new Set(extended.map(({ sessionId }) => sessionId)),
    correctsUnits: false,
    restoresDeleted: false,
    skipsFuture: false,
    includesBodyWeight: null,
  };
}

export function applyChoices({
  reconciliation,
  newMeasurements,
  today,
  choices,
}: ImportOptions): ImportSelection {
  const { added, deleted, changed, inOtherUnit } = reconciliation;
  const isIncluded = ({ day }: { day: LocalDate }): boolean => !choices.skipsFuture || day <= today;
  const workouts = choices.restoresDeleted ? sortBy([...added, ...deleted], 'startedAt') : added;
  return {
    workouts: workouts.filter(isIncluded),
    changes: [
      ...changed.filter(({ sessionId }) => choices.takenSessionIds.has(sessionId)),
      ...(choices.correctsUnits ? inOtherUnit : []),
    ],
    measurements: newMeasurements.filter(isIncluded),
  };
}

export const isEmptySelection = ({ workouts, changes, measurements }: ImportSelection): boolean =>
  workouts.length + changes.length + measurements.length === 0;

/** `workout` with the weights that will be stored. */
export function applyBodyWeightChoice(
  workout: FileWorkout,
  { bodyWeightQuestion, choices }: ImportOptions,
): FileWorkout {
  if (!bodyWeightQuestion || !choices.includesBodyWeight) return workout;
  return {
    ...workout,
    entries: workout.entries.map((entry) => subtractBodyWeight(entry, bodyWeightQuestion)),
  };
}
