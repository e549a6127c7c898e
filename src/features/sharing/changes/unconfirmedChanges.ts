import type { ShareGrant, ShareSettingName } from '@midpath/core';
import { useDrafts, useRows } from '@/store';
import type { Account } from '@/sync';
import { GRANT_COLLECTIONS } from '../useGrants';

export const CHANGE_DRAFT_SCOPE = 'grantChanges';

/** A request to change a grant whose outcome this phone has not read. It is stored before it is sent. */
export interface UnconfirmedChange {
  providerId: string;
  providerName: string;
  /** The settings that may no longer mean what this phone's grant says. */
  settingNames: ShareSettingName[];
  /** The grant's `updatedAt` before the request, or null if there was no grant. */
  grantUpdatedAt: number | null;
  /** The server time until which the request can still commit. */
  deadline: number;
  isSending: boolean;
}

export function listStoredChanges(account: Account): UnconfirmedChange[] {
  return [...account.drafts.listDrafts<UnconfirmedChange>(CHANGE_DRAFT_SCOPE).values()];
}

/** If storage fails, the change stays in memory: that must not keep anyone from narrowing access. */
export async function storeChange(account: Account, change: UnconfirmedChange): Promise<void> {
  await account.drafts.setDraft(`${CHANGE_DRAFT_SCOPE}/${change.providerId}`, change);
}

function hasGrantChanged(change: UnconfirmedChange, grant: ShareGrant | undefined): boolean {
  return grant !== undefined && grant.updatedAt !== change.grantUpdatedAt;
}

/**
 * Pulls the grants, and removes each change that can no longer commit. A changed grant is not enough,
 * because another request or phone can have changed it.
 */
export async function confirmChanges(account: Account): Promise<void> {
  const changesBeforePull = listStoredChanges(account);
  const pullStartedAt = account.getServerNow();
  if (!(await account.syncNow(GRANT_COLLECTIONS))) return;

  const confirmedChanges = listStoredChanges(account).filter(
    (change) => changesBeforePull.includes(change) && change.deadline <= pullStartedAt,
  );
  await Promise.all(
    confirmedChanges.map(({ providerId }) =>
      account.drafts.setDraft(`${CHANGE_DRAFT_SCOPE}/${providerId}`, undefined),
    ),
  );
}

/** Returns at most one change per provider. */
export function useUnconfirmedChanges(): UnconfirmedChange[] {
  const grants = useRows('shareGrants');
  const { values } = useDrafts<UnconfirmedChange>(CHANGE_DRAFT_SCOPE);
  return [...values.values()].filter((change) => {
    const grant = grants.find(({ providerId }) => providerId === change.providerId);
    return !hasGrantChanged(change, grant);
  });
}

export function useUnconfirmedChange(providerId: string): UnconfirmedChange | undefined {
  return useUnconfirmedChanges().find((change) => change.providerId === providerId);
}
