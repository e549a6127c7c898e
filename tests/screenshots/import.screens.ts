import { addDays } from '@midpath/core';
import { buildDaylioCsv } from '@dev/imports/sampleFiles';
import { STANDARD_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { expect, test } from '../support/browserApp';

const PROVIDER = { id: 'provider', name: 'Dr Sample', role: 'Therapist' };

const CLINIC_CSV = `Skills group diary card
Date;Mood;SI (0-10);Self-harm urge (0-10);Self-harm acted;Irritability (0-10);Sleep (hours);Meds;Wise Mind;Ward;Notes
03/04/2025;3;2;4;no;6;6,5;y;x;B;Tired, but went to group
04/04/2025;2;5;8;yes;9;5;y;;B;Hard evening
05/04/2025;4;0;2;no;2;about 8;n;x;B;
Total;9;7;14;;17;;;;;`;

async function pickFile(app, name, text) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('importing from Daylio, and searching', async ({ app }) => {
  const { today } = await app.signIn({
    cardItems: STANDARD_CARD_ITEMS,
    historyDayCount: 3,
    hasWriting: true,
    subscription: 'active',
    buildExtraRows: (context) => [buildSampleGrantRow(context, PROVIDER, { live: true })],
  });
  await app.navigateTo('Import');
  await app.captureScreen('import-start');

  const text = `${buildDaylioCsv(addDays(today, -2), 150)}\n${addDays(today, -160)},,,,on edge,,,,`;
  await pickFile(app, 'daylio_export.csv', text);
  await expect(app.getControl('Continue')).toBeVisible();
  await app.captureScreen('import-moods');
  await app.pressControl('Continue');
  await app.pressControl(/^Laundry/, 'checkbox');
  await app.captureScreen('import-activities');
  await app.pressControl('Continue');
  await expect(app.getControl('Import')).toBeEnabled();
  await app.captureScreen('import-preview');

  await app.pressControl('Import');
  await expect(app.page.getByText('Your history is here')).toBeVisible();
  await app.captureScreen('import-result');
  await app.pressControl('Done');

  await app.pressControl('Journal', 'tab');
  await app.captureScreen('search-entry');
  await app.pressControl('Search all you’ve written');
  await app.captureScreen('search-prompt');
  await app.page.getByRole('searchbox').fill('walk');
  await expect(app.page.getByText(/\d+ matches/)).toBeVisible();
  await app.captureScreen('search-results');
  await app.page.getByRole('searchbox').fill('lighthouse');
  await expect(app.page.getByText(/\d+ matches/)).toBeHidden();
  await app.captureScreen('search-no-match');

  await app.navigateTo('Card', { date: addDays(today, -20) });
  await app.captureScreen('import-card', { height: 2400 });

  await app.navigateTo('Import');
  await app.captureScreen('import-recent');
});

test('importing a spreadsheet', async ({ app }) => {
  await app.signIn({ cardItems: STANDARD_CARD_ITEMS });
  await app.pressControl('Analytics', 'tab');
  await expect(app.getControl(/^Import my history/)).toBeVisible();
  await app.captureScreen('import-offer');
  await app.pressControl(/^Import my history/);
  await pickFile(app, 'Diary card.xlsx', 'PK');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.captureScreen('import-refused');

  await pickFile(app, 'Diary card.csv', CLINIC_CSV);
  await expect(app.getControl('Continue')).toBeVisible();
  await app.captureScreen('import-columns', { height: 1020 });
  await app.pressControl(/^Irritability/);
  await app.captureScreen('import-column-sheet');
  await app.pressControl('Done');
  await app.pressControl('Continue');
  await app.pressControl(/^Day first/, 'radio');
  await app.captureScreen('import-dates');
  await app.pressControl('Continue');
  for (const group of await app.page.getByRole('radiogroup').all())
    await group.getByRole('radio').first().click();
  await app.captureScreen('import-scales', { height: 1460 });
  await app.pressControl('Continue');
  await app.pressControl('Unreadable answers (1)');
  await app.captureScreen('import-preview-skipped', { height: 1020 });

  await app.page.evaluate(() => {
    const { plainStorage } = midpathDev.services;
    const readValues = plainStorage.multiGet.bind(plainStorage);
    plainStorage.multiGet = (keys) =>
      keys[0].includes('/import/batches/')
        ? new Promise((_resolve, reject) => (globalThis.rejectBatchRead = reject))
        : readValues(keys);
  });
  await app.pressControl('Import');
  await expect(app.page.getByText('Importing your history')).toBeVisible();
  await app.captureScreen('import-progress');
  await app.page.evaluate(() => {
    midpathDev.services.crashReporter.reportError = () => undefined;
    globalThis.rejectBatchRead(new Error('storage is unavailable'));
  });
  await expect(app.getControl('Retry')).toBeVisible();
  await app.captureScreen('import-paused');
});
