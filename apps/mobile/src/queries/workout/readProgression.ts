import { barWeightKg, suggestSets } from '@tokkun/rules';
import type { Abilities, Performance, SuggestedSets, Target } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readPerformances, readRecentWorkoutDays } from '../../db/exerciseSummaryRepo';

/** What decides which harder and easier versions may be advised. */
export type VersionFilter = Pick<Abilities, 'equipment' | 'limits'>;

export interface Progression {
  getHistory(exerciseId: string): Performance[];
  /** `inSession` holds the ids of the workout's exercises. */
  suggest(exerciseId: string, target: Target | null, inSession: readonly string[]): SuggestedSets;
}

/** Reads what the suggestions for `exerciseIds` need, so that Plan and the logger agree. */
export async function readProgression(
  sql: Sql,
  account: Account,
  exerciseIds: readonly string[],
  { equipment, limits }: VersionFilter,
): Promise<Progression> {
  const histories = await readPerformances(sql, exerciseIds, account.now());
  const recentWorkoutDays = await readRecentWorkoutDays(sql, account.now());
  const catalog = account.catalog.getState();
  const settings = account.settings.getState();
  const getHistory = (exerciseId: string): Performance[] => histories.get(exerciseId) ?? [];
  return {
    getHistory,
    suggest: (exerciseId, target, inSession) =>
      suggestSets({
        exercise: catalog.exercise(exerciseId),
        target,
        history: getHistory(exerciseId),
        recentWorkoutDays,
        today: account.today(),
        unit: settings.unit,
        barKg: barWeightKg(settings),
        ownedEquipment: equipment,
        limits,
        catalog: catalog.exercises,
        inSession,
      }),
  };
}
