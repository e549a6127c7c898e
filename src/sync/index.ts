export { Account, type AccountServices } from './Account';
export { accountActions, accountSlice, type AccountState, type AccountStore } from './accountSlice';
export { getAccountStorage, removeDownloadedRows } from './accountStorage';
export {
  areRowsLoaded,
  areRowsRestored,
  findLoadedRow,
  listPartitionsInRange,
  listRowsInRange,
  listUndatedRows,
} from './loadedRows';
