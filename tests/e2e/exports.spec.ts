import { readFile } from 'node:fs/promises';
import { getRangeEndingOn } from '@midpath/core';
import Papa from 'papaparse';
import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows } from '@tests/support/cardRows';
import { openPrintedDocument } from '@tests/support/printedDocument';

const NOTE = '=1+1, "quoted" &amp; <b>not bold</b> 🌧️\nA second line.';
const buildNoteRows = (context) => buildCardRows(context, context.today, { note: NOTE });

/** Returns each page's `[left bottom right top]` box, in points. */
async function listPageBoxes(printedPage) {
  const pdf = await printedPage.pdf({ preferCSSPageSize: true });
  return Array.from(pdf.toString('latin1').matchAll(/\/MediaBox (\[.*?\])/g), (match) => match[1]);
}

test('a note prints exactly as it was typed', async ({ app }) => {
  const { today } = await app.signIn({ subscription: 'active', buildExtraRows: buildNoteRows });

  const printedPage = await openPrintedDocument(app, getRangeEndingOn(today, 7), {
    includesNotes: true,
  });

  expect(await printedPage.locator('.note > div').innerText()).toBe(NOTE);
});

test('a card of 50 items prints on one landscape page per week', async ({ app }) => {
  const { today } = await app.signIn({
    subscription: 'active',
    historyDayCount: 14,
    cardItems: LARGE_CARD_ITEMS,
  });

  const printedPage = await openPrintedDocument(app, getRangeEndingOn(today, 14));

  expect(await listPageBoxes(printedPage)).toEqual(['[0 0 792 612]', '[0 0 792 612]']);
});

test('the CSV file holds a note as text', async ({ app, page }) => {
  const { today } = await app.signIn({ buildExtraRows: buildNoteRows });
  await app.navigateTo('ExportData');
  await app.pressControl(/^Diary cards/, 'radio');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl('Export CSV'),
  ]);

  const { data } = Papa.parse(await readFile(await download.path(), 'utf8'), { header: true });
  expect(data).toEqual([{ Date: today, 'Mood (0-5)': '', Note: `'${NOTE}` }]);
});
