import { HOUR_MS } from '@midpath/core';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { phoneDocuments } from '../phoneDocuments';

const CSV = { baseName: 'cards', format: 'csv', content: 'Date,Note' };
const PDF = {
  baseName: 'card',
  html: '<p>Card</p>',
  page: { width: 792, height: 612, margin: 24 },
};

let sharedFiles;

function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry : listCachedFiles(entry)));
}

function writePrintOutput() {
  const directory = new Directory(Paths.cache, 'Print');
  directory.create({ idempotent: true });
  const file = new File(directory, 'output.pdf');
  file.write('%PDF');
  return { uri: file.uri };
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await phoneDocuments.removeAllFiles();
  sharedFiles = [];
  printToFileAsync.mockImplementation(async () => writePrintOutput());
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, content: file.textSync(), mimeType });
  });
});

it('shares text under its file name and type', async () => {
  await phoneDocuments.shareTextFile(CSV);

  expect(sharedFiles).toEqual([{ name: 'cards.csv', content: 'Date,Note', mimeType: 'text/csv' }]);
});

it('shares the printed pages under the PDF’s file name', async () => {
  await phoneDocuments.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: PDF.html, width: 792, height: 612 }),
  );
  expect(sharedFiles).toEqual([{ name: 'card.pdf', content: '%PDF', mimeType: 'application/pdf' }]);
});

it('prints at the document’s own text size, whatever the system’s font size', async () => {
  await phoneDocuments.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('leaves no file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('no activity'));

  await expect(phoneDocuments.sharePdf(PDF)).rejects.toThrow('no activity');

  expect(listCachedFiles()).toEqual([]);
});

it('removes every file on request, that of an interrupted print included', async () => {
  await phoneDocuments.shareTextFile(CSV);
  writePrintOutput();

  await phoneDocuments.removeAllFiles();

  expect(listCachedFiles()).toEqual([]);
});

it('leaves no file on iOS once the share sheet has closed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await phoneDocuments.sharePdf(PDF);

  expect(listCachedFiles()).toEqual([]);
});

it('removes the file of an open share sheet on iOS when the share is canceled', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let isFileSendable;
  shareAsync.mockImplementation(async (uri) => {
    await phoneDocuments.cancelPendingShare();
    isFileSendable = new File(uri).exists;
  });

  await phoneDocuments.sharePdf(PDF);

  expect(isFileSendable).toBe(false);
});

describe('on Android', () => {
  /** Shares a file, then sets the clock to `ageMs` after it was written. */
  async function shareFileWithAge(ageMs) {
    jest.replaceProperty(Platform, 'OS', 'android');
    await phoneDocuments.shareTextFile(CSV);
    const [file] = listCachedFiles();
    jest.spyOn(Date, 'now').mockReturnValue(file.parentDirectory.info().modificationTime + ageMs);
    return file;
  }

  it('keeps a file for the receiving app for an hour', async () => {
    const file = await shareFileWithAge(HOUR_MS - 1);

    await phoneDocuments.removeExpiredFiles();

    expect(file.exists).toBe(true);
  });

  it('keeps a file for the receiving app when the share is canceled', async () => {
    const file = await shareFileWithAge(0);

    await phoneDocuments.cancelPendingShare();

    expect(file.exists).toBe(true);
  });

  it('removes a file after an hour', async () => {
    const file = await shareFileWithAge(HOUR_MS);

    await phoneDocuments.removeExpiredFiles();

    expect(file.exists).toBe(false);
  });

  it('does not replace an earlier export of the same name', async () => {
    const file = await shareFileWithAge(1000);

    await phoneDocuments.shareTextFile({ ...CSV, content: 'Other content' });

    expect(file.textSync()).toBe(CSV.content);
  });
});
