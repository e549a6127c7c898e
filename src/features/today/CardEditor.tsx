import { CARD_COLLECTIONS, isEqualValue } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Notice, Skeleton } from '@/components/ui';
import { useToday } from '@/hooks';
import { selectRow, useAppSelector, useRangeLoad } from '@/store';
import { DeletedCard } from './DeletedCard';
import { ActivitiesSection } from './sections/ActivitiesSection';
import { MoodSection } from './sections/MoodSection';
import { NoteAndActions } from './sections/NoteAndActions';
import { SkillsSection } from './sections/SkillsSection';
import { SupportOffers } from './sections/SupportOffers';
import { TargetsSection } from './sections/TargetsSection';
import { selectDeletedCard } from './selectors';

/** The card of one date. Each row subscribes to its own answer, so a tap renders only that row. */
export function CardEditor({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const isPast = date < useToday();
  const { status, retry } = useRangeLoad(CARD_COLLECTIONS, { startDate: date, endDate: date });
  const deletedCard = useAppSelector(
    (state) =>
      selectRow(state, 'diaryEntries', date)?.deletedAt
        ? selectDeletedCard(state, date)
        : undefined,
    isEqualValue,
  );

  if (status === 'loading') return <Skeleton cardHeights={[108, 240, 140]} />;
  if (status === 'failed') return <ErrorState onRetry={retry} />;
  if (deletedCard) return <DeletedCard card={deletedCard} />;
  return (
    <>
      {status === 'restoring' && <Notice icon="cloud-download-outline" message={t('restoring')} />}
      <MoodSection date={date} />
      <TargetsSection date={date} isPast={isPast} />
      <SupportOffers date={date} />
      <SkillsSection date={date} isPast={isPast} />
      <ActivitiesSection date={date} isPast={isPast} />
      <NoteAndActions date={date} isRestoring={status === 'restoring'} />
    </>
  );
}
