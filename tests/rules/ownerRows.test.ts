import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addDays,
  buildTombstone,
  DAY_MS,
  EDITABLE_COLLECTIONS,
  getLocalDate,
  getRowPath,
  PULL_ONLY_COLLECTIONS,
  ROW_SCHEMAS,
} from '@midpath/core';
import {
  collection as getCollection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import {
  getDatabase,
  seedDocument,
  seedEntitlement,
  seedRow,
  writeRow,
} from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID, ROW_TIME } from '@tests/support/validRows';

function writeAsOwner(collection, overrides) {
  return writeRow(getDatabase(OWNER_UID), collection, buildValidRow(collection, overrides));
}

function getRowDocument(uid, collection) {
  return doc(getDatabase(uid), getRowPath(OWNER_UID, collection, buildValidRow(collection).id));
}

beforeEach(async () => {
  await seedRow('users', buildValidRow('users'));
  await seedEntitlement(OWNER_UID);
});

describe.each(EDITABLE_COLLECTIONS)('%s', (collection) => {
  it('can be written and read by its owner', async () => {
    await assertSucceeds(writeAsOwner(collection));
    await assertSucceeds(getDoc(getRowDocument(OWNER_UID, collection)));
  });

  it.each([
    ['another user', 'stranger'],
    ['a signed-out caller', null],
  ])('is closed to %s', async (_caller, uid) => {
    await seedRow(collection, buildValidRow(collection));

    await assertFails(getDoc(getRowDocument(uid, collection)));
    await assertFails(writeRow(getDatabase(uid), collection, buildValidRow(collection)));
  });

  it('denies an unknown field', async () => {
    await assertFails(writeAsOwner(collection, { role: 'provider' }));
  });

  it('denies a wrong type in any field', async () => {
    for (const field of Object.keys(ROW_SCHEMAS[collection].fields)) {
      await assertFails(writeAsOwner(collection, { [field]: { nested: true } }));
    }
  });

  it('denies a hard delete', async () => {
    await seedRow(collection, buildValidRow(collection));

    await assertFails(deleteDoc(getRowDocument(OWNER_UID, collection)));
  });
});

describe('the rules and the schemas have the same limits', () => {
  const limits = EDITABLE_COLLECTIONS.flatMap((collection) =>
    Object.entries(ROW_SCHEMAS[collection].describe().fields).flatMap(
      ([field, { type, tests }]) => {
        const limit = tests.find(({ name }) => name === 'max')?.params.max;
        // Instants and the assessment total have tests of their own.
        const hasPlainLimit =
          type !== 'array' &&
          limit !== undefined &&
          limit !== Number.MAX_SAFE_INTEGER &&
          field !== 'total';
        return hasPlainLimit ? [{ collection, field, type, limit }] : [];
      },
    ),
  );

  it.each(limits)(
    '$collection.$field ends at $limit',
    async ({ collection, field, type, limit }) => {
      const buildValue = (size) => (type === 'string' ? 'é'.repeat(size) : size);

      await assertFails(writeAsOwner(collection, { [field]: buildValue(limit + 1) }));
      await assertSucceeds(writeAsOwner(collection, { [field]: buildValue(limit) }));
    },
  );
});

it.each([
  ['diaryEntries', { mood: -1 }],
  ['diaryEntries', { mood: 2.5 }],
  ['diaryEntries', { source: 'portal' }],
  ['diaryEntries', { isFinished: 'yes' }],
  ['diaryEntries', { date: '2026-03-08' }],
  ['diaryEntries', { id: '2026-02-30', date: '2026-02-30' }],
  ['diaryEntries', { deletedAt: 0 }],
  ['entryTargets', { targetId: 'another' }],
  ['entryTargets', { lastRaise: 'text' }],
  ['entryTargets', { lastRaise: { rating: 6, raisedAt: ROW_TIME, cardRating: null } }],
  ['entryTargets', { lastRaise: { rating: 3, raisedAt: ROW_TIME, cardRating: null, other: 1 } }],
  ['entrySkills', { voiceCheckIns: [{ rating: 7, previousRating: null, checkedInAt: 1 }] }],
  ['targets', { label: '   ' }],
  ['targets', { kind: 'habit' }],
  ['crisisItems', { builtIn: true }],
  ['skills', { isCustom: false }],
  ['reminders', { time: '24:00' }],
  ['reminders', { days: [7] }],
  ['assessmentResponses', { total: 8 }],
  ['assessmentResponses', { answers: [4, 1, 2, 2, 0, 0, 0] }],
  ['assessmentResponses', { assessmentId: 'phq-9' }],
  ['assessmentResponses', { assignedBy: 'provider' }],
  ['assessmentResponses', { assignedBy: 'provider', assignmentId: 'missing' }],
])('denies %s with %j', async (collection, overrides) => {
  await assertFails(writeAsOwner(collection, overrides));
});

