import { connectClientAndProvider, expectPermissionDenied } from '@tests/support/portal';
import { createSharedContext } from '@tests/support/serverContext';

const { database } = createSharedContext();
let connection;

beforeAll(async () => {
  connection = await connectClientAndProvider({ historyDayCount: 2, grant: { live: false } });
  const { portal, client, providerId } = connection;
  await client.callFunction('sendCopies', { providerId });
  await portal.callFunction('assignAssessment', { clientId: client.uid, assessmentId: 'gad-7' });

  await portal.callFunction('deleteAccount', null);
});

it('deletes the provider’s record', async () => {
  expect((await database.doc(`providers/${connection.providerId}`).get()).exists).toBe(false);
});

it('revokes the client’s grant, with the reason', async () => {
  const { server, uid } = connection.client;

  expect(await server.listRows(uid, 'shareGrants')).toMatchObject([
    { status: 'revoked', endReason: 'providerDeleted' },
  ]);
});

it('deletes the provider’s assignments', async () => {
  const { server, uid } = connection.client;

  expect(await server.listRows(uid, 'assessmentAssignments')).toMatchObject([
    { deletedAt: expect.any(Number) },
  ]);
});

it('deletes the sent copies', async () => {
  const { client, providerId } = connection;

  const copies = await database
    .collection(`users/${client.uid}/sentCopies/${providerId}/card`)
    .get();

  expect(copies.size).toBe(0);
});

it('refuses the provider’s remaining ID token', async () => {
  await expectPermissionDenied(connection.portal.listGrants());
});
