import {
  addDays,
  ALL_DATES,
  buildCreateEdit,
  buildTombstone,
  buildUpdateEdit,
  CARD_COLLECTIONS,
  getMonth,
  HOUR_MS,
} from '@midpath/core';
import { selectRow, selectRowsInRange } from '@/store/rowSelectors';
import { FakeServer } from '@dev/fakes/FakeServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';
import { createDeferred } from '@tests/support/waitUntil';
import { areRowsRestored } from '../loadedRows';

async function startRestoredPhone(accountOptions) {
  const server = new FakeServer();
  const { uid, today } = await seedAccount(server, accountOptions);
  const phone = await startOfflinePhone(server, uid);
  return { server, phone, uid, today, storage: phone.services.plainStorage };
}

function failOnKeys(keyPart) {
  return (key) => {
    if (key.includes(keyPart)) throw new Error(`simulated storage failure for key ${key}`);
  };
}

describe('ten years of cards', () => {
  it('survive a restart under a 2 MB limit per value', async () => {
    const { server, phone, uid } = await startRestoredPhone({ historyDayCount: 3653 });

    await phone.restart();

    const rows = await phone.loadCardRows(ALL_DATES);
    for (const collection of CARD_COLLECTIONS)
      expect(rows[collection]).toHaveLength((await server.listRows(uid, collection)).length);
    expect(rows.diaryEntries.length).toBeGreaterThan(3300);
  });

  it('stay out of memory at launch, apart from the latest months', async () => {
    const { phone } = await startRestoredPhone({ historyDayCount: 3653 });

    await phone.restart();

    expect(Object.keys(phone.state.rows.diaryEntries).length).toBeLessThanOrEqual(2);
  });
});

it('keeps an offline edit across a restart', async () => {
  const { phone, today } = await startRestoredPhone();
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });

  await phone.restart();

  expect((await phone.loadCard(today)).entry.mood).toBe(2);
});

it('stores no note in plain text', async () => {
  const { phone, today, storage } = await startRestoredPhone();
  await phone.saveAnswer(today, { type: 'note', note: 'confirmed secret' });
  await syncPhones(phone);
  await phone.saveAnswer(addDays(today, -1), { type: 'note', note: 'queued secret' });

  expect(JSON.stringify([...storage.values])).not.toContain('secret');
});

it('keeps the other fields when an edit reaches a month that is not loaded', async () => {
  const { server, phone, uid, today } = await startRestoredPhone({ historyDayCount: 100 });
  const date = addDays(today, -100);

  await phone.saveAnswer(date, { type: 'note', note: 'Added later' });

  expect((await phone.loadCard(date)).entry).toMatchObject({
    mood: server.readRow(uid, 'diaryEntries', date).mood,
    note: 'Added later',
  });
});

it('rejects an edit that breaks the schema, and queues nothing', async () => {
  const { phone, today } = await startRestoredPhone();

  await expect(phone.saveAnswer(today, { type: 'mood', mood: 6 })).rejects.toThrow(
    'mood must be less than or equal to 5',
  );

  expect(phone.state.pendingOperationCount).toBe(0);
});

describe('a failed read', () => {
  it.each(['rows/diaryEntries', 'queue/', 'pullState', 'session'])(
    'of %s at launch leaves storage untouched',
    async (keyPart) => {
      const { phone, today, storage } = await startRestoredPhone({ historyDayCount: 3 });
      await phone.saveAnswer(today, { type: 'mood', mood: 2 });
      phone.sessionManager.stop();
      const valuesBefore = new Map(storage.values);
      storage.beforeRead = failOnKeys(keyPart);
      phone.services.network.setOnline(true);

      await phone.restart();

      expect(phone.services.crashReporter.errors).toHaveLength(1);
      expect(storage.values).toEqual(valuesBefore);
    },
  );

  it('of a shard keeps a sync from overwriting that shard', async () => {
    const { phone, today, storage } = await startRestoredPhone({ historyDayCount: 3 });
    const date = addDays(today, -1);
    const shardKey = [...storage.values.keys()].find((key) =>
      key.endsWith(`diaryEntries/${getMonth(date)}`),
    );
    const shardBefore = storage.values.get(shardKey);
    await phone.saveAnswer(date, { type: 'note', note: 'Edited' });
    storage.beforeRead = failOnKeys(shardKey);

    phone.services.network.setOnline(true);
    await phone.account.syncNow();

    expect(storage.values.get(shardKey)).toBe(shardBefore);
    expect(phone.state.pendingOperationCount).toBe(1);
  });
});

