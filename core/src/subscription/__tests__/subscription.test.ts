import {
  computeSavingPercent,
  deriveEntitlement,
  getReminderFeature,
  getSubscriptionStatus,
  NO_ENTITLEMENT,
  requiresSubscription,
} from '..';

const NOW = 1000;
const CURRENT = {
  plan: 'month',
  active: true,
  expiresAt: 2000,
  willRenew: true,
  store: 'appStore',
};

it.each([
  ['diary', false],
  ['meditation', false],
  ['affirmation', true],
  ['custom', true],
])('decides that a %s reminder requires a subscription: %s', (type, expected) => {
  expect(requiresSubscription(getReminderFeature(type))).toBe(expected);
});

it.each([
  ['free', NO_ENTITLEMENT],
  ['renewing', CURRENT],
  ['ending', { ...CURRENT, willRenew: false }],
  ['expired', { ...CURRENT, expiresAt: NOW }],
  ['expired', { ...CURRENT, active: false }],
])('reports the status %s for %j', (expected, entitlement) => {
  expect(getSubscriptionStatus(entitlement, NOW)).toBe(expected);
});

describe('deriveEntitlement', () => {
  it('gives no plan without a purchase', () => {
    expect(deriveEntitlement([], NOW)).toEqual(NO_ENTITLEMENT);
  });

  it('takes the current purchase that expires last', () => {
    const longerPurchase = { ...CURRENT, plan: 'sixMonth', expiresAt: 9000 };

    expect(deriveEntitlement([CURRENT, longerPurchase], NOW)).toEqual(longerPurchase);
  });

  it('prefers a current purchase to an inactive one that expires later', () => {
    const inactivePurchase = { ...CURRENT, active: false, expiresAt: 9000 };

    expect(deriveEntitlement([inactivePurchase, CURRENT], NOW)).toEqual(CURRENT);
  });

  it('keeps expiresAt after expiry, for the offline grace period', () => {
    expect(deriveEntitlement([CURRENT], 3000)).toMatchObject({ active: false, expiresAt: 2000 });
  });
});

it('rounds a saving down', () => {
  const offers = [
    { plan: 'month', price: 5.99 },
    { plan: 'sixMonth', price: 26.99 },
  ];

  expect(offers.map((offer) => computeSavingPercent(offer, offers))).toEqual([0, 24]);
});
