import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';
import { spacing } from '@/theme';
import { OVERLINE_MAX_SCALE, SaveStatus } from './SaveStatus';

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
  const dateText = (
    <Text variant="overline" tone="secondary" maxScale={OVERLINE_MAX_SCALE}>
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
      <SaveStatus date={date} />
    </HStack>
  );
}
