export { AppLock } from './AppLock';
export { AppLockRow } from './AppLockRow';
export { LockScreen } from './LockScreen';
