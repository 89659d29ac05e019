import { addLimit, pauseTraining, rescheduleWorkout } from '@tokkun/mobile/src/actions/plan';
import { changeSchedule, saveRoutine } from '@tokkun/mobile/src/actions/routines';
import { readCurrentTraining } from '@tokkun/mobile/src/queries/settings/readCurrentTraining';
import { ITEM_DEFAULTS, addDays, type PlanItem } from '@tokkun/rules';

import type { Trainee } from '../../dev/scenarios/sessions';

const BASE_ITEM: Omit<PlanItem, 'exerciseId'> = {
  ...ITEM_DEFAULTS,
  part: 'main',
  sets: 2,
  targetReps: null,
  maxReps: null,
  targetSeconds: null,
  restSeconds: 45,
  hasFixedSets: true,
};

const OWN_ITEMS: PlanItem[] = [
  { ...BASE_ITEM, exerciseId: 'push-up', targetReps: 5, maxReps: 7, superset: 1, note: 'Slowly' },
  { ...BASE_ITEM, exerciseId: 'plank', targetSeconds: 40, superset: 1 },
  { ...BASE_ITEM, exerciseId: 'outdoor-run', part: 'cardio', sets: 1, targetMeters: 3000 },
];

/** On a Friday: a limit, an own routine in a rotation, next Monday moved, and a later pause. */
export async function seedPlanChanges(trainee: Trainee): Promise<void> {
  await addLimit(trainee, 'wrists');
  await saveRoutine(trainee, { id: null, name: 'Park', items: OWN_ITEMS });
  const { routines } = (await readCurrentTraining(trainee)).plan;
  const ownIds = routines.filter(({ origin }) => origin === 'own').map(({ id }) => id);
  await changeSchedule(trainee, {
    days: [
      { weekday: 0, routineId: 'full-body-a' },
      { weekday: 2, routineId: null },
      { weekday: 4, routineId: null },
    ],
    rotation: [...ownIds, 'full-body-b'],
  });

  const today = trainee.today();
  await rescheduleWorkout(trainee, { from: addDays(today, 3), to: addDays(today, 4) });
  await pauseTraining(trainee, { firstDay: addDays(today, 10), lastDay: addDays(today, 14) });
}
