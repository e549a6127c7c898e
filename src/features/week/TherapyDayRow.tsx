import { buildUpdateEdit } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionRow, Sheet, Text, VStack } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { formatWeekday, listWeekdays } from '@/i18n';
import { useUser } from '@/store';

export function TherapyDayRow(): ReactElement {
  const { t } = useTranslation('week');
  const user = useUser();
  const saveEdits = useSaveEdits();
  const [isPicking, setIsPicking] = useState(false);

  function getDayLabel(weekday: number | null): string {
    return weekday === null ? t('therapyDay.none') : formatWeekday(weekday, 'long');
  }

  function selectDay(therapyDay: number | null): void {
    setIsPicking(false);
    void saveEdits([buildUpdateEdit('users', user, { therapyDay })]);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('therapyDay.title')}
        value={getDayLabel(user.therapyDay)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('therapyDay.title')} onClose={() => setIsPicking(false)}>
          <Text tone="secondary">{t('therapyDay.explanation')}</Text>
          <VStack role="radiogroup" aria-label={t('therapyDay.title')} gap="sm">
            {[...listWeekdays(), null].map((weekday) => (
              <OptionRow
                key={String(weekday)}
                label={getDayLabel(weekday)}
                isSelected={weekday === user.therapyDay}
                onPress={() => selectDay(weekday)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
