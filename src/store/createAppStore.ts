import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistState } from 'redux-persist';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { accountSlice, type AccountState } from '@/sync';
import { preferencesSlice, type Preferences } from './preferencesSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

export interface RootState {
  account: AccountState;
  session: SessionState;
  preferences: Preferences & { _persist: PersistState };
}

export type AppStore = EnhancedStore<RootState>;

export function createAppStore(plainStorage: KeyValueStorage): AppStore {
  const store = configureStore({
    reducer: {
      account: accountSlice.reducer,
      session: sessionSlice.reducer,
      // Without timeout: 0, a read slower than 5 s overwrites the stored preferences.
      preferences: persistReducer<Preferences>(
        { key: 'preferences', version: 1, storage: plainStorage, timeout: 0 },
        preferencesSlice.reducer,
      ),
    },
    // These development checks walk every loaded row on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  persistStore(store);
  return store;
}