it('accepts the total of the longest assessment', async () => {
  await assertSucceeds(
    writeAsOwner('assessmentResponses', {
      assessmentId: 'pcl-5',
      answers: Array(20).fill(4),
      total: 80,
    }),
  );
});

it('accepts assignedBy when it matches an assignment', async () => {
  await seedDocument(`users/${OWNER_UID}/assessmentAssignments/first`, {
    providerId: 'provider',
    assessmentId: 'gad-7',
  });

  await assertSucceeds(
    writeAsOwner('assessmentResponses', { assignedBy: 'provider', assignmentId: 'first' }),
  );
});

describe('time', () => {
  const earliestToday = getLocalDate(new Date(), 'Pacific/Kiritimati');

  it('accepts today in the world’s earliest time zone', async () => {
    await assertSucceeds(writeAsOwner('diaryEntries', { id: earliestToday, date: earliestToday }));
  });

  it('denies a future date', async () => {
    const date = addDays(earliestToday, 3);

    await assertFails(writeAsOwner('diaryEntries', { id: date, date }));
  });

  it('denies a future updatedAt', async () => {
    await assertFails(writeAsOwner('diaryEntries', { updatedAt: Date.now() + DAY_MS }));
  });

  it('denies an updatedAt before the stored one', async () => {
    await seedRow('diaryEntries', buildValidRow('diaryEntries'));

    await assertFails(writeAsOwner('diaryEntries', { updatedAt: ROW_TIME - 1 }));
  });

  it('denies a syncedAt that is not the server’s time', async () => {
    await assertFails(writeAsOwner('diaryEntries', { syncedAt: Timestamp.fromMillis(ROW_TIME) }));
  });
});

it('accepts a new card over a tombstone', async () => {
  await seedRow('entrySkills', buildTombstone(buildValidRow('entrySkills')));

  await assertSucceeds(
    writeAsOwner('entrySkills', { createdAt: ROW_TIME + 1, updatedAt: ROW_TIME + 1 }),
  );
});

it('closes a deleted account to its still-valid token', async () => {
  await seedDocument(`accountDeletions/${OWNER_UID}`, { requestedAt: ROW_TIME });

  await assertFails(getDoc(getRowDocument(OWNER_UID, 'users')));
  await assertFails(writeAsOwner('diaryEntries'));
});

it('denies creating a user row', async () => {
  await assertFails(
    writeRow(
      getDatabase('new'),
      'users',
      buildValidRow('users', { id: 'new', userId: 'new', authId: 'new' }),
    ),
  );
});

it('denies listing users', async () => {
  await assertFails(getDocs(getCollection(getDatabase(OWNER_UID), 'users')));
});

it.each(PULL_ONLY_COLLECTIONS)('lets the owner read but not create %s', async (collection) => {
  await assertSucceeds(getDoc(getRowDocument(OWNER_UID, collection)));
  await assertFails(writeAsOwner(collection));
});

it.each(['skills', 'crisisItems', 'quizQuestions', 'assessments', 'affirmations', 'meditations'])(
  'lets a user read but not write the %s catalogue',
  async (catalogue) => {
    await assertSucceeds(getDocs(getCollection(getDatabase(OWNER_UID), catalogue)));
    await assertFails(setDoc(doc(getDatabase(OWNER_UID), catalogue, 'item'), { title: 'Mine' }));
  },
);

it.each([
  'signInCodes',
  'signInIdentities',
  'rateLimits',
  'accountDeletions',
  'providerCodes',
  'pushDevices',
  'voiceTokens',
  'voiceLinkCodes',
  'voiceReceipts',
  `users/${OWNER_UID}/purchases`,
  `users/${OWNER_UID}/unknown`,
])('closes %s to clients', async (path) => {
  const reference = doc(getDatabase(OWNER_UID), path, OWNER_UID);

  await assertFails(getDoc(reference));
  await assertFails(setDoc(reference, { uid: OWNER_UID }));
});
