import type { Instant } from '../calendar';
import type { Plan, PlanItem, Profile, Routine } from '../plan/model';
import { CREATED_ID_PREFIX, findRoutine } from '../plan/schedule';
import { getBaseSets } from '../plan/volume';
import { TEXT_LIMITS } from '../workout/setLimits';
import { normalizeSupersets } from './itemList';
import type { RoutineDraft } from './model';

/** Made from the time, so that a deleted routine's id is not used again. */
export function createRoutineId(plan: Plan, now: Instant): string {
  const id = CREATED_ID_PREFIX + now.toString(36);
  return findRoutine(plan, id) ? createRoutineId(plan, now + 1) : id;
}

/** `name`, or "`name` 2" and so on if `takenNames` has it. */
export function getUniqueName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map((takenName) => takenName.toLowerCase()));
  let candidate = name;
  for (let number = 2; taken.has(candidate.toLowerCase()); number += 1) {
    const suffix = ` ${number}`;
    candidate = name.slice(0, TEXT_LIMITS.name - suffix.length) + suffix;
  }
  return candidate;
}

interface VolumeContext {
  profile: Pick<Profile, 'maxMinutes'>;
  trainedWeeks: number;
}

/** A generated lift whose sets the user left alone keeps growing, unless time is limited. */
function toStoredItem(item: PlanItem, { profile, trainedWeeks }: VolumeContext): PlanItem {
  const hasFixedSets = item.hasFixedSets || profile.maxMinutes !== null;
  const storedItem = { ...item, hasFixedSets, droppedAtStep: null };
  return { ...storedItem, sets: getBaseSets(storedItem, trainedWeeks) };
}

/** Adds `draft` to the stored plan as an own routine, or replaces the routine that has its id. */
export function upsertRoutine(
  plan: Plan,
  { id, name, items }: RoutineDraft & { id: string },
  context: VolumeContext,
): Plan {
  const routine: Routine = {
    id,
    name: name.trim(),
    origin: 'own',
    items: normalizeSupersets(items).map((item) => toStoredItem(item, context)),
  };
  const routines = findRoutine(plan, id)
    ? plan.routines.map((other) => (other.id === id ? routine : other))
    : [...plan.routines, routine];
  return { ...plan, routines };
}
