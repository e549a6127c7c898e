import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { test } from '@tests/support/browserApp';

test('customising the card', async ({ app, page }) => {
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('CustomizeCard');
  await app.pressControl('Add a target');
  await app.pressControl('Write my own');
  await app.getControl('Name', 'textbox').fill('Checking my phone for replies during the night');
  await app.captureScreen('customize-new-target');
  await app.pressControl('Add');
  await app.pressControl('Add to my card');
  await app.pressControl('Take Shame off my card');
  await app.captureScreen('customize-targets');
  await app.pressControl(/^Add the standard card/);
  await app.captureScreen('customize-standard-card');
  await app.pressControl('Add to my card');
  await app.pressControl('Skills', 'radio');
  await app.captureScreen('customize-skills');
  await app.applyVariant({
    width: 320,
    height: 1200,
    textScale: 2,
    insets: { top: 20, bottom: 0 },
  });
  await page.screenshot({ path: 'screenshots/customize-skills-narrow-large-text.png' });
});

test('an empty section', async ({ app }) => {
  await app.signIn({ cardItems: NO_CARD_ITEMS });
  await app.navigateTo('CustomizeCard', { section: 'activities' });
  await app.captureScreen('customize-empty');
});

test('editing an activity', async ({ app }) => {
  await app.signIn({ subscription: 'active' });
  await app.navigateTo('CustomizeCard', { section: 'activities' });
  await app.pressControl('Edit Walk');
  await app.getControl('Name', 'textbox').waitFor();
  await app.captureScreen('customize-edit-activity');
});
