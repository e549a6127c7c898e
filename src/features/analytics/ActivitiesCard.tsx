import { getActivityKey, type ActivityAnalytics, type Analytics } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { ExpandableRows } from './ExpandableRows';
import { FrequencyRow } from './FrequencyRow';

const COLLAPSED_ACTIVITY_COUNT = 5;

export function ActivitiesCard({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('analytics');
  const activities = analytics.activities.filter(({ doneDayCount }) => doneDayCount > 0);

  function describeActivity({ doneDayCount: count, totalMinutes }: ActivityAnalytics): string {
    return totalMinutes === null
      ? t('dayCount', { count })
      : t('activities.minutesDetail', { count, minutes: Math.round(totalMinutes / count) });
  }

  return (
    <Card title={t('activities.title')}>
      {activities.length === 0 && <Text tone="secondary">{t('activities.empty')}</Text>}
      <ExpandableRows
        collapsedCount={COLLAPSED_ACTIVITY_COUNT}
        expandLabel={t('activities.showAll', { totalCount: activities.length })}
      >
        {activities.map((activity) => (
          <FrequencyRow
            key={getActivityKey(activity)}
            label={activity.label}
            detail={describeActivity(activity)}
            proportion={activity.doneDayCount / analytics.dayCount}
            tone="info"
          />
        ))}
      </ExpandableRows>
    </Card>
  );
}
