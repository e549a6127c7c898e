import { CARD_COLLECTIONS, CARD_ITEM_COLLECTIONS, isEqualValue } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState, UpdateNotice } from '@/components/states';
import { useToday } from '@/hooks';
import { selectDeletedCard, selectRow, useAppSelector, useRangeLoad } from '@/store';
import { DeletedCard } from './DeletedCard';
import { ActivitiesSection } from './sections/ActivitiesSection';
import { MoodSection } from './sections/MoodSection';
import { NoteAndActions } from './sections/NoteAndActions';
import { SkillsSection } from './sections/SkillsSection';
import { SupportOffers } from './sections/SupportOffers';
import { TargetsSection } from './sections/TargetsSection';

const SHOWN_COLLECTIONS = ['targets', 'activities', ...CARD_ITEM_COLLECTIONS] as const;

/** The card of one date. Each row subscribes to its own answer, so a tap renders only that row. */
export function CardEditor({ date }: { date: string }): ReactElement {
  const { t } = useTranslation('today');
  const isPast = date < useToday();
  const range = { startDate: date, endDate: date };
  const load = useRangeLoad(CARD_COLLECTIONS, range);
  const deletedCard = useAppSelector(
    (state) =>
      selectRow(state, 'diaryEntries', date)?.deletedAt
        ? selectDeletedCard(state, date)
        : undefined,
    isEqualValue,
  );

  const isLoaded = load.status === 'ready' || load.status === 'restoring';
  if (isLoaded && deletedCard) return <DeletedCard card={deletedCard} />;
  return (
    <LoadState
      load={load}
      skeletonHeights={[108, 240, 140]}
      restoringMessage={t('restoring')}
      showsPartialContent
    >
      <UpdateNotice collections={SHOWN_COLLECTIONS} range={range} />
      <MoodSection date={date} />
      <TargetsSection date={date} isPast={isPast} />
      <SupportOffers date={date} />
      <SkillsSection date={date} isPast={isPast} />
      <ActivitiesSection date={date} isPast={isPast} />
      <NoteAndActions date={date} isRestoring={load.status === 'restoring'} />
    </LoadState>
  );
}
