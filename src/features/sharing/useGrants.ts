import { getGrantState, type GrantState, type ShareGrant } from '@midpath/core';
import { usePaidFeature } from '@/hooks';
import { useRows } from '@/store';

/** What a change to a grant can affect. */
export const GRANT_COLLECTIONS = ['shareGrants', 'assessmentAssignments', 'entitlements'] as const;

export type GrantWithState = ShareGrant & { state: GrantState };

/** Returns every grant, revoked ones included, oldest first. */
export function useGrants(): GrantWithState[] {
  const { isUnlocked } = usePaidFeature('sharing');
  return useRows('shareGrants')
    .map((grant) => ({ ...grant, state: getGrantState(grant, isUnlocked) }))
    .sort((left, right) => left.createdAt - right.createdAt);
}

export function useGrant(providerId: string): GrantWithState | undefined {
  return useGrants().find((grant) => grant.providerId === providerId);
}