it('waits for a slow read without writing anything', async () => {
  const { phone, storage } = await startRestoredPhone({ historyDayCount: 3 });
  const valuesBefore = new Map(storage.values);
  const slowRead = createDeferred();
  storage.beforeRead = () => slowRead.promise;
  jest.useFakeTimers();

  const restart = phone.restart();
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();

  expect(storage.values).toEqual(valuesBefore);
  slowRead.resolve();
  await restart;
  expect(await phone.loadCards(ALL_DATES)).toHaveLength(3);
});

describe('a failed write', () => {
  async function failToSaveMood() {
    const setup = await startRestoredPhone();
    setup.storage.beforeWrite = failOnKeys('queue/');
    return {
      ...setup,
      isSaved: await setup.phone.saveAnswer(setup.today, { type: 'mood', mood: 2 }),
    };
  }

  it('is reported, and keeps the edit in memory', async () => {
    const { phone, today, isSaved } = await failToSaveMood();

    expect(isSaved).toBe(false);
    expect(phone.state.saveStatus).toBe('failed');
    expect((await phone.loadCard(today)).entry.mood).toBe(2);
  });

  it('still sends every edit to the server', async () => {
    const { server, phone, uid, today, storage } = await startRestoredPhone();
    storage.beforeWrite = failOnKeys('midpath/');
    for (let daysAgo = 0; daysAgo < 30; daysAgo += 1)
      await phone.saveAnswer(addDays(today, -daysAgo), { type: 'mood', mood: 2 });

    phone.services.network.setOnline(true);
    await phone.account.syncNow();

    expect(await server.listRows(uid, 'diaryEntries')).toHaveLength(30);
  });

  it('becomes durable on a retry', async () => {
    const { phone, today, storage } = await failToSaveMood();
    storage.beforeWrite = undefined;

    await phone.account.retrySave();
    await phone.restart();

    expect((await phone.loadCard(today)).entry.mood).toBe(2);
  });
});

it('stores a journal entry once after its date moves to another month', async () => {
  const { phone, today } = await startRestoredPhone();
  const earlierDate = addDays(today, -90);
  await phone.account.saveEdits([
    buildCreateEdit('journalEntries', 'entry', {
      date: today,
      kind: 'freeText',
      title: '',
      body: 'Text',
      mood: null,
    }),
  ]);
  await syncPhones(phone);
  await phone.account.saveEdits([
    buildUpdateEdit(
      'journalEntries',
      selectRow(phone.store.getState(), 'journalEntries', 'entry'),
      { date: earlierDate },
    ),
  ]);
  await syncPhones(phone);
  phone.services.network.setOnline(false);

  await phone.restart();

  expect(
    selectRowsInRange(phone.store.getState(), ['journalEntries'], ALL_DATES).journalEntries,
  ).toEqual([]);
  await phone.account.loadRowsInRange(['journalEntries'], ALL_DATES);
  expect(selectRow(phone.store.getState(), 'journalEntries', 'entry').date).toBe(earlierDate);
});

it('removes a purged row from the phone', async () => {
  const { server, phone, uid, today } = await startRestoredPhone({ historyDayCount: 1 });
  server.writeRow(
    'diaryEntries',
    buildTombstone(server.readRow(uid, 'diaryEntries', addDays(today, -1))),
  );

  await syncPhones(phone);
  await phone.restart();

  expect((await phone.loadCardRows(ALL_DATES)).diaryEntries).toEqual([]);
});

it('does not report a range as restored while older pages are missing', async () => {
  const server = new FakeServer();
  server.pageSize = 10;
  const { uid, today } = await seedAccount(server, { historyDayCount: 60 });

  const phone = await startPhone(server, uid);

  expect(areRowsRestored(phone.state, CARD_COLLECTIONS, { startDate: today, endDate: today })).toBe(
    true,
  );
  expect(areRowsRestored(phone.state, CARD_COLLECTIONS, ALL_DATES)).toBe(false);
});

it('removes downloaded rows at sign-out', async () => {
  const { phone, storage } = await startRestoredPhone({ historyDayCount: 3 });

  await phone.sessionManager.signOut();

  expect([...storage.values.keys()].filter((key) => key.includes('/rows/'))).toEqual([]);
});

it('keeps downloaded rows through a lost sign-in', async () => {
  const { phone, uid } = await startRestoredPhone({ historyDayCount: 3 });
  await phone.services.backend.auth.signOut();

  await phone.signIn(uid);

  expect(await phone.loadCards(ALL_DATES)).toHaveLength(3);
});

it('ignores a server time that arrives after the app was suspended', async () => {
  const { phone } = await startRestoredPhone();
  const { clock, requests, network } = phone.services;
  clock.offsetMs = HOUR_MS;
  requests.intercept = (_name, sendRequest) =>
    sendRequest().finally(() => (clock.offsetMs += 8 * HOUR_MS));

  network.setOnline(true);
  await phone.account.syncNow();

  expect(Math.abs(phone.account.getServerNow() - clock.getNow())).toBeLessThan(HOUR_MS / 2);
});
