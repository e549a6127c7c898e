import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { HStack, Text } from '@/components/ui';
import { useToday, type ScreenProps } from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';
import { CardEditor } from './CardEditor';
import { SaveStatus } from './SaveStatus';

/** One day's card, opened from a chart or the week grid so that Back returns there. */
export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  const { t } = useTranslation('today');
  const today = useToday();
  const date = route.params.date > today ? today : route.params.date;
  return (
    <StackScreen
      title={
        date === today ? t('title.today') : t('title.weekday', { day: formatDate(date, 'weekday') })
      }
      overline={
        <HStack gap="xs" wrap>
          <Text variant="overline" tone="secondary">
            {formatDateWithContext(date, today)}
          </Text>
          <SaveStatus date={date} />
        </HStack>
      }
    >
      <CardEditor key={date} date={date} />
    </StackScreen>
  );
}
