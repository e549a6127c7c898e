export { DeletedAccountCleanup } from './DeletedAccountCleanup';
export { endSession } from './endSession';
export { isDeletionConfirmed } from './isDeletionConfirmed';
export { SignOutDialog } from './SignOutDialog';
