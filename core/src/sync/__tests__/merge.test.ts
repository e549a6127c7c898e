import { buildValidRow, ROW_DATE } from '@tests/support/validRows';
import { buildReorderEdits, buildTombstone, getRowKey } from '../../rows';
import { mergeOperations } from '../merge';
import { buildRowWrite, computeUpdatedAt } from '../operation';

function buildWrite(collection, changes, seenFields = {}) {
  return {
    collection,
    row: buildValidRow(collection, { ...seenFields, ...changes }),
    changedFields: [...Object.keys(changes), 'deletedAt'],
    baseUpdatedAt: 0,
  };
}

function buildServerRow(collection, fields, updatedAt) {
  const fieldUpdatedAt = Object.fromEntries(
    [...Object.keys(fields), 'deletedAt'].map((field) => [field, updatedAt]),
  );
  return { collection, row: buildValidRow(collection, { ...fields, updatedAt, fieldUpdatedAt }) };
}

function mergeWrites(serverRows, updatedAt, ...writes) {
  const rowsByKey = new Map(
    serverRows.map(({ collection, row }) => [getRowKey(collection, row.id), row]),
  );
  return mergeOperations([{ sequence: 1, deviceTime: updatedAt, updatedAt, writes }], rowsByKey);
}

describe('mergeOperations', () => {
  const serverEntry = buildServerRow('diaryEntries', { mood: 4 }, 200);

  it('applies a later edit to the same field', () => {
    expect(mergeWrites([serverEntry], 300, buildWrite('diaryEntries', { mood: 1 }))).toMatchObject([
      { row: { mood: 1, updatedAt: 300 } },
    ]);
  });

  it('skips an earlier edit to the same field', () => {
    expect(mergeWrites([serverEntry], 100, buildWrite('diaryEntries', { mood: 1 }))).toMatchObject([
      { row: { mood: 4 }, isChanged: false },
    ]);
  });

  it('applies an earlier edit to a field that nobody else changed', () => {
    expect(
      mergeWrites([serverEntry], 100, buildWrite('diaryEntries', { note: 'Offline' })),
    ).toMatchObject([{ row: { mood: 4, note: 'Offline', updatedAt: 200 } }]);
  });

  it('changes nothing when an operation is replayed', () => {
    const write = buildWrite('diaryEntries', { mood: 1 });

    expect(mergeWrites(mergeWrites([], 100, write), 100, write)).toMatchObject([
      { isChanged: false },
    ]);
  });

  it('stores the union of two phones’ starter ids', () => {
    const serverUser = buildServerRow('users', { starterTargetIds: ['first'] }, 100);

    const [{ row }] = mergeWrites(
      [serverUser],
      200,
      buildWrite('users', { starterTargetIds: ['second'] }),
    );

    expect(row.starterTargetIds).toEqual(['first', 'second']);
  });
});

describe('a deleted card', () => {
  const deletedEntry = buildServerRow('diaryEntries', { deletedAt: 200 }, 200);
  const ratingWrites = [buildWrite('diaryEntries', {}), buildWrite('entryTargets', { rating: 3 })];

  it('takes an earlier rating as deleted, so that no provider reads it', () => {
    expect(mergeWrites([deletedEntry], 100, ...ratingWrites)[1].row).toMatchObject({
      rating: 3,
      deletedAt: 200,
    });
  });

  it('is restored by a later rating', () => {
    expect(mergeWrites([deletedEntry], 300, ...ratingWrites)[0].row.deletedAt).toBeNull();
  });

  it('is not recreated after its purge by an earlier edit', () => {
    const tombstone = { ...deletedEntry, row: buildTombstone(deletedEntry.row) };

    expect(mergeWrites([tombstone], 100, ...ratingWrites)).toMatchObject([
      { isChanged: false },
      { isChanged: false },
    ]);
  });

  it('is recreated after its purge by a later edit', () => {
    const tombstone = { ...deletedEntry, row: buildTombstone(deletedEntry.row) };

    expect(mergeWrites([tombstone], 300, ...ratingWrites)[0].row).toMatchObject({
      date: ROW_DATE,
      deletedAt: null,
    });
  });
});

