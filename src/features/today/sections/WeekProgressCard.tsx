import { addDays, findLatestMissedDate, getRangeEndingOn } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SegmentedBar } from '@/components/ui';
import { useCardDate, useSignUpDate } from '@/hooks';
import { formatDate } from '@/i18n';
import { useFilledDates } from '../useFilledDates';

/** Counts the cards of the last seven days, and offers the latest missed day since the account was created. */
export function WeekProgressCard({
  onOpenDate,
}: {
  onOpenDate: (date: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('today');
  const signUpDate = useSignUpDate();
  const week = getRangeEndingOn(useCardDate(), 7);
  const { filledDates, status } = useFilledDates(week);
  if (status !== 'ready') return null;

  const title = t('summary.week', { count: filledDates.length });
  const missedDate = findLatestMissedDate(
    { ...week, endDate: addDays(week.endDate, -1) },
    filledDates,
  );
  return (
    <Card title={title}>
      <SegmentedBar label={title} segmentCount={7} filledCount={filledDates.length} />
      {missedDate !== undefined && missedDate >= signUpDate && (
        <Button
          isCompact
          variant="tinted"
          tone="info"
          icon="calendar-outline"
          label={t('summary.missedDay', { day: formatDate(missedDate, 'weekday') })}
          onPress={() => onOpenDate(missedDate)}
        />
      )}
    </Card>
  );
}
