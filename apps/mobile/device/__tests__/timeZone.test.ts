import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from '../timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn().mockResolvedValue(undefined) }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function setSystemTimeZone(timeZone: string) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone } as Intl.ResolvedDateTimeFormatOptions);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  { state: 'active', timeZone: 'America/Los_Angeles', reloadCount: 1 },
  { state: 'active', timeZone: 'Asia/Tokyo', reloadCount: 0 },
  { state: 'background', timeZone: 'America/Los_Angeles', reloadCount: 0 },
] as const)(
  'launched in Asia/Tokyo and now $state in $timeZone, the app reloads $reloadCount times',
  ({ state, timeZone, reloadCount }) => {
    setSystemTimeZone('Asia/Tokyo');
    reloadOnTimeZoneChange();
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    setSystemTimeZone(timeZone);
    onAppStateChange(state);

    expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
  },
);
