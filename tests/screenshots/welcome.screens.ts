import { expect, test } from '@tests/support/browserApp';

test('welcome and sign-in', async ({ app, page }) => {
  await app.open();
  await app.captureScreen('welcome');

  await app.pressControl('Continue with email');
  await app.getControl('Email', 'textbox').fill('not an address');
  await app.pressControl('Send code');
  await app.captureScreen('sign-in-email-invalid');

  await app.getControl('Email', 'textbox').fill(`you${Date.now() % 10_000}@example.test`);
  await app.pressControl('Send code');
  await app.getControl('Code', 'textbox').fill('0000 0000');
  await expect(page.getByText(/^That code isn’t right/)).toBeVisible();
  await app.captureScreen('sign-in-code-wrong');
});

test('onboarding', async ({ app }) => {
  await app.signIn({ isOnboarded: false });
  await app.pressControl(/^Wise Mind/, 'checkbox');
  await app.pressControl(/^STOP/, 'checkbox');
  await app.captureScreen('onboarding-skills');

  await app.pressControl('Continue');
  await app.pressControl(/^Anxiety/, 'checkbox');
  await app.captureScreen('onboarding-targets');
  await app.pressControl('Write my own');
  await app.captureScreen('onboarding-own-target');
  await app.pressControl('Close');

  await app.pressControl('Continue');
  await app.pressControl(/^Walk/, 'checkbox');
  await app.captureScreen('onboarding-activities');

  await app.pressControl('Continue');
  await expect(app.getControl('Open my card')).toBeVisible();
  await app.captureScreen('onboarding-reminder');
});
