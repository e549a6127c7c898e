import { logger } from 'firebase-functions/logger';

/** Leaves out the message, because a Firestore error can quote a path that names a user and a skill. */
export function logCheckInFailure({ name, code }: NodeJS.ErrnoException): void {
  logger.error('voice check-in failed', { name, code });
}
