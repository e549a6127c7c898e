import { getGrantState, type GrantState, type ShareGrant } from '@midpath/core';
import { useClockValue, useSubscription } from '@/hooks';
import { useAccount, useRows } from '@/store';

/** What a change to a grant can affect. */
export const GRANT_COLLECTIONS = ['shareGrants', 'assessmentAssignments', 'entitlements'] as const;

export type GrantWithState = ShareGrant & { state: GrantState };

/** Returns every grant, revoked ones included, oldest first. */
export function useGrants(): GrantWithState[] {
  const account = useAccount();
  const { isSubscribed } = useSubscription();
  const grants = useRows('shareGrants');
  // Unlike the current time, this instant changes only when an invite expires.
  const lastExpiryAt = useClockValue(() => {
    const expiryTimes = grants.map(({ invite }) => invite?.expiresAt ?? 0);
    return Math.max(0, ...expiryTimes.filter((time) => time <= account.getServerNow()));
  });
  return grants
    .map((grant) => ({ ...grant, state: getGrantState(grant, isSubscribed, lastExpiryAt) }))
    .sort((left, right) => left.createdAt - right.createdAt);
}

export function useGrant(providerId: string): GrantWithState | undefined {
  return useGrants().find((grant) => grant.providerId === providerId);
}
