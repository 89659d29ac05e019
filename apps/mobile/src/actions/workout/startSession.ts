import {
  EMPTY_SET,
  repeatSet,
  sessionStartAt,
  type LocalDate,
  type SessionKind,
} from '@tokkun/rules';
import times from 'lodash/times';

import type { Account } from '../../account/account';
import type { Sql } from '../../db/database';
import { readActiveSummary, readFinishedSession } from '../../db/sessionReadRepo';
import { insertSessions, type NewSession } from '../../db/sessionRepo';
import { selectMissions } from '../../queries/workout/readMissions';
import { requireSubscription, UserError } from '../errors';
import { finishIfIdle } from './finishSession';
import { prepareExercises } from './prepareExercises';
import { FREE_WORKOUT_NAME, prepareRoutine, type RoutineChoice } from './prepareRoutine';

interface PlannedSource extends RoutineChoice {
  kind: 'planned';
  /** The missed date that this workout makes up. */
  makeUpFor?: LocalDate;
}

export type SessionSource =
  | PlannedSource
  | { kind: 'mission'; missionId: string }
  | { kind: 'empty' }
  | { kind: 'repeat'; sessionId: number };

export interface StartedSession {
  kind: SessionKind;
  /** A session was already running, so that one goes on and nothing new was started. */
  resumed: boolean;
}

type Outline = Pick<NewSession, 'kind' | 'name' | 'exercises'> & Partial<NewSession>;

export function startSession(account: Account, source: SessionSource): Promise<StartedSession> {
  return account.db.write(async (sql) => {
    const active = await readActiveSummary(sql);
    if (active && !(await finishIfIdle(sql, account))) return { kind: active.kind, resumed: true };
    requireSubscription(account);
    const outline = await outlineOf(sql, account, source);
    await insertSessions(sql, [
      {
        status: 'active',
        note: '',
        endedAt: null,
        routineId: null,
        scheduledDay: null,
        isAdapted: false,
        missionId: null,
        ...sessionStartAt(account.now()),
        ...outline,
      },
    ]);
    return { kind: outline.kind, resumed: false };
  });
}

async function outlineOf(sql: Sql, account: Account, source: SessionSource): Promise<Outline> {
  switch (source.kind) {
    case 'planned':
      return plannedOutline(sql, account, source);
    case 'mission':
      return missionOutline(sql, account, source.missionId);
    case 'repeat':
      return repeatedOutline(sql, account, source.sessionId);
    case 'empty':
      return { kind: 'free', name: FREE_WORKOUT_NAME, exercises: [] };
  }
}

async function plannedOutline(sql: Sql, account: Account, source: PlannedSource): Promise<Outline> {
  return {
    ...(await prepareRoutine(sql, account, source)),
    kind: 'planned',
    routineId: source.routineId,
    scheduledDay: source.makeUpFor ?? null,
    equipment: source.changes?.equipment,
  };
}

async function missionOutline(sql: Sql, account: Account, missionId: string): Promise<Outline> {
  const missions = await selectMissions(sql, account);
  const mission = missions.find(({ id }) => id === missionId);
  if (!mission) throw new UserError('That easy session is no longer on offer.');
  const exercises = mission.steps.map(({ exerciseId, sets, seconds }) => {
    const { stat, logging } = account.catalog.getState().exercise(exerciseId);
    const timedSets = times(sets, () => ({ ...EMPTY_SET, seconds }));
    return { exerciseId, stat, logging, note: '', superset: null, sets: timedSets };
  });
  return { kind: 'mission', name: mission.name, missionId, exercises };
}

async function repeatedOutline(sql: Sql, account: Account, sessionId: number): Promise<Outline> {
  const past = await readFinishedSession(sql, sessionId);
  if (!past) throw new UserError('That workout is no longer in your history.');
  const catalog = account.catalog.getState();
  const wanted = past.exercises.map(({ exerciseId, superset, restSeconds, sets }) => ({
    exerciseId,
    superset,
    // An imported workout has no rests of its own.
    restSeconds: past.kind === 'imported' ? undefined : restSeconds,
    sets: sets.map((set) => repeatSet(set, catalog.exercise(exerciseId).logging)),
  }));
  return { kind: 'free', name: past.name, exercises: await prepareExercises(sql, account, wanted) };
}
