import { randomUUID } from 'node:crypto';
import { defineRequiredText, idField, npiField, type Provider } from '@midpath/core';
import type { Auth, UserRecord } from 'firebase-admin/auth';
import { object, type ValidationError } from 'yup';
import type { ServerContext } from '../../functions/src/shared/ServerContext';
import { getProviderReference } from '../../functions/src/sharing/providers';
import { CommandError } from './runCommand';

const MAX_TEXT_LENGTH = 120;

const optionsSchema = object({
  account: idField,
  name: defineRequiredText(MAX_TEXT_LENGTH),
  role: defineRequiredText(MAX_TEXT_LENGTH),
  npi: npiField.optional(),
});

function readAccount(auth: Auth, uid: string): Promise<UserRecord> {
  return auth.getUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
    throw new CommandError(
      `--account ${uid} does not exist. The provider must sign in once first.`,
    );
  });
}

/** Creates or updates the provider of one account, and gives that account the `providerId` claim. */
export async function createProvider(
  { database, auth }: ServerContext,
  options: Record<string, string | undefined>,
): Promise<Provider> {
  const { account, name, role, npi } = await optionsSchema
    .validate(options)
    .catch((error: ValidationError) => {
      throw new CommandError(`--${error.message}`);
    });
  const { customClaims } = await readAccount(auth, account);
  const currentId: string | undefined = customClaims?.providerId;
  const id = npi ?? currentId ?? randomUUID();
  if (currentId && currentId !== id)
    throw new CommandError(`--account ${account} is already provider ${currentId}.`);

  // Grants name the provider's id, so another account on this record would gain all its clients.
  const reference = getProviderReference(database, id);
  const storedProvider = (await reference.get()).data() as Provider | undefined;
  if (storedProvider?.portalAccountId && storedProvider.portalAccountId !== account)
    throw new CommandError(`Provider ${id} belongs to account ${storedProvider.portalAccountId}.`);

  const provider = {
    id,
    name,
    role,
    npi: npi ?? storedProvider?.npi ?? null,
    portalAccountId: account,
  };
  await reference.set(provider);
  await auth.setCustomUserClaims(account, { ...customClaims, providerId: id });
  return provider;
}
