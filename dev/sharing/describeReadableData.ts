import { ENTRY_COLLECTIONS, SHARE_SCOPES, type ShareGrant, type ShareScope } from '@midpath/core';
import type { PortalClient } from './PortalClient';

async function describeScope(
  portal: PortalClient,
  grant: ShareGrant,
  scope: ShareScope,
): Promise<string> {
  if (scope === 'analytics') {
    const { periods } = await portal.callFunction('getClientAnalytics', { clientId: grant.userId });
    const summaries = periods.map(
      ({ analytics }) => `${analytics.filledDayCount} of ${analytics.dayCount} days`,
    );
    return summaries.join(', ') || 'none';
  }
  const entries = grant.live
    ? await portal.listLiveRows(grant, ENTRY_COLLECTIONS[scope])
    : (await portal.listSentCopies(grant, scope)).map((copy) => copy.entry);
  if (entries.length === 0) return 'none';
  const { date, mood, title, total } = entries[0];
  return `${entries.length}, newest ${JSON.stringify({ date, mood, title, total })}`;
}

/** Tries every scope as the provider, and returns one line for each. */
export async function describeReadableData(portal: PortalClient, uid: string): Promise<string> {
  const grant = await portal.getGrant(uid);
  const lines = await Promise.all(
    SHARE_SCOPES.map(async (scope) => {
      const description = await describeScope(portal, grant, scope).catch(
        (error: { reason?: string; code?: string }) => error.reason ?? error.code,
      );
      return `${scope}: ${description}`;
    }),
  );
  const mode = grant.live ? 'live' : 'sent copies';
  return [`${grant.clientName}, ${grant.isPaused ? 'paused' : mode}`, ...lines].join('\n');
}
