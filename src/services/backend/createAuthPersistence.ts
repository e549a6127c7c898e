import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { EncryptedStorage } from '../storage/EncryptedStorage';

// The package exports this function to React Native, but its types describe only the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps Firebase Auth's refresh token encrypted like the rest of the app's data. */
export function createAuthPersistence(storage: EncryptedStorage): Persistence {
  const authStorage = storage.createScope('auth');
  return getReactNativePersistence({
    getItem: async (key) => (await authStorage.readValue<string>(key)) ?? null,
    setItem: (key, value) => authStorage.writeValue(key, value),
    removeItem: (key) => authStorage.removeValues([key]),
  });
}
