import { MUSCLES } from '@tokkun/contract';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { SIDES, vector } from '../../rig/space';
import { sculptFlesh } from '../anatomy';
import * as man from '../man';
import { getMuscleAt } from '../muscleMap';
import * as woman from '../woman';

describe.each(Object.entries({ man, woman }))('the %s', (_, { MASSES }) => {
  const patches = chunk(sculptFlesh(MASSES, 0.04).positions, 3).map((point) => ({
    x: point[0],
    ...getMuscleAt(MASSES, vector(point)),
  }));

  test.each(SIDES)('has an area for every muscle on the %s side', (side) => {
    const mappedMuscles = patches
      .filter((patch) => patch.side === side)
      .map(({ muscle }) => muscle);
    expect(difference(MUSCLES, mappedMuscles)).toEqual([]);
  });

  test('has the left-side muscles at positive x', () => {
    const sides = patches.filter(({ x, muscle }) => muscle && x > 0).map(({ side }) => side);
    expect(uniq(sides)).toEqual(['left']);
  });
});
