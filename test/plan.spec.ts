import { exercises } from '@tokkun/content';

import { expect, test } from './support';
import { PlanTab } from './support/plan';

test('acceptance 1: a bodyweight plan for three days has no barbell or cable work', async ({
  app,
}) => {
  await app.install();
  await app.signUp();
  await app.onboard({ days: 3, equipment: ['Bodyweight only'] });
  await app.tap('Subscribe');
  const plan = await PlanTab.open(app);

  await expect(plan.workoutDays).toHaveCount(3);
  for (const day of await plan.workoutDays.all()) {
    await day.click();
    const names = await plan.exerciseNames();
    expect(names.length).toBeGreaterThanOrEqual(10);
    for (const name of names) {
      expect(exercises.find((exercise) => exercise.name === name)?.equipment, name).toEqual([]);
    }
  }
});
