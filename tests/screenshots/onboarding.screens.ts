import { expect, test } from '@tests/support/browserApp';

test('onboarding', async ({ app }) => {
  await app.signIn({ isOnboarded: false });
  await app.pressControl(/^Alcohol or drugs/, 'checkbox');
  await app.captureScreen('onboarding-standard-card');

  await app.pressControl('Choose my own');
  await app.pressControl(/^Anxiety/, 'checkbox');
  await app.pressControl(/^Self-harm/, 'checkbox');
  await app.captureScreen('onboarding-targets', { height: 1500 });
  await app.pressControl('Write my own');
  await app.captureScreen('onboarding-own-target');
  await app.pressControl('Close');

  await app.pressControl('Continue');
  await app.pressControl(/^Walk/, 'checkbox');
  await app.captureScreen('onboarding-activities');

  await app.pressControl('Continue');
  await app.pressControl(/^Wise Mind/, 'checkbox');
  await app.pressControl(/^STOP/, 'checkbox');
  await app.captureScreen('onboarding-skills');

  await app.pressControl('Continue');
  await app.pressControl('Therapy day, Thursday', 'radio');
  await app.captureScreen('onboarding-days');

  await app.pressControl('Continue');
  await expect(app.getControl('Open my card')).toBeVisible();
  await app.captureScreen('onboarding-reminder');
});
