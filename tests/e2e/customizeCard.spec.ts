import { expect, test } from '@tests/support/browserApp';

test('dragging a skill by its handle changes the order of the card', async ({ app, page }) => {
  await app.signIn();
  await app.navigateTo('CustomizeCard', { section: 'skills' });
  await app.getControl('Reorder Wise Mind').hover();
  const destination = await app.getControl('Reorder STOP').boundingBox();

  await page.mouse.down();
  // A long press lifts the row, which enlarges it.
  await expect
    .poll(async () => (await app.getControl('Reorder Wise Mind').boundingBox()).height)
    .toBeGreaterThan(destination.height + 1);
  await page.mouse.move(destination.x + 20, destination.y + destination.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(app.getControl(/^Reorder/).nth(2)).toHaveAccessibleName('Reorder Wise Mind');
  await app.pressControl('Back');
  await expect(app.getControl(/, not rated$/).nth(2)).toHaveText('Wise Mind');
});
