import type { Mission } from '@tokkun/contract';

import { memoizeWeakly } from '../memoizeWeakly';
import { damageOf } from './boss';
import { missionWork, sessionXp } from './work';

const SECONDS_BETWEEN_SETS = 5;

/** Includes the time between sets. */
export const estimateMissionMinutes = memoizeWeakly((mission: Mission): number => {
  const { sets, seconds } = missionWork(mission);
  return Math.round((seconds + sets * SECONDS_BETWEEN_SETS) / 60);
});

export const getMissionDamage = memoizeWeakly((mission: Mission): number =>
  damageOf(sessionXp(missionWork(mission)).total),
);

/** `maxMinutes` is null for no limit. */
export function filterMissionsByMinutes(
  missions: readonly Mission[],
  maxMinutes: number | null,
): Mission[] {
  return missions.filter((mission) => estimateMissionMinutes(mission) <= (maxMinutes ?? Infinity));
}
