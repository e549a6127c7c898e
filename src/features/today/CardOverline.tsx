import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';
import { SaveStatus } from './SaveStatus';

/** Extends the date's target over the title below it, without moving the title. */
const DATE_BUTTON_STYLE = { paddingBottom: spacing.xxl, marginBottom: -spacing.xxl, zIndex: 1 };

interface CardOverlineProps {
  date: string;
  onPressDate?: () => void;
}

/** The date and save status above a card's title. */
export function CardOverline({ date, onPressDate }: CardOverlineProps): ReactElement {
  const { t } = useTranslation('today');
  const today = useToday();
  const isLargeText = useIsLargeText();
  const dateText = (
    <Text variant="overline" tone="secondary">
      {formatDateWithContext(date, today)}
    </Text>
  );

  return (
    <HStack gap="xs" wrap style={{ zIndex: 1, rowGap: 0 }}>
      {onPressDate ? (
        <Touchable
          aria-label={t('chooseDate', { date: formatDate(date, 'long') })}
          style={DATE_BUTTON_STYLE}
          onPress={onPressDate}
        >
          <HStack gap="xs">
            {dateText}
            <Icon name="caret-down" tone="secondary" size={11} />
          </HStack>
        </Touchable>
      ) : (
        dateText
      )}
      {isLargeText ? (
        // The status gets a reserved line. If it wrapped, the first answer would move the whole card.
        <HStack style={{ width: '100%' }}>
          <SaveStatus date={date} />
          <Text aria-hidden variant="overline">
            {'\u00a0'}
          </Text>
        </HStack>
      ) : (
        <SaveStatus date={date} />
      )}
    </HStack>
  );
}
