import {
  readEntryAnswers,
  type JournalEntry,
  type Worksheet,
  type WorksheetAnswers,
} from '@midpath/core';
import { findWorksheet } from '@content/worksheets';

interface Result {
  worksheet: Worksheet;
  answers: WorksheetAnswers;
}

/** An edit replaces its row object, so a cached result is never stale. */
const resultsByEntry = new WeakMap<JournalEntry, Result | undefined>();

/** Returns undefined unless `entry` is a worksheet that this release knows, with answers that fit it. */
export function readResult(entry: JournalEntry): Result | undefined {
  if (!resultsByEntry.has(entry)) {
    const worksheet = findWorksheet(entry.worksheetId);
    const answers = worksheet && readEntryAnswers(worksheet, entry);
    resultsByEntry.set(entry, worksheet && answers && { worksheet, answers });
  }
  return resultsByEntry.get(entry);
}
