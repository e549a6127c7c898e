import {
  formatInviteCode,
  INVITE_LIFETIME_DAY_COUNT,
  providerSearchSchema,
  type CallableRequest,
  type ClientInvite,
  type Provider,
  type ShareGrant,
} from '@midpath/core';
import { sendCallableMail } from '../shared/Mailer';
import type { ServerContext } from '../shared/ServerContext';
import { createGrant } from './createGrant';
import { createSharingError } from './errors';
import { generateInviteCode } from './generateInviteCode';
import { readGrant, requireEntitlement, updateGrant, type GrantKey } from './grants';
import { enforceCallerLimit } from './rateLimits';
import { searchProviders } from './searchProviders';
import {
  runReadTransaction,
  runWriteTransaction,
  type SharingContext,
  type TransactionContext,
} from './SharingContext';

/** The message can reach a mistyped address, so it names neither the client nor the provider. */
function buildInvite(server: SharingContext): ClientInvite {
  const { code, expiresAt } = generateInviteCode(server.getNow());
  const message = [
    'A client would like to share their Midpath diary card with you.',
    `To accept, sign in at ${server.getPortalUrl()} and enter the code ${formatInviteCode(code)}`,
    `It works once, for ${INVITE_LIFETIME_DAY_COUNT} days from when it was made, and only for the provider they chose.`,
  ].join('\n\n');
  return { code, expiresAt, message };
}

async function requireInvite(context: TransactionContext, key: GrantKey): Promise<ClientInvite> {
  await requireEntitlement(context, key.userId);
  const grant = await readGrant(context, key);
  if (!grant?.invite) throw createSharingError('grantChanged');
  return grant.invite;
}

/** Creates a pending grant. The provider's name comes from the registry, never from the request. */
export async function createClientInvite(
  server: SharingContext,
  uid: string,
  { npi, ...details }: CallableRequest<'createClientInvite'>,
): Promise<null> {
  const search = providerSearchSchema.cast({ kind: 'npi', npi });
  const [provider] = (await searchProviders(server, uid, search)).providers;
  if (!provider) throw createSharingError('unknownProvider');
  await runWriteTransaction(server, (context) =>
    createGrant(context, uid, { ...details, provider, invite: buildInvite(server) }),
  );
  return null;
}

/** Replaces the code of a pending grant, and keeps its settings and start date. */
export async function renewClientInvite(
  server: SharingContext,
  userId: string,
  { providerId }: CallableRequest<'renewClientInvite'>,
): Promise<null> {
  await runWriteTransaction(server, async (context) => {
    await requireInvite(context, { userId, providerId });
    updateGrant(context, { userId, providerId }, { invite: buildInvite(server) });
  });
  return null;
}

export async function mailClientInvite(
  server: SharingContext,
  userId: string,
  { providerId, email }: CallableRequest<'mailClientInvite'>,
): Promise<null> {
  const invite = await runReadTransaction(server, (context) =>
    requireInvite(context, { userId, providerId }),
  );
  if (invite.expiresAt <= server.getNow()) throw createSharingError('invalidCode');
  const mail = { to: email, subject: 'A client has invited you to Midpath', text: invite.message };
  await enforceCallerLimit(server, 'inviteMail', userId, () =>
    sendCallableMail(server.mailer, mail),
  );
  return null;
}

/** A pending grant's `providerId` is an NPI, so no other provider can match its code. */
export async function acceptClientInvite(
  server: ServerContext,
  provider: Provider,
  { code }: CallableRequest<'acceptClientInvite'>,
): Promise<{ clientId: string }> {
  await enforceCallerLimit(server, 'codeAttempt', provider.id);
  const matches = await server.database
    .collectionGroup('shareGrants')
    .where('providerId', '==', provider.id)
    .where('invite.code', '==', code)
    .get();
  const key = matches.docs[0]?.data() as ShareGrant | undefined;
  if (!key) throw createSharingError('invalidCode');

  await runWriteTransaction(server, async (context) => {
    const invite = (await readGrant(context, key))?.invite;
    if (invite?.code !== code || invite.expiresAt <= context.getNow())
      throw createSharingError('invalidCode');
    updateGrant(context, key, { status: 'active', invite: null });
  });
  return { clientId: key.userId };
}
