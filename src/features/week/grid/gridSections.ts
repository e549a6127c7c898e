import {
  getActivityKey,
  getSkillKey,
  getTargetGroup,
  getTargetKey,
  isSkillHelpful,
  isSkillUsed,
  TARGET_GROUPS,
  type ActivitySeries,
  type CardTable,
  type DailyValues,
  type SkillSeries,
  type TargetGroup,
  type TargetSeries,
} from '@midpath/core';
import { formatActivityValue, formatNumber, getCachedText, i18n } from '@/i18n';

const USED_SKILL_SHADE = 2;
const HELPFUL_SKILL_SHADE = 4;

export interface GridCell {
  text: string;
  /** The answer in words, for a screen reader. */
  description: string;
  /** From 0, unshaded, to 5. */
  shade: number;
  isActed?: boolean;
}

export interface GridRow {
  key: string;
  label: string;
  cells: DailyValues<GridCell>;
}

export interface GridSection {
  name: 'mood' | TargetGroup | 'activities' | 'skills';
  rows: GridRow[];
}

function buildCells(values: DailyValues, buildCell: (value: number) => GridCell): GridRow['cells'] {
  return values.map((value) => (value === null ? null : buildCell(value)));
}

function buildMoodRow(moods: DailyValues): GridRow {
  const moodLabels = getCachedText('moodLabels', { returnObjects: true });
  return {
    key: 'mood',
    label: getCachedText('mood'),
    cells: buildCells(moods, (mood) => ({
      text: String(mood),
      description: `${mood}, ${moodLabels[mood]}`,
      shade: mood,
    })),
  };
}

function buildTargetCell(series: TargetSeries, dayIndex: number): GridCell | null {
  const rating = series.ratings[dayIndex] ?? null;
  const acted = series.acted[dayIndex] ?? null;
  const total = series.counts[dayIndex] ?? null;
  const buildCell = (mark: string, actedText: string | null): GridCell => ({
    text: `${rating ?? ''}${mark}`,
    description: [rating, actedText].filter((part) => part !== null).join(', '),
    shade: rating ?? 0,
    isActed: acted === true,
  });

  if (total !== null)
    return buildCell(`×${total}`, getCachedText('week:cell.actedTotal', { total }));
  if (acted === true) return buildCell('•', getCachedText('week:cell.acted'));
  if (acted === false)
    return buildCell(
      rating === null ? getCachedText('no') : '',
      getCachedText('week:cell.notActed'),
    );
  if (rating === null) return null;
  return series.kind === 'behaviour'
    ? buildCell('?', getCachedText('week:cell.unstated'))
    : buildCell('', null);
}

function buildTargetRow(series: TargetSeries): GridRow {
  return {
    key: getTargetKey(series),
    label: series.label,
    cells: series.ratings.map((_, dayIndex) => buildTargetCell(series, dayIndex)),
  };
}

function getSkillShade(rating: number): number {
  if (isSkillHelpful(rating)) return HELPFUL_SKILL_SHADE;
  return isSkillUsed(rating) ? USED_SKILL_SHADE : 0;
}

function isUnrated({ ratings }: SkillSeries): boolean {
  return ratings.every((rating) => rating === null);
}

/** The skills with no rating come last. */
function buildSkillRows(skills: SkillSeries[]): GridRow[] {
  const ratingLabels = getCachedText('skillRatingLabels', { returnObjects: true });
  const sortedSkills = [
    ...skills.filter((skill) => !isUnrated(skill)),
    ...skills.filter(isUnrated),
  ];
  return sortedSkills.map((skill) => ({
    key: getSkillKey(skill),
    label: skill.label,
    cells: buildCells(skill.ratings, (rating) => ({
      text: String(rating),
      description: `${rating}, ${ratingLabels[rating]}`,
      shade: getSkillShade(rating),
    })),
  }));
}

function buildActivityRow(activity: ActivitySeries): GridRow {
  const { label, unit, displayUnit, values } = activity;
  const shownUnit = unit === 'toggle' ? unit : (displayUnit ?? unit);
  return {
    key: getActivityKey(activity),
    label: i18n.t(`week:activityLabels.${shownUnit}`, { label }),
    cells: buildCells(values, (value) => {
      const description = formatActivityValue({ unit, displayUnit, value });
      const text = {
        toggle: description,
        minutes: String(value),
        hours: formatNumber(value / 60, value % 60 === 0 ? 0 : 1),
      }[shownUnit];
      return { text, description, shade: 0 };
    }),
  };
}

/** Returns what the week grid and the PDF show for `table`. A section without rows is left out. */
export function buildGridSections(table: CardTable): GridSection[] {
  const sections: GridSection[] = [
    { name: 'mood', rows: [buildMoodRow(table.moods)] },
    ...TARGET_GROUPS.map((name) => ({
      name,
      rows: table.targets.filter((target) => getTargetGroup(target) === name).map(buildTargetRow),
    })),
    { name: 'activities', rows: table.activities.map(buildActivityRow) },
    { name: 'skills', rows: buildSkillRows(table.skills) },
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}
