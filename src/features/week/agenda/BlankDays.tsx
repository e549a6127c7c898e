import { getWeekday } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, HStack, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate, formatWeekday } from '@/i18n';
import { spacing } from '@/theme';

export function BlankDays({ dates }: { dates: string[] }): ReactElement | null {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  if (dates.length === 0) return null;
  return (
    <HStack gap="sm" wrap>
      <Text variant="label" tone="secondary" style={{ paddingHorizontal: spacing.xs }}>
        {t('blankDays.title')}
      </Text>
      {dates.map((date) => (
        <Chip
          key={date}
          isSelected
          tone="info"
          label={formatWeekday(getWeekday(date), 'short')}
          aria-label={t('blankDays.fillIn', { weekday: formatDate(date, 'weekday') })}
          onPress={() => navigation.navigate('Card', { date })}
        />
      ))}
    </HStack>
  );
}
