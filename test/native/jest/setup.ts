import { cleanupAsync } from '@testing-library/react-native';

import { captureConsole, getUnexpectedLogs } from '../support/console';
import { resetSystem } from '../support/system';

// Fake timers delay a frame by 16 ms, and `waitUntilIdle` advances them by less.
jest.mock('@tokkun/mobile/src/utils/waitForPaint', () => ({
  waitForPaint: () => new Promise((resolve) => setTimeout(resolve)),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  captureConsole();
  await resetSystem();
});

// Testing Library registers its hooks and matchers when it loads, which must precede the tests.
afterEach(cleanupAsync);

afterEach(() => {
  expect(getUnexpectedLogs()).toEqual([]);
});
