import type { ActivitySeries, CardTable, DailyValues, TargetSeries } from '@midpath/core';
import Papa from 'papaparse';
import { i18n } from '@/i18n';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/**
 * Papa's default pattern misses a formula that contains a line break or follows white space. Text that
 * already starts with an apostrophe gains another, so that an import can remove exactly one.
 */
const FORMULA_PATTERN = /^'*([\t\r]|\s*[=+\-@])/;

interface Column {
  heading: string;
  values: DailyValues<string | number>;
}

function hasAnswer(values: DailyValues<unknown>): boolean {
  return values.some((value) => value !== null);
}

function buildTargetColumns({ label, kind, ratings, acted, counts }: TargetSeries): Column[] {
  const columns: Column[] = [
    { heading: i18n.t('dataExport:csv.target', { label }), values: ratings },
  ];
  if (kind === 'behaviour' || hasAnswer(acted)) {
    const values = acted.map((value) => (value === null ? null : Number(value)));
    columns.push({ heading: i18n.t('dataExport:csv.acted', { label }), values });
  }
  if (hasAnswer(counts))
    columns.push({ heading: i18n.t('dataExport:csv.count', { label }), values: counts });
  return columns;
}

function buildActivityColumn({ label, unit, displayUnit, values }: ActivitySeries): Column {
  if (unit === 'toggle' || displayUnit === null)
    return { heading: i18n.t(`dataExport:csv.${unit}`, { label }), values };
  return {
    heading: i18n.t('dataExport:csv.hours', { label }),
    // Two decimals identify the minute.
    values: values.map((minutes) =>
      minutes === null ? null : Math.round((minutes / 60) * 100) / 100,
    ),
  };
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
    ...table.activities.map(buildActivityColumn),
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
