import { DEFAULT_HERO } from '@tokkun/art';
import type { Equipment } from '@tokkun/contract';
import { saveMeasurement, saveMeasurementGoal } from '@tokkun/mobile/src/actions/body';
import { changeSettings } from '@tokkun/mobile/src/actions/changeSettings';
import { saveHero } from '@tokkun/mobile/src/actions/game/changeHero';
import { changeTheme } from '@tokkun/mobile/src/actions/game/changeTheme';
import { claimBoss } from '@tokkun/mobile/src/actions/game/claims';
import { equipTitle } from '@tokkun/mobile/src/actions/game/equipTitle';
import { markSceneSeen } from '@tokkun/mobile/src/actions/game/markSceneSeen';
import { rollPeriods } from '@tokkun/mobile/src/actions/game/rollPeriods';
import { savePlace } from '@tokkun/mobile/src/actions/plan/places';
import * as workout from '@tokkun/mobile/src/actions/workout';
import { readLogger } from '@tokkun/mobile/src/queries/workout/readLogger';
import { HOUR, mondayOf, toKg } from '@tokkun/rules';

import { GYM_BEGINNER, onboard } from '../../dev/scenarios/onboarding';
import { exerciseOf, logSession, type Trainee } from '../../dev/scenarios/sessions';
import { seedImports } from './sampleImports';
import { seedPlanChanges } from './samplePlan';

/** Four workouts of 170 XP deal 340 damage, to a boss with 300 HP. */
async function beatBoss(trainee: Trainee): Promise<void> {
  const workouts: [workout.SessionSource, number][] = [
    [{ kind: 'planned', routineId: 'full-body-a', makeUpFor: trainee.today() }, 95],
    [{ kind: 'planned', routineId: 'full-body-b' }, 115],
    [{ kind: 'empty' }, 135],
    [{ kind: 'planned', routineId: 'full-body-c' }, 125],
  ];
  for (const [source, pounds] of workouts) {
    const from = trainee.now() + 23 * HOUR;
    const values = { weightKg: toKg(pounds, 'lb'), reps: 100 };
    await logSession(trainee, {
      source,
      perform: () => [exerciseOf(trainee, 'barbell-back-squat', 10, values)],
      from,
      until: from + HOUR / 2,
    });
  }
  const claim = await claimBoss(trainee, mondayOf(trainee.today()));
  await equipTitle(trainee, claim?.title?.id ?? null);
}

async function leaveWorkoutRunning(trainee: Trainee): Promise<void> {
  const equipment: Equipment[] = ['dumbbell', 'barbell'];
  await savePlace(trainee, { name: 'Hotel', equipment });
  await workout.startSession(trainee, {
    kind: 'planned',
    routineId: 'full-body-a',
    changes: { equipment },
  });
  await workout.addExercises(trainee, ['barbell-shrug']);
  const shrug = (await readLogger(trainee))?.exercises.at(-1);
  const [first, second, third] = shrug?.sets ?? [];
  if (!shrug || !first || !second || !third) throw new Error('A new lift should come with sets');

  await workout.setExerciseRest(trainee, { sessionExerciseId: shrug.id, restSeconds: 75 });
  await workout.typeSetValue(trainee, { setId: first.id, field: 'reps', text: '11' });
  await workout.typeSetValue(trainee, { setId: second.id, field: 'reps', text: '8.5' });
  await workout.tickSet(trainee, first.id);
  await workout.skipSets(trainee, [third.id]);
}

/** From a Monday morning, a few days that leave something in every table. */
export async function seedSampleAccount(trainee: Trainee): Promise<void> {
  await onboard(trainee, GYM_BEGINNER);
  await changeTheme(trainee, 'inkbound');
  await changeTheme(trainee, 'riftfall');
  await changeSettings(trainee, { unit: 'lb', reminderTime: '07:30' });
  await seedImports(trainee);
  await saveMeasurement(trainee, { kind: 'weight', day: trainee.today(), value: toKg(181, 'lb') });
  await saveMeasurementGoal(trainee, 'weight', toKg(170, 'lb'));
  await beatBoss(trainee);
  await saveHero(trainee, { ...DEFAULT_HERO, name: 'Zoë 蓮', gearIds: ['cheek-plaster'] });
  await markSceneSeen(trainee, 'chapter-1');
  await rollPeriods(trainee);
  await seedPlanChanges(trainee);
  await leaveWorkoutRunning(trainee);
}
