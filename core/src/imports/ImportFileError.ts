export type ImportFileErrorReason =
  | 'damagedJson'
  | 'daylioBackup'
  | 'empty'
  | 'noDates'
  | 'noHeader'
  | 'notUtf8'
  | 'textBeforeJson'
  | 'tooLarge'
  | 'tooManyCells'
  | 'unclosedQuote'
  | 'unknownJson'
  | 'workbook';

/** A file that cannot be imported at all. The message holds none of its content. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';

  constructor(
    readonly reason: ImportFileErrorReason,
    readonly lineNumber?: number,
  ) {
    super(`import file refused with reason=${reason}`);
  }
}
