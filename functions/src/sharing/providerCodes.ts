import {
  formatInviteCode,
  type CallableRequest,
  type Provider,
  type ProviderProfile,
} from '@midpath/core';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { computeSha256 } from '../shared/computeSha256';
import type { ServerContext } from '../shared/ServerContext';
import { createGrant } from './createGrant';
import { createSharingError } from './errors';
import { generateInviteCode } from './generateInviteCode';
import { getProviderReference } from './providers';
import { enforceCallerLimit } from './rateLimits';
import { runReadTransaction, runWriteTransaction, type TransactionContext } from './SharingContext';

function getCodeReference(database: Firestore, code: string): DocumentReference {
  return database.collection('providerCodes').doc(computeSha256(code));
}

async function readCodeIssuer(
  { database, transaction, getNow }: TransactionContext,
  code: string,
): Promise<ProviderProfile> {
  const storedCode = (await transaction.get(getCodeReference(database, code))).data();
  if (!storedCode || storedCode.expiresAt <= getNow()) throw createSharingError('invalidCode');
  const provider = await transaction.get(getProviderReference(database, storedCode.providerId));
  if (provider.get('portalAccountId') !== storedCode.uid) throw createSharingError('invalidCode');
  const { portalAccountId, ...profile } = provider.data() as Provider;
  return profile;
}

/** Returns a code that the provider gives to one client. */
export async function createProviderCode(
  server: ServerContext,
  provider: Provider,
): Promise<{ code: string; expiresAt: number }> {
  await enforceCallerLimit(server, 'codeCreation', provider.id);
  const { code, expiresAt } = generateInviteCode(server.getNow());
  await getCodeReference(server.database, code).create({
    uid: provider.portalAccountId,
    providerId: provider.id,
    expiresAt,
    deleteAfter: Timestamp.fromMillis(expiresAt),
  });
  return { code: formatInviteCode(code), expiresAt };
}

/** Returns the provider who issued `code`, and leaves the code unused. */
export async function lookUpProviderCode(
  server: ServerContext,
  uid: string,
  { code }: CallableRequest<'lookUpProviderCode'>,
): Promise<ProviderProfile> {
  await enforceCallerLimit(server, 'codeAttempt', uid);
  return runReadTransaction(server, (context) => readCodeIssuer(context, code));
}

export async function redeemProviderCode(
  server: ServerContext,
  uid: string,
  { code, ...details }: CallableRequest<'redeemProviderCode'>,
): Promise<null> {
  await enforceCallerLimit(server, 'codeAttempt', uid);
  await runWriteTransaction(server, async (context) => {
    const provider = await readCodeIssuer(context, code);
    await createGrant(context, uid, { ...details, provider, invite: null });
    context.transaction.delete(getCodeReference(context.database, code));
  });
  return null;
}
