import type { Exercise, Mission } from '@tokkun/contract';
import { sessionXp } from '@tokkun/rules';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { faultIf, valuesById } from '../entry';
import type { Entry, Fault } from '../entry';
import { checkRange } from './range';
import { findRepeatedField } from './repeats';

const LENGTH = { min: 8, max: 15, unit: 'minutes' };
// The boss forecast counts on every mission being worth about the same.
const REWARD = { min: 100, max: 108, unit: 'XP' };
const SECONDS_BETWEEN_SETS = 5;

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
  const sets = sumBy(value.steps, (step) => step.sets);
  const seconds = sumBy(value.steps, (step) => step.sets * step.seconds);
  const minutes = round((seconds + sets * SECONDS_BETWEEN_SETS) / 60, 2);
  return [
    ...checkRange(minutes, LENGTH, at('steps')),
    ...checkRange(sessionXp({ sets, seconds, reps: 0 }).total, REWARD, at('steps')),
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
