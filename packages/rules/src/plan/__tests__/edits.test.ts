import { exercises } from '@tokkun/content';

import { atVolume, clashesOfMove, keepWeekdays, moveDay, swapCandidates, swapInDay } from '..';
import { exerciseOf, planFor, profileOf, weekOf } from './plans';

const plan = planFor();
const monday = plan.days[0]!;

test('a squat can become a lunge, but no stretch, loaded lift or other muscle’s exercise', () => {
  const offered = swapCandidates(monday, exerciseOf('bodyweight-squat'), exercises, profileOf());
  const ids = offered.map(({ id }) => id);
  expect(ids[0]).toBe('sumo-squat');
  expect(ids).toContain('reverse-lunge');
  expect(ids).not.toContain('bodyweight-squat');
  expect(offered.at(-1)?.difficulty).toBe('advanced');
  for (const { category, equipment, muscles } of offered) {
    expect([category, equipment, muscles[0]]).toEqual(['strength', [], 'quads']);
  }
});

test('a replacement is counted in its own way, and a one-sided hold stays even', () => {
  const itemFor = (id: string) => {
    const day = swapInDay(monday, exerciseOf('plank'), exerciseOf(id), profileOf());
    return atVolume({ ...plan, days: [day] }, 4).days[0]!.items.find(
      (item) => item.exerciseId === id,
    );
  };
  expect(itemFor('crunch')).toMatchObject({ sets: 4, targetReps: 8, targetSeconds: null });
  expect(itemFor('side-plank')).toMatchObject({ sets: 6, targetReps: null, targetSeconds: 20 });
});

test('a move to a taken weekday trades places', () => {
  expect(weekOf(moveDay(plan, 0, 4))).toEqual(['0 Full body C', '2 Full body B', '4 Full body A']);
});

test('Sunday clashes with the Monday after it, and Saturday with nothing', () => {
  expect(clashesOfMove(plan, 4, 5, exerciseOf)).toEqual([]);
  expect(clashesOfMove(plan, 4, 6, exerciseOf)).toEqual([
    { weekdays: [6, 0], muscles: expect.arrayContaining(['quads', 'chest']) },
  ]);
});

test('a new split keeps the trainee’s weekdays unless they would clash', () => {
  const beginner = planFor({ daysPerWeek: 4 });
  const upperLower = planFor({ daysPerWeek: 4, experience: 'intermediate' });
  const kept = keepWeekdays(upperLower, beginner, exerciseOf);
  expect(kept.days.map(({ weekday }) => weekday)).toEqual([0, 2, 4, 5]);
  expect(keepWeekdays(beginner, upperLower, exerciseOf)).toEqual(beginner);
});
