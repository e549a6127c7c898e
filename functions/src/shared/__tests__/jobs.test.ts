import { createDeferred } from '@tests/support/waitUntil';
import { runConcurrently } from '../jobs';

it('finishes the later items while the first is still running', async () => {
  const lastItemDone = createDeferred();
  const finishedItems = [];

  await runConcurrently([1, 2, 3], 2, async (item) => {
    if (item === 1) await lastItemDone.promise;
    finishedItems.push(item);
    if (item === 3) lastItemDone.resolve();
  });

  expect(finishedItems).toEqual([2, 3, 1]);
});

it('continues after a failed item, and returns every error', async () => {
  expect(await runConcurrently([1, 2], 1, (item) => Promise.reject(item))).toEqual([1, 2]);
});
