import { addDays } from '@midpath/core';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { expect, test } from '@tests/support/browserApp';

test('filling in a card', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 20 });
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Self-harm, 2 of 5', 'radio');
  await app.pressControl('Self-harm, didn’t act on it', 'radio');
  await app.pressControl('Opposite Action, not rated');
  await app.pressControl(/^6,/, 'radio');
  await app.pressControl('Wise Mind, not rated');
  await app.pressControl(/^5,/, 'radio');
  await app.captureScreen('today');

  await app.pressControl('Wise Mind, rated 5');
  await app.captureScreen('today-skill-rating');
  await app.pressControl('Close');

  await app.pressControl(/^Choose a date/);
  await app.captureScreen('today-calendar');
  await app.pressControl('Close');

  await app.pressControl('Self-harm, 4 of 5', 'radio');
  await app.pressControl('Self-harm, acted on it', 'radio');
  await app.pressControl('Took medication', 'switch');
  await page.getByLabel('Walk, minutes').fill('20');
  await app.getControl('Note', 'textbox').fill('Hard afternoon, easier evening.');
  await app.captureScreen('today-whole-card', { height: 1750 });

  await app.pressControl('Save card');
  await expect(page.getByRole('heading', { name: 'Card saved' })).toBeVisible();
  await app.captureScreen('today-summary');
});

test('an empty card, offline', async ({ app, page }) => {
  await app.signIn({ cardItems: NO_CARD_ITEMS });
  await app.setOnline(false);
  await expect(page.getByText(/^You’re offline/)).toBeVisible();
  await app.captureScreen('today-empty-offline');
  await app.pressControl('Choose targets');
  await app.captureScreen('today-starter-targets');
});

test('deleting a card', async ({ app, page }) => {
  const { today } = await app.signIn({ historyDayCount: 3 });
  await app.navigateTo('RecentlyDeleted');
  await app.captureScreen('recently-deleted-empty');
  await app.pressControl('Back');

  await app.navigateTo('Card', { date: addDays(today, -1) });
  await app.captureScreen('card-past');
  await app.pressControl('Delete this card');
  await expect(page.getByText('This card was deleted')).toBeVisible();
  await app.captureScreen('card-deleted');
  await app.pressControl('Start a new card');
  await app.captureScreen('card-replace-dialog');
  await app.pressControl('Cancel');
  await app.navigateTo('RecentlyDeleted');
  await app.captureScreen('recently-deleted');
});
