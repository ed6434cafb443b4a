import { nativeSessionStore } from './session-store';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

it('reads the token that it wrote to secure storage', async () => {
  await nativeSessionStore.writeToken('session-token');

  expect(await nativeSessionStore.readToken()).toBe('session-token');
});

it('leaves nothing in secure storage after deleting the token', async () => {
  await nativeSessionStore.writeToken('session-token');

  await nativeSessionStore.deleteToken();

  expect(mockKeychain.size).toBe(0);
});
