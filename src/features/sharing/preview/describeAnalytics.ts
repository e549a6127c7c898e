import type {
  ActivityAnalytics,
  Analytics,
  MoodCorrelation,
  RatingStatistics,
  SkillAnalytics,
  TargetAnalytics,
} from '@midpath/core';
import { formatActivityValue, formatNumber, i18n } from '@/i18n';
import { joinDetails } from '../grantText';
import { describeActivityItem, describeTargetItem, groupTargets } from './describeItems';
import type { LabeledValue, PreviewSection } from './EntryPreview';

const t = i18n.getFixedT(null, 'sharingPreview');

function describeChange(change: number): string {
  if (Math.abs(change) < 0.05) return '';
  return t(change > 0 ? 'up' : 'down', { change: formatNumber(Math.abs(change), 1) });
}

function describeCorrelation(correlation: MoodCorrelation | null): string {
  if (!correlation) return '';
  return t('correlation', { coefficient: formatNumber(correlation.coefficient, 2) });
}

function describeRatings(label: string, ratings: RatingStatistics | null): LabeledValue {
  if (!ratings) return { label, value: t('notRated') };
  const { answeredDayCount, average, minimum, maximum, change } = ratings;
  return {
    label,
    value: t('average', { average: formatNumber(average, 1) }),
    details: joinDetails([
      t('ratingRange', { minimum, maximum, count: answeredDayCount }),
      describeChange(change ?? 0),
    ]),
  };
}

function describeTarget(target: TargetAnalytics): LabeledValue {
  const { actedAnswerCount, actedDayCount, actedTotal } = target;
  const description = describeRatings(target.label, target.rating);
  const actedSummary = joinDetails([
    actedAnswerCount > 0 && t('actedDays', { actedDayCount, count: actedAnswerCount }),
    actedTotal !== null && actedTotal > 0 && t('actedTotal', { count: actedTotal }),
    describeTargetItem(target),
  ]);
  return {
    ...description,
    details: [description.details, actedSummary].filter(Boolean).join('\n'),
  };
}

function describeSkill(skill: SkillAnalytics): LabeledValue {
  return {
    label: skill.label,
    value: t('dayCount', { count: skill.usedDayCount }),
    details: joinDetails([
      t('helpedDays', { count: skill.helpedDayCount }),
      describeCorrelation(skill.correlation),
    ]),
  };
}

function describeActivity(activity: ActivityAnalytics): LabeledValue {
  const { label, answeredDayCount, doneDayCount, totalMinutes } = activity;
  const details = [describeCorrelation(activity.correlation), describeActivityItem(activity)];
  if (totalMinutes === null) {
    const value = t('yesAndNo', {
      yesCount: doneDayCount,
      noCount: answeredDayCount - doneDayCount,
    });
    return { label, value, details: joinDetails(details) };
  }
  const average = formatActivityValue({ ...activity, value: totalMinutes / answeredDayCount });
  const total = formatActivityValue({ ...activity, value: totalMinutes });
  return {
    label,
    value: t('average', { average }),
    details: joinDetails([t('activityTotal', { total, count: answeredDayCount }), ...details]),
  };
}

export function describeAnalytics({
  mood,
  targets,
  activities,
  skills,
}: Analytics): PreviewSection[] {
  return [
    { tone: 'info', values: mood ? [describeRatings(i18n.t('mood'), mood)] : [] },
    ...groupTargets(targets, describeTarget),
    { title: t('activities'), tone: 'info', values: activities.map(describeActivity) },
    { title: t('skills'), tone: 'success', values: skills.map(describeSkill) },
  ];
}