it('keeps the answers of a replaced card that is restored after its purge', () => {
  const tombstone = {
    collection: 'diaryEntries',
    row: buildTombstone(buildValidRow('diaryEntries', { updatedAt: 200 })),
  };

  const [{ row }] = mergeWrites(
    [tombstone],
    300,
    buildWrite('diaryEntries', {}, { mood: 4, clearedAt: 100 }),
  );

  expect(row.mood).toBe(4);
});

it('does not restore a deleted item that a stale phone reorders', () => {
  const currentRow = buildValidRow('crisisItems', { order: 3 });
  const [edit] = buildReorderEdits('crisisItems', [currentRow]);
  const write = buildRowWrite(edit, {
    userId: currentRow.userId,
    now: 300,
    currentRow,
    baseUpdatedAt: 0,
  });

  const [{ row }] = mergeWrites(
    [buildServerRow('crisisItems', { deletedAt: 200 }, 200)],
    300,
    write,
  );

  expect(row.deletedAt).toBe(200);
});

it('gives each text that a format 1 write displaces a row of its own', () => {
  const serverEntry = buildServerRow('diaryEntries', { note: 'a'.repeat(3000) }, 200);

  const [firstId, secondId] = [300, 400].map((updatedAt) => {
    const write = buildWrite('diaryEntries', { note: 'b'.repeat(3000) }, { updatedAt });
    return mergeWrites([serverEntry], updatedAt, write)[1].row.id;
  });

  expect(firstId).not.toBe(secondId);
});

it('keeps a value with the unit that it was entered in', () => {
  const minutesRow = buildServerRow('entryActivities', { unit: 'minutes', value: 30 }, 100);

  const [{ row }] = mergeWrites(
    [minutesRow],
    200,
    buildWrite('entryActivities', { value: 1 }, { unit: 'toggle' }),
  );

  expect(row).toMatchObject({ unit: 'toggle', value: 1 });
});

describe('a voice rating of 6', () => {
  const voiceCheckIns = [{ rating: 6, previousRating: null, checkedInAt: 150 }];
  const voiceSkill = buildServerRow('entrySkills', { rating: 6, voiceCheckIns }, 0);

  it.each([
    [3, 6],
    [null, 6],
    [7, 7],
  ])('merges with %s from a phone that had not seen it into %i', (rating, expectedRating) => {
    expect(
      mergeWrites([voiceSkill], 200, buildWrite('entrySkills', { rating }))[0].row.rating,
    ).toBe(expectedRating);
  });

  it('is lowered by a phone that had seen it', () => {
    expect(
      mergeWrites([voiceSkill], 200, buildWrite('entrySkills', { rating: 3 }, { voiceCheckIns }))[0]
        .row.rating,
    ).toBe(3);
  });

  it('is withdrawn by a phone that had seen it and corrects the rating', () => {
    const [{ row }] = mergeWrites(
      [voiceSkill],
      200,
      buildWrite('entrySkills', { rating: 3 }, { voiceCheckIns }),
    );

    expect(row.voiceCheckIns).toEqual([]);
  });

  it('makes its entry merged when an app edit arrives', () => {
    const voiceEntry = buildServerRow('diaryEntries', { source: 'voice' }, 0);

    expect(
      mergeWrites([voiceEntry], 100, buildWrite('diaryEntries', { mood: 2 }))[0].row.source,
    ).toBe('merged');
  });
});

describe('computeUpdatedAt', () => {
  const context = { clockOffsetMs: 0, serverNow: 1000, previousUpdatedAt: 0 };

  it('corrects the edit time by the clock offset', () => {
    expect(
      computeUpdatedAt({ deviceTime: 5900, writes: [] }, { ...context, clockOffsetMs: -5000 }),
    ).toBe(900);
  });

  it('limits an edit made while the clock was fast to the present', () => {
    expect(computeUpdatedAt({ deviceTime: 5900, writes: [] }, context)).toBe(1000);
  });

  it('puts an edit made while the clock was slow after the version that it was based on', () => {
    expect(computeUpdatedAt({ deviceTime: 10, writes: [{ baseUpdatedAt: 800 }] }, context)).toBe(
      801,
    );
  });

  it('puts an edit after the phone’s previous one', () => {
    expect(
      computeUpdatedAt({ deviceTime: 10, writes: [] }, { ...context, previousUpdatedAt: 700 }),
    ).toBe(701);
  });
});
