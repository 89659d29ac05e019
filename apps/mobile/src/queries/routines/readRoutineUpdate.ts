import { compareWithRoutine, findRoutine, mondayOf } from '@tokkun/rules';
import type { LocalDate, PlanItem, Routine, RoutineUpdate } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCurrentTraining } from '../settings/readCurrentTraining';

/** A routine as the logger held it at Finish, with the sets that were left unticked. */
export interface PerformedRoutine {
  routineId: string;
  day: LocalDate;
  items: PlanItem[];
}

export interface RoutineUpdateView extends RoutineUpdate {
  routine: Routine;
}

/** Null if there is nothing to offer. */
export async function readRoutineUpdate(
  account: Account,
  performed: PerformedRoutine | undefined,
): Promise<RoutineUpdateView | null> {
  // A workout of an earlier week may differ only because the routine has since gained a set.
  if (!performed || performed.day < mondayOf(account.today())) return null;
  const routine = findRoutine((await readCurrentTraining(account)).plan, performed.routineId);
  if (!routine || performed.items.length === 0) return null;
  const update = compareWithRoutine(routine.items, performed.items);
  return update.changes.length > 0 ? { ...update, routine } : null;
}
