export { DeletedAccountCleanup } from './DeletedAccountCleanup';
export { endSession } from './endSession';
export { SignOutDialog } from './SignOutDialog';
