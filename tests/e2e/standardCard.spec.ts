import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { expect, test } from '@tests/support/browserApp';

const ACCOUNT = {
  cardItems: { ...STANDARD_CARD_ITEMS, skills: STANDARD_CARD_ITEMS.skills.slice(0, 8) },
  historyDayCount: 1,
};

// Between midnight and 04:00 Today has one more row, so these run in a zone where it is daytime.
test.use({ timezoneId: new Date().getUTCHours() < 12 ? 'Asia/Tokyo' : 'America/Sao_Paulo' });

test('an evening on the standard card takes at most 16 taps', async ({ app, page }) => {
  const { uid, today } = await app.signIn(ACCOUNT);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });

  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Self-harm, 2 of 5', 'radio');
  await app.pressControl('Rest are 0, Urges');
  await app.pressControl('Acted on any? No', 'radio');
  for (const name of ['Sadness, 3 of 5', 'Anger, 1 of 5', 'Joy, 4 of 5'])
    await app.pressControl(name, 'radio');
  await app.pressControl('Rest are 0, Emotions');
  await app.pressControl('Medication as prescribed, Yes', 'radio');
  await app.pressControl(/^Sleep, same as last/);
  for (const name of ['Wise Mind', 'STOP', 'TIPP']) {
    await app.pressControl(`${name}, not rated`);
    await app.pressControl(/^5,/, 'radio');
  }

  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(16);
  const listValues = async (collection, field) =>
    (await app.server.listRows(uid, collection))
      .filter(({ date }) => date === today)
      .map((row) => row[field])
      .sort();
  await expect.poll(() => listValues('entrySkills', 'rating')).toEqual([5, 5, 5]);
  expect(await listValues('diaryEntries', 'mood')).toEqual([3]);
  expect(await listValues('entryTargets', 'rating')).toEqual([0, 0, 0, 0, 0, 0, 1, 2, 3, 4]);
  expect((await listValues('entryTargets', 'acted')).filter((acted) => acted !== null)).toEqual([
    false,
    false,
    false,
  ]);
  expect(await listValues('entryActivities', 'value')).toEqual([1, expect.any(Number)]);
});

test('the standard card with eight skills ends within two screens', async ({ app }) => {
  await app.signIn(ACCOUNT);

  const lastChip = await app.getControl('Another skill').boundingBox();
  const header = await app.getControl('Crisis').boundingBox();
  const tabBar = await app.getControl('Today', 'tab').boundingBox();

  const scrollingHeight = tabBar.y - (header.y + header.height);
  expect(lastChip.y + lastChip.height).toBeLessThanOrEqual(tabBar.y + scrollingHeight);
});

test('the save summary opens the missed day at the top', async ({ app }) => {
  await app.signIn(ACCOUNT);
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Save card');

  await app.pressControl(/^Fill in /);

  await expect(app.getControl('Mood 3, Okay', 'radio')).not.toBeChecked();
  await expect(app.getControl('Mood 3, Okay', 'radio')).toBeInViewport();
});

const SAFETY_TARGETS = Array.from({ length: 20 }, (_, index) => ({
  id: `target-${index + 1}`,
  label: `Target ${index + 1}`,
  kind: 'behaviour',
  isSafetyRelated: true,
}));

for (const [width, height, textScale] of [
  [390, 844, 1],
  [390, 844, 2],
  [320, 640, 1],
  [320, 640, 2],
]) {
  test(`the help bar is in view, and clear of the tapped rating, at ${width} points and ${textScale}x text`, async ({
    app,
    page,
  }) => {
    await app.signIn({ cardItems: { ...NO_CARD_ITEMS, targets: SAFETY_TARGETS } });
    await app.applyVariant({ width, height, textScale, insets: { top: 47, bottom: 34 } });
    // A phone has no scroll anchoring to hide a layout shift.
    await page.addStyleTag({ content: '* { overflow-anchor: none }' });
    const helpBar = app.getControl('That’s a strong urge', 'region');

    for (const [name, block] of [
      ['Target 1, 4 of 5', 'end'],
      ['Target 1, 5 of 5', 'start'],
      ['Target 20, 4 of 5', 'end'],
      ['Target 20, 5 of 5', 'center'],
    ]) {
      const rating = app.getControl(name, 'radio');
      await rating.evaluate(
        (element, position) => element.scrollIntoView({ block: position }),
        block,
      );
      const ratingBox = await rating.boundingBox();

      await app.pressControl(name, 'radio');

      await expect(helpBar).toBeInViewport({ ratio: 1 });
      await expect(rating).toBeInViewport({ ratio: 0.95 });
      await expect
        .poll(async () => {
          const { y, height: barHeight } = await helpBar.boundingBox();
          return y >= ratingBox.y + ratingBox.height || y + barHeight <= ratingBox.y;
        })
        .toBe(true);
      expect(await rating.boundingBox()).toEqual(ratingBox);
      await app.pressControl('Dismiss the offer of help');
    }
  });
}
