import { readCsvTable, type CsvTable } from './csv/table';
import { isDaylioTable } from './daylio/parseDaylioCsv';
import { ImportFileError } from './ImportFileError';
import { parseExportFile, type ExportFile } from './json/parseExportFile';
import { readSpreadsheet, type Spreadsheet } from './spreadsheet/columns';

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export type ImportSource =
  | { format: 'daylio'; table: CsvTable }
  | { format: 'spreadsheet'; sheet: Spreadsheet }
  | { format: 'json'; file: ExportFile };

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers|gsheet)$/i;
/** A line that opens a JSON object. Inside a CSV cell its quotes would be doubled. */
const JSON_LINE_PATTERN = /^[ \t[]*\{\s*"\w+"\s*:/m;
const MAX_PREAMBLE_LENGTH = 2000;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

/** Recognizes the format by the content of `text`. Throws `ImportFileError`. */
export function readImportText(text: string): ImportSource {
  if (/^\s*(\{|\[\s*[{[\]])/.test(text)) return { format: 'json', file: parseExportFile(text) };
  if (JSON_LINE_PATTERN.test(text.slice(0, MAX_PREAMBLE_LENGTH)))
    throw new ImportFileError('textBeforeJson');
  const table = readCsvTable(text);
  if (table.rows.length + table.skippedRows.length === 0) throw new ImportFileError('empty');
  return isDaylioTable(table)
    ? { format: 'daylio', table }
    : { format: 'spreadsheet', sheet: readSpreadsheet(table) };
}

/** Null `bytes` stand for a file over `MAX_IMPORT_BYTE_COUNT`, which is not read. Throws `ImportFileError`. */
export function readImportFile(name: string, bytes: Uint8Array | null): ImportSource {
  if (/\.daylio\b(?!.*\.(csv|tsv|txt)$)/i.test(name)) throw new ImportFileError('daylioBackup');
  if (WORKBOOK_NAME_PATTERN.test(name)) throw new ImportFileError('workbook');
  if (bytes === null) throw new ImportFileError('tooLarge');
  // Renaming a workbook to .csv leaves it a ZIP archive.
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte))
    throw new ImportFileError('workbook');
  return readImportText(decodeUtf8(bytes));
}
