import { DAY_MS, HOUR_MS, MINUTE_MS } from '@midpath/core';
import { renewEntitlements } from '../renewEntitlements';
import { EXPIRES_AT, RECEIPT, START_TIME, SubscriptionServer, UID } from './SubscriptionServer';

const RENEWED_EXPIRES_AT = EXPIRES_AT + 30 * DAY_MS;

let server;

beforeEach(() => {
  server = new SubscriptionServer();
});

describe('renewEntitlements', () => {
  function runJobAt(time) {
    server.now = time;
    return renewEntitlements(server.context);
  }

  beforeEach(() => server.callFunction('verifyPurchase', RECEIPT));

  it('does not ask the store about a purchase that is not due', async () => {
    server.fetchPurchase.mockClear();

    await runJobAt(START_TIME + 5 * MINUTE_MS);

    expect(server.fetchPurchase).not.toHaveBeenCalled();
  });

  it('extends a plan that renews in its last hour, before it lapses', async () => {
    await runJobAt(EXPIRES_AT - 10 * MINUTE_MS);
    server.setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT - 5 * MINUTE_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ expiresAt: RENEWED_EXPIRES_AT });
  });

  it('keeps a renewing plan current between its expiry and the next run', async () => {
    await runJobAt(EXPIRES_AT - MINUTE_MS);

    server.now = EXPIRES_AT + 4 * MINUTE_MS;

    expect(await server.callFunction('getEntitlement')).toMatchObject({ active: true });
  });

  it('does not extend a canceled plan before its expiry', async () => {
    server.setStorePurchase({ willRenew: false });

    await runJobAt(EXPIRES_AT - MINUTE_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ expiresAt: EXPIRES_AT });
  });

  it('checks the store before it expires an entitlement', async () => {
    server.setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT + MINUTE_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ active: true });
  });

  it('writes active=false for a plan that did not renew', async () => {
    server.setStorePurchase({ active: false });

    await runJobAt(EXPIRES_AT);

    expect(await server.readEntitlementRow()).toMatchObject({
      active: false,
      expiresAt: EXPIRES_AT,
    });
  });

  it('ends a refunded plan within a day', async () => {
    server.setStorePurchase({ active: false, expiresAt: START_TIME + MINUTE_MS });

    await runJobAt(START_TIME + DAY_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ active: false });
  });

  it('ends a plan that the store has moved to another account', async () => {
    server.setStorePurchase({ accountId: 'other' });

    await runJobAt(START_TIME + DAY_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ active: false });
  });

  it('keeps a current plan during a store outage', async () => {
    server.fetchPurchase.mockRejectedValue(new Error('status=503'));

    await expect(runJobAt(START_TIME + DAY_MS)).rejects.toThrow('errorCount=1');

    expect(await server.readEntitlementRow()).toMatchObject({ active: true });
  });

  it('keeps a plan that its store no longer lists until the end of its paid period', async () => {
    server.fetchPurchase.mockResolvedValue(null);

    await runJobAt(START_TIME + DAY_MS);

    expect(await server.readEntitlementRow()).toMatchObject({
      active: true,
      expiresAt: EXPIRES_AT,
    });
  });

  describe('during a store outage at expiry', () => {
    beforeEach(async () => {
      server.fetchPurchase.mockRejectedValue(new Error('status=503'));
      await expect(runJobAt(EXPIRES_AT)).rejects.toThrow('errorCount=1');
    });

    it('extends the plan by an hour', async () => {
      expect(await server.readEntitlementRow()).toMatchObject({
        active: true,
        expiresAt: EXPIRES_AT + HOUR_MS,
      });
    });

    it('extends the plan again before that hour ends', async () => {
      await expect(runJobAt(EXPIRES_AT + 50 * MINUTE_MS)).rejects.toThrow('errorCount=1');

      expect(await server.readEntitlementRow()).toMatchObject({ expiresAt: server.now + HOUR_MS });
    });

    it('ends the plan once the store says that it did not renew', async () => {
      server.setStorePurchase({ active: false });

      await runJobAt(EXPIRES_AT + 5 * MINUTE_MS);

      expect(await server.readEntitlementRow()).toMatchObject({
        active: false,
        expiresAt: EXPIRES_AT,
      });
    });
  });

  it('reactivates a plan whose payment recovers after expiry', async () => {
    server.setStorePurchase({ active: false });
    await runJobAt(EXPIRES_AT);
    server.setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    await runJobAt(EXPIRES_AT + DAY_MS);

    expect(await server.readEntitlementRow()).toMatchObject({ active: true });
  });

  it('stops checking a purchase 120 days after it ended', async () => {
    server.setStorePurchase({ active: false });
    await runJobAt(EXPIRES_AT + 120 * DAY_MS);
    server.fetchPurchase.mockClear();

    await runJobAt(EXPIRES_AT + 130 * DAY_MS);

    expect(server.fetchPurchase).not.toHaveBeenCalled();
  });

  it('retries a failed acknowledgement on its next run', async () => {
    const acknowledgePurchase = jest.fn().mockRejectedValue(new Error('status=503'));
    server.setStorePurchase({ acknowledgePurchase });
    await server.callFunction('verifyPurchase', RECEIPT);

    await runJobAt(START_TIME + 5 * MINUTE_MS);

    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('does not recreate the entitlement of a deleted account', async () => {
    await server.context.database.doc(`accountDeletions/${UID}`).set({});
    await server.context.database.doc(`users/${UID}/entitlements/current`).delete();

    await runJobAt(START_TIME + DAY_MS);

    expect(await server.readEntitlementRow()).toBeUndefined();
  });
});
