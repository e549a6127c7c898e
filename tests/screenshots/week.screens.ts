import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { THERAPY_DAY_ACCOUNT } from '@tests/support/therapyWeek';

test('a week', async ({ app, page }) => {
  await app.signIn(THERAPY_DAY_ACCOUNT);
  await app.captureScreen('today-therapy-day');
  await app.navigateTo('WeekGrid');
  await expect(page.getByText('Chain ready')).toBeVisible();
  await app.captureScreen('week-agenda');
  await app.captureScreen('week-agenda-whole', { height: 1250 });

  await app.pressControl('Add a topic');
  await app.captureScreen('week-topic');
  await app.pressControl('Close');

  await app.pressControl('Grid', 'radio');
  await app.captureScreen('week-grid');
  await app.captureScreen('week-grid-whole', { height: 1900 });

  await app.pressControl('Agenda', 'radio');
  await app.getControl('Previous week').click({ clickCount: 3 });
  await expect(page.getByText('0 of 7 days')).toBeVisible();
  await app.captureScreen('week-empty');

  await app.pressControl(/^Therapy day/);
  await app.captureScreen('week-therapy-day');
});

test('a week with long labels', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 7, cardItems: LARGE_CARD_ITEMS });
  await app.navigateTo('WeekGrid');
  await app.pressControl('Grid', 'radio');
  await expect(page.getByText('– not answered')).toBeVisible();
  await app.captureScreen('week-long-labels', { height: 1700 });
});
