import { addDays, getWeekday } from '@midpath/core';
import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows } from '@tests/support/cardRows';

test('a week', async ({ app, page }) => {
  const { today } = await app.signIn({
    historyDayCount: 8,
    subscription: 'active',
    buildExtraRows: (context) =>
      buildCardRows(context, context.today, {
        mood: 1,
        note: 'Hard evening. I called my sister afterwards.',
        targets: { 'self-harm': { rating: 5, acted: true }, shame: { rating: 4 } },
        activities: { walk: { value: 120 } },
      }),
  });
  await app.navigateTo('WeekGrid');
  await expect(page.getByText('For your session')).toBeVisible();
  await app.captureScreen('week');
  await app.captureScreen('week-whole', { height: 1700 });

  await app.pressControl(/^Therapy day/);
  await app.captureScreen('week-therapy-day');
  await app
    .getControl('Therapy day', 'radiogroup')
    .getByRole('radio')
    .nth(getWeekday(addDays(today, 2)))
    .click();
  await app.getControl('Previous week').scrollIntoViewIfNeeded();
  await app.captureScreen('week-in-progress');

  await app.pressControl('Previous week');
  await app.pressControl('Previous week');
  await expect(page.getByText('No cards this week')).toBeVisible();
  await app.captureScreen('week-empty');
});

test('a week with long labels', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 7, cardItems: LARGE_CARD_ITEMS });
  await app.navigateTo('WeekGrid');
  await expect(page.getByText('– not answered')).toBeVisible();
  await app.captureScreen('week-long-labels', { height: 1700 });
});
