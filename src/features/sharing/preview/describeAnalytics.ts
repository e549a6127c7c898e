import type {
  ActivityAnalytics,
  MoodCorrelation,
  RatingStatistics,
  SkillAnalytics,
  TargetAnalytics,
} from '@midpath/core';
import { i18n } from '@/i18n';
import { joinDetails } from '../grantText';
import type { LabeledValue } from './ValueList';

const t = i18n.getFixedT(null, 'sharing', 'preview');

function describeChange(change: number): string {
  const size = Math.abs(change).toFixed(1);
  return Number(size) === 0 ? '' : t(change > 0 ? 'up' : 'down', { change: size });
}

function describeCorrelation(correlation: MoodCorrelation | null): string {
  return correlation ? t('correlation', { coefficient: correlation.coefficient.toFixed(2) }) : '';
}

export function describeRatings(label: string, ratings: RatingStatistics | null): LabeledValue {
  if (!ratings) return { label, value: t('unanswered') };
  const { average, minimum, maximum, change } = ratings;
  return {
    label,
    value: t('average', { average: average.toFixed(1) }),
    details: joinDetails([t('ratingRange', { minimum, maximum }), describeChange(change ?? 0)]),
  };
}

export function describeTargetAnalytics(target: TargetAnalytics): LabeledValue {
  const description = describeRatings(target.label, target.rating);
  const actedDays = target.kind === 'behaviour' && t('actedDays', { count: target.actedDayCount });
  return { ...description, details: joinDetails([description.details, actedDays]) };
}

export function describeSkillAnalytics(skill: SkillAnalytics): LabeledValue {
  return {
    label: skill.label,
    value: t('dayCount', { count: skill.usedDayCount }),
    details: joinDetails([
      t('helpedDays', { count: skill.helpedDayCount }),
      describeCorrelation(skill.correlation),
    ]),
  };
}

export function describeActivityAnalytics(activity: ActivityAnalytics): LabeledValue {
  return {
    label: activity.label,
    value: t('dayCount', { count: activity.doneDayCount }),
    details: joinDetails([
      activity.totalMinutes !== null && t('minutes', { count: activity.totalMinutes }),
      describeCorrelation(activity.correlation),
    ]),
  };
}
