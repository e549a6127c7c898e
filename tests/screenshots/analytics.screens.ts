import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { expect, test } from '@tests/support/browserApp';

test('a subscriber’s progress', async ({ app, page }) => {
  await app.signIn({
    cardItems: STANDARD_CARD_ITEMS,
    historyDayCount: 160,
    hasWriting: true,
    subscription: 'active',
  });
  await expect(page.getByText(/^Restoring your history/)).toBeHidden();
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await app.captureScreen('analytics');
  await app.captureScreen('analytics-30-days', { height: 3200 });

  await app.pressControl('Since I started', 'radio');
  await expect(page.getByText(/^mood lately/)).toBeVisible();
  await app.captureScreen('analytics-progress');
  await app.captureScreen('analytics-progress-whole', { height: 3900 });
  await app.pressControl('Change date');
  await app.captureScreen('analytics-start-date');
  await app.pressControl('Close');

  await app.pressControl('Year', 'radio');
  await app.captureScreen('analytics-year', { height: 2000 });

  await app.pressControl('7 days', 'radio');
  await app.captureScreen('analytics-7-days');
});

test('trends with long labels', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 18, subscription: 'active', cardItems: LARGE_CARD_ITEMS });
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await app.captureScreen('analytics-long-labels', { height: 3000 });
});

test('trends with moods only', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 10, subscription: 'active', cardItems: NO_CARD_ITEMS });
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await app.captureScreen('analytics-moods-only', { height: 1150 });
});

test('trends without a subscription', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 12, subscription: 'expired' });
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await app.captureScreen('analytics-locked');
});

for (const [name, historyDayCount] of [
  ['analytics-empty', 0],
  ['analytics-few-cards', 3],
]) {
  test(`trends after ${historyDayCount} days`, async ({ app, page }) => {
    await app.signIn({ historyDayCount });
    await app.pressControl('Analytics', 'tab');
    await expect(page.getByText('Fill in a few more days to see trends.')).toBeVisible();
    await app.captureScreen(name);
  });
}
