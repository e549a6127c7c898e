import {
  buildPlayResponse,
  connectToGooglePlay,
  EXPIRES_AT,
  PLAY_LINE_ITEM,
  UID,
} from './storeFixtures';
import { startStoreServer } from './storeServer';

const PURCHASES_PATH = '/androidpublisher/v3/applications/test.midpath/purchases';
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

async function fetchPurchase(...responses) {
  const server = await startStoreServer(...responses);
  return {
    purchase: await connectToGooglePlay(server).fetchPurchase('token/1'),
    requests: server.requests,
  };
}

it('reads an active subscription', async () => {
  const { purchase } = await fetchPurchase(buildPlayResponse());

  expect(purchase).toEqual({
    purchaseId: 'token/1',
    accountId: UID,
    plan: 'month',
    active: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
  });
});

it('requests the encoded token with the access token', async () => {
  const { requests } = await fetchPurchase(buildPlayResponse());

  expect(requests).toMatchObject([
    {
      method: 'GET',
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/token%2F1`,
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

it.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('reads the state %s as active=%s', async (state, active) => {
  const response = buildPlayResponse({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await fetchPurchase(response)).purchase).toMatchObject({ active });
});

it('reads an omitted autoRenewEnabled as false', async () => {
  const response = buildPlayResponse({ lineItems: [{ ...PLAY_LINE_ITEM, autoRenewingPlan: {} }] });

  expect((await fetchPurchase(response)).purchase.willRenew).toBe(false);
});

it('keeps the paid plan during a deferred plan change', async () => {
  const upcomingItem = { ...PLAY_LINE_ITEM, productId: 'midpath.six_month', expiryTime: undefined };
  const lineItems = [upcomingItem, { ...PLAY_LINE_ITEM, autoRenewingPlan: {} }];

  const { purchase } = await fetchPurchase(buildPlayResponse({ lineItems }));

  expect(purchase).toMatchObject({ plan: 'month', willRenew: true });
});

it('acknowledges a new purchase on request', async () => {
  const { purchase, requests } = await fetchPurchase(buildPlayResponse(UNACKNOWLEDGED), {});

  await purchase.acknowledgePurchase();

  expect(requests[1]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/midpath.month/tokens/token%2F1:acknowledge`,
    body: '{}',
  });
});

it('rejects a failed acknowledgement', async () => {
  const { purchase } = await fetchPurchase(buildPlayResponse(UNACKNOWLEDGED), { status: 503 });

  await expect(purchase.acknowledgePurchase()).rejects.toThrow('status=503');
});

it.each([400, 404, 410])('finds no purchase on status %i', async (status) => {
  expect((await fetchPurchase({ status })).purchase).toBeNull();
});

it('finds no purchase for another product', async () => {
  const response = buildPlayResponse({ lineItems: [{ ...PLAY_LINE_ITEM, productId: 'other' }] });

  expect((await fetchPurchase(response)).purchase).toBeNull();
});

it.each([401, 403, 500])('rejects on status %i', async (status) => {
  await expect(fetchPurchase({ status })).rejects.toThrow(`status=${status}`);
});
