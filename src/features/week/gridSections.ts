import {
  getActivityKey,
  isSkillUsed,
  type ActivitySeries,
  type CardTable,
  type DailyValues,
  type SkillSeries,
  type TargetSeries,
} from '@midpath/core';
import { i18n } from '@/i18n';

export interface GridCell {
  text: string;
  /** The answer in words, for a screen reader. */
  description: string;
  emphasis: 'none' | 'tinted' | 'filled';
}

export interface GridRow {
  key: string;
  label: string;
  cells: DailyValues<GridCell>;
}

export interface GridSection {
  name: 'mood' | 'targets' | 'skills' | 'activities';
  rows: GridRow[];
}

function buildCells(values: DailyValues, buildCell: (value: number) => GridCell): GridRow['cells'] {
  return values.map((value) => (value === null ? null : buildCell(value)));
}

function buildMoodRow(moods: DailyValues): GridRow {
  const moodLabels = i18n.t('moodLabels', { returnObjects: true });
  return {
    key: 'mood',
    label: i18n.t('mood'),
    cells: buildCells(moods, (mood) => ({
      text: String(mood),
      description: `${mood}, ${moodLabels[mood]}`,
      emphasis: 'tinted',
    })),
  };
}

function buildTargetRows(targets: TargetSeries[]): GridRow[] {
  const actedLabel = i18n.t('week:cell.acted');
  return targets.map(({ targetId, label, ratings, acted }) => ({
    key: targetId,
    label,
    cells: ratings.map((rating, dayIndex): GridCell | null => {
      if (acted[dayIndex]) {
        const description = rating === null ? actedLabel : `${rating}, ${actedLabel}`;
        return { text: `${rating ?? ''}•`, description, emphasis: 'filled' };
      }
      if (rating !== null)
        return { text: String(rating), description: String(rating), emphasis: 'tinted' };
      if (acted[dayIndex] === null) return null;
      return { text: i18n.t('no'), description: i18n.t('week:cell.notActed'), emphasis: 'none' };
    }),
  }));
}

function buildSkillRows(skills: SkillSeries[]): GridRow[] {
  const ratingLabels = i18n.t('skillRatingLabels', { returnObjects: true });
  return skills.map(({ skillId, label, ratings }) => ({
    key: skillId,
    label,
    cells: buildCells(ratings, (rating) => ({
      text: String(rating),
      description: `${rating}, ${ratingLabels[rating]}`,
      emphasis: isSkillUsed(rating) ? 'tinted' : 'none',
    })),
  }));
}

function buildActivityRows(activities: ActivitySeries[]): GridRow[] {
  const doneCell: GridCell = { text: i18n.t('yes'), description: i18n.t('yes'), emphasis: 'none' };
  const notDoneCell: GridCell = { text: i18n.t('no'), description: i18n.t('no'), emphasis: 'none' };
  return activities.map((activity) => {
    const { label, unit, values } = activity;
    return {
      key: getActivityKey(activity),
      label: unit === 'minutes' ? i18n.t('week:minutesLabel', { label }) : label,
      cells: buildCells(values, (value) => {
        if (unit === 'toggle') return value > 0 ? doneCell : notDoneCell;
        return { text: String(value), description: String(value), emphasis: 'none' };
      }),
    };
  });
}

/** Returns what the week grid and the PDF show for `table`. A section without rows is left out. */
export function buildGridSections(table: CardTable): GridSection[] {
  const sections: GridSection[] = [
    { name: 'mood', rows: [buildMoodRow(table.moods)] },
    { name: 'targets', rows: buildTargetRows(table.targets) },
    { name: 'skills', rows: buildSkillRows(table.skills) },
    { name: 'activities', rows: buildActivityRows(table.activities) },
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}
