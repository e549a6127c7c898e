import { buildUpdateEdit } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionRow, Sheet, Text, VStack, type IconName } from '@/components/ui';
import { useSaveEdits } from '@/hooks';
import { formatWeekday, listWeekdays } from '@/i18n';
import { useUser } from '@/store';

interface WeekdayRowProps {
  field: 'therapyDay' | 'groupDay';
  icon: IconName;
}

function WeekdayRow({ field, icon }: WeekdayRowProps): ReactElement {
  const { t } = useTranslation('week');
  const user = useUser();
  const saveEdits = useSaveEdits();
  const [isPicking, setIsPicking] = useState(false);
  const title = t(`${field}.title`);

  function getDayLabel(weekday: number | null): string {
    return weekday === null ? t('noSetDay') : formatWeekday(weekday, 'long');
  }

  function selectDay(weekday: number | null): void {
    setIsPicking(false);
    void saveEdits([buildUpdateEdit('users', user, { [field]: weekday })]);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getDayLabel(user[field])}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={title} onClose={() => setIsPicking(false)}>
          <Text tone="secondary">{t(`${field}.explanation`)}</Text>
          <VStack role="radiogroup" aria-label={title} gap="sm">
            {[...listWeekdays(), null].map((weekday) => (
              <OptionRow
                key={String(weekday)}
                label={getDayLabel(weekday)}
                isSelected={weekday === user[field]}
                onPress={() => selectDay(weekday)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}

export function TherapyDayRow(): ReactElement {
  return <WeekdayRow field="therapyDay" icon="calendar-outline" />;
}

export function GroupDayRow(): ReactElement {
  return <WeekdayRow field="groupDay" icon="people-outline" />;
}
