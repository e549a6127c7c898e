export { AppLock } from './AppLock';
export { AppLockRow } from './AppLockRow';
export { LockDelayRow } from './LockDelayRow';
export { LockScreen } from './LockScreen';
export { useUnlock } from './useUnlock';
