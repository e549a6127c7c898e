import { expect, test } from '@tests/support/browserApp';

test('the list and the editor', async ({ app, page }) => {
  await app.signIn({ hasWriting: true });
  await app.pressControl('Journal', 'tab');
  await expect(page.getByText('4 entries')).toBeVisible();
  await app.captureScreen('journal');

  await app.getControl('Search your journal', 'searchbox').fill('twenty minutes');
  await app.captureScreen('journal-search');
  await app.getControl('Search your journal', 'searchbox').fill('holiday');
  await app.captureScreen('journal-search-empty');
  await app.pressControl('Clear search');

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

test('first use and a chain analysis', async ({ app, page }) => {
  await app.signIn();
  await app.pressControl('Journal', 'tab');
  await expect(page.getByText('A page of your own')).toBeVisible();
  await app.captureScreen('journal-empty');
  await app.pressControl('New entry');
  await app.captureScreen('journal-editor-new');
  await app.pressControl('Back');

  await app.pressControl(/^Chain analysis/);
  await app.captureScreen('chain-analysis');
  for (const answer of [
    'Shouted and hung up.',
    'She said she was too busy to talk.',
    'Four hours of sleep, and no lunch.',
    'Thought “nobody cares”\nTight chest',
    'Relief for a minute, then shame.',
  ]) {
    await app.getControl('Your answer', 'textbox').fill(answer);
    await app.pressControl('Next');
  }
  await app.captureScreen('chain-analysis-last-step');
  await app.pressControl('Save to journal');
  await app.pressControl(/^Chain analysis\./);
  await app.captureScreen('chain-analysis-entry');
});
