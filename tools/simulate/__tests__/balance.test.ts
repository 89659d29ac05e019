import { GOALS } from '@tokkun/contract';
import { DAYS_PER_WEEK, LIMITS, isExtraSession } from '@tokkun/rules';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';

import { questShare } from '../measures';
import { playYear } from '../playYear';
import { BEGINNER, summarizeRun } from '../runs';
import { TRAINEES } from '../trainees';

const countWins = (weeks) => weeks.filter(({ won }) => won).length;
const followHome = (profile) => playYear({ ...BEGINNER, ...profile }, TRAINEES['follows-home']);

describe.each(GOALS)('a beginner whose goal is %s', (goal) => {
  describe.each(DAYS_PER_WEEK)('at %i days', (daysPerWeek) => {
    let years;
    beforeAll(() => {
      years = mapValues(TRAINEES, (trainee) =>
        playYear({ ...BEGINNER, goal, daysPerWeek }, trainee),
      );
    });

    test('wins every fight by following Home, within the daily limit', () => {
      const run = { trainee: 'follows-home', daysPerWeek };
      const { maxSessionsPerDay, ...summary } = summarizeRun({ ...run, weeks: years[run.trainee] });
      expect(summary).toEqual({ ...run, fights: 52, wins: 52 });
      expect(maxSessionsPerDay).toBeLessThanOrEqual(daysPerWeek >= 5 ? 3 : 2);
    });

    test('needs at most one extra a day for the first boss', () => {
      const extras = years['follows-home'][0].weekPlan.sessions.filter(isExtraSession);
      expect(uniqBy(extras, 'date')).toEqual(extras);
    });

    test('defeats no boss with the plan alone', () => {
      expect(countWins(years['plan-only'])).toBe(0);
    });

    test.each(Object.keys(TRAINEES))('gets 20 to 30 percent of XP from quests as %s', (trainee) => {
      expect(questShare(years[trainee])).toBeGreaterThanOrEqual(0.2);
      expect(questShare(years[trainee])).toBeLessThanOrEqual(0.3);
    });
  });

  test.each([15, 20])('wins every fight on three days of %i minutes', (maxMinutes) => {
    expect(countWins(followHome({ goal, maxMinutes }))).toBe(52);
  });
});

test.each([2, 3, 4, 5])(
  'a beginner with every limit wins every fight at %i days',
  (daysPerWeek) => {
    expect(countWins(followHome({ daysPerWeek, limits: LIMITS }))).toBe(52);
  },
);
