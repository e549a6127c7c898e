import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { createNodeCipher } from '@tests/support/createNodeCipher';
import { WriteQueue } from '../WriteQueue';

let plainStorage, storage, queue;

beforeEach(() => {
  plainStorage = new FakeKeyValueStorage();
  storage = new EncryptedStorage(plainStorage, createNodeCipher());
  queue = new WriteQueue(storage);
});

async function saveOperations(operationCount, body = '') {
  const row = { id: 'entry', date: '2026-03-09', body };
  const writes = [{ collection: 'journalEntries', row, changedFields: ['body'] }];
  for (let index = 0; index < operationCount; index += 1) {
    queue.appendOperations([{ deviceTime: index, writes }]);
    await queue.persistChanges();
  }
}

it('appends single operations to the value before them at every eighth edit', async () => {
  await saveOperations(17);

  expect(await storage.listKeys()).toEqual(['2026-03/16/16', '2026-03/17/1']);
});

it('writes an operation that fills a value only once', async () => {
  plainStorage.beforeWrite = jest.fn();

  await saveOperations(10, 'a'.repeat(100_000));

  expect(plainStorage.beforeWrite).toHaveBeenCalledTimes(10);
});

it('loads each operation once after a kill during a compaction', async () => {
  await saveOperations(15);
  jest.spyOn(plainStorage, 'multiRemove').mockRejectedValue(new Error('the process is killed'));
  await expect(saveOperations(1)).rejects.toThrow('the process is killed');

  const relaunchedQueue = new WriteQueue(storage);
  await relaunchedQueue.loadKeys();
  await relaunchedQueue.loadPartitions(() => true);

  expect(relaunchedQueue.listOperations()).toEqual(queue.listOperations());
});
