import { addDays, getRangeEndingOn } from '@midpath/core';
import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows } from '@tests/support/cardRows';
import { openPrintedDocument } from '@tests/support/printedDocument';
import { THERAPY_DAY_ACCOUNT } from '@tests/support/therapyWeek';

/** Writes `screenshots/<name>.pdf`. */
async function capturePdf(app, name, range, includedParts) {
  const printedPage = await openPrintedDocument(app, range, includedParts);
  await printedPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await printedPage.close();
  await app.pressControl('Back');
}

test('the data export', async ({ app }) => {
  await app.signIn({ historyDayCount: 8 });
  await app.navigateTo('ExportData');
  await expect(app.getControl('Export JSON')).toBeEnabled();
  await app.captureScreen('export-data');

  await app.setOnline(false);
  await app.pressControl('Export JSON');
  await app.captureScreen('export-stale');
});

test('the PDF export', async ({ app }) => {
  const { today } = await app.signIn({ historyDayCount: 8, subscription: 'active' });
  await app.navigateTo('ExportPdf');
  await app.captureScreen('export-pdf');
  await app.pressControl('Back');

  await app.navigateTo('ExportPdf', { startDate: today, endDate: addDays(today, -3) });
  await app.captureScreen('export-pdf-reversed');
});

test('the PDF card', async ({ app }) => {
  const { today } = await app.signIn(THERAPY_DAY_ACCOUNT);
  await capturePdf(app, 'card-one-week', getRangeEndingOn(today, 7));
  await capturePdf(app, 'card-worksheets', getRangeEndingOn(today, 7), [
    'topics',
    'notes',
    'worksheets',
  ]);
  await capturePdf(app, 'card-empty', getRangeEndingOn(addDays(today, -70), 7));
});

test('the PDF card with long labels', async ({ app }) => {
  const skills = Object.fromEntries(
    LARGE_CARD_ITEMS.skills.map(({ id, name }, index) => [id, { label: name, rating: index % 8 }]),
  );
  const { today } = await app.signIn({
    historyDayCount: 7,
    subscription: 'active',
    cardItems: LARGE_CARD_ITEMS,
    buildExtraRows: (context) =>
      buildCardRows(context, context.today, {
        skills,
        activities: { 'activity-0': { label: 'Activity 1', unit: 'minutes', value: 1440 } },
        note: `${'W'.repeat(400)}\n${'A line of a very long note.\n'.repeat(70)}The end.`,
      }),
  });
  await capturePdf(app, 'card-long-labels', getRangeEndingOn(today, 7));
  await capturePdf(app, 'card-long-note', getRangeEndingOn(today, 7), ['notes']);
});
