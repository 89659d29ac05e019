import countBy from 'lodash/countBy';

import { missions } from '../missions';

test('holds several missions of each kind', () => {
  expect(countBy(missions, 'kind')).toEqual({ mobility: 12, cardio: 8, core: 5, 'cool-down': 8 });
});
