import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { test } from '@tests/support/browserApp';

test('Right now', async ({ app }) => {
  await app.signIn({ cardItems: STANDARD_CARD_ITEMS, historyDayCount: 45, hasWriting: true });
  await app.pressControl('Right now');
  await app.captureScreen('right-now-empty');
  await app.pressControl('Anger', 'radio');
  await app.pressControl('Strength 4 of 5', 'radio');
  await app.captureScreen('right-now');

  await app.pressControl(/^Start /);
  await app.pressControl('Close');
  await app.pressControl('Strength 2 of 5', 'radio');
  await app.captureScreen('right-now-follow-up');
  await app.pressControl('Try another');
  await app.captureScreen('right-now-moderate');

  await app.pressControl('An urge');
  await app.captureScreen('right-now-urges');
  await app.pressControl('Self-harm', 'radio');
  await app.captureScreen('right-now-crisis');
  await app.pressControl('Strength 3 of 5', 'radio');
  await app.pressControl('Add a line to my note');
  await app.captureScreen('right-now-note');
});
