import { DEFAULT_SHARE_SETTINGS } from '@midpath/core';
import { PROJECT_ID } from '@dev/ports';
import { signInAsProvider } from '@dev/sharing/PortalClient';
import { SAMPLE_CLINIC } from '@dev/sharing/sampleProviders';
import { FakeBilling } from '@dev/subscription/FakeBilling';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { seedAccount } from '@tests/support/seedAccount';
import { createSharedContext } from '@tests/support/serverContext';
import { startPhone, syncPhones } from '@tests/support/startPhone';
import { eraseDeletedAccounts } from '../../functions/src/account/eraseDeletedAccounts';

const server = new EmulatorServer();

/** Uses every feature that stores something on the server, through the real callables, then deletes the account. */
async function deleteWellUsedAccount() {
  const { uid, today } = await seedAccount(server, { historyDayCount: 3, hasWriting: true });
  const phone = await startPhone(server, uid);
  const { backend } = phone.services;
  const { callFunction } = backend;
  const portal = await signInAsProvider(server.address, SAMPLE_CLINIC);

  await new FakeBilling(backend).purchase('month');
  const { code } = await portal.callFunction('createProviderCode', null);
  const settings = { scopes: { ...DEFAULT_SHARE_SETTINGS.scopes, assessments: true }, live: false };
  await callFunction('redeemProviderCode', { code, clientName: 'Client', settings });
  await portal.callFunction('assignAssessment', { clientId: uid, assessmentId: 'gad-7' });
  await callFunction('createVoiceLinkCode', null);
  const { token } = await callFunction('createVoiceShortcutToken', null);
  const checkIn = () =>
    fetch(`${backend.functionsUrl}/voiceCheckIn`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ text: 'Wise Mind 5', requestId: 'first' }),
    });
  expect((await checkIn()).status).toBe(200);
  await callFunction('sendCopies', { providerId: SAMPLE_CLINIC.id });
  await callFunction('registerPushDevice', {
    service: 'fcm',
    token: `token-of-${uid}`,
    timeZone: 'UTC',
    horizonAt: Date.now(),
    repeatingReminderIds: [],
  });
  await syncPhones(phone);
  const grant = await portal.getGrant(uid);

  await callFunction('deleteAccount', null);
  return { uid, today, phone, portal, grant, checkIn };
}

/** Returns every document in the project, from one query that spans all collections. */
async function readWholeDatabase() {
  const { host, ports } = server.address;
  const response = await fetch(
    `http://${host}:${ports.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json()).map(({ document }) => document);
}

it('cuts off the provider, the voice assistant and the phone at once', async () => {
  const { today, phone, portal, grant, checkIn } = await deleteWellUsedAccount();
  await phone.saveAnswer(today, { type: 'mood', mood: 3 });
  await phone.account.syncNow([]);

  await expect(portal.listSentCopies(grant, 'card')).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect((await checkIn()).status).toBe(401);
  expect(phone.state.refusedOperations).toHaveLength(1);
});

it('leaves no document that mentions the account, apart from its marker', async () => {
  const { uid } = await deleteWellUsedAccount();
  const listMentions = async () =>
    (await readWholeDatabase()).filter((document) => JSON.stringify(document).includes(uid));
  expect((await listMentions()).length).toBeGreaterThan(40);

  await eraseDeletedAccounts(createSharedContext());

  expect((await listMentions()).map(({ name }) => name.split('/documents/')[1])).toEqual([
    `accountDeletions/${uid}`,
  ]);
});
