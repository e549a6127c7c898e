import type { CardTable, DailyValues, TargetSeries } from '@midpath/core';
import Papa from 'papaparse';
import { i18n } from '@/i18n';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses a formula that contains a line break or follows white space. */
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@])/;

interface Column {
  heading: string;
  values: DailyValues<string | number>;
}

function buildTargetColumns({ label, kind, ratings, acted }: TargetSeries): Column[] {
  const ratingColumn = { heading: i18n.t('dataExport:csv.target', { label }), values: ratings };
  if (kind !== 'behaviour' && acted.every((value) => value === null)) return [ratingColumn];
  const values = acted.map((value) => (value === null ? null : Number(value)));
  return [ratingColumn, { heading: i18n.t('dataExport:csv.acted', { label }), values }];
}

/** Returns one row per date and one column per item. An unanswered cell is empty. */
export function buildCardsCsv(table: CardTable): string {
  const notesByDate = new Map(table.notes.map(({ date, text }) => [date, text]));
  const columns: Column[] = [
    { heading: i18n.t('dataExport:csv.date'), values: table.dates },
    { heading: i18n.t('dataExport:csv.mood'), values: table.moods },
    ...table.targets.flatMap(buildTargetColumns),
    ...table.skills.map(({ label, ratings }) => ({
      heading: i18n.t('dataExport:csv.skill', { label }),
      values: ratings,
    })),
    ...table.activities.map(({ label, unit, values }) => ({
      heading: i18n.t(`dataExport:csv.${unit}`, { label }),
      values,
    })),
    {
      heading: i18n.t('dataExport:csv.note'),
      values: table.dates.map((date) => notesByDate.get(date) ?? null),
    },
  ];
  const rows = [
    columns.map(({ heading }) => heading),
    ...table.dates.map((_, dayIndex) => columns.map(({ values }) => values[dayIndex])),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
