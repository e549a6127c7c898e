import { test } from '@tests/support/browserApp';

test('scheduling affirmations', async ({ app }) => {
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('Affirmations');
  await app.pressControl(/^Schedule,/);
  await app.pressControl('2 a day', 'radio');
  await app.pressControl('Sunday', 'checkbox');
  await app.captureScreen('affirmations-schedule');
  await app.pressControl('Save schedule');
  await app.captureScreen('affirmations');
  await app.pressControl('Hard moments');
  await app.captureScreen('affirmations-theme');
});

test('a tapped affirmation, without a subscription', async ({ app }) => {
  await app.signIn();
  await app.navigateTo('Affirmations', { affirmationId: 'kindness-1' });
  await app.captureScreen('affirmations-locked');
});
