import type { BaseRow } from '../rows/row';
import { isCoveredByGrant, type GrantState } from './grants';
import type { ShareGrant, ShareScope } from './schemas';

/** What a provider can read of one entry, from the most to the least. */
export const ENTRY_ACCESS_LEVELS = [
  'live',
  'sent',
  'changedSinceSent',
  'summaries',
  'unsent',
  'pending',
  'pendingUnsent',
  'expired',
  'paused',
] as const;

export type EntryAccess = (typeof ENTRY_ACCESS_LEVELS)[number];

interface SharedEntry {
  scope: ShareScope;
  date: string;
  /** Undefined until the entry is first saved. */
  row: Pick<BaseRow, 'createdAt' | 'updatedAt'> | undefined;
}

function getSendState(grant: ShareGrant, { scope, row }: SharedEntry): EntryAccess {
  const sentAt = grant.sentAt[scope];
  if (!row || sentAt === undefined || row.createdAt > sentAt) return 'unsent';
  return row.updatedAt > sentAt ? 'changedSinceSent' : 'sent';
}

/** Returns null if `grant` exposes nothing of `entry`, now or later. */
export function getEntryAccess(
  grant: ShareGrant & { state: GrantState },
  entry: SharedEntry,
): EntryAccess | null {
  const { scope, date } = entry;
  if (grant.state === 'revoked') return null;
  if (!isCoveredByGrant(grant, scope, date))
    return scope === 'card' && isCoveredByGrant(grant, 'analytics', date) ? 'summaries' : null;
  if (grant.state === 'active') return grant.live ? 'live' : getSendState(grant, entry);
  return grant.state === 'pending' && !grant.live ? 'pendingUnsent' : grant.state;
}
