import { GOALS } from '@tokkun/contract';
import { DAYS_PER_WEEK } from '@tokkun/rules';

import { questShare } from '../measures';
import { HABITS, playYear } from '../playYear';

const oneMissionADay = (day) => Math.min(1, HABITS['Follows the forecast'](day));

describe.each(GOALS)('a beginner whose goal is %s', (goal) => {
  const year = (daysPerWeek, habit) =>
    playYear(
      { goal, experience: 'beginner', equipment: [], daysPerWeek, maxMinutes: null, limits: [] },
      habit,
    );

  test.each(DAYS_PER_WEEK)(
    'at %i days beats the first boss with one mission a day at most',
    (days) => {
      const [first] = year(days, oneMissionADay);
      expect(first).toMatchObject({ forecast: { outlook: 'missions' }, won: true });
    },
  );

  test.each(DAYS_PER_WEEK)('at %i days defeats no boss with the plan alone', (days) => {
    expect(year(days, HABITS['Plan only']).filter(({ won }) => won)).toHaveLength(0);
  });

  test.each(DAYS_PER_WEEK)('at %i days gets 20 to 30 percent of all XP from quests', (days) => {
    for (const habit of Object.values(HABITS)) {
      const share = questShare(year(days, habit));
      expect(share).toBeGreaterThanOrEqual(0.2);
      expect(share).toBeLessThanOrEqual(0.3);
    }
  });
});
