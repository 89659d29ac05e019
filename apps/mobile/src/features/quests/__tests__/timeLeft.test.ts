import { HOUR, MINUTE, SECOND } from '@tokkun/rules';

import { formatTimeLeft } from '../timeLeft';

test.each([
  [54 * HOUR + 20 * MINUTE, '2 d 6 h'],
  [24 * HOUR - 1, '1 d'],
  [5 * HOUR + 12 * MINUTE, '5 h 12 min'],
  [59 * MINUTE, '59 min'],
  [SECOND, '1 min'],
  [-SECOND, '1 min'],
])('%d ms left reads %s', (milliseconds, text) => {
  expect(formatTimeLeft(milliseconds)).toBe(text);
});
