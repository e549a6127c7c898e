import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDays, CARD_COLLECTIONS, COLLECTIONS, getRowPath, SHARE_SCOPES } from '@midpath/core';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getDatabase, seedDocument, seedEntitlement } from '@tests/support/rulesEnvironment';
import { buildValidRow, OWNER_UID, ROW_DATE, ROW_TIME } from '@tests/support/validRows';

const PROVIDER_ID = 'provider-1';
const PROVIDER_UID = 'portal-account';
const PROVIDER_PATH = `providers/${PROVIDER_ID}`;
const GRANT_PATH = `users/${OWNER_UID}/shareGrants/${PROVIDER_ID}`;

const ALL_SCOPES = { card: true, journal: true, assessments: true, analytics: true };
const GRANT = {
  providerId: PROVIDER_ID,
  status: 'active',
  isPaused: false,
  live: true,
  scopes: ALL_SCOPES,
  startDate: ROW_DATE,
  sentAt: { card: ROW_TIME, journal: ROW_TIME, assessments: ROW_TIME, analytics: ROW_TIME },
};

const ROW_IDS = { shareGrants: PROVIDER_ID, entitlements: 'current' };

/** One document of every collection that holds the client's data, by collection name. */
const DOCUMENT_PATHS = Object.fromEntries([
  ...COLLECTIONS.map((name) => [
    name,
    getRowPath(OWNER_UID, name, ROW_IDS[name] ?? buildValidRow(name).id),
  ]),
  ...SHARE_SCOPES.map((scope) => [
    `sentCopies/${scope}`,
    `users/${OWNER_UID}/sentCopies/${PROVIDER_ID}/${scope}/row-1`,
  ]),
  ['sentCopies/progress', `users/${OWNER_UID}/sentCopies/${PROVIDER_ID}/progress/card`],
  ['sentCopies/otherProvider', `users/${OWNER_UID}/sentCopies/provider-2/card/row-1`],
]);

const GRANT_ONLY = ['shareGrants'];
const PORTAL_ROWS = [...GRANT_ONLY, 'assessmentAssignments'];
const LIVE_ROWS = [...CARD_COLLECTIONS, 'journalEntries', 'assessmentResponses'];
const SENT_COPIES = ['sentCopies/card', 'sentCopies/journal', 'sentCopies/assessments'];

function getProviderDatabase() {
  return getDatabase(PROVIDER_UID, { providerId: PROVIDER_ID });
}

