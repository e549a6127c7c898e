import { DAY_MS, MINUTE_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createIsolatedContext } from '@tests/support/serverContext';
import { readEntitlement } from '../purchaseRecords';
import { renewEntitlements } from '../renewEntitlements';
import { verifyPurchase } from '../verifyPurchase';
import {
  buildAppStoreResponse,
  buildPlayResponse,
  connectToAppStore,
  connectToGooglePlay,
  EXPIRES_AT,
  PLAY_LINE_ITEM,
  UID,
} from './storeFixtures';
import { startStoreServer } from './storeServer';

const MID_PERIOD = EXPIRES_AT - 10 * DAY_MS;
const AFTER_EXPIRY = EXPIRES_AT + MINUTE_MS;
const LATER_EXPIRY = EXPIRES_AT + 16 * DAY_MS;

/** Buys a plan through the real verifier of `store`, whose server sends `responses` in order. */
async function buyPlan(store, ...responses) {
  let now = EXPIRES_AT - 30 * DAY_MS;
  const server = await startStoreServer(...(await Promise.all(responses)));
  const context = {
    ...createIsolatedContext(),
    getNow: () => now,
    verifiers: { appStore: connectToAppStore(server), googlePlay: connectToGooglePlay(server) },
  };
  await verifyPurchase(context, UID, { store, token: '1001' });
  return {
    requests: server.requests,
    readEntitlement: () => readEntitlement(context, UID),
    runJobAt(time) {
      now = time;
      return renewEntitlements(context);
    },
  };
}

function buildPlayState(state, expiresAt, autoRenewEnabled) {
  const lineItem = {
    ...PLAY_LINE_ITEM,
    expiryTime: new Date(expiresAt).toISOString(),
    autoRenewingPlan: { autoRenewEnabled },
  };
  return { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems: [lineItem] };
}

const EVENTS = [
  {
    name: 'a renewal extends the plan',
    time: AFTER_EXPIRY,
    appStore: { transaction: { expiresDate: LATER_EXPIRY } },
    googlePlay: buildPlayState('ACTIVE', LATER_EXPIRY, true),
    expected: { active: true, expiresAt: LATER_EXPIRY },
  },
  {
    name: 'a grace period keeps access until it ends',
    time: AFTER_EXPIRY,
    appStore: { status: 4, renewal: { gracePeriodExpiresDate: LATER_EXPIRY } },
    googlePlay: buildPlayState('IN_GRACE_PERIOD', LATER_EXPIRY, true),
    expected: { active: true, expiresAt: LATER_EXPIRY },
  },
  {
    name: 'a refund ends the plan',
    time: MID_PERIOD,
    appStore: { status: 5, transaction: { revocationDate: MID_PERIOD } },
    googlePlay: buildPlayState('EXPIRED', MID_PERIOD, false),
    expected: { active: false, expiresAt: MID_PERIOD },
  },
  {
    name: 'a cancellation keeps the paid period',
    time: MID_PERIOD,
    appStore: { renewal: { autoRenewStatus: 0 } },
    googlePlay: buildPlayState('CANCELED', EXPIRES_AT, false),
    expected: { active: true, expiresAt: EXPIRES_AT, willRenew: false },
  },
  {
    name: 'a canceled plan ends with its period',
    time: AFTER_EXPIRY,
    appStore: { status: 2, renewal: { autoRenewStatus: 0 } },
    googlePlay: buildPlayState('EXPIRED', EXPIRES_AT, false),
    expected: { active: false, expiresAt: EXPIRES_AT, willRenew: false },
  },
];

describe.each([
  ['appStore', buildAppStoreResponse],
  ['googlePlay', buildPlayResponse],
])('%s', (store, buildResponse) => {
  it.each(EVENTS)('$name', async (event) => {
    const plan = await buyPlan(store, buildResponse(), buildResponse(event[store]));

    await plan.runJobAt(event.time);

    expect(await plan.readEntitlement()).toMatchObject(event.expected);
  });
});

it.each([
  ['during the period', MID_PERIOD],
  ['at renewal', AFTER_EXPIRY],
])('keeps a plan after Apple’s retryable 404 %s', async (_description, time) => {
  jest.spyOn(logger, 'error').mockImplementation();
  const plan = await buyPlan('appStore', buildAppStoreResponse(), {
    status: 404,
    body: { errorCode: 4040002 },
  });

  await expect(plan.runJobAt(time)).rejects.toThrow('errorCount=1');

  expect(await plan.readEntitlement()).toMatchObject({ active: true });
});

describe('a resubscription made in the Play Store', () => {
  const response = buildPlayResponse({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: UID },
    },
  });

  it('belongs to the account of the expired subscription', async () => {
    const plan = await buyPlan('googlePlay', response, {});

    expect(await plan.readEntitlement()).toMatchObject({ active: true });
  });

  it('is acknowledged with that account', async () => {
    const { requests } = await buyPlan('googlePlay', response, {});

    expect(JSON.parse(requests[1].body)).toEqual({
      externalAccountIds: { obfuscatedAccountId: UID },
    });
  });
});
