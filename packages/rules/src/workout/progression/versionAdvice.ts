import type { Equipment, Exercise } from '@tokkun/contract';

import { suitsLimits, type Limit } from '../../plan/limits';
import { canEquip } from '../../plan/traits';
import type { Advice, LoggedSet } from '../model';

/** The reps needed before an advanced one-sided version, which nearly doubles the load. */
const MIN_REPS_FOR_ONE_SIDED = 20;

export interface VersionInput {
  exercise: Exercise;
  ownedEquipment: readonly Equipment[];
  limits: readonly Limit[];
  catalog: readonly Exercise[];
  /** Exercises that are part of the session, and so are not advised as another version. */
  inSession: readonly string[];
}

/** The nearest version in `direction` that suits the user's equipment and limits. */
function findVersion(
  direction: 'harder' | 'easier',
  { exercise, catalog, ownedEquipment, limits, inSession }: VersionInput,
): Exercise | null {
  const seen = new Set([exercise.id]);
  let id = exercise[direction];
  while (id !== null && !seen.has(id)) {
    seen.add(id);
    const version = catalog.find((candidate) => candidate.id === id);
    if (
      version &&
      canEquip(ownedEquipment, version) &&
      suitsLimits(version, limits) &&
      !inSession.includes(id)
    ) {
      return version;
    }
    id = version?.[direction] ?? null;
  }
  return null;
}

/** The next step for an exercise that was completed in `sets` with no logged weight. */
export function adviseHarder(sets: readonly LoggedSet[], input: VersionInput): Advice | null {
  const { equipment, logging, perSide } = input.exercise;
  if (equipment.includes('band')) return { kind: 'stronger-band' };
  if (logging === 'weight-reps' || logging === 'weight-time') return { kind: 'add-weight' };
  const version = findVersion('harder', input);
  if (!version) return null;
  const isLargeStep = version.difficulty === 'advanced' && version.perSide && !perSide;
  if (isLargeStep && sets.some(({ reps }) => (reps ?? 0) < MIN_REPS_FOR_ONE_SIDED)) return null;
  return { kind: 'harder-version', exerciseId: version.id };
}

/** The step back for an exercise whose load cannot be reduced. */
export function adviseEasier(input: VersionInput): Advice {
  if (input.exercise.equipment.includes('band')) return { kind: 'lighter-band' };
  const version = findVersion('easier', input);
  return version ? { kind: 'easier-version', exerciseId: version.id } : { kind: 'swap-exercise' };
}
