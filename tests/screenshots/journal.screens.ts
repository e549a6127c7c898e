import { expect, test } from '@tests/support/browserApp';

test('the list and the editor', async ({ app, page }) => {
  await app.signIn({ hasWriting: true });
  await app.pressControl('Journal', 'tab');
  await expect(page.getByText('4 entries')).toBeVisible();
  await app.captureScreen('journal');

  await app.pressControl(/^For Thursday’s session/);
  await app.captureScreen('journal-editor');
  await app.pressControl('Mood, Okay');
  await app.captureScreen('journal-editor-mood');
  await app.pressControl('Close');
  await app.getControl('Title', 'textbox').fill('A very long title. '.repeat(5).trim());
  await app.captureScreen('journal-editor-long-title');
  await app.pressControl('Back');
  await app.captureScreen('journal-editor-leave');
  await app.pressControl('Keep as a draft');

  await app.pressControl(/^I went anyway/);
  await app.pressControl('Delete entry');
  await app.pressControl('Delete');
  await app.captureScreen('journal-draft');
  await app.pressControl('Recently deleted');
  await app.captureScreen('journal-deleted');
});

test('first use', async ({ app, page }) => {
  await app.signIn();
  await app.pressControl('Journal', 'tab');
  await expect(page.getByText('A page of your own')).toBeVisible();
  await app.captureScreen('journal-empty');
  await app.pressControl('New entry');
  await app.captureScreen('journal-editor-new');
});
