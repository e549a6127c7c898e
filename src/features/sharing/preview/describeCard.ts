import type { DiaryCard, EntryActivity, EntrySkill, EntryTarget, LastRaise } from '@midpath/core';
import {
  formatActedAnswer,
  formatActivityValue,
  formatDateWithContext,
  getSkillRatingLabel,
  i18n,
} from '@/i18n';
import { joinDetails } from '../grantText';
import { describeActivityItem, describeTargetItem, groupTargets } from './describeItems';
import {
  describeMood,
  describeSaveTime,
  type EntryPreview,
  type LabeledValue,
  type PreviewContext,
} from './EntryPreview';

const t = i18n.getFixedT(null, 'sharingPreview');

/** A live row can have `lastRaise`, and a sent copy never does. */
type SharedTarget = EntryTarget & { lastRaise?: LastRaise | null };

function describeRaise({ raisedAt, ...ratings }: LastRaise, context: PreviewContext): string {
  return t(ratings.cardRating === null ? 'raise' : 'raiseOverRating', {
    ...ratings,
    instant: context.formatInstant(raisedAt),
  });
}

function describeTarget(target: SharedTarget, context: PreviewContext): LabeledValue {
  const { label, rating, acted, count, lastRaise } = target;
  const value = joinDetails([
    rating !== null && t('rating', { rating }),
    acted !== null && formatActedAnswer(target),
  ]);
  // A phone on an earlier release leaves the count in place when it changes `acted`.
  const leftoverCount = !acted && count !== null && t('earlierCount', { count });
  const summary = joinDetails([describeTargetItem(target), leftoverCount]);
  return {
    label,
    value: value || i18n.t('answers.unanswered'),
    details: [summary, lastRaise && describeRaise(lastRaise, context)].filter(Boolean).join('\n'),
    isMuted: !rating && !acted,
  };
}

function describeSkill(skill: EntrySkill, context: PreviewContext): LabeledValue {
  const { label, module, rating, voiceCheckIns } = skill;
  const checkIns = voiceCheckIns.map(({ checkedInAt, ...ratings }) =>
    t(ratings.previousRating === null ? 'checkIn' : 'checkInOverRating', {
      ...ratings,
      instant: context.formatInstant(checkedInAt),
    }),
  );
  const summary = joinDetails([
    rating !== null && getSkillRatingLabel(rating),
    i18n.t(`modules.${module}`),
  ]);
  return {
    label,
    value: rating === null ? i18n.t('answers.unanswered') : String(rating),
    details: [summary, ...checkIns].join('\n'),
  };
}

function describeActivity(activity: EntryActivity): LabeledValue {
  return {
    label: activity.label,
    value: formatActivityValue(activity),
    details: describeActivityItem(activity),
  };
}

export function describeCard(card: DiaryCard, context: PreviewContext): EntryPreview {
  const { entry } = card;
  const skills = card.skills.map((skill) => describeSkill(skill, context));
  return {
    title: formatDateWithContext(entry.date, context.today),
    badge: describeMood(entry.mood),
    sections: [
      ...groupTargets(card.targets, (target) => describeTarget(target, context)),
      { title: t('activities'), tone: 'info', values: card.activities.map(describeActivity) },
      { title: t('skills'), tone: 'success', values: skills },
    ],
    texts: [{ title: t('note'), text: entry.note ?? '' }],
    footnote: joinDetails([
      describeSaveTime(entry, context),
      entry.isFinished && t('finished'),
      entry.source !== 'app' && t(`sources.${entry.source}`),
      entry.isImported && t('imported'),
      (entry.replacedAt ?? entry.clearedAt) !== null && t('startedAgain'),
      entry.hasMergedText && t('merged'),
    ]),
  };
}
