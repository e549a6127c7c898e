import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { EDITABLE_COLLECTIONS, ROW_SCHEMAS } from '@midpath/core';
import { getDatabase, seedEntitlement, seedRow, writeRow } from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID, ROW_TIME } from '@tests/support/validRows';

/** Longer than any text that a row may hold. */
const LONG_TEXT = 'a'.repeat(100_001);
const OVERSIZED_VALUES = [LONG_TEXT, { nested: LONG_TEXT }];

function writeAsOwner(collection, overrides) {
  return writeRow(getDatabase(OWNER_UID), collection, buildValidRow(collection, overrides));
}

beforeEach(async () => {
  await seedRow('users', buildValidRow('users'));
  await seedEntitlement(OWNER_UID);
});

describe.each(EDITABLE_COLLECTIONS)('%s', (collection) => {
  const fields = Object.keys(ROW_SCHEMAS[collection].fields);

  it('accepts an edit time for every field', async () => {
    const editTimes = [...fields, 'deletedAt'].map((field) => [field, ROW_TIME]);

    await assertSucceeds(
      writeAsOwner(collection, { fieldUpdatedAt: Object.fromEntries(editTimes) }),
    );
  });

  it('denies a long text in any field', async () => {
    for (const field of fields) await assertFails(writeAsOwner(collection, { [field]: LONG_TEXT }));
  });
});

it.each([
  ['a text', { note: LONG_TEXT }],
  ['a map', { note: { nested: LONG_TEXT } }],
  ['a list', { note: [LONG_TEXT] }],
  ['two texts', { mood: LONG_TEXT, note: LONG_TEXT }],
  ['an unknown key', { other: ROW_TIME }],
])('denies %s in fieldUpdatedAt', async (_description, fieldUpdatedAt) => {
  await assertFails(writeAsOwner('diaryEntries', { fieldUpdatedAt }));
});

const LIST_FIELDS = EDITABLE_COLLECTIONS.flatMap((collection) =>
  Object.entries(ROW_SCHEMAS[collection].fields)
    .filter(([, { type }]) => type === 'array')
    .map(([field]) => [collection, field]),
);

it.each(LIST_FIELDS)('denies an oversized item in %s.%s', async (collection, field) => {
  const [, ...otherItems] = buildValidRow(collection)[field];

  for (const value of OVERSIZED_VALUES) {
    await assertFails(writeAsOwner(collection, { [field]: [value, ...otherItems] }));
  }
});
