import { exercises, missions } from '@tokkun/content';
import { JOINTS, MISSION_KINDS } from '@tokkun/contract';
import range from 'lodash/range';

import {
  LIMITS,
  adaptMission,
  adaptMissions,
  findJointSparingSubstitute,
  swapCandidates,
} from '..';
import { estimateMissionMinutes, isCoolDown, missionWork } from '../../game';
import { FULL_GYM, breaksLimits, catalog, exerciseOf, planFor, profileOf } from './plans';

const EVERY_LIMIT_COMBINATION = range(2 ** LIMITS.length).map((bits) =>
  LIMITS.filter((_, index) => bits & (1 << index)),
);

describe('a swap', () => {
  const listCandidates = (id, change) =>
    swapCandidates(planFor().routines[0]!, exerciseOf(id), exercises, profileOf(change));

  test('offers any other cardio for the rowing machine', () => {
    const ids = listCandidates('rowing-machine', { equipment: FULL_GYM }).map(({ id }) => id);
    expect(ids).toEqual(
      expect.arrayContaining(['stationary-bike', 'incline-treadmill-walk', 'brisk-walk']),
    );
  });

  test('offers sore knees no lunge, jump or deep squat', () => {
    expect(listCandidates('bodyweight-squat', { limits: ['knees'] })).toMatchObject([
      { id: 'half-squat' },
    ]);
  });
});

describe('a substitute that spares a joint', () => {
  const findSubstitute = (id, joint, change = {}, excludedIds: string[] = []) =>
    findJointSparingSubstitute(exerciseOf(id), joint, {
      abilities: profileOf(change),
      exercises,
      excludedIds,
    });

  test.each([
    ['bodyweight-squat', 'knees', [], 'half-squat'],
    ['half-squat', 'knees', [], 'glute-bridge'],
    ['push-up', 'wrists', ['dumbbell'], 'dumbbell-floor-press'],
    ['bent-over-dumbbell-row', 'back', ['dumbbell', 'bench'], 'one-arm-dumbbell-row'],
    ['lat-pulldown', 'shoulders', ['cable'], 'seated-cable-row'],
    ['rowing-machine', 'back', ['rower', 'bike'], 'stationary-bike'],
  ])('for the %s and %s, with %j, is the %s', (id, joint, equipment, expected) => {
    expect(findSubstitute(id, joint, { equipment })?.id).toBe(expected);
  });

  test('is null when every exercise for the muscle stresses it', () => {
    expect(findSubstitute('knee-push-up', 'wrists')).toBeNull();
  });

  test('is not one that the session already has', () => {
    expect(findSubstitute('reverse-lunge', 'knees', {}, ['half-squat'])?.id).toBe('glute-bridge');
  });

  test.each(JOINTS)('never stresses the %s, nor breaks a stored limit', (joint) => {
    const substitutes = exercises.flatMap(
      ({ id }) => findSubstitute(id, joint, { equipment: FULL_GYM, limits: ['floor'] }) ?? [],
    );
    expect(substitutes.length).toBeGreaterThan(250);
    expect(substitutes.filter((exercise) => breaksLimits(exercise, [joint, 'floor']))).toEqual([]);
  });
});

describe('missions', () => {
  const offers = EVERY_LIMIT_COMBINATION.map((limits) => ({
    limits,
    offered: adaptMissions(missions, limits, catalog),
  }));

  test('are unchanged without limits', () => {
    expect(adaptMissions(missions, [], catalog)).toEqual(missions);
  });

  test('obey any limits, and stay light', () => {
    const unsuitableSteps = offers.flatMap(({ limits, offered }) =>
      offered
        .flatMap(({ steps }) => steps)
        .filter(({ exerciseId, sets }) => {
          const exercise = exerciseOf(exerciseId);
          const isLight =
            exercise.difficulty === 'beginner' &&
            exercise.logging === 'time' &&
            exercise.equipment.length === 0;
          return (
            !isLight ||
            breaksLimits(exercise, [...limits, 'jumping']) ||
            (exercise.perSide && sets % 2 === 1)
          );
        }),
    );
    expect(unsuitableSteps).toEqual([]);
  });

  test('keep their work, and so their XP', () => {
    for (const mission of offers.flatMap(({ offered }) => offered)) {
      expect(missionWork(mission)).toEqual(
        missionWork(missions.find(({ id }) => id === mission.id)!),
      );
    }
  });

  test('of every kind remain under any limits', () => {
    const lacking = offers.filter(
      ({ offered }) => new Set(offered.map(({ kind }) => kind)).size < MISSION_KINDS.length,
    );
    expect(lacking.map(({ limits }) => limits)).toEqual([]);
  });

  test.each([6, 12, 20])('of %i minutes leave a choice under any limits', (minutes) => {
    const isMatch = (mission) =>
      !isCoolDown(mission) && estimateMissionMinutes(mission) === minutes;
    const lacking = offers.filter(({ offered }) => offered.filter(isMatch).length < 2);
    expect(lacking.map(({ limits }) => limits)).toEqual([]);
  });

  test('that are mostly floor work are not offered with no floor work', () => {
    const mission = missions.find(({ id }) => id === 'evening-wind-down')!;
    expect(adaptMission(mission, ['floor'], catalog)).toBeNull();
  });
});
