import { COLLECTIONS } from '../../rows/collections';
import { buildAccountExport } from '../accountExport';

const NO_ROWS = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));

it('names its format, and lists every collection even when it is empty', () => {
  expect(buildAccountExport(NO_ROWS, Date.parse('2026-03-10T12:00Z'))).toEqual({
    format: 'midpath-export',
    version: 1,
    exportedAt: '2026-03-10T12:00:00.000Z',
    collections: NO_ROWS,
    drafts: {},
  });
});

it('leaves out a deleted row', () => {
  const journalEntries = [
    { id: 'kept', deletedAt: null },
    { id: 'deleted', deletedAt: 1 },
  ];

  const { collections } = buildAccountExport({ ...NO_ROWS, journalEntries }, 0);

  expect(collections.journalEntries).toMatchObject([{ id: 'kept' }]);
});

it('leaves out an answer that its card’s deletion has not reached yet', () => {
  const diaryEntries = [{ date: '2026-03-10', mood: 2, deletedAt: 1 }];
  const entrySkills = [{ date: '2026-03-10', rating: 5, deletedAt: null }];

  const { collections } = buildAccountExport({ ...NO_ROWS, diaryEntries, entrySkills }, 0);

  expect(collections).toEqual(NO_ROWS);
});
