import { COLLECTIONS, getRowPath, HOUR_MS } from '@midpath/core';
import { readAllDocuments } from '@tests/support/readAllDocuments';
import { createSignInContext } from '@tests/support/signInContext';
import { buildValidRow } from '@tests/support/validRows';
import { findOrCreateAccount } from '../../signIn/identities';
import { eraseDeletedAccounts } from '../eraseDeletedAccounts';
import { requestAccountDeletion } from '../requestAccountDeletion';

let context;
let uid;

async function createAccount(email) {
  const userId = await findOrCreateAccount(context, email);
  await context.auth.createUser({ uid: userId });
  for (const collection of COLLECTIONS.filter(
    (name) => name !== 'users' && name !== 'shareGrants',
  )) {
    const row = buildValidRow(collection, { userId });
    await context.database.doc(getRowPath(userId, collection, row.id)).set(row);
  }
  return userId;
}

async function readMarker() {
  return (await context.database.doc(`accountDeletions/${uid}`).get()).data();
}

beforeEach(async () => {
  context = createSignInContext();
  uid = await createAccount('person@example.test');
});

it('leaves only the marker in the whole database', async () => {
  await requestAccountDeletion(context, uid);

  await eraseDeletedAccounts(context);

  expect(Object.keys(await readAllDocuments(context.database))).toEqual([
    `accountDeletions/${uid}`,
  ]);
});

it('leaves another account untouched', async () => {
  const documentsBefore = await readAllDocuments(context.database);
  await requestAccountDeletion(context, await createAccount('other-hash'));

  await eraseDeletedAccounts(context);

  expect(await readAllDocuments(context.database)).toMatchObject(documentsBefore);
});

it('deletes an Auth user that the phone did not', async () => {
  await requestAccountDeletion(context, uid);

  await eraseDeletedAccounts(context);

  await expect(context.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('gives the same address a new account straight after the request', async () => {
  await requestAccountDeletion(context, uid);

  expect(await findOrCreateAccount(context, 'person@example.test')).not.toBe(uid);
});

it('stays open until every token of the account has expired', async () => {
  await requestAccountDeletion(context, uid);

  await eraseDeletedAccounts(context);

  expect((await readMarker()).completedAt).toBeNull();
});

it('resumes after a failed run', async () => {
  await requestAccountDeletion(context, uid);
  const laterContext = { ...context, getNow: () => Date.now() + 3 * HOUR_MS };
  const failingAuth = { deleteUser: () => Promise.reject(new Error('unavailable')) };
  await expect(eraseDeletedAccounts({ ...laterContext, auth: failingAuth })).rejects.toThrow(
    'errorCount=1',
  );

  await eraseDeletedAccounts(laterContext);

  expect((await readMarker()).completedAt).toEqual(expect.any(Number));
});
