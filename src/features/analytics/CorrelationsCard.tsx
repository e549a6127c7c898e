import {
  getActivityKey,
  MIN_PAIRED_DAY_COUNT,
  type Analytics,
  type MoodCorrelation,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separator, Text } from '@/components/ui';
import { CorrelationRow } from './CorrelationRow';
import { ExpandableRows } from './ExpandableRows';

const COLLAPSED_ROW_COUNT = 4;

interface CorrelatedItem {
  key: string;
  label: string;
  correlation: MoodCorrelation | null;
}

function getStrength({ correlation }: CorrelatedItem): number {
  return correlation ? Math.abs(correlation.coefficient) : -1;
}

function listItemsByStrength({ skills, activities }: Analytics): CorrelatedItem[] {
  return [
    ...skills.map((skill) => ({ ...skill, key: skill.skillId })),
    ...activities.map((activity) => ({ ...activity, key: getActivityKey(activity) })),
  ].sort((left, right) => getStrength(right) - getStrength(left));
}

export function CorrelationsCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'correlations' });
  const pairedDayCount = analytics.mood?.answeredDayCount ?? 0;
  const items = listItemsByStrength(analytics);

  if (pairedDayCount < MIN_PAIRED_DAY_COUNT) {
    const counts = {
      count: MIN_PAIRED_DAY_COUNT - pairedDayCount,
      requiredCount: MIN_PAIRED_DAY_COUNT,
    };
    return (
      <Card title={t('title')}>
        <Text tone="secondary">
          {analytics.dayCount < MIN_PAIRED_DAY_COUNT
            ? t('rangeTooShort', counts)
            : t('moreDaysNeeded', counts)}
        </Text>
      </Card>
    );
  }

  const hasEarlySign = items.some(({ correlation }) => correlation?.isEarlySign);
  const hasNegativeSkillLink = analytics.skills.some(
    ({ correlation }) => correlation?.isLinked && correlation.coefficient < 0,
  );
  const footnotes = [
    t('causeNote'),
    ...(hasNegativeSkillLink ? [t('negativeSkillNote')] : []),
    ...(hasEarlySign ? [t('earlySignNote')] : []),
  ];

  return (
    <Card title={t('title')}>
      {items.length === 0 && <Text tone="secondary">{t('empty')}</Text>}
      <ExpandableRows
        collapsedCount={COLLAPSED_ROW_COUNT}
        expandLabel={t('showAll', { totalCount: items.length })}
      >
        {items.map(({ key, label, correlation }) => (
          <CorrelationRow key={key} {...{ label, correlation, pairedDayCount }} />
        ))}
      </ExpandableRows>
      <Separator />
      {footnotes.map((footnote) => (
        <Text key={footnote} variant="caption" tone="secondary">
          {footnote}
        </Text>
      ))}
    </Card>
  );
}
