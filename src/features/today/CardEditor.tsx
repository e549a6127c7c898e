import { CARD_COLLECTIONS, CARD_ITEM_COLLECTIONS, isEqualValue } from '@midpath/core';
import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState, UpdateNotice } from '@/components/states';
import { useRefresh } from '@/hooks';
import { selectDeletedCard, selectRow, useAppSelector, useRangeLoad } from '@/store';
import { ActivitiesSection } from './activities/ActivitiesSection';
import { DeletedCard } from './DeletedCard';
import { MoodSection } from './sections/MoodSection';
import { NoteAndActions } from './sections/NoteAndActions';
import { SkillsSection } from './sections/SkillsSection';
import { TargetSections } from './targets/TargetSections';

const ENUM_COLLECTIONS = ['targets', 'activities', ...CARD_ITEM_COLLECTIONS] as const;
/** A pull of the user row also pulls the card's items if another phone has changed them. */
const SHOWN_COLLECTIONS = ['users', ...CARD_COLLECTIONS] as const;

interface CardEditorProps {
  date: string;
  onOpenDate: (date: string) => void;
}

/** The card of one date. Each row subscribes to its own answer, so a tap renders only that row. */
export const CardEditor = memo(function CardEditor({
  date,
  onOpenDate,
}: CardEditorProps): ReactElement {
  const { t } = useTranslation('today');
  const range = { startDate: date, endDate: date };
  const load = useRangeLoad(CARD_COLLECTIONS, range);
  const deletedCard = useAppSelector(
    (state) =>
      selectRow(state, 'diaryEntries', date)?.deletedAt
        ? selectDeletedCard(state, date)
        : undefined,
    isEqualValue,
  );
  useRefresh(SHOWN_COLLECTIONS);

  const isLoaded = load.status === 'ready' || load.status === 'restoring';
  if (isLoaded && deletedCard) return <DeletedCard card={deletedCard} />;
  return (
    <LoadState
      load={load}
      skeletonHeights={[108, 280, 320]}
      restoringMessage={t('restoring')}
      showsPartialContent
    >
      <UpdateNotice collections={ENUM_COLLECTIONS} range={range} />
      <MoodSection date={date} />
      <TargetSections date={date} />
      <DeferredContent>
        <ActivitiesSection date={date} />
        <SkillsSection date={date} />
        <NoteAndActions
          date={date}
          isRestoring={load.status === 'restoring'}
          onOpenDate={onOpenDate}
        />
      </DeferredContent>
    </LoadState>
  );
});

/** Mounts its children in a second render, so that content below the fold does not delay the first frame. */
function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
