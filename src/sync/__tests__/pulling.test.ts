import { DAY_MS } from '@midpath/core';
import { FakeServer } from '@dev/fakes/FakeServer';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { holdResponses } from '@tests/support/holdResponses';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone } from '@tests/support/startPhone';

let server, context, phone, listChangesSpy;

beforeEach(async () => {
  server = new FakeServer();
  context = await seedAccount(server);
  phone = await startOfflinePhone(server, context.uid);
  listChangesSpy = jest.spyOn(server, 'listChanges');
});

async function listPulledCollections() {
  phone.services.network.setOnline(true);
  await phone.account.syncNow([]);
  return listChangesSpy.mock.calls.map(([, collection]) => collection);
}

describe('a reconnect', () => {
  it('leaves unchanged configuration alone', async () => {
    expect(await listPulledCollections()).not.toContain('reminders');
  });

  it.each([
    ['reminders', { type: 'diary', time: '20:00', days: [1], message: null, enabled: true }],
    ['sessionTopics', { text: 'Sleep', sourceDate: null, journalEntryId: null }],
  ])('pulls the %s that another phone changed', async (collection, fields) => {
    await server.seedRows([buildSeedRow(context, collection, 'new', fields)]);

    expect(await listPulledCollections()).toContain(collection);
  });

  it.each([
    ['journalEntries', 1],
    ['safetyPlanItems', 1],
    ['sessionTopics', 8],
  ])('pulls %s after %i days', async (collection, dayCount) => {
    phone.services.clock.offsetMs = dayCount * DAY_MS;

    expect(await listPulledCollections()).toContain(collection);
  });

  it('leaves a collection that release 1.0 cannot write alone after a day', async () => {
    phone.services.clock.offsetMs = DAY_MS;

    expect(await listPulledCollections()).not.toContain('sessionTopics');
  });
});

it.each([
  ['refreshCollections', 0],
  ['syncNow', 1],
])('%s repeats a pull in flight %i times', async (methodName, expectedCount) => {
  const pull = holdResponses(phone, 'fetchChanges');
  phone.services.network.setOnline(true);
  await pull.arrival;
  listChangesSpy.mockClear();

  void phone.account[methodName](['diaryEntries']);
  pull.release();
  await phone.account.syncNow([]);

  expect(listChangesSpy).toHaveBeenCalledTimes(expectedCount);
});
