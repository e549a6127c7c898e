import { HOUR_MS } from '@midpath/core';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents } from './Documents';

const FILE_RETENTION_MS = HOUR_MS;
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here. A PDF stays only if the app is killed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

async function shareFile(
  baseName: string,
  format: keyof typeof FILE_TYPES,
  writeFile: (file: File) => void | Promise<void>,
): Promise<void> {
  // Each export has its own directory, so it cannot replace a file that another app has yet to read.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, `${baseName}.${format}`);
    await writeFile(file);
    await shareAsync(file.uri, FILE_TYPES[format]);
  } catch (error) {
    if (directory.exists) directory.delete();
    throw error;
  }
  // iOS resolves once the receiver has finished. Android resolves on the chooser's activity result,
  // and a mail or upload app can open the content URI after that, so the file stays until it expires.
  if (Platform.OS === 'ios' && directory.exists) directory.delete();
}

function listTemporaryEntries(): (Directory | File)[] {
  return [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]
    .map((name) => new Directory(Paths.cache, name))
    .flatMap((directory) => (directory.exists ? directory.list() : []));
}

function isExpired(entry: Directory | File): boolean {
  return Date.now() - (entry.info().modificationTime ?? 0) >= FILE_RETENTION_MS;
}

export const phoneDocuments: Documents = {
  sharePdf: ({ baseName, html, page: { width, height, margin } }) =>
    shareFile(baseName, 'pdf', async (file) => {
      const margins = { top: margin, bottom: margin, left: margin, right: margin };
      // Without `textZoom`, Android applies the system's font size and the pages overflow.
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      await new File(uri).move(file);
    }),
  shareTextFile: ({ baseName, format, content }) =>
    shareFile(baseName, format, (file) => file.write(content)),
  // iOS draws its share sheet above every view, and JavaScript cannot close it.
  async cancelPendingShare() {
    if (Platform.OS === 'ios') await phoneDocuments.removeAllFiles();
  },
  async removeExpiredFiles() {
    for (const entry of listTemporaryEntries().filter(isExpired)) entry.delete();
  },
  async removeAllFiles() {
    for (const entry of listTemporaryEntries()) entry.delete();
  },
};
