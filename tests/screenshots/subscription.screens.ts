import { expect, test } from '@tests/support/browserApp';

const PENDING_LATENCY_MS = 600_000;

function configureBilling(page, settings) {
  return page.evaluate(
    (values) => void Object.assign(midpathDev.services.billing, values),
    settings,
  );
}

test('the paywall and its failures', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Paywall', { feature: 'advancedAnalytics' });
  await app.pressControl(/^Six months/, 'radio');
  await app.captureScreen('paywall');
  await app.captureScreen('paywall-whole-page', { height: 2000 });

  for (const [failure, name, title] of [
    ['purchaseFailed', 'failed', 'That didn’t go through'],
    ['timeout', 'timed-out', 'The store took too long'],
    ['purchaseCancelled', 'cancelled', 'Purchase cancelled'],
  ]) {
    await configureBilling(page, { failure });
    await app.pressControl(/^Subscribe for/);
    await expect(page.getByText(title)).toBeVisible();
    await app.captureScreen(`paywall-${name}`);
  }

  await app.pressControl('Restore purchases');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await app.captureScreen('paywall-nothing-to-restore');

  await configureBilling(page, { latencyMs: PENDING_LATENCY_MS });
  await app.pressControl(/^Subscribe for/);
  await app.captureScreen('paywall-purchasing');
});

test('the paywall without plans', async ({ app, page }) => {
  await app.signIn();
  await configureBilling(page, { failure: 'storeUnavailable' });
  await app.navigateTo('Paywall', { feature: 'customCrisisItems' });
  await expect(page.getByText('The store isn’t available')).toBeVisible();
  await app.captureScreen('paywall-store-unavailable');

  await configureBilling(page, { latencyMs: PENDING_LATENCY_MS });
  await app.pressControl('Retry');
  await app.captureScreen('paywall-loading');
});

test('the subscription screen', async ({ app, page }) => {
  await app.signIn({ subscription: 'expired' });
  await app.navigateTo('Subscription');
  await app.captureScreen('subscription-expired');

  await app.pressControl('See plans');
  await app.pressControl(/^Subscribe for/);
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  await app.captureScreen('subscription-active');
});
