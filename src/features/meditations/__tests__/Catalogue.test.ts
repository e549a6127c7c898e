import { randomUUID } from 'node:crypto';
import { BackendError } from '@/services';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { FakeRemoteCatalogue } from '@dev/meditations/FakeRemoteCatalogue';
import { buildSampleRecording } from '@dev/meditations/sampleRecordings';
import { Catalogue } from '../state/Catalogue';

function createServices(recordingCount) {
  const remoteCatalogue = new FakeRemoteCatalogue();
  remoteCatalogue.writeDocuments(
    Array.from({ length: recordingCount }, (_, index) =>
      buildSampleRecording({ id: String(index) }),
    ),
  );
  return {
    remoteCatalogue,
    plainStorage: new FakeKeyValueStorage(),
    createId: randomUUID,
    crashReporter: { reportError: jest.fn() },
  };
}

/** Returns the state after a new launch that refreshes. */
async function refreshCatalogue(services) {
  const catalogue = new Catalogue(services);
  await catalogue.refreshRecordings();
  return catalogue.getState();
}

async function readCachedIds(services) {
  const catalogue = new Catalogue(services);
  await catalogue.loadCache();
  return catalogue.getState().recordings.map(({ id }) => id);
}

it('caches 25,000 recordings in values under 500 kB', async () => {
  const services = createServices(25_000);

  await refreshCatalogue(services);

  const valueLengths = [...services.plainStorage.values.values()].map(({ length }) => length);
  expect(Math.max(...valueLengths)).toBeLessThan(500_000);
  expect(await readCachedIds(services)).toHaveLength(25_000);
});

it('fetches only the changes since the cached cursor', async () => {
  const services = createServices(2);
  await refreshCatalogue(services);
  const changes = [
    buildSampleRecording({ id: '0', isRemoved: true }),
    buildSampleRecording({ id: 'new' }),
  ];
  services.remoteCatalogue.writeDocuments(changes);
  const fetchChanges = jest.spyOn(services.remoteCatalogue, 'fetchChanges');

  await refreshCatalogue(services);

  expect((await fetchChanges.mock.results[0].value).documents).toEqual(changes);
  expect(await readCachedIds(services)).toEqual(['1', 'new']);
});

it('writes nothing when the catalogue is unchanged', async () => {
  const services = createServices(2);
  await refreshCatalogue(services);
  services.plainStorage.writtenLength = 0;

  await refreshCatalogue(services);

  expect(services.plainStorage.writtenLength).toBe(0);
});

it('deletes the chunks of the previous cache', async () => {
  const services = createServices(2);
  await refreshCatalogue(services);
  const keyCount = services.plainStorage.values.size;
  services.remoteCatalogue.writeDocuments([buildSampleRecording({ id: 'new' })]);

  await refreshCatalogue(services);

  expect(services.plainStorage.values.size).toBe(keyCount);
});

it('keeps the pages before a failure, and marks them incomplete', async () => {
  const services = createServices(600);
  const firstPage = await services.remoteCatalogue.fetchChanges(null);
  jest
    .spyOn(services.remoteCatalogue, 'fetchChanges')
    .mockResolvedValueOnce(firstPage)
    .mockRejectedValueOnce(new BackendError('timeout'));

  const state = await refreshCatalogue(services);

  expect(state).toMatchObject({ isComplete: false, hasRefreshFailed: true });
  expect(await readCachedIds(services)).toHaveLength(500);
});

it('keeps the previous cache when a write is interrupted', async () => {
  const services = createServices(2);
  await refreshCatalogue(services);
  services.remoteCatalogue.writeDocuments([buildSampleRecording({ id: 'new' })]);
  services.plainStorage.beforeWrite = (key) =>
    key.endsWith('manifest') && Promise.reject(new Error('disk full'));

  await refreshCatalogue(services);

  expect(await readCachedIds(services)).toEqual(['0', '1']);
});

it('downloads everything again when a cached chunk is corrupt', async () => {
  const services = createServices(2);
  await refreshCatalogue(services);
  const [chunkKey] = services.plainStorage.values.keys();
  services.plainStorage.values.set(chunkKey, '[{');

  expect((await refreshCatalogue(services)).recordings).toHaveLength(2);
});
