import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, VStack } from '@/components/ui';
import { StarterSection } from '../sections/StarterSection';
import { ROW_CARD_STYLE } from '../sections/styles';
import { selectActivityItems } from '../selectors';
import { useDayItems } from '../useDayItems';
import { ActivityRow } from './ActivityRow';

export function ActivitiesSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const dayItems = useDayItems(['activities', 'entryActivities'], selectActivityItems, date);
  if (dayItems.length === 0) return <StarterSection section="activities" />;
  return (
    <Card title={t('activities.title')} style={ROW_CARD_STYLE}>
      <VStack>
        {dayItems.map((dayItem) => (
          <ActivityRow key={dayItem.item.id} date={date} {...dayItem} />
        ))}
      </VStack>
    </Card>
  );
}
