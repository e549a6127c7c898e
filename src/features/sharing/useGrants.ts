import { getGrantState, type GrantState, type ShareGrant } from '@midpath/core';
import { usePaidFeature } from '@/features/subscription';
import { useRows } from '@/store';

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
