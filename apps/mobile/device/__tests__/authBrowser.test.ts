import { deviceAuthBrowser } from '../authBrowser';

const LINK = 'tokkun://auth?error=expired';
let mockCachedUrl: string | null;
let mockEmitLink: (event: { url: string }) => void;

jest.mock('expo-auth-session', () => ({ makeRedirectUri: () => 'tokkun://auth' }));
jest.mock('expo-web-browser', () => ({}));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockCachedUrl,
  clearInitialURL: () => (mockCachedUrl = null),
  addEventListener: (_type, listener) => (mockEmitLink = listener),
}));

test('a link that launched the app is reported once', () => {
  const listener = jest.fn();
  mockCachedUrl = LINK;
  deviceAuthBrowser.watchRedirects(listener);
  deviceAuthBrowser.watchRedirects(listener);
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a link that arrived as an event is not reported to the next watcher', () => {
  const listener = jest.fn();
  mockCachedUrl = null;
  deviceAuthBrowser.watchRedirects(listener);
  mockCachedUrl = LINK;
  mockEmitLink({ url: LINK });
  deviceAuthBrowser.watchRedirects(listener);
  expect(listener.mock.calls).toEqual([[LINK]]);
});
