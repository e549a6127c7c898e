import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  DAY_MS,
  getReminderFeature,
  getRowPath,
  HOUR_MS,
  REMINDER_TYPES,
  requiresSubscription,
} from '@midpath/core';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {
  getDatabase,
  seedDocument,
  seedEntitlement,
  seedRow,
  writeRow,
} from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID } from '@tests/support/validRows';

const ENTITLEMENT_PATH = `users/${OWNER_UID}/entitlements/current`;
const PURCHASE_PATH = `users/${OWNER_UID}/purchases/purchase`;

const PAID_ITEMS = [
  { name: 'a custom skill', collection: 'skills', changes: { name: 'Stroll', archived: true } },
  { name: 'a target', collection: 'targets', changes: { label: 'Urge', active: false } },
  { name: 'an activity', collection: 'activities', changes: { label: 'Run', order: 3 } },
  { name: 'a crisis item', collection: 'crisisItems', changes: { title: 'Call home' } },
  {
    name: 'a custom reminder',
    collection: 'reminders',
    fields: { type: 'custom' },
    changes: { time: '08:00' },
  },
  {
    name: 'an affirmation reminder',
    collection: 'reminders',
    fields: { type: 'affirmation' },
    changes: { enabled: false },
  },
  { name: 'an affirmation schedule', collection: 'affirmationSchedules', changes: { perDay: 1 } },
];

function getReference(path, uid = OWNER_UID) {
  return doc(getDatabase(uid), path);
}

function writeOwnRow(collection, overrides) {
  return writeRow(getDatabase(OWNER_UID), collection, buildValidRow(collection, overrides));
}

/** Returns the entitlement's `expiresAt`. */
async function seedExpiredEntitlement(elapsedMs) {
  const expiresAt = Date.now() - elapsedMs;
  await seedEntitlement(OWNER_UID, { active: false, expiresAt });
  return expiresAt;
}

beforeEach(() => seedRow('users', buildValidRow('users')));

describe('the entitlement', () => {
  it('can be read by its owner', async () => {
    await seedEntitlement(OWNER_UID);

    await assertSucceeds(getDoc(getReference(ENTITLEMENT_PATH)));
  });

  it('cannot be read by another user', async () => {
    await seedEntitlement(OWNER_UID);

    await assertFails(getDoc(getReference(ENTITLEMENT_PATH, 'other')));
  });

  it('cannot be created by a client', async () => {
    const fields = { id: 'current', plan: 'month', active: true, expiresAt: Date.now() + DAY_MS };

    await assertFails(writeOwnRow('entitlements', fields));
  });

  it('cannot be extended by a client', async () => {
    await seedEntitlement(OWNER_UID);

    await assertFails(updateDoc(getReference(ENTITLEMENT_PATH), { expiresAt: 2 * Date.now() }));
  });

  it('cannot be deleted by a client', async () => {
    await seedEntitlement(OWNER_UID);

    await assertFails(deleteDoc(getReference(ENTITLEMENT_PATH)));
  });
});

describe('a purchase record', () => {
  it('cannot be read by its owner', async () => {
    await seedDocument(PURCHASE_PATH, { token: 'token' });

    await assertFails(getDoc(getReference(PURCHASE_PATH)));
  });

  it('cannot be written by its owner', async () => {
    await assertFails(setDoc(getReference(PURCHASE_PATH), { active: true }));
  });
});

describe.each(PAID_ITEMS)('$name', ({ collection, fields, changes }) => {
  function createItem(createdAt = Date.now()) {
    return writeOwnRow(collection, { ...fields, createdAt, updatedAt: createdAt });
  }

  it('can be created by a subscriber', async () => {
    await seedEntitlement(OWNER_UID);

    await assertSucceeds(createItem());
  });

  it('cannot be created without an entitlement', async () => {
    await assertFails(createItem());
  });

  it('cannot be created under an inactive entitlement', async () => {
    await seedEntitlement(OWNER_UID, { active: false });

    await assertFails(createItem());
  });

  it('cannot be created after expiresAt, even before the server writes active=false', async () => {
    await seedEntitlement(OWNER_UID, { active: true, expiresAt: Date.now() - HOUR_MS });

    await assertFails(createItem());
  });

  it('syncs for seven days after expiry if it was created before', async () => {
    const expiresAt = await seedExpiredEntitlement(7 * DAY_MS - HOUR_MS);

    await assertSucceeds(createItem(expiresAt));
  });

  it('no longer syncs more than seven days after expiry', async () => {
    const expiresAt = await seedExpiredEntitlement(7 * DAY_MS + HOUR_MS);

    await assertFails(createItem(expiresAt));
  });

  it('can be edited after expiry', async () => {
    await seedExpiredEntitlement(30 * DAY_MS);
    await seedRow(collection, buildValidRow(collection, fields));

    await assertSucceeds(writeOwnRow(collection, { ...fields, ...changes }));
  });
});

describe('after expiry', () => {
  beforeEach(() => seedExpiredEntitlement(30 * DAY_MS));

  it.each(['entryTargets', 'entrySkills', 'entryActivities'])(
    'an answer can be written to %s',
    async (collection) => {
      await assertSucceeds(writeOwnRow(collection));
    },
  );

  it('a free reminder cannot be changed to a paid type', async () => {
    await seedRow('reminders', buildValidRow('reminders', { type: 'diary' }));

    await assertFails(writeOwnRow('reminders', { type: 'custom' }));
  });

  it('the daily affirmation count cannot be raised', async () => {
    await seedRow('affirmationSchedules', buildValidRow('affirmationSchedules', { perDay: 1 }));

    await assertFails(writeOwnRow('affirmationSchedules', { perDay: 2 }));
  });
});

describe('a free account', () => {
  it('can put a built-in skill on the card', async () => {
    await assertSucceeds(writeOwnRow('cardSkills'));
  });

  it.each(REMINDER_TYPES)('gets the same decision as core for a %s reminder', async (type) => {
    const isPaid = requiresSubscription(getReminderFeature(type));
    const assertDecision = isPaid ? assertFails : assertSucceeds;

    await assertDecision(writeOwnRow('reminders', { type }));
  });
});

describe.each([
  ['starterTargetIds', 'targets'],
  ['starterActivityIds', 'activities'],
])('%s', (listName, collection) => {
  const FIVE_IDS = ['a', 'b', 'c', 'd', 'e'];

  function writeStarterItems(listedIds, itemIds) {
    const batch = writeBatch(getDatabase(OWNER_UID));
    const rows = [
      ['users', buildValidRow('users', { [listName]: listedIds })],
      ...itemIds.map((id) => [collection, buildValidRow(collection, { id })]),
    ];
    for (const [name, row] of rows) {
      const reference = getReference(getRowPath(OWNER_UID, name, row.id));
      batch.set(reference, { ...row, syncedAt: serverTimestamp() });
    }
    return batch.commit();
  }

  it('lets a free account create five listed items', async () => {
    await assertSucceeds(writeStarterItems(FIVE_IDS, FIVE_IDS));
  });

  it('does not cover an unlisted item', async () => {
    await assertFails(writeStarterItems(['a'], ['b']));
  });

  it('cannot hold a sixth id', async () => {
    await assertFails(writeStarterItems([...FIVE_IDS, 'f'], []));
  });

  it('cannot have an id replaced', async () => {
    await writeStarterItems(FIVE_IDS, FIVE_IDS);

    await assertFails(writeStarterItems([...FIVE_IDS.slice(1), 'f'], ['f']));
  });
});
