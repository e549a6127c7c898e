import { expect, test } from '@tests/support/browserApp';

test('crisis lines and skills, signed out', async ({ app, page }) => {
  await app.open();
  await app.pressControl('I need help now');
  await app.pressControl('Change country');
  await app.captureScreen('crisis-country');
  await app.pressControl('Somewhere else', 'radio');
  await app.captureScreen('crisis-unlisted-country');
  await app.pressControl('Change country');
  await app.pressControl('United Kingdom', 'radio');
  await app.captureScreen('crisis-signed-out');

  await page.evaluate(() => {
    midpathDev.services.links.openUrl = () => Promise.reject(new Error('no dialler'));
  });
  await app.pressControl('Call 116 123');
  await app.captureScreen('crisis-no-dialler');
  await app.pressControl('Done');

  await app.pressControl(/^5-4-3-2-1 grounding/);
  await app.pressControl('Next');
  await app.captureScreen('crisis-skill');
  await app.pressControl('Talk to someone now');
  await app.captureScreen('crisis-skill-contacts');
  await app.pressControl('Close');
  await app.pressControl('Close');

  await app.pressControl(/^Cool water/);
  await app.captureScreen('crisis-skill-caution');
  await app.pressControl('Try paced breathing instead');
  await app.captureScreen('crisis-breathing');
  await app.pressControl('Finish');
  await app.captureScreen('crisis-skill-finished');
});

test('own items and the safety plan', async ({ app, page }) => {
  await app.signIn({ subscription: 'active', hasWriting: true });
  await app.pressControl('Crisis');
  await app.captureScreen('crisis');

  await app.pressControl('Make notes');
  await app
    .getControl('What happened', 'textbox')
    .fill('An argument at home, and the urge is at 4');
  await app.captureScreen('crisis-coaching-notes');
  await app.pressControl('Back');

  await app.pressControl(/^Think it through/);
  await app.captureScreen('crisis-suicide-check');
  await app.pressControl('Yes, or I’m not sure');
  await app.captureScreen('crisis-suicide-help');
  await app.pressControl('Try paced breathing');
  await app.pressControl('Finish');
  await app.captureScreen('crisis-skill-used');
  await app.pressControl('Done');

  await app.pressControl('Add item');
  await app.getControl('Title', 'textbox').fill('When I can’t sleep');
  await app
    .getControl('Steps (optional)', 'textbox')
    .fill('Get up and turn on a lamp\nMake mint tea\nCall the night line if it lasts an hour');
  await app.getControl('Phone number (optional)', 'textbox').fill('night line');
  await app.pressControl('Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('crisis-item-editor');
  await app.getControl('Phone number (optional)', 'textbox').fill('202 555 0199');
  await app.pressControl('Save');

  await app.pressControl(/^When I can’t sleep/);
  await app.captureScreen('crisis-item');
  await app.pressControl('Back');
  await app.captureScreen('crisis-whole', { height: 1500 });
  await app.pressControl('Change order');
  await app.captureScreen('crisis-item-order');
  await app.pressControl('Back');

  await app.pressControl(/^My safety plan/);
  await app.captureScreen('safety-plan', { height: 1400 });
  await app.pressControl('Edit my plan');
  await app.captureScreen('safety-plan-editor');
  await app.pressControl(/^Edit My therapist/);
  await app.captureScreen('safety-plan-line');
  await app.pressControl('Remove from my plan');
  await app.navigateTo('CrisisRemovedRows');
  await app.captureScreen('crisis-removed');
});

test('first use', async ({ app }) => {
  await app.signIn();
  await app.pressControl('Crisis');
  await app.captureScreen('crisis-first-use');
  await app.pressControl(/^My safety plan/);
  await app.captureScreen('safety-plan-empty');
  await app.pressControl('Make my plan');
  await app.captureScreen('safety-plan-editor-empty');
});

test('the printed plan, and Crisis while locked', async ({ app, page }) => {
  await app.signIn({ hasWriting: true });
  await app.navigateTo('SafetyPlan');
  await app.pressControl('Print or send as a PDF');
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: 720, height: 960 });
  await printedPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  await printedPage.screenshot({ path: 'screenshots/safety-plan-pdf.png' });
  await printedPage.close();

  await app.navigateTo('Settings');
  await app.pressControl(/^App lock/, 'switch');
  await expect(app.getControl(/^App lock/, 'switch')).toBeChecked();
  await page.evaluate(() => {
    midpathDev.services.deviceLock.result = 'refused';
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await app.pressControl('I need help now');
  await app.captureScreen('crisis-locked');
});
