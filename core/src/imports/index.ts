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
export * from './daylio/convertDaylioEntries';
export * from './daylio/names';
export * from './daylio/parseDaylioCsv';
export * from './groupByKey';
export * from './ImportFileError';
export * from './json/convertExportFile';
export type { ExportFile } from './json/parseExportFile';
export * from './knownItems';
export * from './newItems';
export * from './plan/batches';
export * from './plan/importEdits';
export { planImport, type ImportPlan } from './plan/planImport';
export * from './plan/summary';
export * from './readImportFile';
export type {
  ColumnMatch,
  ColumnRole,
  MatchedColumn,
  Spreadsheet,
  SpreadsheetColumn,
} from './spreadsheet/columns';
export * from './spreadsheet/convertSpreadsheet';
export * from './spreadsheet/editMatches';
export {
  listScaleQuestions,
  scaleRating,
  type RatingConversion,
  type ScaleQuestion,
} from './spreadsheet/scales';
export * from './spreadsheet/suggestMatches';
