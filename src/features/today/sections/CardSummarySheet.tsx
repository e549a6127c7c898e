import { getRangeEndingOn, isSkillUsed, type DiaryCard } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, RowGroup, SegmentedBar, Sheet, Text } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDate, getMoodLabel } from '@/i18n';
import { useCardsInRange } from '@/store';
import { spacing } from '@/theme';

export function CardSummarySheet({
  card,
  onClose,
}: {
  card: DiaryCard;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const week = useCardsInRange(getRangeEndingOn(useToday(), 7));
  const weekSummary = t('summary.week', { count: week.cards.length });
  const { mood } = card.entry;

  return (
    <Sheet
      overline={formatDate(card.date, 'long')}
      title={t('summary.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Text variant="quote" style={{ paddingHorizontal: spacing.xs }}>
        {t('summary.message')}
      </Text>
      <RowGroup>
        <ListRow
          icon="partly-sunny-outline"
          title={t('common:mood')}
          value={
            mood === null
              ? t('summary.unanswered')
              : t('moodValue', { mood, label: getMoodLabel(mood) })
          }
        />
        <ListRow
          icon="locate-outline"
          tone="accent"
          title={t('summary.targets')}
          value={String(card.targets.length)}
        />
        <ListRow
          icon="leaf-outline"
          tone="success"
          title={t('summary.skills')}
          value={String(card.skills.filter(({ rating }) => isSkillUsed(rating)).length)}
        />
        <ListRow
          icon="walk-outline"
          title={t('summary.activities')}
          value={String(card.activities.filter(({ value }) => value).length)}
        />
      </RowGroup>
      {week.status === 'ready' && (
        <Card title={weekSummary}>
          <SegmentedBar label={weekSummary} segmentCount={7} filledCount={week.cards.length} />
        </Card>
      )}
    </Sheet>
  );
}
