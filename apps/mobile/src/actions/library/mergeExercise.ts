import { LOGGING_KINDS, type Exercise } from '@tokkun/contract';
import { createReplacement, hasExercise, normalizeSupersets, transferItem } from '@tokkun/rules';
import type { LocalDate, PlanItem, Routine } from '@tokkun/rules';
import chunk from 'lodash/chunk';

import type { Account } from '../../account/account';
import { retireCustomExercise } from '../../db/customExerciseRepo';
import type { Sql } from '../../db/database';
import {
  moveImportReferences,
  movePreference,
  moveSessionExercises,
  readSessionIdsOfExercise,
} from '../../db/exerciseMergeRepo';
import { deleteSummaries } from '../../db/exerciseSummaryRepo';
import { saveFormerName } from '../../db/formerNameRepo';
import { IN_LIST } from '../../db/rows';
import { readSessions } from '../../db/sessionReadRepo';
import { readTraining, saveTraining } from '../../db/trainingRepo';
import { requireUnlocked, UserError } from '../errors';
import { deriveFromSessions } from '../workout/history';
import { isCompatibleLogging } from './customExercise';
import { requireCustom } from './customExerciseEdits';

const SESSIONS_PER_BATCH = 200;

/** Each entry keeps its `stat`, so the XP and stats that it earned do not change. */
async function mergeHistory(sql: Sql, source: Exercise, target: Exercise): Promise<void> {
  const sessionIds = await readSessionIdsOfExercise(sql, source.id);
  await moveSessionExercises(
    sql,
    { sourceId: source.id, targetId: target.id },
    target.logging,
    LOGGING_KINDS.filter((kind) => isCompatibleLogging(kind, target.logging)),
  );
  for (const ids of chunk(sessionIds, SESSIONS_PER_BATCH)) {
    const clauses = `NOT INDEXED WHERE id ${IN_LIST} AND status = 'finished'`;
    const sessions = await readSessions(sql, clauses, JSON.stringify(ids));
    await deriveFromSessions(
      sql,
      sessions,
      await deleteSummaries(
        sql,
        sessions.map(({ id }) => id),
      ),
    );
  }
}

async function mergeRoutines(
  sql: Sql,
  source: Exercise,
  target: Exercise,
  today: LocalDate,
): Promise<void> {
  const { profile, plan, basePlan } = await readTraining(sql, today);
  if (!basePlan.routines.some((routine) => hasExercise(routine, source.id))) return;

  function replaceItem(routine: Routine, item: PlanItem): PlanItem {
    const defaults = createReplacement(routine, item, target, profile);
    const exercises = { current: source, replacement: target };
    return { ...transferItem(item, exercises, defaults), note: item.note };
  }

  const routines = basePlan.routines.map((routine) => {
    if (!hasExercise(routine, source.id)) return routine;
    // A routine holds each exercise once. `basePlan` also has items that a time limit has dropped.
    const showsTarget = plan.routines.some(
      (shown) => shown.id === routine.id && hasExercise(shown, target.id),
    );
    const items = routine.items
      .filter(({ exerciseId }) => exerciseId !== (showsTarget ? source.id : target.id))
      .map((item) => (item.exerciseId === source.id ? replaceItem(routine, item) : item));
    return { ...routine, items: normalizeSupersets(items) };
  });
  await saveTraining(sql, profile, { ...basePlan, routines }, today);
}

/** Moves a custom exercise's sets, records and routine items to `targetId`, and retires it. */
export async function mergeExercise(
  account: Account,
  sourceId: string,
  targetId: string,
): Promise<void> {
  requireUnlocked(account);
  const source = requireCustom(account, sourceId);
  const target = account.catalog.getState().exercise(targetId);
  if (targetId === sourceId || target.retired) {
    throw new UserError('Choose another exercise from your library.');
  }
  await account.writeWithCatalog(async (sql) => {
    await mergeHistory(sql, source, target);
    await mergeRoutines(sql, source, target, account.today());
    await movePreference(sql, { sourceId, targetId });
    await moveImportReferences(sql, { sourceId, targetId });
    await saveFormerName(sql, source.name, targetId);
    await retireCustomExercise(sql, sourceId);
  });
}
