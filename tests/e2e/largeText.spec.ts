import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { expect, test } from '@tests/support/browserApp';

const SMALL_PHONE_WITH_LARGE_TEXT = {
  colorScheme: 'light',
  width: 320,
  height: 568,
  textScale: 2,
  insets: { top: 20, bottom: 0 },
};

/** Returns the words of a text element that span two lines. */
function listBrokenWords(locator) {
  return locator.evaluate(({ firstChild: textNode }) =>
    [...textNode.data.matchAll(/\w+/g)]
      .filter((match) => {
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word),
  );
}

test('a crisis item’s name breaks only between words at 320 points with 200% text', async ({
  app,
  page,
}) => {
  const title = 'Call my grandmother';
  const item = { title, steps: '', contact: '202 555 0100', builtIn: false, order: 0 };
  await app.signIn({
    buildExtraRows: (context) => [buildSeedRow(context, 'crisisItems', 'item', item)],
  });
  await app.applyVariant(SMALL_PHONE_WITH_LARGE_TEXT);

  await app.pressControl('Crisis');

  expect(await listBrokenWords(page.getByText(title))).toEqual([]);
});

test('Pause and Finish are whole and in view at 320 points with 200% text', async ({ app }) => {
  await app.open();
  await app.applyVariant(SMALL_PHONE_WITH_LARGE_TEXT);

  await app.navigateTo('CrisisGuide', { guideId: 'paced-breathing' });

  await expect(app.getControl('Pause')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Finish')).toBeInViewport({ ratio: 1 });
});

test('a long name in Customise card breaks only between words', async ({ app, page }) => {
  await app.signIn({ cardItems: STANDARD_CARD_ITEMS });
  await app.applyVariant(SMALL_PHONE_WITH_LARGE_TEXT);

  await app.navigateTo('CustomizeCard', { section: 'activities' });

  const name = page
    .getByText('Medication as prescribed', { exact: true })
    .filter({ visible: true });
  expect(await listBrokenWords(name)).toEqual([]);
});

test('a toast is above the tab bar with 200% text', async ({ app, page }) => {
  await app.signIn({ hasWriting: true });
  await app.applyVariant(SMALL_PHONE_WITH_LARGE_TEXT);
  await app.pressControl('Journal', 'tab');
  await app.pressControl(/^I went anyway/);
  await app.pressControl('Delete entry');

  await app.pressControl('Delete');

  await expect(page.getByText('3 entries')).toBeVisible();
  const toast = await page.getByText('Entry deleted').boundingBox();
  const tab = await app.getControl('Journal', 'tab').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(tab.y);
});
