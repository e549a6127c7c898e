import { TEST_LOGINS } from '@dev/testLogins';
import { expect, test } from '@tests/support/browserApp';

test('the Practice tab', async ({ app }) => {
  await app.signIn(TEST_LOGINS.free);
  await app.pressControl('Practice', 'tab');
  await app.captureScreen('practice');
});

test('the You tab and settings', async ({ app }) => {
  await app.signIn({ subscription: 'active', hasWriting: true });
  await app.pressControl('You', 'tab');
  await app.captureScreen('you');
  await app.pressControl('Sign out');
  await app.captureScreen('you-sign-out');
  await app.pressControl('Cancel');

  await app.pressControl(/^Settings/);
  await app.captureScreen('settings', { height: 1180 });
  await app.pressControl(/^Your name/);
  await app.captureScreen('settings-name');
  await app.pressControl('Close');
  await app.pressControl(/^Appearance/);
  await app.captureScreen('settings-appearance');
});

test('legal pages', async ({ app }) => {
  await app.open();
  for (const routeName of ['PrivacyNotice', 'Terms', 'Credits']) {
    await app.navigateTo(routeName);
    await app.captureScreen(`legal-${routeName.toLowerCase()}`);
  }
});

test('account deletion', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('DeleteAccount');
  await app.captureScreen('delete-account');
  await app.setOnline(false);
  await app.pressControl('Delete account');
  await app.captureScreen('delete-account-confirm');
  await app.pressControl('Delete my account');
  await expect(page.getByText('We couldn’t confirm the deletion')).toBeVisible();
  await app.captureScreen('delete-account-failed');
});

test('the app lock', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('Settings');
  await app.pressControl(/^App lock/, 'switch');
  await expect(app.getControl(/^App lock/, 'switch')).toBeChecked();
  await app.pressControl(/^Lock after/);
  await app.captureScreen('settings-lock-delay');
  await app.pressControl('Close');
  await page.evaluate(() => {
    midpathDev.services.deviceLock.result = 'refused';
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.getControl('Unlock')).toBeVisible();
  await app.captureScreen('app-lock');
});
