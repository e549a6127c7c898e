import { DAY_MS, isEntitled, MINUTE_MS } from '@midpath/core';
import { Mutex } from 'async-mutex';
import { createIsolatedContext } from '@tests/support/serverContext';
import { computeSha256 } from '../../shared/computeSha256';
import { PAGE_SIZE, renewEntitlements } from '../renewEntitlements';

const ACCOUNT_COUNT = PAGE_SIZE + 20;
const EXPIRES_AT = Date.parse('2026-03-01T12:00:00Z');
const RENEWED_EXPIRES_AT = EXPIRES_AT + 30 * DAY_MS;
const STATE = {
  plan: 'month',
  active: true,
  expiresAt: EXPIRES_AT,
  willRenew: true,
  store: 'appStore',
};

/** In the emulator, transactions that query and write different accounts' purchases block each other. */
function createSerialDatabase() {
  const { database } = createIsolatedContext();
  const runTransaction = database.runTransaction.bind(database);
  const mutex = new Mutex();
  database.runTransaction = (update) => mutex.runExclusive(() => runTransaction(update));
  return database;
}

/** Runs the job once over accounts that have all renewed, and counts the results. */
async function runBacklog({ storeLatencyMs }) {
  let now = EXPIRES_AT + MINUTE_MS;
  const database = createSerialDatabase();
  const batch = database.batch();
  for (let index = 0; index < ACCOUNT_COUNT; index += 1) {
    const uid = `buyer-${index}`;
    const id = computeSha256(`appStore:${uid}`);
    const record = { ...STATE, id, uid, token: uid, checkedAt: 0, nextCheckAt: EXPIRES_AT };
    batch.set(database.doc(`users/${uid}/purchases/${id}`), record);
    batch.set(database.doc(`users/${uid}/entitlements/current`), { ...STATE, userId: uid });
  }
  await batch.commit();

  async function fetchPurchase(uid) {
    now += storeLatencyMs;
    return { ...STATE, purchaseId: uid, accountId: uid, expiresAt: RENEWED_EXPIRES_AT };
  }
  await renewEntitlements({
    database,
    getNow: () => now,
    verifiers: { appStore: { fetchPurchase } },
  });

  const entitlements = (await database.collectionGroup('entitlements').get()).docs.map((document) =>
    document.data(),
  );
  return {
    renewedCount: entitlements.filter(({ expiresAt }) => expiresAt === RENEWED_EXPIRES_AT).length,
    entitledCount: entitlements.filter((entitlement) => isEntitled(entitlement, now)).length,
  };
}

it('checks every due purchase in one run', async () => {
  expect(await runBacklog({ storeLatencyMs: 1 })).toEqual({
    renewedCount: ACCOUNT_COUNT,
    entitledCount: ACCOUNT_COUNT,
  });
});

it('keeps the entitlements that a run had no time to check', async () => {
  expect(await runBacklog({ storeLatencyMs: 3000 })).toEqual({
    renewedCount: PAGE_SIZE,
    entitledCount: ACCOUNT_COUNT,
  });
});
