import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { expect, test } from '@tests/support/browserApp';

test('a subscriber’s trends', async ({ app, page }) => {
  await app.signIn({ historyDayCount: 95, subscription: 'active' });
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await app.captureScreen('analytics');

  await app.getControl('Mood, last 30 days', 'slider').click({ position: { x: 120, y: 40 } });
  await app.captureScreen('analytics-30-days', { height: 2050 });

  await app.pressControl('90 days', 'radio');
  await app.pressControl('By module');
  await app.captureScreen('analytics-90-days', { height: 2050 });

  await app.pressControl('7 days', 'radio');
  await app.captureScreen('analytics-7-days', { height: 2050 });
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
