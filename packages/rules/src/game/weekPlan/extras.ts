import type { Mission } from '@tokkun/contract';
import pull from 'lodash/pull';

import type { LocalDate } from '../../calendar';
import type { ExerciseLookup } from '../../plan/model';
import { estimateMissionMinutes, getMissionDamage } from '../missions';
import { dayNumber, takeTurn } from '../turns';
import { isCoolDown, selectFinisher } from './finisher';
import type { ListedSession } from './model';
import type { MissionSize } from './sizes';
import type { ExtraSlot } from './slots';

export function createExtra(mission: Mission, date: LocalDate): ListedSession {
  return {
    kind: isCoolDown(mission) ? 'finisher' : 'mission',
    id: mission.id,
    name: mission.name,
    date,
    minutes: estimateMissionMinutes(mission),
    damage: getMissionDamage(mission),
  };
}

/** Varies with the date. A day that has a workout gets mobility, if the size has any. */
export function fillSlot(slot: ExtraSlot, { missions }: MissionSize): ListedSession {
  const preferred = missions.filter((mission) =>
    slot.hasWorkout ? mission.kind === 'mobility' : !isCoolDown(mission),
  );
  const candidates = preferred.length > 0 ? preferred : missions;
  return createExtra(takeTurn(candidates, dayNumber(slot.date) + slot.index), slot.date);
}

/**
 * One extra for each of `sizes`, which are ascending. Those of a cool-down's size follow the next
 * workouts as finishers. The others fill `slots` in order, longest first.
 */
export function scheduleExtras(
  sizes: readonly MissionSize[],
  slots: readonly ExtraSlot[],
  getExercise: ExerciseLookup,
): ListedSession[] {
  const freeSlots = [...slots];
  const finishers: ListedSession[] = [];
  const missionSizes: MissionSize[] = [];
  for (const size of sizes) {
    const slot = freeSlots.find(({ hasWorkout, index }) => hasWorkout && index === 0);
    const finisher = slot && selectFinisher(size.missions, slot.routine?.items ?? [], getExercise);
    if (finisher) {
      finishers.push(createExtra(finisher, slot.date));
      pull(freeSlots, slot);
    } else {
      missionSizes.unshift(size);
    }
  }
  const missions = freeSlots.flatMap((slot, index) => {
    const size = missionSizes[index];
    return size ? fillSlot(slot, size) : [];
  });
  return [...finishers, ...missions];
}
