export { createAppStore, type AppStore, type RootState } from './createAppStore';
export * from './hooks';
export { updatePreferences, type Preferences } from './preferencesSlice';
export * from './rowHooks';
export * from './rowSelectors';
export { SessionManager } from './SessionManager';
export { updateSession } from './sessionSlice';
export * from './useLocalValue';
