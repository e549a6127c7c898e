import {
  convertTextToHtml,
  getWeekday,
  isDateInRange,
  type CardTable,
  type DateRange,
} from '@midpath/core';
import type { GridCell, GridSection } from '@/features/week';
import { formatDate, formatWeekday, i18n } from '@/i18n';
import { CARD_STYLES } from './cardStyles';

/** With more rows than this, a week needs two tables side by side to fit on its page. */
const MAX_FULL_WIDTH_ROW_COUNT = 16;

interface WeekPage {
  table: CardTable;
  sections: GridSection[];
}

interface CardDocument {
  /** A week's days outside this range are shaded. */
  range: DateRange;
  weeks: WeekPage[];
  displayName: string | null;
  includesNotes: boolean;
}

function renderCell(cell: GridCell | null): string {
  return cell ? `<td class="${cell.emphasis}">${cell.text}</td>` : '<td class="unanswered">–</td>';
}

function renderSection({ name, rows }: GridSection, includedDays: boolean[]): string {
  const heading =
    name === 'mood'
      ? ''
      : `<tr class="section"><th colspan="8">${i18n.t(`week:sections.${name}`)}</th></tr>`;
  const body = rows.map(({ label, cells }) => {
    const columns = cells.map((cell, dayIndex) =>
      includedDays[dayIndex] ? renderCell(cell) : '<td class="excluded"></td>',
    );
    return `<tr><th>${convertTextToHtml(label)}</th>${columns.join('')}</tr>`;
  });
  return `<tbody class="${name}">${heading}${body.join('')}</tbody>`;
}

function renderTable(sections: GridSection[], dates: string[], range: DateRange): string {
  const includedDays = dates.map((date) => isDateInRange(date, range));
  const headings = dates.map((date, dayIndex) => {
    const weekday = formatWeekday(getWeekday(date), 'short');
    const className = includedDays[dayIndex] ? '' : 'excluded';
    return `<th class="${className}">${weekday}<small>${formatDate(date, 'day')}</small></th>`;
  });
  const bodies = sections.map((section) => renderSection(section, includedDays));
  return `<table><thead><tr><th></th>${headings.join('')}</tr></thead>${bodies.join('')}</table>`;
}

function renderLegendLine(title: string, entries: readonly string[]): string {
  return `<p><span><b>${title}</b></span>${entries.map((entry) => `<span>${entry}</span>`).join('')}</p>`;
}

function renderLegend(): string {
  const addRatings = (labels: readonly string[]): string[] =>
    labels.map((label, rating) => `${rating} ${label}`);
  return `<div class="legend">
    ${renderLegendLine(i18n.t('mood'), addRatings(i18n.t('moodLabels', { returnObjects: true })))}
    ${renderLegendLine(i18n.t('week:sections.targets'), i18n.t('dataExport:document.targetLegend', { returnObjects: true }))}
    ${renderLegendLine(i18n.t('week:sections.skills'), addRatings(i18n.t('skillRatingLabels', { returnObjects: true })))}
  </div>`;
}

function renderGrid({ table, sections }: WeekPage, range: DateRange, legend: string): string {
  const skillSections = sections.filter(({ name }) => name === 'skills');
  const rowCount = sections.flatMap(({ rows }) => rows).length;
  if (rowCount > MAX_FULL_WIDTH_ROW_COUNT && skillSections.length > 0) {
    const otherSections = sections.filter(({ name }) => name !== 'skills');
    return `<div class="columns">
      <div>${renderTable(otherSections, table.dates, range)}${legend}</div>
      <div>${renderTable(skillSections, table.dates, range)}</div>
    </div>`;
  }
  const emptyMessage =
    table.filledDayCount === 0 ? `<p class="empty">${i18n.t('dataExport:document.empty')}</p>` : '';
  return renderTable(sections, table.dates, range) + emptyMessage + legend;
}

function renderNotes(notes: CardTable['notes']): string {
  if (notes.length === 0) return '';
  const entries = notes.map(
    ({ date, text }) =>
      `<div class="note"><b>${formatDate(date, 'short')}</b><div dir="auto">${convertTextToHtml(text)}</div></div>`,
  );
  return `<div class="notes"><h2>${i18n.t('week:notes')}</h2>${entries.join('')}</div>`;
}

function renderHeader(table: CardTable, { range, displayName }: CardDocument): string {
  const dates = table.dates.filter((date) => isDateInRange(date, range));
  const period = dates
    .filter((_, index) => index === 0 || index === dates.length - 1)
    .map((date) => formatDate(date, 'monthDayYear'))
    .join(' – ');
  const name = displayName ? convertTextToHtml(displayName) : '';
  const filledDays = i18n.t('week:filledDays', {
    filledCount: table.filledDayCount,
    count: dates.length,
  });
  return `<header>
    <h1>${i18n.t('dataExport:document.title')} <span>${period}</span></h1>
    ${name}
    <p>${filledDays}</p>
  </header>`;
}

/** Returns a self-contained HTML document in which each week starts a landscape page. */
export function buildCardHtml(cardDocument: CardDocument): string {
  const legend = renderLegend();
  const pages = cardDocument.weeks.map(
    (week) => `<section class="week">
      ${renderHeader(week.table, cardDocument)}
      ${renderGrid(week, cardDocument.range, legend)}
      ${cardDocument.includesNotes ? renderNotes(week.table.notes) : ''}
    </section>`,
  );
  return `<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${i18n.t('dataExport:document.title')}</title>
        <style>${CARD_STYLES}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
}
