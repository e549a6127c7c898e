import {
  convertDaylioEntries,
  convertExportFile,
  convertSpreadsheet,
  findDaylioColumn,
  listColumnCells,
  listDateOrders,
  listKnownItems,
  listScaleQuestions,
  readDaylioEntries,
  suggestColumnMatches,
  suggestDaylioChoices,
  type AccountReader,
  type CsvTable,
  type DateOrder,
  type ImportContent,
  type ImportSource,
} from '@midpath/core';
import { BUILT_IN_ITEMS } from '@/features/import/job/accountContext';
import { isJournalDraft } from '@/features/journal/isJournalDraft';
import { ASSESSMENTS } from '@content/assessmentCatalogue';

function getFirstDateOrder(table: CsvTable, dateIndex: number): DateOrder | null {
  return listDateOrders(listColumnCells(table, dateIndex)).orders[0] ?? null;
}

/** Converts `source` as for a user who accepts every suggestion, and answers each question with its first option. */
export function convertWithSuggestions(
  source: ImportSource,
  account: AccountReader,
): ImportContent {
  const knownItems = listKnownItems(account, BUILT_IN_ITEMS);
  if (source.format === 'json')
    return convertExportFile(source.file, {
      uid: account.uid,
      assessments: ASSESSMENTS,
      isJournalDraft,
      knownItems,
    });
  if (source.format === 'daylio') {
    const { table } = source;
    const dateOrder = getFirstDateOrder(table, findDaylioColumn(table, 'full date'));
    return convertDaylioEntries(
      readDaylioEntries(table, dateOrder),
      suggestDaylioChoices(),
      knownItems,
    );
  }
  const { table, dateIndex } = source.sheet;
  const matchedColumns = suggestColumnMatches(source.sheet, knownItems);
  const conversions = listScaleQuestions(matchedColumns).flatMap(({ key, options: [option] }) =>
    option ? [[key, option] as const] : [],
  );
  return convertSpreadsheet(table, {
    matchedColumns,
    dateOrder: getFirstDateOrder(table, dateIndex),
    conversionsByKey: new Map(conversions),
  });
}
