import {
  REST_FIELD,
  SETS_FIELD,
  TIME_FIELD,
  createDistanceField,
  parseValue,
  stepValue,
} from '../editor/valueFields';

test.each([
  [55, 1, 60],
  [60, 1, 75],
  [60, -1, 55],
  [1675, 1, 1680],
  [5, -1, 1],
])('a time of %i s steps by %i to %i s', (seconds, direction, expected) => {
  expect(stepValue(TIME_FIELD, seconds, direction)).toBe(expected);
});

test('a distance in miles steps by half a mile', () => {
  const field = createDistanceField('lb');
  expect(field.format(stepValue(field, parseValue(field, '3', 'lb'), 1))).toBe('3.5');
});

test.each([
  ['1:30', REST_FIELD, 90],
  ['0', REST_FIELD, 0],
  ['2,5', createDistanceField('kg'), 2500],
  ['0', SETS_FIELD, null],
  ['21', SETS_FIELD, null],
  ['2.5', SETS_FIELD, null],
  ['', SETS_FIELD, null],
])('parses "%s"', (text, field, expected) => {
  expect(parseValue(field, text, 'kg')).toBe(expected);
});
