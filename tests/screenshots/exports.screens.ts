import { addDays, getRangeEndingOn } from '@midpath/core';
import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows } from '@tests/support/cardRows';
import { openPrintedDocument } from '@tests/support/printedDocument';

/** Writes `screenshots/<name>.pdf`. */
async function capturePdf(app, name, range, { includesNotes = false } = {}) {
  const printedPage = await openPrintedDocument(app, range, { includesNotes });
  await printedPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await printedPage.close();
  await app.pressControl('Back');
}

test('the export screens', async ({ app }) => {
  const { today } = await app.signIn({ historyDayCount: 8, subscription: 'active' });
  await app.navigateTo('ExportData');
  await expect(app.getControl('Export JSON')).toBeEnabled();
  await app.captureScreen('export-data');

  await app.navigateTo('ExportPdf');
  await app.captureScreen('export-pdf');
  await app.pressControl('Back');

  await app.navigateTo('ExportPdf', { startDate: today, endDate: addDays(today, -3) });
  await app.captureScreen('export-pdf-reversed');
});

test('the PDF card', async ({ app }) => {
  const note = '=1+1, "quoted" & <b>not bold</b> 🌧️\nA second line.';
  const { today } = await app.signIn({
    historyDayCount: 90,
    subscription: 'active',
    buildExtraRows: (context) =>
      buildCardRows(context, context.today, {
        mood: 1,
        note,
        targets: { 'self-harm': { rating: 5, acted: true } },
      }),
  });
  await capturePdf(app, 'card-one-week', getRangeEndingOn(today, 7), { includesNotes: true });
  await capturePdf(app, 'card-90-days', getRangeEndingOn(today, 90));
  await capturePdf(app, 'card-empty', getRangeEndingOn(addDays(today, -200), 7));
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
  await capturePdf(app, 'card-long-note', getRangeEndingOn(today, 7), { includesNotes: true });
});
