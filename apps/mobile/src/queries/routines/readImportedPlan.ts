import type { Equipment } from '@tokkun/contract';
import { detectPlan, type DetectedPlan, type Routine } from '@tokkun/rules';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import xorBy from 'lodash/xorBy';

import type { Account } from '../../account/account';
import { readLastImportedWeeks } from '../../db/routineRepo';
import { readTraining } from '../../db/trainingRepo';

export interface ImportedPlan extends DetectedPlan {
  /** What its routines use and the training settings lack. */
  missingEquipment: Equipment[];
}

/** The own routine that has the same exercises as `routine`. */
export function findEquivalent(
  routines: readonly Routine[],
  routine: Routine,
): Routine | undefined {
  return routines.find(
    ({ origin, items }) =>
      origin === 'own' && xorBy(items, routine.items, 'exerciseId').length === 0,
  );
}

/** The programme in the latest import. Null if it has none, or the user already has its routines. */
export function readImportedPlan(account: Account): Promise<ImportedPlan | null> {
  return account.db.read(async (sql) => {
    const { exercise } = account.catalog.getState();
    const detected = detectPlan(await readLastImportedWeeks(sql), exercise);
    if (!detected) return null;
    const { plan, profile } = await readTraining(sql, account.today());
    if (detected.routines.every((routine) => findEquivalent(plan.routines, routine))) return null;
    const usedEquipment = detected.routines.flatMap(({ items }) =>
      items.flatMap(({ exerciseId }) => exercise(exerciseId).equipment),
    );
    return { ...detected, missingEquipment: difference(uniq(usedEquipment), profile.equipment) };
  });
}
