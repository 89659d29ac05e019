import { deviceSecureStorage } from '../secureStorage';

const mockKeychain = new Map<string, string>();
const mockAppStorage = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockAppStorage.get(key) ?? null,
  setItem: async (key: string, value: string) => mockAppStorage.set(key, value),
}));

beforeEach(() => {
  mockKeychain.clear();
  mockAppStorage.clear();
});

test('a value written by this install is read back', async () => {
  await deviceSecureStorage.setItem('sign-in', 'token');

  expect(await deviceSecureStorage.getItem('sign-in')).toBe('token');
});

test('a value that the Keychain kept through a reinstall is discarded', async () => {
  await deviceSecureStorage.setItem('sign-in', 'token');
  mockAppStorage.clear();

  expect(await deviceSecureStorage.getItem('sign-in')).toBeNull();
});
