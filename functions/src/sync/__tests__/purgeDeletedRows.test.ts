import { DAY_MS, getRowPath } from '@midpath/core';
import { createIsolatedContext } from '@tests/support/serverContext';
import { buildValidRow, OWNER_UID } from '@tests/support/validRows';
import indexConfig from '../../../../firestore.indexes.json';
import { PURGED_COLLECTIONS, purgeDeletedRows } from '../purgeDeletedRows';

async function purgeJournalEntries(deletedAt, rowCount = 1) {
  const context = createIsolatedContext();
  const rows = Array.from({ length: rowCount }, (_, index) =>
    buildValidRow('journalEntries', { id: `entry-${index}`, deletedAt }),
  );
  const references = rows.map(({ id }) =>
    context.database.doc(getRowPath(OWNER_UID, 'journalEntries', id)),
  );
  await Promise.all(references.map((reference, index) => reference.set(rows[index])));

  await purgeDeletedRows(context);

  return (await context.database.getAll(...references)).map((snapshot) => snapshot.data());
}

it('leaves a bare tombstone of a row deleted 31 days ago', async () => {
  const [row] = await purgeJournalEntries(Date.now() - 31 * DAY_MS);

  expect(Object.keys(row).sort()).toEqual([
    'createdAt',
    'date',
    'deletedAt',
    'fieldUpdatedAt',
    'id',
    'syncedAt',
    'updatedAt',
    'userId',
  ]);
});

it('keeps a row deleted 29 days ago', async () => {
  expect(await purgeJournalEntries(Date.now() - 29 * DAY_MS)).toMatchObject([{ title: 'Title' }]);
});

it('keeps a row that is not deleted', async () => {
  expect(await purgeJournalEntries(null)).toMatchObject([{ title: 'Title' }]);
});

it('purges more than one page of rows', async () => {
  const rows = await purgeJournalEntries(Date.now() - 31 * DAY_MS, 101);

  expect(rows.filter((row) => 'body' in row)).toEqual([]);
});

it.each(PURGED_COLLECTIONS)(
  'has the collection-group index that production needs for %s',
  (collectionGroup) => {
    expect(indexConfig.fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'deletedAt',
      indexes: expect.arrayContaining([{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }]),
    });
  },
);
