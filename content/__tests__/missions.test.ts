import countBy from 'lodash/countBy';

import { missions } from '../missions';

test('holds fifteen missions, with several of each kind', () => {
  expect(countBy(missions, 'kind')).toEqual({ mobility: 6, cardio: 5, core: 4 });
});
