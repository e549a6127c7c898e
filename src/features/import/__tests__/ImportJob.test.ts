import { addDays, ALL_DATES, DAY_MS } from '@midpath/core';
import { createImportJob, planTextImport } from '@dev/imports/headlessImport';
import { buildDaylioCsv } from '@dev/imports/sampleFiles';
import { importText, startAccountPhone } from '@tests/support/importFiles';
import { syncPhones } from '@tests/support/startPhone';

/** Three batches. */
const DAY_COUNT = 130;

function listImportKeys({ services }) {
  return [...services.plainStorage.values.keys()].filter((key) => key.includes('/import/'));
}

/** Returns an offline phone whose import stopped after saving its second batch, and before recording that. */
async function startInterruptedImport() {
  const { phone, today } = await startAccountPhone();
  const { network, plainStorage } = phone.services;
  network.setOnline(false);
  const { items } = await planTextImport(phone, buildDaylioCsv(today, DAY_COUNT));
  const job = createImportJob(phone);
  await job.storeImport('import-1', 'daylio.csv', items);
  plainStorage.beforeWrite = (key) => {
    const [{ appliedBatchCount }] = job.getState().records;
    if (key.endsWith('/records') && appliedBatchCount === 1) throw new Error('storage is full');
  };
  await job.resumeWork();
  plainStorage.beforeWrite = undefined;
  return { phone, job };
}

it('reports a storage failure', async () => {
  const { job } = await startInterruptedImport();

  expect(job.getState()).toMatchObject({ hasFailed: true, records: [{ phase: 'importing' }] });
});

it('finishes an interrupted import after a restart', async () => {
  const { phone } = await startInterruptedImport();

  await phone.restart();
  await createImportJob(phone).resumeWork();

  expect(await phone.loadCards(ALL_DATES)).toHaveLength(DAY_COUNT);
});

it('undoes an interrupted import, with its unrecorded batch', async () => {
  const { phone, job } = await startInterruptedImport();

  await job.storeUndo('import-1');
  await phone.restart();
  await createImportJob(phone).resumeWork();

  expect(await phone.loadCards(ALL_DATES)).toEqual([]);
});

it('imports nothing of a plan that could not be stored whole', async () => {
  const { phone, today } = await startAccountPhone();
  const { items } = await planTextImport(phone, buildDaylioCsv(today, DAY_COUNT));
  const job = createImportJob(phone);
  phone.services.plainStorage.beforeWrite = (key) => {
    if (key.endsWith('import-1/2')) throw new Error('storage is full');
  };
  await expect(job.storeImport('import-1', 'daylio.csv', items)).rejects.toThrow('storage is full');
  phone.services.plainStorage.beforeWrite = undefined;

  await job.resumeWork();

  expect([job.getState().records, await phone.loadCards(ALL_DATES)]).toEqual([[], []]);
});

it('sends today’s edit ahead of an earlier import', async () => {
  const { phone, server, today } = await startAccountPhone();
  phone.services.network.setOnline(false);
  await importText(phone, buildDaylioCsv(addDays(today, -1), DAY_COUNT));
  await phone.saveAnswer(today, { type: 'mood', mood: 2 });
  const writeRow = jest.spyOn(server, 'writeRow');

  await syncPhones(phone);

  expect(writeRow.mock.calls[0]).toMatchObject(['diaryEntries', { id: today }]);
});

it('removes the undo record after 30 days', async () => {
  const { phone, today } = await startAccountPhone();
  await importText(phone, buildDaylioCsv(today, 2));

  phone.services.clock.offsetMs = 31 * DAY_MS;
  await createImportJob(phone).resumeWork();

  expect(listImportKeys(phone)).toEqual([expect.stringMatching(/records$/)]);
});

it('removes the undo record at sign-out', async () => {
  const { phone, today } = await startAccountPhone();
  await importText(phone, buildDaylioCsv(today, 2));

  await phone.sessionManager.signOut();

  expect(listImportKeys(phone)).toEqual([]);
});