/** `documents` holds further documents by path, and replaces the defaults. */
async function seedClient({ grant, grantPath = GRANT_PATH, entitlement, row, documents } = {}) {
  const rows = Object.entries(DOCUMENT_PATHS)
    .filter(([name]) => !ROW_IDS[name])
    .map(([name, path]) => {
      const fields = name === 'assessmentAssignments' ? { providerId: PROVIDER_ID } : {};
      const date = name.startsWith('sentCopies') ? { date: ROW_DATE } : {};
      return [path, buildValidRow(name, { ...fields, ...date, ...row })];
    });
  const allDocuments = {
    ...Object.fromEntries(rows),
    [PROVIDER_PATH]: { portalAccountId: PROVIDER_UID },
    [grantPath]: { ...GRANT, ...grant },
    ...documents,
  };
  await seedEntitlement(OWNER_UID, entitlement);
  await Promise.all(Object.entries(allDocuments).map(([path, data]) => seedDocument(path, data)));
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Returns the names of the collections on whose document the rules allow `sendRequest`. */
async function listAllowedCollections(database, sendRequest) {
  const results = await Promise.all(
    Object.values(DOCUMENT_PATHS).map((path) => isAllowed(sendRequest(doc(database, path)))),
  );
  return new Set(Object.keys(DOCUMENT_PATHS).filter((_, index) => results[index]));
}

function touchDocument(reference) {
  return updateDoc(reference, { syncedAt: serverTimestamp() });
}

describe('reads of each collection', () => {
  it.each([
    ['the owner', [OWNER_UID], COLLECTIONS],
    ['a stranger', ['stranger'], []],
    ['a signed-out caller', [null], []],
    ['the provider’s account without the claim', [PROVIDER_UID], []],
    ['another account with the provider’s claim', ['stranger', { providerId: PROVIDER_ID }], []],
  ])('by %s', async (_caller, credentials, expectedNames) => {
    await seedClient();

    const names = await listAllowedCollections(getDatabase(...credentials), getDoc);

    expect(names).toEqual(new Set(expectedNames));
  });

  describe.each([
    { mode: 'live', live: true, sharedNames: [...PORTAL_ROWS, ...LIVE_ROWS] },
    { mode: 'not live', live: false, sharedNames: [...PORTAL_ROWS, ...SENT_COPIES] },
  ])('by a provider who is $mode', ({ live, sharedNames }) => {
    const omitNames = (...names) => sharedNames.filter((name) => !names.includes(name));
    const disableScope = (scope) => ({ grant: { scopes: { ...ALL_SCOPES, [scope]: false } } });

    it.each([
      ['an active grant', {}, sharedNames],
      ['a pending grant', { grant: { status: 'pending' } }, []],
      ['a revoked grant', { grant: { status: 'revoked' } }, []],
      ['a paused grant', { grant: { isPaused: true } }, GRANT_ONLY],
      ['an inactive entitlement', { entitlement: { active: false } }, GRANT_ONLY],
      ['an entitlement past expiresAt', { entitlement: { expiresAt: 1 } }, GRANT_ONLY],
      [
        'the card scope off',
        disableScope('card'),
        omitNames(...CARD_COLLECTIONS, 'sentCopies/card'),
      ],
      [
        'the journal scope off',
        disableScope('journal'),
        omitNames('journalEntries', 'sentCopies/journal'),
      ],
      [
        'the assessments scope off',
        disableScope('assessments'),
        omitNames('assessmentResponses', 'assessmentAssignments', 'sentCopies/assessments'),
      ],
      ['rows before the start date', { grant: { startDate: addDays(ROW_DATE, 1) } }, PORTAL_ROWS],
      [
        'deleted rows',
        { row: { deletedAt: ROW_TIME } },
        omitNames(...LIVE_ROWS, 'assessmentAssignments'),
      ],
      ['no completed send', { grant: { sentAt: {} } }, omitNames(...SENT_COPIES)],
      ['another client’s grant', { grantPath: `users/other/shareGrants/${PROVIDER_ID}` }, []],
      ['a withdrawn role', { documents: { [PROVIDER_PATH]: { portalAccountId: null } } }, []],
      ['a deleted portal account', { documents: { [`accountDeletions/${PROVIDER_UID}`]: {} } }, []],
      ['a deleted client', { documents: { [`accountDeletions/${OWNER_UID}`]: {} } }, GRANT_ONLY],
    ])('with %s', async (_state, options, expectedNames) => {
      await seedClient({ ...options, grant: { live, ...options.grant } });

      const names = await listAllowedCollections(getProviderDatabase(), getDoc);

      expect(names).toEqual(new Set(expectedNames));
    });
  });
});

describe('a provider’s queries', () => {
  const fromStartDate = where('date', '>=', ROW_DATE);
  const notDeleted = where('deletedAt', '==', null);
  const ownGrants = where('providerId', '==', PROVIDER_ID);
  const activeGrants = where('status', '==', 'active');

  function listCards(...filters) {
    const cards = collection(getProviderDatabase(), `users/${OWNER_UID}/diaryEntries`);
    return getDocs(query(cards, ...filters));
  }

  function listGrants(...filters) {
    return getDocs(query(collectionGroup(getProviderDatabase(), 'shareGrants'), ...filters));
  }

  beforeEach(() => seedClient());

  it('list cards only with both the start date and the deletion filter', async () => {
    await assertSucceeds(listCards(fromStartDate, notDeleted));
    await assertFails(listCards(fromStartDate));
    await assertFails(listCards(notDeleted));
  });

  it('list only that provider’s active grants', async () => {
    await assertSucceeds(listGrants(ownGrants, activeGrants));
    await assertFails(listGrants(ownGrants));
    await assertFails(listGrants(activeGrants));
    await assertFails(listGrants(where('providerId', '==', 'provider-2'), activeGrants));
  });

  it('read the provider’s record, which a client cannot', async () => {
    await assertSucceeds(getDoc(doc(getProviderDatabase(), PROVIDER_PATH)));
    await assertFails(getDoc(doc(getDatabase(OWNER_UID), PROVIDER_PATH)));
  });
});

describe('writes', () => {
  it.each([
    ['update', touchDocument],
    ['delete', deleteDoc],
  ])('let no provider %s a client’s document', async (_operation, sendRequest) => {
    await seedClient();

    expect(await listAllowedCollections(getProviderDatabase(), sendRequest)).toEqual(new Set());
  });

  it('let the owner update a card, but no grant, assignment or sent copy', async () => {
    await seedClient();

    const names = await listAllowedCollections(getDatabase(OWNER_UID), touchDocument);

    expect(names).toContain('diaryEntries');
    expect([...PORTAL_ROWS, ...SENT_COPIES].filter((name) => names.has(name))).toEqual([]);
  });

  it('let no provider create a row for a client', async () => {
    await seedClient();
    const row = buildValidRow('journalEntries', { id: 'row-2', syncedAt: serverTimestamp() });

    const path = getRowPath(OWNER_UID, 'journalEntries', row.id);

    await assertFails(setDoc(doc(getProviderDatabase(), path), row));
  });

  it('let nobody activate a pending grant', async () => {
    await seedClient({ grant: { status: 'pending' } });

    for (const database of [getDatabase(OWNER_UID), getProviderDatabase()])
      await assertFails(updateDoc(doc(database, GRANT_PATH), { status: 'active' }));
  });

  it.each([
    ['a provider record', `providers/${OWNER_UID}`, { portalAccountId: OWNER_UID }],
    ['a provider code', 'providerCodes/hash', { providerId: PROVIDER_ID }],
    ['a grant', GRANT_PATH, GRANT],
  ])('let no client create %s', async (_description, path, data) => {
    await assertFails(setDoc(doc(getDatabase(OWNER_UID), path), data));
  });
});
