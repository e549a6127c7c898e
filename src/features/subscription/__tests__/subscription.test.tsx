import { DAY_MS, NO_ENTITLEMENT } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ServerBilling } from '@/services/billing/ServerBilling';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import {
  getCurrentRoute,
  launchApp,
  navigateTo,
  pressControl,
  restartApp,
} from '@tests/support/launchApp';
import { createDeferred } from '@tests/support/waitUntil';

const ENTITLEMENT = {
  plan: 'sixMonth',
  active: true,
  expiresAt: Date.parse('2099-04-09T12:00:00Z'),
  willRenew: true,
  store: 'googlePlay',
};

/** Launches a free account on a server that grants `ENTITLEMENT` for any receipt. */
async function launchFreeAccount(options) {
  const app = await launchApp(options);
  const { server, uid } = app;

  async function getEntitlement() {
    return server.readRow(uid, 'entitlements', 'current') ?? NO_ENTITLEMENT;
  }

  async function verifyPurchase() {
    await server.seedRows([buildSeedRow(app, 'entitlements', 'current', ENTITLEMENT)]);
    return ENTITLEMENT;
  }

  Object.assign(server.callables, {
    getEntitlement,
    verifyPurchase,
    restorePurchases: getEntitlement,
  });
  return app;
}

function launchSubscriber(overrides) {
  const buildExtraRows = (context) => [
    buildSeedRow(context, 'entitlements', 'current', { ...ENTITLEMENT, ...overrides }),
  ];
  return launchApp({ account: { buildExtraRows } });
}

async function pressPaidControl() {
  await navigateTo('SkillLibrary', { module: 'mindfulness' });
  await pressControl(/^Write your own skill/);
}

async function openPaywall(options) {
  const app = await launchFreeAccount(options);
  await pressPaidControl();
  return app;
}

function findUnlockedForm() {
  return screen.findByRole('heading', { name: 'New skill' });
}

describe('the paywall', () => {
  it('names the feature that led to it, and offers both plans', async () => {
    await openPaywall();

    expect(screen.getByText(/^Skills that you write yourself/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: /^One month/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Six months.*Save 24%/ })).toBeOnTheScreen();
  });

  it('blocks a second purchase while one is in progress', async () => {
    const { services } = await openPaywall();
    services.billing.purchase = () => createDeferred().promise;

    await pressControl(/^Subscribe for/);

    expect(screen.getByRole('button', { name: 'Confirming your purchase' })).toBeDisabled();
  });

  describe('reopened during a purchase', () => {
    async function reopenDuringPurchase() {
      const { services } = await openPaywall();
      const storeResult = createDeferred();
      services.billing.purchase = () => storeResult.promise;
      await pressControl(/^Subscribe for/);
      await pressControl('Close');
      await navigateTo('Paywall');
      return storeResult;
    }

    it('blocks a second purchase', async () => {
      await reopenDuringPurchase();

      expect(
        await screen.findByRole('button', { name: 'Confirming your purchase' }),
      ).toBeDisabled();
    });

    it('shows that purchase’s failure', async () => {
      const storeResult = await reopenDuringPurchase();

      await act(async () => storeResult.resolve(NO_ENTITLEMENT));

      expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
    });
  });

  it.each([
    ['purchaseFailed', 'That didn’t go through'],
    ['timeout', 'The store took too long'],
    ['purchaseCancelled', 'Purchase cancelled'],
  ])('explains %s, and grants nothing', async (failure, title) => {
    const { services, server, uid } = await openPaywall();
    services.billing.failure = failure;

    await pressControl(/^Subscribe for/);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(await server.listRows(uid, 'entitlements')).toEqual([]);
  });

  it('completes a failed purchase on Retry', async () => {
    const { services } = await openPaywall();
    services.billing.failure = 'purchaseFailed';
    await pressControl(/^Subscribe for/);
    await screen.findByText('That didn’t go through');
    services.billing.failure = null;

    await pressControl('Retry');

    expect(await findUnlockedForm()).toBeOnTheScreen();
  });

  it('does not charge an account that has paid on another phone', async () => {
    const { services } = await openPaywall();
    await services.billing.grantEntitlement('sixMonth');
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressControl(/^Subscribe for/);

    await findUnlockedForm();
    expect(purchase).not.toHaveBeenCalled();
  });

  it('restores a subscription', async () => {
    const { services } = await openPaywall();
    await services.billing.grantEntitlement('sixMonth');

    await pressControl('Restore purchases');

    expect(await findUnlockedForm()).toBeOnTheScreen();
  });

  it('restores a charge whose receipt never reached the server', async () => {
    const { services } = await openPaywall();
    await services.billing.buyPlan('sixMonth');

    await pressControl('Restore purchases');

    expect(await findUnlockedForm()).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('reports that the store is unavailable with the production Billing', async () => {
    await openPaywall({
      configure: (services) =>
        (services.billing = new ServerBilling(services.backend.callFunction)),
    });

    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('cannot start a purchase offline', async () => {
    const { services } = await openPaywall();

    act(() => services.network.setOnline(false));

    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to subscribe or restore.')).toBeOnTheScreen();
  });

  it('drops the locked action once it is closed', async () => {
    await openPaywall();
    await pressControl('Close');

    await navigateTo('Paywall');
    await pressControl(/^Subscribe for/);

    await waitFor(() => expect(getCurrentRoute().name).toBe('SkillLibrary'));
    expect(screen.queryByRole('heading', { name: 'New skill' })).toBeNull();
  });
});

describe('offline', () => {
  async function restartOfflineAfter(elapsedMs) {
    const { services } = await launchSubscriber({ expiresAt: Date.now() + 2 * DAY_MS });
    act(() => services.network.setOnline(false));
    services.clock.offsetMs = elapsedMs;
    await restartApp(services);
  }

  it('keeps paid features until expiresAt', async () => {
    await restartOfflineAfter(DAY_MS);

    await pressPaidControl();

    expect(await findUnlockedForm()).toBeOnTheScreen();
  });

  it('locks paid features after expiresAt', async () => {
    await restartOfflineAfter(3 * DAY_MS);

    await pressPaidControl();

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

describe('the subscription screen', () => {
  it.each([
    [true, 'Renews on Apr 9, 2099'],
    [false, 'Ends on Apr 9, 2099'],
  ])('shows the plan and its date when willRenew is %s', async (willRenew, expectedText) => {
    await launchSubscriber({ willRenew });

    await navigateTo('Subscription');

    expect(await screen.findByText('Six months')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the store that sold the plan', async () => {
    const { services } = await launchSubscriber();
    await navigateTo('Subscription');

    await pressControl(/^Change or cancel/);

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
