import { exercises } from '@tokkun/content';

import { estimateRoutineXp, plannedWork } from '../plannedWork';

const getExercise = (id) => exercises.find((exercise) => exercise.id === id);
const RUN_5K = {
  items: [
    {
      exerciseId: 'outdoor-run',
      sets: 1,
      targetReps: null,
      targetSeconds: null,
      targetMeters: 5000,
    },
  ],
};

test('the forecast of a 5 km run counts its 32 estimated minutes', () => {
  expect(estimateRoutineXp(RUN_5K, getExercise)).toBe(50 + 2 + 32);
});

test('the work that quests ask for counts no time for a distance', () => {
  expect(plannedWork(RUN_5K).seconds).toBe(0);
});
