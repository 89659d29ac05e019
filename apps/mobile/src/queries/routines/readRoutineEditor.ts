import { TEXT_LIMITS, findRoutine, getUniqueName, inferItems } from '@tokkun/rules';
import type { Plan, PlanItem, Profile, RoutineDraft } from '@tokkun/rules';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readAllPreferences, type Preferences } from '../../db/exercisePreferenceRepo';
import { readFinishedSession } from '../../db/sessionReadRepo';
import { readTraining } from '../../db/trainingRepo';

export type DraftSource =
  | { kind: 'blank' }
  | { kind: 'routine' | 'copy'; routineId: string }
  | { kind: 'workout'; sessionId: number };

export interface RoutineEditorView {
  draft: RoutineDraft;
  plan: Plan;
  profile: Profile;
  preferences: Preferences;
}

/** Gives `item` the rest that the logger would use. */
export function applySavedRest(item: PlanItem, preferences: Preferences): PlanItem {
  return {
    ...item,
    restSeconds: preferences.get(item.exerciseId)?.restSeconds ?? item.restSeconds,
  };
}

function createCopy({ routines }: Plan, name: string, items: PlanItem[]): RoutineDraft {
  const takenNames = routines.map((routine) => routine.name);
  return {
    id: null,
    name: getUniqueName(name.slice(0, TEXT_LIMITS.name), takenNames),
    items: items.map((item) => ({ ...item, hasFixedSets: true })),
  };
}

async function readDraft(
  sql: Sql,
  account: Account,
  plan: Plan,
  source: DraftSource,
): Promise<RoutineDraft | null> {
  switch (source.kind) {
    case 'blank':
      return { id: null, name: '', items: [] };
    case 'routine':
      return findRoutine(plan, source.routineId);
    case 'copy': {
      const routine = findRoutine(plan, source.routineId);
      return routine && createCopy(plan, `${routine.name} copy`, routine.items);
    }
    case 'workout': {
      const session = await readFinishedSession(sql, source.sessionId);
      const { exercise } = account.catalog.getState();
      return session && createCopy(plan, session.name, inferItems(session, exercise));
    }
  }
}

/** Null if the routine or the workout of `source` has been deleted. */
export function readRoutineEditor(
  account: Account,
  source: DraftSource,
): Promise<RoutineEditorView | null> {
  return account.db.read(async (sql) => {
    const { plan, profile } = await readTraining(sql, account.today());
    const draft = await readDraft(sql, account, plan, source);
    if (!draft) return null;
    const preferences = await readAllPreferences(sql);
    const items = draft.items.map((item) => applySavedRest(item, preferences));
    return { draft: { id: draft.id, name: draft.name, items }, plan, profile, preferences };
  });
}
