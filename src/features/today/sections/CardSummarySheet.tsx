import { isSkillUsed, type DiaryCard } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { formatDate, getMoodLabel } from '@/i18n';
import { ChainAnalysisRow } from '../help/ChainAnalysisRow';
import { HelpCard } from '../help/HelpCard';
import { useHelpOffer } from '../help/useHelpOffer';
import { WeekProgressCard } from './WeekProgressCard';

interface CardSummarySheetProps {
  card: DiaryCard;
  onOpenDate: (date: string) => void;
  onClose: () => void;
}

export function CardSummarySheet({
  card,
  onOpenDate,
  onClose,
}: CardSummarySheetProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const helpLevel = useHelpOffer(card.date).level;
  const actedTargets = card.targets.filter(({ acted }) => acted);
  const { mood } = card.entry;

  return (
    <Sheet
      overline={formatDate(card.date, 'long')}
      title={t('summary.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {helpLevel ? (
        <HelpCard level={helpLevel} />
      ) : (
        <Text variant="quote">{t('summary.message')}</Text>
      )}
      {actedTargets.length > 0 && (
        <RowGroup>
          {actedTargets.map(({ targetId, label }) => (
            <ChainAnalysisRow
              key={targetId}
              icon="git-commit-outline"
              date={card.date}
              target={{ id: targetId, label }}
            />
          ))}
        </RowGroup>
      )}
      {helpLevel !== 'emergency' && <WeekProgressCard onOpenDate={onOpenDate} />}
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
          value={String(card.targets.filter(({ rating }) => rating !== null).length)}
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
          value={String(card.activities.length)}
        />
      </RowGroup>
    </Sheet>
  );
}
