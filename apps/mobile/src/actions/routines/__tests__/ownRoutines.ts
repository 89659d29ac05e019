import { ITEM_DEFAULTS, findRoutine, type PlanItem } from '@tokkun/rules';

import { saveRoutine } from '..';
import { readRoutineEditor } from '../../../queries/routines/readRoutineEditor';
import { readCurrentTraining } from '../../../queries/settings/readCurrentTraining';
import { readLogger } from '../../../queries/workout/readLogger';
import { startSession } from '../../workout';

export function buildItem(exerciseId: string, changes: Partial<PlanItem> = {}): PlanItem {
  const dose = { sets: 2, targetReps: 5, maxReps: 5, targetSeconds: null, restSeconds: 120 };
  return { ...ITEM_DEFAULTS, ...dose, exerciseId, part: 'main', hasFixedSets: true, ...changes };
}

export const readCurrentPlan = async (account) => (await readCurrentTraining(account)).plan;

export const readRoutine = async (account, routineId: string) =>
  findRoutine(await readCurrentPlan(account), routineId);

export const readDraft = async (account, routineId: string) =>
  (await readRoutineEditor(account, { kind: 'routine', routineId })).draft;

/** Returns the new routine's id. */
export async function createRoutine(account, name: string, items = [buildItem('push-up')]) {
  await saveRoutine(account, { id: null, name, items });
  return (await readCurrentPlan(account)).routines.find((routine) => routine.name === name).id;
}

/** Returns the logger's exercises. */
export async function startRoutine(account, routineId: string, options = {}) {
  await startSession(account, { kind: 'planned', routineId, ...options });
  return (await readLogger(account)).exercises;
}
