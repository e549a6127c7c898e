import { addDays, ALL_DATES, CARD_COLLECTIONS, DAY_MS, HOUR_MS } from '@midpath/core';
import { BackendError } from '@/services/backend/Backend';
import { selectRow } from '@/store/rowSelectors';
import { FakeServer } from '@dev/fakes/FakeServer';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';
import { areRowsRestored } from '../loadedRows';

const REMINDER = { type: 'diary', time: '20:00', days: [1], message: null, enabled: true };

let server, context, uid, today, phone;

beforeEach(async () => {
  server = new FakeServer();
  context = await seedAccount(server, { historyDayCount: 70 });
  ({ uid, today } = context);
  phone = await startOfflinePhone(server, uid);
});

afterEach(() => jest.useRealTimers());

function saveMood(date = today) {
  return phone.saveAnswer(date, { type: 'mood', mood: 2 });
}

function failRequests(requestName) {
  phone.services.requests.intercept = (name, sendRequest) =>
    name === requestName ? Promise.reject(new BackendError('unreachable')) : sendRequest();
}

function overrideRemoteRows({ backend }, buildOverrides) {
  const { createRemoteRows } = backend;
  backend.createRemoteRows = (id) => ({
    ...createRemoteRows(id),
    ...buildOverrides(createRemoteRows(id)),
  });
}

describe('during a Functions outage', () => {
  beforeEach(async () => {
    failRequests('getServerTime');
    await phone.restart();
  });

  it('syncs with the stored clock offset', async () => {
    await saveMood();

    await syncPhones(phone);

    expect(server.readRow(uid, 'diaryEntries', today).mood).toBe(2);
  });

  it('sends an edit that a wrong offset put in the future, once the outage ends', async () => {
    server.shouldRefuse = ({ row }) => row.updatedAt > Date.now() + HOUR_MS;
    phone.services.clock.offsetMs = 3 * DAY_MS;
    await saveMood();
    await syncPhones(phone);
    failRequests('none');

    await phone.restart();
    await syncPhones(phone);

    expect(server.readRow(uid, 'diaryEntries', today).mood).toBe(2);
  });
});

it('skips no row after the clock jumps 90 s ahead', async () => {
  phone.services.clock.offsetMs = 90_000;
  await syncPhones(phone);
  await server.seedRows([buildSeedRow(context, 'reminders', 'new', REMINDER)]);

  await syncPhones(phone);

  expect(selectRow(phone.store.getState(), 'reminders', 'new')).toMatchObject(REMINDER);
});

describe('when the pull of one collection is refused', () => {
  function startPhoneWithoutTopics() {
    server.pageSize = 20;
    return startPhone(server, uid, (services) =>
      overrideRemoteRows(services, ({ fetchChanges }) => ({
        fetchChanges: (collection, cursor) =>
          collection === 'sessionTopics'
            ? Promise.reject(new BackendError('refused'))
            : fetchChanges(collection, cursor),
      })),
    );
  }

  it('restores the others on a new phone', async () => {
    const newPhone = await startPhoneWithoutTopics();

    await newPhone.waitForState(({ account }) =>
      areRowsRestored(account, CARD_COLLECTIONS, ALL_DATES),
    );

    expect(await newPhone.loadCards(ALL_DATES)).toHaveLength(
      (await phone.loadCards(ALL_DATES)).length,
    );
  });

  it('reports a failure only for that collection', async () => {
    const { account } = await startPhoneWithoutTopics();

    expect([await account.syncNow(['targets']), await account.syncNow(['sessionTopics'])]).toEqual([
      true,
      false,
    ]);
  });
});

it('shrinks a batch that keeps timing out', async () => {
  overrideRemoteRows(phone.services, ({ commitOperations }) => ({
    commitOperations: (operations) =>
      JSON.stringify(operations).length > 20_000
        ? Promise.reject(new BackendError('timeout'))
        : commitOperations(operations),
  }));
  await phone.restart();
  for (let daysAgo = 0; daysAgo < 20; daysAgo += 1)
    await phone.saveAnswer(addDays(today, -daysAgo), { type: 'note', note: 'a'.repeat(5000) });
  phone.services.network.setOnline(true);

  for (let attemptIndex = 0; attemptIndex < 20; attemptIndex += 1) await phone.account.syncNow([]);

  expect(phone.state.pendingOperationCount).toBe(0);
});

it('does not revert to an older queued note after storage was full', async () => {
  const { plainStorage } = phone.services;
  await phone.saveAnswer(today, { type: 'note', note: 'Older' });
  plainStorage.beforeWrite = (key) => {
    if (key.includes('/queue/') || key.includes('/rows/')) throw new Error('storage is full');
  };
  await phone.saveAnswer(today, { type: 'note', note: 'Newer' });
  phone.services.network.setOnline(true);
  await phone.account.syncNow();
  phone.sessionManager.stop();
  plainStorage.beforeWrite = undefined;

  await phone.restart();
  await syncPhones(phone);

  expect(server.readRow(uid, 'diaryEntries', today).note).toBe('Newer');
});

it('sends an edit saved while leaving the app, with every timer stopped', async () => {
  await syncPhones(phone);
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick'] });
  phone.services.lifecycle.setState('background');

  await saveMood();
  await phone.waitForState(({ account }) => account.pendingOperationCount === 0);

  expect(server.readRow(uid, 'diaryEntries', today).mood).toBe(2);
});

describe('after 600 days offline', () => {
  let readKeys;

  beforeEach(async () => {
    for (let daysAgo = 599; daysAgo >= 0; daysAgo -= 1) await saveMood(addDays(today, -daysAgo));
    readKeys = [];
    phone.services.plainStorage.beforeRead = (key) => readKeys.push(key);
    await phone.restart();
  });

  it('reads only the queue’s recent months at launch', () => {
    expect(readKeys.filter((key) => key.includes('/queue/')).length).toBeLessThanOrEqual(16);
  });

  it('counts every queued edit', () => {
    expect(phone.state.pendingOperationCount).toBe(600);
  });

  it('shows every queued card', async () => {
    expect(await phone.loadCards(ALL_DATES)).toHaveLength(600);
  });

  it('sends every queued card', async () => {
    await syncPhones(phone);

    expect(await server.listRows(uid, 'diaryEntries')).toHaveLength(600);
  });
});
