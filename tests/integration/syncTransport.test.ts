import { setTimeout as sleep } from 'node:timers/promises';
import {
  addDays,
  ALL_DATES,
  buildAnswerEdits,
  DATED_COLLECTIONS,
  getRangeEndingOn,
  listDates,
} from '@midpath/core';
import { areRowsRestored, listLoadedRows } from '@/sync';
import format1Values from '@/sync/__tests__/storageFormat1Offline.json';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, startPhone, syncPhones } from '@tests/support/startPhone';
import { installStoredValues } from '@tests/support/storedFormats';

const server = new EmulatorServer();
const sendFetch = globalThis.fetch;

afterEach(() => jest.restoreAllMocks());

it('sends the queue of a format 1 phone through the rules', async () => {
  const { uid } = await seedAccount(server, {}, { now: Date.parse('2026-03-01') });
  const phone = await startPhone(server, uid, (services) =>
    installStoredValues(services, { version: 1, values: format1Values, uid }),
  );

  await syncPhones(phone);

  expect(phone.state.pendingOperationCount).toBe(0);
  expect(await server.listRows(uid, 'diaryEntries')).toMatchObject([{ note: 'A queued note' }]);
});

it('keeps both notes when another phone commits between a read and its write', async () => {
  const { uid, today } = await seedAccount(server, { historyDayCount: 1 });
  const date = addDays(today, -1);
  const [phone, otherPhone] = [
    await startOfflinePhone(server, uid),
    await startOfflinePhone(server, uid),
  ];
  await phone.saveAnswer(date, { type: 'note', note: 'First' });
  await otherPhone.saveAnswer(date, { type: 'note', note: 'Second' });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (url.includes(':commit')) {
      fetchSpy.mockRestore();
      await syncPhones(otherPhone);
    }
    return sendFetch(url, options);
  });

  await syncPhones(phone);

  expect((await phone.loadCard(date)).entry.note.split('\n\n').sort()).toEqual(['First', 'Second']);
});

it('commits without waiting for a timer, as Android requires in the background', async () => {
  const { uid, today } = await seedAccount(server);
  const phone = await startOfflinePhone(server, uid);
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });
  jest.spyOn(globalThis, 'setTimeout').mockReturnValue(undefined);

  await syncPhones(phone);

  expect(phone.state.pendingOperationCount).toBe(0);
});

it('uploads bulk edits in at most one request per 50 rows', async () => {
  const { uid, today } = await seedAccount(server);
  const phone = await startOfflinePhone(server, uid);
  const answers = SAMPLE_CARD_ITEMS.skills
    .slice(0, 4)
    .map((skill) => ({ type: 'skill', skill, rating: 5 }));
  await phone.account.saveBulkEdits(
    listDates(getRangeEndingOn(today, 100)).map((date) =>
      buildAnswerEdits(date, undefined, answers),
    ),
  );
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  phone.services.network.setOnline(true);
  await phone.waitForState(({ account }) => account.pendingOperationCount === 0);

  expect(fetchSpy.mock.calls.length).toBeLessThanOrEqual(500 / 50);
});

it('restores a history of several pages completely', async () => {
  const account = await seedAccount(server, { historyDayCount: 120 });

  const phone = await startPhone(server, account.uid);
  await phone.waitForState((state) => areRowsRestored(state.account, ['entrySkills'], ALL_DATES));

  const { entrySkills } = await phone.loadCardRows(ALL_DATES);
  expect(entrySkills).toHaveLength((await server.listRows(account.uid, 'entrySkills')).length);
});

describe('100 journal entries of 8,000 characters', () => {
  const BYTES_PER_MS = 16;

  function seedJournal() {
    return seedAccount(server, {
      buildExtraRows: (context) =>
        listDates(getRangeEndingOn(context.today, 100)).map((date) =>
          buildSeedRow(context, 'journalEntries', date, {
            date,
            kind: 'freeText',
            title: '',
            body: 'a'.repeat(8000),
            mood: null,
          }),
        ),
    });
  }

  it('let a new phone reach Today at 128 kbit/s, with no failed request', async () => {
    const { uid } = await seedJournal();
    let lastTransfer = Promise.resolve();
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendFetch(url, options);
      const body = await response.text();
      await (lastTransfer = lastTransfer.then(() =>
        sleep(body.length / BYTES_PER_MS, null, { ref: false }),
      ));
      return new Response(body, response);
    });

    const phone = await startPhone(server, uid);

    expect(Object.keys(phone.state.restoredFromDates)).toEqual([...DATED_COLLECTIONS]);
  });

  it('are all restored', async () => {
    const phone = await startPhone(server, (await seedJournal()).uid);

    await phone.waitForState(({ account }) =>
      areRowsRestored(account, ['journalEntries'], ALL_DATES),
    );

    await phone.account.loadRowsInRange(['journalEntries'], ALL_DATES);
    expect(listLoadedRows(phone.state, 'journalEntries')).toHaveLength(100);
  });
});
