import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { expect, test } from '@tests/support/browserApp';

test('Analytics draws the next card when a banner stops covering it', async ({ app, page }) => {
  const thirdCardTitle = page.getByText('Every day', { exact: true });
  await app.signIn({ cardItems: STANDARD_CARD_ITEMS, historyDayCount: 40, subscription: 'active' });
  await expect(page.getByText(/^Restoring your history/)).toBeHidden();
  await app.setOnline(false);
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('average mood')).toBeVisible();
  await expect(thirdCardTitle).not.toBeAttached();

  await app.setOnline(true);

  await expect(thirdCardTitle).toBeAttached();
});
