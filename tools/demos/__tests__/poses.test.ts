import { checkDemo } from '../checks/check';
import { strayIds, subjects } from '../subjects';

/** `npm run demos:check` looks at every frame; this is its quick form. */
const STRIDE = 6;

test('each demo belongs to one exercise of the catalog', () => {
  expect(strayIds).toEqual([]);
});

test.each(subjects)('$exercise.id passes the checks', ({ demo, exercise }) => {
  // A range's extreme can fall between samples, so a failure is confirmed on every frame.
  const passes = checkDemo(demo, exercise, STRIDE).length === 0;
  expect(passes ? [] : checkDemo(demo, exercise)).toEqual([]);
});
