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

/**
 * Keeps Firebase Auth's refresh token encrypted like the rest of the app's data. The SDK deletes the
 * token after any storage error at launch, so this adapter keeps such errors from causing that.
 */
export function createAuthPersistence(storage: EncryptedStorage): Persistence {
  const authStorage = storage.createScope('auth');
  const unreadKeys = new Set<string>();
  return getReactNativePersistence({
    async getItem(key) {
      unreadKeys.add(key);
      const value = await authStorage.readValue<string>(key);
      unreadKeys.delete(key);
      return value ?? null;
    },
    async setItem(key, value) {
      unreadKeys.delete(key);
      // After a failed write the SDK still has the session in memory, and the stored token stays valid.
      await authStorage.writeValue(key, value).catch(() => undefined);
    },
    async removeItem(key) {
      if (!unreadKeys.has(key)) await authStorage.removeValues([key]);
    },
  });
}
