import {
  buildHomeworkCompletionEdits,
  buildHomeworkMoveEdits,
  findNextHomework,
  getDefaultDueDate,
  listCompletedHomework,
} from '../schedule';

const THURSDAY = '2024-03-14';

function buildItem(id, fields) {
  return {
    id,
    date: '2024-03-07',
    kind: 'worksheet',
    contentId: 'cope-ahead',
    title: 'Cope Ahead',
    dueDate: THURSDAY,
    completedDate: null,
    journalEntryId: null,
    createdAt: 1,
    deletedAt: null,
    ...fields,
  };
}

it.each([
  ['tomorrow’s group', 5, '2024-03-15'],
  ['next week’s group on a group day', 4, '2024-03-21'],
  ['a Sunday group', 0, '2024-03-17'],
  ['a week without a group day', null, '2024-03-21'],
])('defaults the due date to %s', (_name, groupDay, expectedDate) => {
  expect(getDefaultDueDate(THURSDAY, groupDay)).toBe(expectedDate);
});

describe('findNextHomework', () => {
  const overdueItems = [
    buildItem('old', { dueDate: '2024-03-08' }),
    buildItem('recent', { dueDate: '2024-03-13' }),
  ];

  it('prefers the earliest item that is still ahead', () => {
    const items = [
      ...overdueItems,
      buildItem('later', { dueDate: '2024-03-21' }),
      buildItem('today'),
    ];

    expect(findNextHomework(items, THURSDAY).id).toBe('today');
  });

  it('falls back to the latest overdue item', () => {
    expect(findNextHomework(overdueItems, THURSDAY).id).toBe('recent');
  });

  it('ignores completed and dropped items', () => {
    expect(
      findNextHomework(
        [buildItem('done', { completedDate: THURSDAY }), buildItem('dropped', { deletedAt: 5 })],
        THURSDAY,
      ),
    ).toBeUndefined();
  });
});

it('lists completed homework until its due date has passed', () => {
  const items = [buildItem('done', { completedDate: '2024-03-10' })];

  expect(
    [THURSDAY, '2024-03-15'].map((today) => listCompletedHomework(items, today).length),
  ).toEqual([1, 0]);
});

describe('buildHomeworkCompletionEdits', () => {
  const entry = { worksheetId: 'cope-ahead', entryId: 'entry', date: THURSDAY };

  it('completes the earliest item for the worksheet on the entry’s date', () => {
    const items = [
      buildItem('lesson', { kind: 'lesson' }),
      buildItem('second', { dueDate: '2024-03-21' }),
      buildItem('first'),
    ];

    expect(buildHomeworkCompletionEdits(items, entry)).toMatchObject([
      { id: 'first', changes: { completedDate: THURSDAY, journalEntryId: 'entry' } },
    ]);
  });

  it('completes no second item when a save is repeated', () => {
    const items = [
      buildItem('first', { completedDate: THURSDAY, journalEntryId: 'entry' }),
      buildItem('second'),
    ];

    expect(buildHomeworkCompletionEdits(items, entry)).toEqual([]);
  });
});

it('sets homework anew when a move would take it out of the loaded range', () => {
  const edits = buildHomeworkMoveEdits(buildItem('old', { date: '2023-12-01' }), {
    dueDate: '2024-03-21',
    today: THURSDAY,
    newId: 'new',
  });

  expect(edits).toMatchObject([
    { id: 'old', isDeleted: true },
    { id: 'new', changes: { date: THURSDAY, dueDate: '2024-03-21', title: 'Cope Ahead' } },
  ]);
});
