import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { pickItemDetails } from '@midpath/core';
import { BUILT_IN_ACTIVITIES, BUILT_IN_TARGETS } from '@content/cardItems';
import { getDatabase, seedRow, writeRow } from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID } from '@tests/support/validRows';

const FIVE_IDS = ['a', 'b', 'c', 'd', 'e'];

beforeEach(() =>
  seedRow(
    'users',
    buildValidRow('users', { starterTargetIds: FIVE_IDS, starterActivityIds: FIVE_IDS }),
  ),
);

describe.each([
  { collection: 'targets', items: BUILT_IN_TARGETS, otherStandardId: 'sleep' },
  { collection: 'activities', items: BUILT_IN_ACTIVITIES, otherStandardId: 'joy' },
])(
  'the $collection of a free account that has used its allowance',
  ({ collection, items, otherStandardId }) => {
    function createItem(item, uid = OWNER_UID) {
      const row = buildValidRow(collection, { ...pickItemDetails(item), id: item.id });
      return writeRow(getDatabase(uid), collection, row);
    }

    it('accept every standard item', async () => {
      for (const item of items.filter(({ isStandard }) => isStandard))
        await assertSucceeds(createItem(item));
    });

    it('refuse every other built-in item', async () => {
      for (const item of items.filter(({ isStandard }) => !isStandard))
        await assertFails(createItem(item));
    });

    it('refuse a standard label under another id', async () => {
      await assertFails(createItem({ ...items[0], id: 'own' }));
    });

    it('refuse a standard id of the other section', async () => {
      await assertFails(createItem({ ...items[0], id: otherStandardId }));
    });

    it('refuse a standard item from another user', async () => {
      await assertFails(createItem(items[0], 'other'));
    });
  },
);
