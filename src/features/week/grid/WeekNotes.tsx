import type { CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Separated, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { formatDate } from '@/i18n';
import { sizes, spacing } from '@/theme';

export function WeekNotes({ notes }: Pick<CardTable, 'notes'>): ReactElement | null {
  const { t } = useTranslation('week');
  const navigation = useAppNavigation();

  if (notes.length === 0) return null;
  return (
    <Card title={t('notes')}>
      <Separated>
        {notes.map(({ date, text }) => (
          <Touchable
            key={date}
            style={{ gap: spacing.xs, minHeight: sizes.touchTarget }}
            onPress={() => navigation.navigate('Card', { date })}
          >
            <Text variant="overline" tone="secondary">
              {formatDate(date, 'short')}
            </Text>
            <Text>{text}</Text>
          </Touchable>
        ))}
      </Separated>
    </Card>
  );
}
