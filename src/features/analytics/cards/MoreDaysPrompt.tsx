import { MIN_TREND_CARD_COUNT } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, SegmentedBar, Text } from '@/components/ui';
import { useAppNavigation, useToday } from '@/hooks';

export function MoreDaysPrompt({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useAppNavigation();
  const today = useToday();

  if (cardCount === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        palette="sky"
        title={t('moreDays.title')}
        message={t('moreDays.message')}
        action={{
          label: t('moreDays.action'),
          onPress: () => navigation.navigate('Card', { date: today }),
        }}
      />
    );
  }
  const progress = t('moreDays.progress', { cardCount, requiredCount: MIN_TREND_CARD_COUNT });
  return (
    <Card title={t('moreDays.message')}>
      <SegmentedBar label={progress} filledCount={cardCount} segmentCount={MIN_TREND_CARD_COUNT} />
      <Text aria-hidden variant="caption" tone="secondary">
        {progress}
      </Text>
    </Card>
  );
}
