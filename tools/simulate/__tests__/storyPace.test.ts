import { themes } from '@tokkun/content';
import { EQUIPMENT } from '@tokkun/contract';
import { listScenes, newStory } from '@tokkun/rules';
import difference from 'lodash/difference';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { listStorySteps } from '../measures';
import { playYear } from '../playYear';
import { BEGINNER } from '../runs';
import { TRAINEES } from '../trainees';

const playPlan = (profile, trainee = 'plan-only') =>
  playYear({ ...BEGINNER, ...profile }, TRAINEES[trainee]);

const mapSessions = (weeks, change) =>
  weeks.map((week, index) => ({ ...week, sessions: change(week.sessions, index) }));

const listLockedIds = (theme, story) =>
  listScenes(theme, story).flatMap(({ id, status }) => (status === 'locked' ? id : []));

/** Each session, with the ids of the scenes that it unlocks. */
function listUnlocks(weeks, theme) {
  let lockedIds = listLockedIds(theme, newStory(1));
  return listStorySteps(weeks, theme).map(({ story, ...session }) => {
    const previousIds = lockedIds;
    lockedIds = listLockedIds(theme, story);
    return { ...session, sceneIds: difference(previousIds, lockedIds) };
  });
}

function expectEverySceneInOrder(unlocks, theme) {
  const expected = listLockedIds(theme, newStory(1)).map((id) => [id]);
  expect(expected).toHaveLength(14 + 45 + 1);
  expect(unlocks.map(({ sceneIds }) => sceneIds).filter((ids) => ids.length > 0)).toEqual(expected);
}

const THREE_DAY_YEARS = {
  'a beginner at home': () => playPlan({}),
  'a 15-minute strength plan': () => playPlan({ goal: 'strength', maxMinutes: 15 }),
  'a 15-minute fat-loss plan': () => playPlan({ goal: 'fat-loss', maxMinutes: 15 }),
  'an advanced lifter in a gym': () =>
    playPlan({ goal: 'muscle', experience: 'advanced', equipment: EQUIPMENT }),
  'a trainee who adds missions': () => playPlan({}, 'follows-home'),
  'a trainee who starts on a Friday': () =>
    mapSessions(playPlan({}), (sessions, index) => (index === 0 ? sessions.slice(-1) : sessions)),
  'routines of a single rep': () =>
    mapSessions(playPlan({}), (sessions) =>
      sessions.map((session) => ({ ...session, sets: 1, reps: 1, seconds: 0 })),
    ),
};

describe.each(Object.entries(THREE_DAY_YEARS))('at three days a week, %s', (_, play) => {
  const weeks = play();

  describe.each(themes)('in $name', (theme) => {
    const unlocks = listUnlocks(weeks, theme);
    const finaleWeek = unlocks.find(({ sceneIds }) => sceneIds.includes('finale'))?.week;

    test('gets a scene after every planned workout for 12 weeks', () => {
      const workouts = unlocks.filter(({ week, isMission }) => week <= 12 && !isMission);
      expect(uniq(workouts.map(({ sceneIds }) => sceneIds.length))).toEqual([1]);
    });

    test('gets a scene in every week until the finale', () => {
      const sceneWeeks = unlocks.flatMap(({ week, sceneIds }) => sceneIds.map(() => week));
      expect(uniq(sceneWeeks)).toEqual(range(1, finaleWeek + 1));
    });

    test('gets every scene, one at a time and in order', () =>
      expectEverySceneInOrder(unlocks, theme));

    test('reaches the finale by week 38', () => expect(finaleWeek).toBeLessThanOrEqual(38));
  });
});

describe.each([2, 4, 5, 6])('at %i days a week', (daysPerWeek) => {
  const weeks = playPlan({ daysPerWeek });

  test.each(themes)('$name gives every scene, one at a time and in order', (theme) =>
    expectEverySceneInOrder(listUnlocks(weeks, theme), theme),
  );
});
