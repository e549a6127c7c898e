import type { Services } from '@/services';

/** False unless the server answers that the account `uid` is deleted. It needs no sign-in. */
export function isDeletionConfirmed({ backend }: Services, uid: string): Promise<boolean> {
  return backend.callFunction('isAccountDeleted', { uid }).catch(() => false);
}
