import { buildAnswerEdits } from '@midpath/core';
import { getLocalAddress } from '@dev/ports';
import { listenToLiveRows } from '@dev/sharing/listenToLiveRows';
import { buildSampleEntitlementRows } from '@dev/subscription/sampleRows';
import { connectClientAndProvider } from '@tests/support/portal';
import { waitUntil } from '@tests/support/waitUntil';

let client;
let providerId;
let snapshots;
let errorCodes;
let closeListener;

beforeEach(async () => {
  const connection = await connectClientAndProvider();
  ({ client, providerId } = connection);
  snapshots = [];
  errorCodes = [];
  closeListener = listenToLiveRows(getLocalAddress(), {
    provider: connection.portal.provider,
    grant: connection.grant,
    collectionName: 'diaryEntries',
    onRows: (rows) => snapshots.push(rows),
    onError: (error) => errorCodes.push(error.code),
  });
  await waitUntil(() => expect(snapshots).toEqual([[]]));
});

afterEach(() => closeListener());

function saveMood(mood) {
  return client.saveEdits(buildAnswerEdits(client.today, undefined, [{ type: 'mood', mood }]));
}

function listReceivedMoods() {
  return snapshots.flat().map(({ mood }) => mood);
}

function disableSetting(name) {
  return client.callFunction('changeShareSetting', { providerId, name, isOn: false });
}

it('delivers a saved card to an open listener', async () => {
  await saveMood(4);

  await waitUntil(() => expect(snapshots.at(-1)).toMatchObject([{ date: client.today, mood: 4 }]));
});

it.each([
  ['a revoke', () => client.callFunction('revokeGrant', { providerId })],
  ['an expiry', () => client.server.seedRows(buildSampleEntitlementRows(client, 'expired'))],
  ['the card scope is turned off', () => disableSetting('card')],
  ['the live link is turned off', () => disableSetting('live')],
])('delivers nothing more after %s', async (_description, endAccess) => {
  await saveMood(4);
  await waitUntil(() => expect(listReceivedMoods()).toEqual([4]));

  await endAccess();
  await saveMood(1);

  await waitUntil(() => expect(errorCodes).toEqual(['permission-denied']));
  expect(listReceivedMoods()).toEqual([4]);
});
