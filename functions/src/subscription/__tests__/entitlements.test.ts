import { DAY_MS, HOUR_MS, MINUTE_MS, NO_ENTITLEMENT } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createIsolatedContext } from '@tests/support/serverContext';
import { createSubscriptionFunctions } from '..';
import { renewEntitlements } from '../renewEntitlements';

const UID = 'buyer';
const START_TIME = Date.parse('2026-03-01T12:00:00Z');
const EXPIRES_AT = START_TIME + 30 * DAY_MS;
const RENEWED_EXPIRES_AT = EXPIRES_AT + 30 * DAY_MS;
const RECEIPT = { store: 'googlePlay', token: 'token' };

let context;
let now;
let fetchPurchase;

function setStorePurchase(overrides) {
  fetchPurchase.mockResolvedValue({
    purchaseId: 'purchase',
    accountId: UID,
    plan: 'month',
    active: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
    ...overrides,
  });
}

function callFunction(name, data = null, uid = UID) {
  return createSubscriptionFunctions(context, context)[name].run({ data, auth: uid && { uid } });
}

async function readEntitlementRow(uid = UID) {
  return (await context.database.doc(`users/${uid}/entitlements/current`).get()).data();
}

function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ details: { reason } });
}

beforeEach(() => {
  jest.spyOn(logger, 'error').mockImplementation();
  now = START_TIME;
  fetchPurchase = jest.fn();
  context = {
    ...createIsolatedContext(),
    getNow: () => now,
    secrets: [],
    verifiers: { googlePlay: { fetchPurchase } },
  };
  setStorePurchase();
});

describe('verifyPurchase', () => {
  it('writes an entitlement that phones can pull', async () => {
    await callFunction('verifyPurchase', RECEIPT);

    expect(await readEntitlementRow()).toMatchObject({
      userId: UID,
      plan: 'month',
      active: true,
      expiresAt: EXPIRES_AT,
      syncedAt: expect.anything(),
    });
  });

  it('refuses a receipt that is replayed on a second account', async () => {
    await callFunction('verifyPurchase', RECEIPT);

    await expectRefusal(callFunction('verifyPurchase', RECEIPT, 'other'), 'purchaseOnOtherAccount');
    expect(await readEntitlementRow('other')).toBeUndefined();
  });

  it('refuses a purchase that names no account', async () => {
    setStorePurchase({ accountId: undefined });

    await expectRefusal(callFunction('verifyPurchase', RECEIPT), 'purchaseOnOtherAccount');
  });

  it('refuses a token that the store does not know', async () => {
    fetchPurchase.mockResolvedValue(null);

    await expectRefusal(callFunction('verifyPurchase', RECEIPT), 'purchaseNotFound');
  });

  it('refuses a signed-out caller', async () => {
    await expectRefusal(callFunction('verifyPurchase', RECEIPT, null), 'signedOut');
  });

  it.each([
    ['an unknown store', { ...RECEIPT, store: 'other' }],
    ['an over-long token', { ...RECEIPT, token: 'a'.repeat(4097) }],
  ])('refuses %s', async (_name, receipt) => {
    await expectRefusal(callFunction('verifyPurchase', receipt), 'invalidRequest');
  });

  it('grants nothing while the store is unreachable', async () => {
    fetchPurchase.mockRejectedValue(new Error('status=503'));

    await expectRefusal(callFunction('verifyPurchase', RECEIPT), 'verificationUnavailable');
    expect(await readEntitlementRow()).toBeUndefined();
  });

  it('leaves the row unchanged when a receipt is sent twice', async () => {
    await callFunction('verifyPurchase', RECEIPT);
    const firstRow = await readEntitlementRow();
    now += MINUTE_MS;

    await callFunction('verifyPurchase', RECEIPT);

    expect(await readEntitlementRow()).toEqual(firstRow);
  });

  it('keeps a current plan when the receipt of an ended one arrives', async () => {
    await callFunction('verifyPurchase', RECEIPT);
    setStorePurchase({ purchaseId: 'ended', active: false, expiresAt: START_TIME - DAY_MS });

    expect(await callFunction('verifyPurchase', RECEIPT)).toMatchObject({ active: true });
  });

  it('ignores a store response that is older than the recorded one', async () => {
    await callFunction('verifyPurchase', RECEIPT);
    now -= 1;
    setStorePurchase({ active: false });

    expect(await callFunction('verifyPurchase', RECEIPT)).toMatchObject({ active: true });
  });
});

