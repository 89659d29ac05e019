import { createRoutineId, findRoutine, upsertRoutine } from '@tokkun/rules';
import type { Plan, PlanItem, RoutineDraft } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { clearSavedRests, readAllPreferences } from '../../db/exercisePreferenceRepo';
import type { Training } from '../../db/trainingRepo';
import { applySavedRest } from '../../queries/routines/readRoutineEditor';
import { requireUnlocked, UserError } from '../errors';
import { updatePlan } from '../plan/updatePlan';
import { assertRoutineCount, findItemsError, findNameError } from './validation';

function applyDraft(account: Account, plan: Plan, draft: RoutineDraft, training: Training): Plan {
  if (draft.id !== null && !findRoutine(plan, draft.id)) {
    throw new UserError('That routine is no longer in your plan.');
  }
  const error = findItemsError(draft, account.catalog.getState().exercise);
  if (error) throw new UserError(error);
  const id = draft.id ?? createRoutineId(plan, account.now());
  const changedPlan = upsertRoutine(plan, { ...draft, id }, training);
  assertRoutineCount(changedPlan);
  return changedPlan;
}

/**
 * A rest saved in the logger overrides every routine's. Where `items` differ from it, it is copied
 * into the routines and cleared, so that only the edited routine changes.
 */
async function releaseSavedRests(sql: Sql, plan: Plan, items: PlanItem[]): Promise<Plan> {
  const preferences = await readAllPreferences(sql);
  const editedIds = items
    .filter((item) => applySavedRest(item, preferences).restSeconds !== item.restSeconds)
    .map(({ exerciseId }) => exerciseId);
  await clearSavedRests(sql, editedIds);
  const routines = plan.routines.map((routine) => ({
    ...routine,
    items: routine.items.map((item) =>
      editedIds.includes(item.exerciseId) ? applySavedRest(item, preferences) : item,
    ),
  }));
  return { ...plan, routines };
}

/** Saves the editor's draft. A new routine is unscheduled. */
export async function saveRoutine(account: Account, draft: RoutineDraft): Promise<void> {
  requireUnlocked(account);
  await updatePlan(account, async ({ profile, plan }, training, sql) => {
    const error = findNameError(draft, plan);
    if (error) throw new UserError(error);
    const releasedPlan = await releaseSavedRests(sql, plan, draft.items);
    return { profile, plan: applyDraft(account, releasedPlan, draft, training) };
  });
}

/** Saves what a workout changed in its routine. Rests saved in the logger stay in force. */
export async function updateRoutineFromWorkout(
  account: Account,
  draft: RoutineDraft,
): Promise<void> {
  requireUnlocked(account);
  await updatePlan(account, ({ profile, plan }, training) => ({
    profile,
    plan: applyDraft(account, plan, draft, training),
  }));
}
