import * as SecureStore from 'expo-secure-store';
import type { SessionStore } from '../session-store';

const TOKEN_KEY = 'garbi.sessionToken';

/** Readable when iOS prewarms the app on a locked phone, and never restored to another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeSessionStore: SessionStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (sessionToken) => SecureStore.setItemAsync(TOKEN_KEY, sessionToken, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
