import { MUSCLES } from '@tokkun/contract';
import chunk from 'lodash/chunk';

import { vector } from '../../rig/space';
import { sculptFlesh } from '../anatomy';
import { muscleAt } from '../costume';

test('every muscle of the catalog has an area on the skin', () => {
  const points = chunk(sculptFlesh(0.04).positions, 3);
  const shown = new Set(points.map((point) => muscleAt(vector(point)).muscle));
  expect(MUSCLES.filter((muscle) => !shown.has(muscle))).toEqual([]);
});
