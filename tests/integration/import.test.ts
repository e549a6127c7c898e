import { ALL_DATES, CARD_COLLECTIONS } from '@midpath/core';
import { buildDaylioCsv } from '@dev/imports/sampleFiles';
import { EmulatorServer } from '../support/EmulatorServer';
import {
  buildExportText,
  buildStarterCollections,
  importText,
  startAccountPhone,
} from '../support/importFiles';
import { syncPhones } from '../support/startPhone';

const FILES = {
  'a Daylio file': buildDaylioCsv('2026-01-11', 3),
  'a spreadsheet':
    'Date,Mood,Gambling urge,Gambling acted,Knitting skill,Yoga (minutes),Notes\n2026-01-11,3,4,2,5,20,Fine',
  'a JSON export': buildExportText(),
};

/** Syncs until the queue is empty. Rejects at the first request that fails. */
function uploadQueue(phone) {
  return new Promise((resolve, reject) => {
    phone.services.requests.intercept = (_requestName, sendRequest) => {
      const response = sendRequest();
      response.catch(reject);
      return response;
    };
    void phone.account.syncNow([]);
    void phone.waitForState(({ account }) => account.pendingOperationCount === 0).then(resolve);
  });
}

describe.each([
  ['free', undefined],
  ['subscribed', 'active'],
])('the rules of a %s account', (_name, subscription) => {
  it.each(Object.entries(FILES))('accept %s and its undo', async (_fileName, text) => {
    const { phone, server, uid } = await startAccountPhone({ subscription }, new EmulatorServer());

    const { undoImport } = await importText(phone, text);
    await uploadQueue(phone);
    expect((await server.listRows(uid, 'entryActivities'))[0].value).toBeGreaterThan(0);
    await undoImport();
    await uploadQueue(phone);

    expect(await phone.loadCards(ALL_DATES)).toEqual([]);
  });
});

it('uploads the starter items of a free account', async () => {
  const { phone, server, uid } = await startAccountPhone({}, new EmulatorServer());

  await importText(phone, buildExportText(buildStarterCollections(['one', 'two'])));
  await uploadQueue(phone);

  expect(await server.listRows(uid, 'targets')).toHaveLength(2);
});

it('uploads an import in at most one request per 50 rows', async () => {
  const { phone, server, uid, today } = await startAccountPhone({}, new EmulatorServer());
  await syncPhones(phone);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await importText(phone, buildDaylioCsv(today, 60));
  await phone.waitForState(({ account }) => account.pendingOperationCount === 0);

  const requestCount = fetchSpy.mock.calls.length;
  fetchSpy.mockRestore();
  const rows = await Promise.all(CARD_COLLECTIONS.map((name) => server.listRows(uid, name)));
  expect(requestCount).toBeGreaterThan(0);
  expect(requestCount).toBeLessThanOrEqual(rows.flat().length / 50);
});
