import { getEntryItemId, isEqualValue, type ActivityItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Separated, Switch, Text } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { selectRow, useAppSelector } from '@/store';
import { sizes } from '@/theme';
import { selectActivityItems, type CardDay } from '../selectors';
import { MinutesStepper } from './MinutesStepper';
import { StarterSection } from './StarterSection';

export function ActivitiesSection(day: CardDay): ReactElement {
  const { t } = useTranslation('today');
  const activities = useAppSelector((state) => selectActivityItems(state, day), isEqualValue);
  if (activities.length === 0) {
    return <StarterSection section="activities" />;
  }
  return (
    <Card title={t('activities.title')}>
      <Separated>
        {activities.map((activity) => (
          <ActivityRow key={activity.id} date={day.date} activity={activity} />
        ))}
      </Separated>
    </Card>
  );
}

function ActivityRow({ date, activity }: { date: string; activity: ActivityItem }): ReactElement {
  const saveAnswer = useSaveAnswer(date);
  const value = useAppSelector(
    (state) =>
      selectRow(state, 'entryActivities', getEntryItemId(date, activity.id))?.value ?? null,
  );

  function saveValue(newValue: number | null): void {
    void saveAnswer({ type: 'activity', activity, value: newValue });
  }

  if (activity.unit === 'minutes')
    return <MinutesStepper label={activity.label} minutes={value} onChange={saveValue} />;
  return (
    <HStack justify="space-between" gap="md" style={{ minHeight: sizes.chip }}>
      <Text>{activity.label}</Text>
      <Switch
        label={activity.label}
        isOn={Boolean(value)}
        onChange={(isOn) => saveValue(isOn ? 1 : null)}
      />
    </HStack>
  );
}
