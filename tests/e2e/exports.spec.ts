import { readFile } from 'node:fs/promises';
import { getRangeEndingOn } from '@midpath/core';
import Papa from 'papaparse';
import { LARGE_CARD_ITEMS } from '@dev/sampleData/largeCardItems';
import { expect, test } from '@tests/support/browserApp';
import { buildCardRows, buildRecentCardRows } from '@tests/support/cardRows';
import { openPrintedDocument } from '@tests/support/printedDocument';

const NOTE = '=1+1, "quoted" &amp; <b>not bold</b> 🌧️\nA second line.';
const buildNoteRows = (context) => buildCardRows(context, context.today, { note: NOTE });

async function countPrintedPages(printedPage) {
  const pdf = await printedPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/MediaBox/g).length;
}

test('a note prints exactly as it was typed', async ({ app }) => {
  const { today } = await app.signIn({ subscription: 'active', buildExtraRows: buildNoteRows });

  const printedPage = await openPrintedDocument(app, getRangeEndingOn(today, 7), ['notes']);

  expect(await printedPage.locator('p').allInnerTexts()).toEqual(
    expect.arrayContaining(NOTE.split('\n')),
  );
});

test('every printed page has a header, at Chromium’s and at WebKit’s print scale', async ({
  app,
}) => {
  const notes = ['W', 'word ', 'SHOUTING ', 'mmm ', '雨', '🌧️', 'Жизнь ', 'line\n'].map((text) => ({
    note: text.repeat(5000 / text.length),
  }));
  const { today } = await app.signIn({
    subscription: 'active',
    historyDayCount: 14,
    cardItems: LARGE_CARD_ITEMS,
    buildExtraRows: (context) => buildRecentCardRows(context, notes),
  });
  const printedPage = await openPrintedDocument(app, getRangeEndingOn(today, 14), ['notes']);
  const headerCount = await printedPage.locator('header').count();

  for (const zoom of [1, 0.8 / 0.75]) {
    await printedPage.addStyleTag({ content: `body { zoom: ${zoom}; }` });
    expect(await countPrintedPages(printedPage)).toBe(headerCount);
  }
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
