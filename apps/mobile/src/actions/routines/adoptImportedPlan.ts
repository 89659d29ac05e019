import { EQUIPMENT } from '@tokkun/contract';
import { createRoutineId, getUniqueName, type Plan, type Routine } from '@tokkun/rules';
import intersection from 'lodash/intersection';

import type { Account } from '../../account/account';
import { findEquivalent, type ImportedPlan } from '../../queries/routines/readImportedPlan';
import { requireUnlocked } from '../errors';
import { updatePlan } from '../plan/updatePlan';
import { applySchedule } from './schedule';
import { assertRoutineCount } from './validation';

function createOwnRoutine(account: Account, plan: Plan, detected: Routine): Routine {
  const takenNames = plan.routines.filter(({ origin }) => origin === 'own').map(({ name }) => name);
  return {
    ...detected,
    id: createRoutineId(plan, account.now()),
    name: getUniqueName(detected.name, takenNames),
  };
}

/** Adds the routines that the user lacks, and takes their schedule. No routine is deleted. */
export async function adoptImportedPlan(account: Account, imported: ImportedPlan): Promise<void> {
  requireUnlocked(account);
  await updatePlan(account, ({ profile, plan: previous }) => {
    const plan = { ...previous, routines: [...previous.routines] };
    const storedIds = new Map<string | null, string>();
    for (const detected of imported.routines) {
      const existing = findEquivalent(previous.routines, detected);
      const routine = existing ?? createOwnRoutine(account, plan, detected);
      if (!existing) plan.routines.push(routine);
      storedIds.set(detected.id, routine.id);
    }
    assertRoutineCount(plan);

    const { days, rotation } = imported.schedule;
    const equipment = intersection(EQUIPMENT, [...profile.equipment, ...imported.missingEquipment]);
    return {
      profile: { ...profile, equipment },
      plan: applySchedule(plan, {
        days: days.map((day) => ({ ...day, routineId: storedIds.get(day.routineId) ?? null })),
        rotation: rotation.flatMap((id) => storedIds.get(id) ?? []),
      }),
    };
  });
}
