export type { AccountReader, ImportContent, ImportItem, SkippedItem, SkipReason } from './content';
export {
  listDateOrders,
  parseDateCell,
  type DateOrder,
  type DateOrderCandidates,
} from './csv/dates';
export {
  listColumnCells,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
  type CsvTable,
} from './csv/table';
export { convertDaylioEntries } from './daylio/convertDaylioEntries';
export {
  listDaylioNames,
  suggestDaylioChoices,
  type DaylioChoices,
  type DaylioName,
  type DaylioNames,
} from './daylio/names';
export {
  findDaylioColumn,
  isDaylioTable,
  parseDaylioCsv,
  readDaylioEntries,
  type DaylioEntries,
  type DaylioEntry,
} from './daylio/parseDaylioCsv';
export { groupByKey } from './groupByKey';
export { ImportFileError, type ImportFileErrorReason } from './ImportFileError';
export { convertExportFile } from './json/convertExportFile';
export type { ExportFile } from './json/parseExportFile';
export {
  findKnownItem,
  listKnownItems,
  type BuiltInItems,
  type KnownItem,
  type KnownItems,
} from './knownItems';
export {
  acceptsSourceUnit,
  buildNewActivity,
  buildNewSkill,
  buildNewTarget,
  capitalizeName,
  deriveImportId,
  type SourceUnit,
} from './newItems';
export { splitImportBatches } from './plan/batches';
export { buildImportEdits, buildUndoEdits } from './plan/importEdits';
export { planImport, type ImportPlan } from './plan/planImport';
export {
  countSharedDays,
  IMPORT_COUNT_KINDS,
  summarizeImport,
  type ImportCountKind,
  type ImportSummary,
} from './plan/summary';
export {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_MEGABYTES,
  readImportFile,
  readImportText,
  type ImportSource,
} from './readImportFile';
export type {
  ColumnMatch,
  ColumnRole,
  MatchedColumn,
  Spreadsheet,
  SpreadsheetColumn,
} from './spreadsheet/columns';
export { convertSpreadsheet, type SpreadsheetChoices } from './spreadsheet/convertSpreadsheet';
export {
  findMatchProblem,
  getDateIndex,
  getMatchItem,
  listItemMatches,
  replaceColumnMatch,
} from './spreadsheet/editMatches';
export {
  listScaleQuestions,
  scaleRating,
  type RatingConversion,
  type ScaleQuestion,
} from './spreadsheet/scales';
export {
  buildActivityMatch,
  buildColumnMatch,
  buildColumnTarget,
  suggestColumnMatches,
} from './spreadsheet/suggestMatches';
