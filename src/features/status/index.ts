export { BackupStatusCard } from './BackupStatusCard';
export { CrashScreen } from './CrashScreen';
export { FirstSyncScreen } from './FirstSyncScreen';
export { LoadingScreen } from './LoadingScreen';
export { ReadFailedScreen } from './ReadFailedScreen';
export { SyncBanner } from './SyncBanner';
