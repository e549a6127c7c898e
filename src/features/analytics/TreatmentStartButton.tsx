import { buildUpdateEdit } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack, MonthCalendar, Sheet, Text, TextButton } from '@/components/ui';
import { useSaveEdits, useToday } from '@/hooks';
import { formatDate } from '@/i18n';
import { useUser } from '@/store';
import { spacing } from '@/theme';

/** Shows the first day of "Since I started", and lets the user set it. */
export function TreatmentStartButton({ startDate }: { startDate: string }): ReactElement {
  const { t } = useTranslation('analytics', { keyPrefix: 'treatmentStart' });
  const user = useUser();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [isPicking, setIsPicking] = useState(false);

  function saveDate(treatmentStartDate: string | null): void {
    setIsPicking(false);
    void saveEdits([buildUpdateEdit('users', user, { treatmentStartDate })]);
  }

  return (
    <HStack gap="sm" wrap style={{ paddingHorizontal: spacing.xs }}>
      <Text variant="label" font="regular" tone="secondary">
        {t('since', { date: formatDate(startDate, 'monthDayYear') })}
      </Text>
      <TextButton label={t('change')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Sheet title={t('title')} onClose={() => setIsPicking(false)}>
          <MonthCalendar selectedDate={startDate} maxDate={today} onSelect={saveDate} />
          {user.treatmentStartDate !== null && (
            <Button variant="tinted" label={t('reset')} onPress={() => saveDate(null)} />
          )}
        </Sheet>
      )}
    </HStack>
  );
}
