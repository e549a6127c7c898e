import { ImportFileError } from '../ImportFileError';

/** The parts of an `AccountExport` of any version. Nothing inside them is validated yet. */
export interface ExportFile {
  collections: Record<string, unknown>;
  drafts: Record<string, unknown>;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('damagedJson');
  }
}

/** Throws `ImportFileError` unless `text` is Midpath's JSON export. */
export function parseExportFile(text: string): ExportFile {
  const file = parseJson(text);
  if (!isRecord(file) || file.format !== 'midpath-export') throw new ImportFileError('unknownJson');
  if (!isRecord(file.collections)) throw new ImportFileError('damagedJson');
  return { collections: file.collections, drafts: isRecord(file.drafts) ? file.drafts : {} };
}
