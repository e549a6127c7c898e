import {
  MAX_GRANT_COUNT,
  type ClientInvite,
  type GrantDetails,
  type ProviderProfile,
} from '@midpath/core';
import { buildRowDocument, getRowReference } from '../shared/rows';
import { createSharingError } from './errors';
import { listCurrentGrants, readLocalDate, requireEntitlement } from './grants';
import type { TransactionContext } from './SharingContext';

interface NewGrant extends GrantDetails {
  provider: ProviderProfile;
  /** With an invite the grant is pending, and without one it is active. */
  invite: ClientInvite | null;
}

/** Replaces a pending or revoked grant to the same provider, so sharing starts again from today. */
export async function createGrant(
  context: TransactionContext,
  uid: string,
  { provider, clientName, settings, invite }: NewGrant,
): Promise<void> {
  await requireEntitlement(context, uid);
  const grants = await listCurrentGrants(context, uid);
  const previousGrant = grants.find((grant) => grant.providerId === provider.id);
  if (previousGrant?.status === 'active') throw createSharingError('alreadyAdded');
  if (!previousGrant && grants.length >= MAX_GRANT_COUNT) throw createSharingError('tooManyGrants');

  const now = context.getNow();
  const document = buildRowDocument<'shareGrants'>(
    { uid, id: provider.id, now },
    {
      ...settings,
      providerId: provider.id,
      providerName: provider.name,
      providerRole: provider.role,
      clientName,
      status: invite ? 'pending' : 'active',
      isPaused: false,
      startDate: await readLocalDate(context, uid, now),
      invite,
      sentAt: {},
    },
  );
  const reference = getRowReference(context.database, uid, 'shareGrants', provider.id);
  context.transaction.set(reference, document);
}
