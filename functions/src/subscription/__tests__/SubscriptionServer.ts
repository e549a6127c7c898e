import { DAY_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createIsolatedContext } from '@tests/support/serverContext';
import { createSubscriptionFunctions } from '..';

export const UID = 'buyer';
export const START_TIME = Date.parse('2026-03-01T12:00:00Z');
export const EXPIRES_AT = START_TIME + 30 * DAY_MS;
export const RECEIPT = { store: 'googlePlay', token: 'token' };

/** The subscription functions over an empty database, with a settable time and store response. */
export class SubscriptionServer {
  now = START_TIME;
  fetchPurchase = jest.fn();
  context = {
    ...createIsolatedContext(),
    getNow: () => this.now,
    secrets: [],
    verifiers: { googlePlay: { fetchPurchase: this.fetchPurchase } },
  };

  constructor() {
    jest.spyOn(logger, 'error').mockImplementation();
    this.setStorePurchase();
  }

  setStorePurchase(overrides) {
    this.fetchPurchase.mockResolvedValue({
      purchaseId: 'purchase',
      accountId: UID,
      plan: 'month',
      active: true,
      expiresAt: EXPIRES_AT,
      willRenew: true,
      ...overrides,
    });
  }

  callFunction(name, data = null, uid = UID) {
    const functions = createSubscriptionFunctions(this.context, this.context);
    return functions[name].run({ data, auth: uid && { uid } });
  }

  async readEntitlementRow(uid = UID) {
    return (await this.context.database.doc(`users/${uid}/entitlements/current`).get()).data();
  }
}
