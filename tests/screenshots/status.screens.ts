import { DAY_MS } from '@midpath/core';
import { expect, test } from '@tests/support/browserApp';

test('a failed save', async ({ app, page }) => {
  await app.signIn();
  await app.setOnline(false);
  await page.evaluate(() => {
    midpathDev.services.crashReporter.reportError = () => undefined;
    midpathDev.services.plainStorage.multiSet = () => Promise.reject(new Error('storage is full'));
  });
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(page.getByText(/^That didn’t save/)).toBeVisible();
  await expect(page.getByText(/^That didn’t save/)).toBeHidden();
  await app.captureScreen('status-save-failed');
});

test('a refused write', async ({ app, page }) => {
  await app.signIn();
  await page.route(/documents:commit/, (route) =>
    route.fulfill({
      status: 403,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'PERMISSION_DENIED' } },
    }),
  );
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await app.captureScreen('status-refused');
});

test('a card dated in the future', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate((offsetMs) => {
    midpathDev.services.clock.getNow = () => Date.now() + offsetMs;
    document.dispatchEvent(new Event('visibilitychange'));
  }, 365 * DAY_MS);
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(app.getControl('Move to today')).toBeVisible();
  await app.captureScreen('status-future-card');
});

test('unreadable storage', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => localStorage.setItem('midpath/session', '1:corrupt'));
  await page.goto('/');
  await expect(page.getByText('We couldn’t open your entries')).toBeVisible();
  await app.captureScreen('status-read-failed');
});

test('a crash', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => (midpathDev.services.clock.getTimeZone = () => 'Not/AZone'));
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScreen('status-crash');
});
