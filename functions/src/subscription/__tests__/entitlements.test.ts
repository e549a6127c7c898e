import { DAY_MS, MINUTE_MS, NO_ENTITLEMENT } from '@midpath/core';
import { EXPIRES_AT, RECEIPT, START_TIME, SubscriptionServer, UID } from './SubscriptionServer';

let server;

beforeEach(() => {
  server = new SubscriptionServer();
});

function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ details: { reason } });
}

describe('verifyPurchase', () => {
  it('writes an entitlement that phones can pull', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);

    expect(await server.readEntitlementRow()).toMatchObject({
      userId: UID,
      plan: 'month',
      active: true,
      expiresAt: EXPIRES_AT,
      syncedAt: expect.anything(),
    });
  });

  it('refuses a receipt that is replayed on a second account', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);

    await expectRefusal(
      server.callFunction('verifyPurchase', RECEIPT, 'other'),
      'purchaseOnOtherAccount',
    );
    expect(await server.readEntitlementRow('other')).toBeUndefined();
  });

  it('refuses a purchase that names no account', async () => {
    server.setStorePurchase({ accountId: undefined });

    await expectRefusal(server.callFunction('verifyPurchase', RECEIPT), 'purchaseOnOtherAccount');
  });

  it('refuses a token that the store does not know', async () => {
    server.fetchPurchase.mockResolvedValue(null);

    await expectRefusal(server.callFunction('verifyPurchase', RECEIPT), 'purchaseNotFound');
  });

  it('refuses a signed-out caller', async () => {
    await expectRefusal(server.callFunction('verifyPurchase', RECEIPT, null), 'signedOut');
  });

  it.each([
    ['an unknown store', { ...RECEIPT, store: 'other' }],
    ['an over-long token', { ...RECEIPT, token: 'a'.repeat(4097) }],
  ])('refuses %s', async (_name, receipt) => {
    await expectRefusal(server.callFunction('verifyPurchase', receipt), 'invalidRequest');
  });

  it('grants nothing while the store is unreachable', async () => {
    server.fetchPurchase.mockRejectedValue(new Error('status=503'));

    await expectRefusal(server.callFunction('verifyPurchase', RECEIPT), 'verificationUnavailable');
    expect(await server.readEntitlementRow()).toBeUndefined();
  });

  it('leaves the row unchanged when a receipt is sent twice', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);
    const firstRow = await server.readEntitlementRow();
    server.now += MINUTE_MS;

    await server.callFunction('verifyPurchase', RECEIPT);

    expect(await server.readEntitlementRow()).toEqual(firstRow);
  });

  it('keeps a current plan when the receipt of an ended one arrives', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);
    server.setStorePurchase({ purchaseId: 'ended', active: false, expiresAt: START_TIME - DAY_MS });

    expect(await server.callFunction('verifyPurchase', RECEIPT)).toMatchObject({ active: true });
  });

  it('ignores a store response that is older than the recorded one', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);
    server.now -= 1;
    server.setStorePurchase({ active: false });

    expect(await server.callFunction('verifyPurchase', RECEIPT)).toMatchObject({ active: true });
  });
});

describe('restorePurchases', () => {
  it('finds nothing for an account that never paid', async () => {
    expect(await server.callFunction('restorePurchases')).toEqual(NO_ENTITLEMENT);
  });

  it('finds a renewal that the job has not seen', async () => {
    await server.callFunction('verifyPurchase', RECEIPT);
    server.now = EXPIRES_AT + MINUTE_MS;
    server.setStorePurchase({ expiresAt: EXPIRES_AT + 30 * DAY_MS });

    expect(await server.callFunction('restorePurchases')).toMatchObject({ active: true });
  });
});
