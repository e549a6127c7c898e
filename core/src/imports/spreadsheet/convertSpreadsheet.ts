import type { CardAnswer } from '../../card/edits';
import { getAnswerRow } from '../answerRows';
import type { ImportContent, ImportedCard, SkippedItem } from '../content';
import { memoizeByCell, trimCellText } from '../csv/cells';
import type { DateOrder } from '../csv/dates';
import { readDatedRows, type CsvTable, type DatedCsvRow } from '../csv/table';
import { groupByKey } from '../groupByKey';
import type { MatchedColumn } from './columns';
import { getDateIndex } from './editMatches';
import { hasExportHeadings } from './exportHeadings';
import { parseAnswer } from './parseAnswer';
import { listScaleQuestions, type RatingConversion } from './scales';

export interface SpreadsheetChoices {
  matchedColumns: readonly MatchedColumn[];
  dateOrder: DateOrder | null;
  /** An answer to each of `listScaleQuestions` that has no `defaultOption`, by its key. */
  conversionsByKey: ReadonlyMap<string, RatingConversion>;
}

const NON_ANSWER_ROLES = ['ignored', 'date', 'note'];
/** The apostrophe that the CSV export puts before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*(\t|\s*[=+\-@]))/;

function mapConversionsByIndex(choices: SpreadsheetChoices): Map<number, RatingConversion> {
  const entries = listScaleQuestions(choices.matchedColumns).flatMap((question) => {
    const { key, columns, defaultOption } = question;
    const conversion = choices.conversionsByKey.get(key) ?? defaultOption;
    if (!conversion) throw new RangeError(`conversionsByKey has no value for key=${key}`);
    return columns.map(({ index }) => [index, conversion] as const);
  });
  return new Map(entries);
}

/** Adds `answer` to a day's answers. Returns false if it contradicts an earlier one, which is kept. */
function addAnswer(answers: Map<string, CardAnswer>, date: string, answer: CardAnswer): boolean {
  const { id, values } = getAnswerRow(date, answer);
  const key = answer.type + id;
  const earlierAnswer = answers.get(key);
  if (!earlierAnswer) {
    answers.set(key, answer);
    return true;
  }
  if (earlierAnswer.type === 'target' && answer.type === 'target') {
    const hasActed = (earlierAnswer.changes.acted ?? answer.changes.acted) === true;
    const { count, ...changes } = { ...answer.changes, ...earlierAnswer.changes };
    answers.set(key, {
      ...earlierAnswer,
      changes: hasActed && count ? { ...changes, count } : changes,
    });
  }
  const earlierValues = getAnswerRow(date, earlierAnswer).values;
  return Object.keys(values).every(
    (field) => !(field in earlierValues) || earlierValues[field] === values[field],
  );
}

/** Makes one card of each day's rows. A cell that cannot be read is reported, and the rest of its row is kept. */
export function convertSpreadsheet(table: CsvTable, choices: SpreadsheetChoices): ImportContent {
  const { matchedColumns, dateOrder } = choices;
  const isMidpathExport = hasExportHeadings(table.headings);
  const conversions = mapConversionsByIndex(choices);
  const noteColumns = matchedColumns.filter(({ match }) => match.role === 'note');
  const answerColumns = matchedColumns
    .filter(({ match }) => !NON_ANSWER_ROLES.includes(match.role))
    .map(({ column: { index, heading }, match }) => {
      const conversion = conversions.get(index) ?? { type: 'unchanged' };
      const parseCell = memoizeByCell((cell) => parseAnswer(cell, match, conversion));
      return { index, heading, parseCell };
    });
  const { rows, skippedRows } = readDatedRows(table, getDateIndex(matchedColumns), dateOrder);
  const skippedItems: SkippedItem[] = [
    ...matchedColumns
      .filter(({ match }) => match.role === 'ignored')
      .map(({ column }): SkippedItem => ({ reason: 'unmatchedColumn', excerpt: column.heading })),
    ...skippedRows,
  ];

  function listNotes({ cells }: DatedCsvRow): string[] {
    return noteColumns.flatMap(({ column: { index, heading } }) => {
      const cell = cells[index] ?? '';
      if (cell.trim() === '') return [];
      const text = isMidpathExport ? cell.replace(FORMULA_ESCAPE_PATTERN, '') : trimCellText(cell);
      return noteColumns.length > 1 && heading !== '' ? `${heading}: ${text}` : text;
    });
  }

  function buildCard(date: string, dayRows: DatedCsvRow[]): ImportedCard {
    const answers = new Map<string, CardAnswer>();
    for (const { lineNumber, cells } of dayRows) {
      for (const { index, heading, parseCell } of answerColumns) {
        const cell = cells[index] ?? '';
        const answer = parseCell(cell);
        if (answer === 'blank' || (answer !== 'invalid' && addAnswer(answers, date, answer)))
          continue;
        const reason = answer === 'invalid' ? 'invalidValue' : 'repeatedAnswer';
        skippedItems.push({ reason, lineNumber, excerpt: `${heading}: ${cell.trim()}` });
      }
    }
    const note = [...new Set(dayRows.flatMap(listNotes))].join('\n\n');
    if (note !== '') addAnswer(answers, date, { type: 'note', note });
    const entryFields = isMidpathExport ? {} : { isImported: true };
    return { type: 'card', date, answers: [...answers.values()], entryFields };
  }

  const rowsByDate = groupByKey(rows, ({ date }) => date);
  const items = Array.from(rowsByDate, ([date, dayRows]) => buildCard(date, dayRows));
  return { items, skippedItems };
}
