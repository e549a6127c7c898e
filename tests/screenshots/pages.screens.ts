import { createEmulatorBackend } from '@dev/backend/createEmulatorBackend';
import { getFunctionsUrl, getLocalAddress } from '@dev/ports';
import { DEV_ALEXA_REDIRECT_URI } from '@dev/voice/functionDependencies';
import { expect, test } from '@tests/support/browserApp';
import { readSignInCode } from '@tests/support/mailbox';

const FUNCTIONS_URL = getFunctionsUrl(getLocalAddress());

async function capturePage(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `screenshots/page-${name}-${colorScheme}.png`, fullPage: true });
  }
}

async function submitField(page, label, value) {
  await page.getByLabel(label).fill(value);
  await page.getByRole('button').click();
}

test('the privacy notice', async ({ page }) => {
  await page.goto(`${FUNCTIONS_URL}/privacyNotice`);
  await capturePage(page, 'privacy');
  await page.setViewportSize({ width: 1100, height: 800 });
  await capturePage(page, 'privacy-desktop');
});

test('deleting an account', async ({ page }) => {
  const email = `you${Date.now() % 10_000}@example.test`;
  const { callFunction } = createEmulatorBackend(getLocalAddress());
  const { challengeId } = await callFunction('requestSignInCode', { email });
  await callFunction('verifySignInCode', { email, challengeId, code: await readSignInCode(email) });
  // Another network, so that the sign-in mail does not delay this one.
  await page.setExtraHTTPHeaders({ 'x-forwarded-for': '192.0.2.1' });

  await page.goto(`${FUNCTIONS_URL}/accountDeletion`);
  await capturePage(page, 'deletion');
  await submitField(page, 'Email', email);
  await submitField(page, 'Code', '0000 0000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'deletion-code');
  await submitField(page, 'Code', await readSignInCode(email));
  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  await capturePage(page, 'deletion-done');
});

test('linking Alexa', async ({ page }) => {
  const parameters = {
    client_id: 'alexa',
    response_type: 'token',
    redirect_uri: DEV_ALEXA_REDIRECT_URI,
    state: 'state',
  };
  await page.goto(`${FUNCTIONS_URL}/alexaAccountLinking?${new URLSearchParams(parameters)}`);
  await submitField(page, 'Link code', '0000 0000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'alexa-linking');
});
