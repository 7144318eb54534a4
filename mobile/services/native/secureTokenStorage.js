import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'tokens';

export const secureTokenStorage = {
  readTokens: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY)),
  // A refresh can complete just after the phone is locked, and its tokens must still be writable.
  writeTokens: (tokens) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
