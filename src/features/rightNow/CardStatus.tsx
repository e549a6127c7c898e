import type { TargetItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Text, TextButton } from '@/components/ui';
import { useAnnouncement, useToday } from '@/hooks';
import { formatDate } from '@/i18n';
import { sizes } from '@/theme';
import type { CardRatings } from './useCardRatings';

interface RatingLineProps {
  date: string;
  target: TargetItem;
  rating: number;
  onUndo?: () => void;
}

function RatingLine({ date, target: { label }, rating, onUndo }: RatingLineProps): ReactElement {
  const { t } = useTranslation(['rightNow', 'common']);
  const message = t(date === useToday() ? 'card.highestToday' : 'card.highestOnWeekday', {
    label,
    rating,
    day: formatDate(date, 'weekday'),
  });
  useAnnouncement(message);
  return (
    <HStack justify="center" gap="sm" style={{ minHeight: sizes.chip }}>
      <Text variant="caption" tone="secondary">
        {message}
      </Text>
      {onUndo && (
        <TextButton
          label={t('common:undo')}
          aria-label={t('card.undo', { label, rating })}
          style={{ flexShrink: 0 }}
          onPress={onUndo}
        />
      )}
    </HStack>
  );
}

interface CardStatusProps {
  card: CardRatings;
  /** The chosen subject's card item. */
  target: TargetItem | null;
}

/** Says what the card holds for `target`, and for every rating that this screen raised. */
export function CardStatus({ card, target }: CardStatusProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const { date, raises } = card;
  if (card.isCardDeleted) {
    return (
      <Text variant="caption" tone="secondary" align="center">
        {t('card.deleted')}
      </Text>
    );
  }

  const isRaised = raises.some((raise) => raise.target.id === target?.id);
  const rating = target && card.getRating(target);
  return (
    <>
      {raises.map((raise) => (
        <RatingLine key={raise.target.id} {...raise} onUndo={() => card.undoRaise(raise)} />
      ))}
      {target && rating !== null && !isRaised && <RatingLine {...{ date, target, rating }} />}
    </>
  );
}
