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
