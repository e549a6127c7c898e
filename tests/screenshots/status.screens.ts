import { addDays, DAY_MS, isDatedCollection } from '@midpath/core';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { buildSampleWritingRows } from '@dev/sampleData/sampleWriting';
import { expect, test } from '@tests/support/browserApp';
import { seedAccount } from '@tests/support/seedAccount';

test('a failed save', async ({ app, page }) => {
  await app.signIn();
  await app.setOnline(false);
  await page.evaluate(() => {
    midpathDev.services.crashReporter.reportError = () => undefined;
    midpathDev.services.plainStorage.multiSet = () => Promise.reject(new Error('storage is full'));
  });
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(page.getByText(/^That didn’t save/)).toBeVisible();
  await expect(page.getByText(/^That didn’t save/)).toBeHidden();
  await app.captureScreen('status-save-failed');
});

test('a refused write', async ({ app, page }) => {
  await app.signIn();
  await page.route(/documents:commit/, (route) =>
    route.fulfill({
      status: 403,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'PERMISSION_DENIED' } },
    }),
  );
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await app.captureScreen('status-refused');
  await app.pressControl('Discard');
  await app.captureScreen('status-refused-discard');
});

test('a card dated in the future', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate((offsetMs) => {
    midpathDev.services.clock.getNow = () => Date.now() + offsetMs;
    document.dispatchEvent(new Event('visibilitychange'));
  }, 365 * DAY_MS);
  await app.pressControl('Mood 3, Okay', 'radio');
  await expect(app.getControl('Move to today')).toBeVisible();
  await app.captureScreen('status-future-card');
});

test('unreadable storage', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => localStorage.setItem('midpath/session', '1:corrupt'));
  await page.goto('/');
  await expect(page.getByText('We couldn’t open your entries')).toBeVisible();
  await app.captureScreen('status-read-failed');
});

test('a damaged month of cards', async ({ app, page }) => {
  const { uid, today } = await app.signIn();
  const pastDate = addDays(today, -150);
  await page.evaluate(
    (key) => localStorage.setItem(key, '2:corrupt'),
    `midpath/accounts/${uid}/rows/diaryEntries/${pastDate.slice(0, 7)}`,
  );
  await page.goto('/');
  await expect(app.getControl('Right now')).toBeVisible();
  await app.navigateTo('Card', { date: pastDate });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await app.pressControl('Back');
  await expect(app.getControl('Repair')).toBeVisible();
  await app.captureScreen('status-damaged');
  await app.pressControl('Repair');
  await app.captureScreen('status-repair');
});

test('a backup that is waiting', async ({ app }) => {
  await app.signIn();
  await app.setOnline(false);
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('You', 'tab');
  await app.captureScreen('you-backup-waiting');
});

test('a crash', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => (midpathDev.services.clock.getTimeZone = () => 'Not/AZone'));
  await app.pressControl('Mood 3, Okay', 'radio');
  await app.pressControl('Analytics', 'tab');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScreen('status-crash');
});

test('the first sync', async ({ app, page }) => {
  const { uid } = await seedAccount(app.server);
  await page.route(/runQuery|batchGet/, () => undefined);
  await app.open();
  await page.evaluate(
    (token) => midpathDev.services.backend.auth.signInWithToken(token),
    createEmulatorToken(uid),
  );
  await expect(page.getByText('Getting things ready')).toBeVisible();
  await app.captureScreen('status-loading');
  await app.setOnline(false);
  await app.captureScreen('status-first-sync-offline');
});

/** Captures each screen that reads the history, once it shows the text that matches `statePattern`. */
async function captureHistoryScreens(app, { stateName, statePattern, pastDate }) {
  async function captureState(screenName) {
    await app.scrollToText(statePattern);
    await app.captureScreen(`${screenName.toLowerCase()}-${stateName}`);
  }

  for (const tabName of ['Journal', 'Analytics']) {
    await app.pressControl(tabName, 'tab');
    if (tabName === 'Analytics') await app.pressControl('90 days', 'radio');
    await captureState(tabName);
  }
  for (const routeName of ['Card', 'WeekGrid', 'Assessments']) {
    await app.navigateTo(routeName, { date: pastDate });
    await captureState(routeName);
  }
}

const LONG_HISTORY = { historyDayCount: 200, subscription: 'active', hasWriting: true };

/** Adds enough journal entries and assessments that each collection has a second page. */
function buildRepeatedWritingRows(context) {
  return buildSampleWritingRows(context)
    .filter(({ collection }) => isDatedCollection(collection))
    .flatMap(({ collection, row }) =>
      Array.from({ length: 50 }, (_, index) => ({
        collection,
        row: { ...row, id: `${row.id}-${index}` },
      })),
    );
}

test('a history that is still restoring', async ({ app, page }) => {
  // Only a request for a later page has a cursor.
  await page.route(
    /runQuery/,
    (route) => route.request().postData()?.includes('startAt') || route.continue(),
  );
  const { today } = await app.signIn({ ...LONG_HISTORY, buildExtraRows: buildRepeatedWritingRows });
  await app.pressControl('Journal', 'tab');
  await app.pressControl('Worksheets', 'radio');
  await captureHistoryScreens(app, {
    stateName: 'restoring',
    statePattern: /(restored to|hasn’t reached) this phone/,
    pastDate: addDays(today, -150),
  });
  await app.navigateTo('ExportData');
  await expect(app.getControl('Export JSON')).toBeDisabled();
  await app.captureScreen('exportdata-restoring');
});

test('a history that cannot be read', async ({ app, page }) => {
  const { today } = await app.signIn(LONG_HISTORY);
  await expect(page.getByText(/^Restoring your history/)).toBeHidden();
  await app.pressControl('Analytics', 'tab');
  await expect(app.getControl('90 days', 'radio')).toBeVisible();
  await page.evaluate(() => {
    midpathDev.services.crashReporter.reportError = () => undefined;
    midpathDev.services.plainStorage.getAllKeys = () =>
      Promise.reject(new Error('storage is unavailable'));
  });
  await captureHistoryScreens(app, {
    stateName: 'read-failed',
    statePattern: /^That didn’t load/,
    pastDate: addDays(today, -150),
  });
  await app.navigateTo('ExportData');
  await app.pressControl('Export JSON');
  await app.pressControl('Export anyway');
  await expect(page.getByText(/^We couldn’t make the file/)).toBeVisible();
  await app.captureScreen('exportdata-read-failed');
});
