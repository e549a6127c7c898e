import { convertHtmlToText } from '@midpath/core';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { expect, test } from '@tests/support/browserApp';

// The preview runs pell's own page in an iframe, so these tests exercise its real injection and paste code.

const MARKUP = '<img src=x onerror="parent.hasMarkupRun = true">';

function getBodyField(page) {
  return page.frameLocator('iframe').getByRole('textbox', { name: 'Entry' });
}

async function openNewEntry(app) {
  const context = await app.signIn();
  await app.pressControl('Journal', 'tab');
  await expect(app.page.getByText('A page of your own')).toBeVisible();
  await app.pressControl('New entry');
  await expect(getBodyField(app.page)).toBeFocused();
  await app.getControl('Title', 'textbox').fill('Sample');
  await getBodyField(app.page).click();
  return context;
}

/** pell reports a change after a delay. The stored draft shows that the report has arrived. */
function waitForDraft({ page }, uid, expectedText) {
  const readDrafts = async (scope) => {
    const storage = midpathDev.services.encryptedStorage.createScope(scope);
    return JSON.stringify([...(await storage.readValues(await storage.listKeys()))]);
  };
  return expect
    .poll(() => page.evaluate(readDrafts, `accounts/${uid}/local/journalDrafts`))
    .toContain(expectedText);
}

async function saveAndReopenEntry(app) {
  await app.pressControl('Save');
  await app.pressControl(/^Sample/);
}

test('symbols, emoji and right-to-left text survive a round trip', async ({ app, page }) => {
  const text = 'a < b & c &amp; 👩🏽‍🦱 مرحبا שלום end';
  const { uid } = await openNewEntry(app);

  await page.keyboard.insertText(text);
  await waitForDraft(app, uid, 'end');
  await saveAndReopenEntry(app);

  await expect(getBodyField(page)).toHaveText(text);
  await expect
    .poll(async () => {
      const rows = await app.server.listRows(uid, 'journalEntries');
      return rows.map(({ body }) => convertHtmlToText(body));
    })
    .toEqual([text]);
});

test('typed markup stays text', async ({ app, page }) => {
  const { uid } = await openNewEntry(app);

  await page.keyboard.type(MARKUP);
  await waitForDraft(app, uid, '&gt;');
  await saveAndReopenEntry(app);

  await expect(getBodyField(page)).toHaveText(MARKUP);
  expect(await page.evaluate(() => globalThis.hasMarkupRun)).toBeUndefined();
});

test('pasted markup stays text', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNewEntry(app);
  await page.evaluate(
    (markup) =>
      navigator.clipboard.write([new ClipboardItem({ 'text/html': markup, 'text/plain': markup })]),
    MARKUP,
  );

  await page.keyboard.press('ControlOrMeta+V');

  await expect(getBodyField(page)).toHaveText(MARKUP);
  await expect(getBodyField(page).locator('img')).toHaveCount(0);
});

test('markup that arrives by sync stays text', async ({ app, page }) => {
  await app.signIn({
    buildExtraRows: (context) => [
      buildSeedRow(context, 'journalEntries', 'entry', {
        date: context.today,
        kind: 'freeText',
        title: 'Sample',
        body: MARKUP,
        mood: null,
      }),
    ],
  });

  await app.pressControl('Journal', 'tab');
  await app.pressControl(/^Sample/);

  await expect(getBodyField(page)).toHaveText(MARKUP);
  expect(await page.evaluate(() => globalThis.hasMarkupRun)).toBeUndefined();
});

test('formatting from the toolbar is saved', async ({ app, page }) => {
  const { uid } = await openNewEntry(app);
  await page.keyboard.type('Ask about sleep');
  await app.pressControl('Bulleted list', 'checkbox');
  await expect(app.getControl('Bulleted list', 'checkbox')).toBeChecked();

  await waitForDraft(app, uid, '<li>');
  await saveAndReopenEntry(app);

  await expect(getBodyField(page).getByRole('listitem')).toHaveText('Ask about sleep');
});

test('a draft survives a reload', async ({ app, page }) => {
  const { uid } = await openNewEntry(app);
  await page.keyboard.type('Half a thought');
  await waitForDraft(app, uid, 'thought');

  await page.goto('/');
  await app.pressControl('Journal', 'tab');
  await app.pressControl(/^Sample, Draft/);

  await expect(getBodyField(page)).toHaveText('Half a thought');
});

test('the only entry is listed again after deleting it and Undo', async ({ app, page }) => {
  await openNewEntry(app);
  await saveAndReopenEntry(app);
  await app.pressControl('Delete entry');
  await app.pressControl('Delete');
  await expect(page.getByText('A page of your own')).toBeVisible();

  await app.pressControl('Undo');

  await expect(app.getControl(/^Sample/)).toBeInViewport();
});
