import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';

import { subjects } from '../subjects';

const subjectGroups = Object.entries({
  ...groupBy(subjects, ({ exercise }) => exercise.category),
  barbell: subjects.filter(({ exercise }) => exercise.equipment.includes('barbell')),
});

test.each(subjectGroups)('the woman performs about half of the %s exercises', (_, group) => {
  const share = meanBy(group, ({ athlete }) => Number(athlete === 'woman'));
  expect(Math.abs(share - 0.5)).toBeLessThan(0.1);
});
