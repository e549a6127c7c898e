import { getFunctionsUrl, getLocalAddress } from '@dev/ports';
import { postDictation } from '@dev/voice/postDictation';
import { expect, test } from '@tests/support/browserApp';

const FUNCTIONS_URL = getFunctionsUrl(getLocalAddress());

test('linking and checking in', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 6 });
  await app.pressControl('Wise Mind, not rated');
  await app.pressControl(/^3,/, 'radio');
  await app.pressControl('Opposite Action, not rated');
  await app.pressControl(/^5,/, 'radio');
  await app.navigateTo('VoiceAssistant');
  await app.captureScreen('voice');

  await app.pressControl('Alexa, Not linked');
  await app.pressControl('Get a code');
  await expect(page.getByText(/^It works once/)).toBeVisible();
  await app.captureScreen('voice-alexa');
  await app.pressControl('Back');

  await app.pressControl('Siri Shortcut, Not linked');
  await app.pressControl('Create my key');
  const token = (await page.getByText(/^Bearer /).textContent()).replace('Bearer ', '');
  await app.captureScreen('voice-shortcut', { height: 1150 });
  await app.pressControl('Back');
  await app.captureScreen('voice-linked');

  await postDictation(FUNCTIONS_URL, token, {
    text: 'Wise Mind six, opposite action 4 and cope ahead 2',
  });
  await app.setOnline(false);
  await app.pressControl('Unlink');
  await app.pressControl('Unlink now');
  await app.captureScreen('voice-unlink-offline');
  await app.pressControl('Cancel');
  await app.setOnline(true);
  await app.pressControl('Back');

  await app.getControl('Cope Ahead, rated 2').scrollIntoViewIfNeeded();
  await app.captureScreen('voice-badge');
  await app.pressControl('Voice check-in');
  await app.captureScreen('voice-summary');
});
