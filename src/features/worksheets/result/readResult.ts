import {
  readEntryAnswers,
  renderWorksheetBody,
  type JournalEntry,
  type Worksheet,
  type WorksheetAnswers,
} from '@midpath/core';
import { findWorksheet } from '@content/worksheets';

type ResultFields = Pick<JournalEntry, 'body' | 'worksheetId' | 'worksheetAnswers'>;

export interface Result {
  worksheet: Worksheet;
  answers: WorksheetAnswers;
}

/** An edit replaces its row object, so a cached result is never stale. */
const resultsByEntry = new WeakMap<ResultFields, Result | undefined>();

/** Returns undefined unless `entry` is a worksheet that this release knows, with answers that fit it. */
export function readResult(entry: ResultFields): Result | undefined {
  if (!resultsByEntry.has(entry)) {
    const worksheet = findWorksheet(entry.worksheetId);
    const answers = worksheet && readEntryAnswers(worksheet, entry);
    resultsByEntry.set(entry, worksheet && answers && { worksheet, answers });
  }
  return resultsByEntry.get(entry);
}

/** Returns a body with all the text in `entry`, including answers that a text editor removed from its own. */
export function renderFullBody(entry: ResultFields): string {
  const result = readResult(entry);
  return result ? renderWorksheetBody(result.worksheet, result.answers) : entry.body;
}
