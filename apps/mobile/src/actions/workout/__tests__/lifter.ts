import { themes } from '@tokkun/content';
import {
  EMPTY_SET,
  HOUR,
  ITEM_DEFAULTS,
  sessionStartAt,
  type PlanItem,
  type Profile,
} from '@tokkun/rules';

import * as workout from '..';
import { openNodeAccount, type NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readRecordsOf } from '../../../db/recordRepo';
import { readFinishedSession } from '../../../db/sessionReadRepo';
import { saveTraining } from '../../../db/trainingRepo';
import { readLogger } from '../../../queries/workout/readLogger';
import { beginGame } from '../../game/beginGame';

export const SQUAT = 'barbell-back-squat';
export const BENCH = 'barbell-bench-press';

const lift = {
  part: 'main',
  sets: 3,
  targetReps: 8,
  maxReps: 12,
  targetSeconds: null,
  ...ITEM_DEFAULTS,
} as const;
const hold = {
  part: 'core',
  sets: 2,
  targetReps: null,
  maxReps: null,
  targetSeconds: 30,
  ...ITEM_DEFAULTS,
} as const;
const items: PlanItem[] = [
  { ...lift, exerciseId: SQUAT, restSeconds: 90 },
  { ...lift, exerciseId: BENCH, restSeconds: 120 },
  { ...hold, exerciseId: 'plank', restSeconds: 30 },
];
const profile: Profile = {
  goal: 'muscle',
  experience: 'beginner',
  equipment: ['barbell', 'bench', 'rack'],
  daysPerWeek: 3,
  maxMinutes: null,
  limits: [],
};

/** A subscriber whose every planned day is squats, bench presses and planks. */
export async function openLifter() {
  const account = await openNodeAccount();
  const days = [0, 2, 4].map((weekday) => ({ weekday, routineId: 'full-body' }));
  const routines = [{ id: 'full-body', name: 'Full body', origin: 'generated' as const, items }];
  await account.db.write(async (sql) => {
    await saveTraining(
      sql,
      profile,
      {
        id: 'plan',
        createdAt: account.now(),
        earnedExerciseIds: [],
        routines,
        schedule: { days, rotation: [] },
      },
      account.today(),
    );
    await beginGame(sql, account, themes[0]!.id);
  });
  return account;
}

export const active = async (account: NodeAccount) => (await readLogger(account))!;

export const exerciseAt = async (account: NodeAccount, index: number) =>
  (await active(account)).exercises[index]!;

export async function startPlanned(account: NodeAccount) {
  await workout.startSession(account, { kind: 'planned', routineId: 'full-body' });
  const [squat, bench, plank] = (await active(account)).exercises;
  const idsOf = ({ id, sets }: NonNullable<typeof squat>) => ({
    id,
    setIds: sets.map((set) => set.id) as [number, number, number],
  });
  return { squat: idsOf(squat!), bench: idsOf(bench!), plank: idsOf(plank!) };
}

/** Finishes a planned day with three sets of squats, an hour after whatever came before. */
export async function logSquats(account: NodeAccount, weight: string, reps = '8') {
  account.setNow(account.now() + HOUR);
  for (const setId of (await startPlanned(account)).squat.setIds) {
    await workout.typeSetValue(account, { setId, field: 'weightKg', text: weight });
    await workout.typeSetValue(account, { setId, field: 'reps', text: reps });
    await workout.tickSet(account, setId);
  }
  return (await workout.finishSession(account))!;
}

export function importedSquats(startedAt: number, weightKg: number): workout.FinishedSession {
  const sets = [{ ...EMPTY_SET, weightKg, reps: 5, done: true }];
  const squat = { exerciseId: SQUAT, stat: 'strength', logging: 'weight-reps' } as const;
  const exercises = [{ ...squat, note: '', superset: null, sets }];
  return {
    kind: 'imported',
    name: 'Legs',
    note: '',
    endedAt: null,
    ...sessionStartAt(startedAt),
    exercises,
  };
}

export const finished = async (account: NodeAccount, sessionId: number) =>
  (await account.db.read((sql) => readFinishedSession(sql, sessionId)))!;

/** An edit that gives every set of a finished session these values. */
export async function editOf(account: NodeAccount, sessionId: number, values: object) {
  const { name, note, exercises } = await finished(account, sessionId);
  const edited = exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map((set) => ({ ...set, ...values })),
  }));
  return { sessionId, name, note, exercises: edited };
}

export async function squatRecord(account: NodeAccount) {
  const records = await account.db.read((sql) => readRecordsOf(sql, [SQUAT]));
  return records.find(({ kind }) => kind === 'weight');
}
