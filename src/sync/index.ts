export { Account, type AccountServices } from './Account';
export { accountActions, accountSlice, type AccountState, type AccountStore } from './accountSlice';
export {
  getAccountStorage,
  listStoredPartitions,
  removeDamagedValues,
  removeDownloadedRows,
} from './accountStorage';
export type { DraftRecord } from './DraftStore';
export {
  areRowsLoaded,
  areRowsRestored,
  findLoadedRow,
  listLoadedRows,
  listPartitionsInRange,
  listRowsInRange,
  listUndatedRows,
} from './loadedRows';
export { ObservableState } from './ObservableState';
