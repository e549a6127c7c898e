export { selectCard, selectDeletedCard, selectNote, selectOpenCardDate } from './cardSelectors';
export {
  buildDisplayTable,
  CONFIGURATION_COLLECTIONS,
  selectConfigurationRows,
  type ConfigurationRows,
} from './cardTables';
export { createAppStore, type AppStore, type RootState } from './createAppStore';
export { useDraft, useDrafts, type Draft } from './draftHooks';
export {
  SessionContext,
  useAccount,
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useIsOnline,
  useOptionalAccount,
  useSessionManager,
} from './hooks';
export { combineLoads, type Load } from './Load';
export {
  commitNoteDraft,
  commitStoredNoteDrafts,
  getNoteDraftKey,
  setNoteDraft,
} from './noteDrafts';
export { updatePreferences, type Preferences } from './preferencesSlice';
export {
  useCardsInRange,
  useRangeLoad,
  useRow,
  useRows,
  useRowSelector,
  useRowsInRange,
  useUser,
} from './rowHooks';
export { selectRow, selectRowsInRange, selectUser, type RowsByCollection } from './rowSelectors';
export { SessionManager } from './SessionManager';
export { selectLockDelayMs, updateSession } from './sessionSlice';
export { useStagedRows } from './useStagedRows';