describe('restorePurchases', () => {
  it('finds nothing for an account that never paid', async () => {
    expect(await callFunction('restorePurchases')).toEqual(NO_ENTITLEMENT);
  });

  it('finds a renewal that the job has not seen', async () => {
    await callFunction('verifyPurchase', RECEIPT);
    now = EXPIRES_AT + MINUTE_MS;
    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    expect(await callFunction('restorePurchases')).toMatchObject({ active: true });
  });
});

describe('renewEntitlements', () => {
  function runJobAt(time) {
    now = time;
    return renewEntitlements(context);
  }

  beforeEach(() => callFunction('verifyPurchase', RECEIPT));

  it('does not ask the store about a purchase that is not due', async () => {
    fetchPurchase.mockClear();

    await runJobAt(START_TIME + 5 * MINUTE_MS);

    expect(fetchPurchase).not.toHaveBeenCalled();
  });

  it('extends a plan that renews in its last hour, before it lapses', async () => {
    await runJobAt(EXPIRES_AT - 10 * MINUTE_MS);
    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT - 5 * MINUTE_MS);

    expect(await readEntitlementRow()).toMatchObject({ expiresAt: RENEWED_EXPIRES_AT });
  });

  it('checks the store before it expires an entitlement', async () => {
    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT + MINUTE_MS);

    expect(await readEntitlementRow()).toMatchObject({ active: true });
  });

  it('writes active=false for a plan that did not renew', async () => {
    setStorePurchase({ active: false });

    await runJobAt(EXPIRES_AT);

    expect(await readEntitlementRow()).toMatchObject({ active: false, expiresAt: EXPIRES_AT });
  });

  it('ends a refunded plan within a day', async () => {
    setStorePurchase({ active: false, expiresAt: START_TIME + MINUTE_MS });

    await runJobAt(START_TIME + DAY_MS);

    expect(await readEntitlementRow()).toMatchObject({ active: false });
  });

  it('ends a plan that the store has moved to another account', async () => {
    setStorePurchase({ accountId: 'other' });

    await runJobAt(START_TIME + DAY_MS);

    expect(await readEntitlementRow()).toMatchObject({ active: false });
  });

  it('keeps a current plan during a store outage', async () => {
    fetchPurchase.mockRejectedValue(new Error('status=503'));

    await expect(runJobAt(START_TIME + DAY_MS)).rejects.toThrow('errorCount=1');

    expect(await readEntitlementRow()).toMatchObject({ active: true });
  });

  it('keeps a plan that its store no longer lists until the end of its paid period', async () => {
    fetchPurchase.mockResolvedValue(null);

    await runJobAt(START_TIME + DAY_MS);

    expect(await readEntitlementRow()).toMatchObject({ active: true, expiresAt: EXPIRES_AT });
  });

  describe('during a store outage at expiry', () => {
    beforeEach(async () => {
      fetchPurchase.mockRejectedValue(new Error('status=503'));
      await expect(runJobAt(EXPIRES_AT)).rejects.toThrow('errorCount=1');
    });

    it('extends the plan by an hour', async () => {
      expect(await readEntitlementRow()).toMatchObject({
        active: true,
        expiresAt: EXPIRES_AT + HOUR_MS,
      });
    });

    it('ends the plan once the store says that it did not renew', async () => {
      setStorePurchase({ active: false });

      await runJobAt(EXPIRES_AT + 5 * MINUTE_MS);

      expect(await readEntitlementRow()).toMatchObject({ active: false, expiresAt: EXPIRES_AT });
    });
  });

  it('reactivates a plan whose payment recovers after expiry', async () => {
    setStorePurchase({ active: false });
    await runJobAt(EXPIRES_AT);
    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT + DAY_MS);

    expect(await readEntitlementRow()).toMatchObject({ active: true });
  });

  it('stops checking a purchase 120 days after it ended', async () => {
    setStorePurchase({ active: false });
    await runJobAt(EXPIRES_AT + 120 * DAY_MS);
    fetchPurchase.mockClear();

    await runJobAt(EXPIRES_AT + 130 * DAY_MS);

    expect(fetchPurchase).not.toHaveBeenCalled();
  });

  it('retries a failed acknowledgement on its next run', async () => {
    const acknowledgePurchase = jest.fn().mockRejectedValue(new Error('status=503'));
    setStorePurchase({ acknowledgePurchase });
    await callFunction('verifyPurchase', RECEIPT);

    await runJobAt(START_TIME + 5 * MINUTE_MS);

    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('does not recreate the entitlement of a deleted account', async () => {
    await context.database.doc(`accountDeletions/${UID}`).set({});
    await context.database.doc(`users/${UID}/entitlements/current`).delete();

    await runJobAt(START_TIME + DAY_MS);

    expect(await readEntitlementRow()).toBeUndefined();
  });
});
