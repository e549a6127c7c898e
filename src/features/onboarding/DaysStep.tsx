import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text, WeekdayPicker } from '@/components/ui';
import { formatWeekday } from '@/i18n';
import type { SetupDraft } from './setupDraft';

const DAY_FIELDS = ['therapyDay', 'groupDay'] as const;

type Days = Pick<SetupDraft, (typeof DAY_FIELDS)[number]>;

export function DaysStep({
  days,
  onChange,
}: {
  days: Days;
  onChange: (changes: Partial<Days>) => void;
}): ReactElement[] {
  const { t } = useTranslation('onboarding');
  return DAY_FIELDS.map((field) => {
    const weekday = days[field];
    const title = t(`days.${field}.title`);
    return (
      <Card
        key={field}
        title={title}
        accessory={weekday === null ? t('days.noSetDay') : formatWeekday(weekday, 'long')}
      >
        <WeekdayPicker
          role="radio"
          label={title}
          selectedDays={weekday === null ? [] : [weekday]}
          onPressDay={(day) => onChange({ [field]: day === weekday ? null : day })}
        />
        <Text variant="caption" tone="secondary">
          {t(`days.${field}.hint`)}
        </Text>
      </Card>
    );
  });
}
