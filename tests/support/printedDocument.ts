/** Exports `range` as a PDF in the browser preview. Returns a new page with the HTML that was printed. */
export async function openPrintedDocument(app, range, includedParts = []) {
  await app.page.evaluate(() => midpathDev.services.documents.removeAllFiles());
  await app.navigateTo('ExportPdf', range);
  for (const part of includedParts)
    await app.pressControl(new RegExp(`^Include ${part}`), 'switch');
  await app.pressControl('Share PDF');
  const html = await app.page.locator('#print-frame').getAttribute('srcdoc');
  const printedPage = await app.page.context().newPage();
  await printedPage.setContent(html);
  return printedPage;
}
