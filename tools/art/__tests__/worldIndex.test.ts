import { worldImageLoaders } from '@tokkun/content/worldImages';

import { listWorldIds } from '../artworks';

test('the image index lists every world', () => {
  expect([...worldImageLoaders.keys()]).toEqual(listWorldIds());
});
