import {
  getActivityKey,
  summarizeActivities,
  type ActivityAnalytics,
  type CardTable,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { formatActivityValue } from '@/i18n';
import { ExpandableRows } from './ExpandableRows';
import { FrequencyRow } from './FrequencyRow';

const COLLAPSED_ACTIVITY_COUNT = 5;

export function ActivitiesCard({ table }: { table: CardTable }): ReactElement {
  const { t } = useTranslation('analytics');
  const activities = summarizeActivities(table);

  function describeActivity(activity: ActivityAnalytics): string {
    const { unit, answeredDayCount, doneDayCount, totalMinutes } = activity;
    const notDoneDayCount = answeredDayCount - doneDayCount;
    const amount = totalMinutes
      ? formatActivityValue({ ...activity, value: totalMinutes / doneDayCount })
      : null;
    const parts = [
      doneDayCount > 0 && t(`activities.${unit}.done`, { count: doneDayCount }),
      amount && t('activities.average', { amount }),
      notDoneDayCount > 0 && t(`activities.${unit}.notDone`, { count: notDoneDayCount }),
    ];
    return parts.filter(Boolean).join(' · ');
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
            proportion={activity.doneDayCount / table.filledDayCount}
            tone="info"
          />
        ))}
      </ExpandableRows>
    </Card>
  );
}
