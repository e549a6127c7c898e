import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from './KeyValueStorage';

// The app also saves while the screen is locked, when a meditation finishes in the background.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
