import type { Exercise, Mission } from '@tokkun/contract';

import { suitsLimits, type Limit } from './limits';
import type { Abilities, ExerciseCatalog } from './model';
import { findSubstitute } from './substitute';

type Step = Mission['steps'][number];

/** With more of its steps replaced, a mission no longer matches its name and summary. */
const MAX_REPLACED_FRACTION = 0.45;

function findStepSubstitute(
  step: Step,
  steps: readonly Step[],
  limits: Limit[],
  catalog: ExerciseCatalog,
): Exercise | null {
  const original = catalog.exercise(step.exerciseId);
  // A mission's holds are the gentlest that exist, so any other would be harder.
  if (original.category === 'strength') return null;

  const abilities: Abilities = { experience: 'beginner', equipment: [], limits };
  const usable = catalog.exercises.filter(
    ({ logging, perSide, onFloor }) =>
      logging === 'time' && (!perSide || step.sets % 2 === 0) && (!onFloor || original.onFloor),
  );
  const similar = usable.filter(
    ({ pattern, onFloor }) => pattern === original.pattern && onFloor === original.onFloor,
  );
  const index = steps.indexOf(step);
  const stepIds = steps.map(({ exerciseId }) => exerciseId);
  const adjacentIds = stepIds.slice(Math.max(0, index - 1), index + 2);
  return (
    findSubstitute(original, { abilities, exercises: similar, excludedIds: stepIds }) ??
    findSubstitute(original, { abilities, exercises: usable, excludedIds: adjacentIds })
  );
}

/**
 * The mission with a substitute for each step that `limits` exclude, or null if it does not suit
 * them. Sets and seconds never change, so it is worth the same XP and damage.
 */
export function adaptMission(
  mission: Mission,
  limits: Limit[],
  catalog: ExerciseCatalog,
): Mission | null {
  const unsuitableSteps = mission.steps.filter(
    ({ exerciseId }) => !suitsLimits(catalog.exercise(exerciseId), limits),
  );
  if (unsuitableSteps.length > mission.steps.length * MAX_REPLACED_FRACTION) return null;

  const steps = [...mission.steps];
  for (const step of unsuitableSteps) {
    const substitute = findStepSubstitute(step, steps, limits, catalog);
    if (!substitute) return null;
    steps[steps.indexOf(step)] = { ...step, exerciseId: substitute.id };
  }
  return { ...mission, steps };
}

/** The missions to offer someone with `limits`. */
export function adaptMissions(
  missions: readonly Mission[],
  limits: Limit[],
  catalog: ExerciseCatalog,
): Mission[] {
  return missions.flatMap((mission) => adaptMission(mission, limits, catalog) ?? []);
}
