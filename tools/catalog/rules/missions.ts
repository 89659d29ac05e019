import type { Exercise, Mission } from '@tokkun/contract';
import { QUESTS, estimateMissionMinutes, missionWork } from '@tokkun/rules';

import { faultIf, valuesById } from '../entry';
import type { Entry, Fault } from '../entry';
import { checkRange } from './range';
import { findRepeatedField } from './repeats';

// The longest must fit a 20-minute limit, or the week plan could not list it under one.
const LENGTH = { min: 5, max: 20, unit: 'minutes' };
const COOL_DOWN_LENGTH = { ...LENGTH, max: 6 };

/** Any trainee must be able to do any mission, at home and on a rest day. */
function checkIsLight(exercise: Exercise, place: string): Fault[] {
  const { id, logging, equipment, highImpact, difficulty } = exercise;
  return [
    ...faultIf(logging !== 'time', place, `"${id}" is not logged by time alone`),
    ...faultIf(equipment.length > 0, place, `"${id}" needs equipment`),
    ...faultIf(highImpact, place, `"${id}" is high impact`),
    ...faultIf(difficulty !== 'beginner', place, `"${id}" is not for beginners`),
  ];
}

function checkSteps({ value, at }: Entry<Mission>, catalog: Map<string, Exercise>): Fault[] {
  return value.steps.flatMap(({ exerciseId, sets }, index) => {
    const exercise = catalog.get(exerciseId);
    const place = at('steps', index, 'exerciseId');
    if (!exercise) return [`${place}: There is no exercise "${exerciseId}"`];
    return [
      ...checkIsLight(exercise, place),
      ...faultIf(
        exercise.perSide && sets % 2 === 1,
        at('steps', index, 'sets'),
        'Must be even, as each side is a set',
      ),
    ];
  });
}

function checkSize({ value, at }: Entry<Mission>): Fault[] {
  const lengthRange = value.kind === 'cool-down' ? COOL_DOWN_LENGTH : LENGTH;
  return [
    ...checkRange(estimateMissionMinutes(value), lengthRange, at('steps')),
    ...faultIf(
      missionWork(value).seconds < QUESTS.restMinutes * 60,
      at('steps'),
      `Must hold ${QUESTS.restMinutes} minutes of work, to complete a rest day's quests`,
    ),
  ];
}

export function checkMissions(missions: Entry<Mission>[], exercises: Entry<Exercise>[]): Fault[] {
  const catalog = valuesById(exercises);
  return [
    ...findRepeatedField(missions, 'id'),
    ...findRepeatedField(missions, 'name'),
    ...missions.flatMap((mission) => [...checkSteps(mission, catalog), ...checkSize(mission)]),
  ];
}
