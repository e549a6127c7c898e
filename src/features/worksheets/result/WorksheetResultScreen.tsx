import { countDaysBetween, type JournalEntry } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState, MergedTextNotice } from '@/components/states';
import { Button, EmptyState, HStack, Notice } from '@/components/ui';
import { UsedSkillButton } from '@/features/skillRating';
import {
  useAppNavigation,
  useHomework,
  useRefresh,
  useToday,
  type AppRoutes,
  type ScreenProps,
} from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';
import { useRangeLoad, useRow } from '@/store';
import { ResultBlocks } from '../blocks/ResultBlocks';
import { useWorksheetDraft } from '../drafts';
import { readResult } from './readResult';
import { ResultActions, SessionTopicButton } from './ResultActions';
import { ResultPdfButton } from './ResultPdfButton';

const ENTRY_COLLECTIONS = ['journalEntries'] as const;
const COLLECTIONS = [...ENTRY_COLLECTIONS, 'pinnedWorksheets', 'sessionTopics'] as const;

export function WorksheetResultScreen({ route }: ScreenProps<'WorksheetResult'>): ReactElement {
  return <WorksheetResult {...route.params} />;
}

/** The whole screen of a finished worksheet or chain. */
export function WorksheetResult({
  entryId,
  date,
  isJustFinished = false,
}: AppRoutes['WorksheetResult']): ReactElement {
  const { t } = useTranslation('worksheets');
  const load = useRangeLoad(ENTRY_COLLECTIONS, { startDate: date, endDate: date });
  const entry = useRow('journalEntries', entryId);
  useRefresh(COLLECTIONS);

  if (entry) return <LoadedResult entry={entry} isJustFinished={isJustFinished} />;
  return (
    <StackScreen>
      <LoadState load={load} skeletonHeights={[320, 96]}>
        <EmptyState
          icon="reader-outline"
          palette="sky"
          title={t('result.missingTitle')}
          message={t('result.missingMessage')}
        />
      </LoadState>
    </StackScreen>
  );
}

/** Returns "Homework for Thursday" in the week before it is handed in, and otherwise the entry's date. */
function useOccasion(entry: JournalEntry): string {
  const { t } = useTranslation('worksheets');
  const today = useToday();
  const homework = useHomework().items.find(
    ({ journalEntryId, dueDate }) =>
      journalEntryId === entry.id && dueDate >= today && countDaysBetween(today, dueDate) <= 7,
  );
  return homework
    ? t('result.homework', { day: formatDate(homework.dueDate, 'weekday') })
    : formatDateWithContext(entry.date, today);
}

function LoadedResult({
  entry,
  isJustFinished,
}: {
  entry: JournalEntry;
  isJustFinished: boolean;
}): ReactElement {
  const { t } = useTranslation(['worksheets', 'common']);
  const navigation = useAppNavigation();
  const occasion = useOccasion(entry);
  const hasDraft = useWorksheetDraft('worksheetEdits', entry.id).value !== undefined;
  const worksheet = readResult(entry)?.worksheet;
  const skillId = worksheet?.skillIds[0];

  function openForm(stepId?: string): void {
    navigation.navigate('WorksheetEditor', { entryId: entry.id, date: entry.date, stepId });
  }

  const mainButtonProps = {
    variant: 'filled',
    tone: 'neutral',
    icon: undefined,
    isCompact: false,
    style: { flexGrow: 1, flexShrink: 1 },
  } as const;
  const footer = worksheet && (
    <HStack align="stretch" gap="sm">
      <Button
        variant="card"
        label={t('common:edit')}
        style={{ flexGrow: 4 }}
        onPress={() => openForm()}
      />
      {skillId ? (
        <UsedSkillButton skillId={skillId} label={t('result.rate')} {...mainButtonProps} />
      ) : (
        <SessionTopicButton entry={entry} {...mainButtonProps} />
      )}
    </HStack>
  );

  return (
    <StackScreen
      backIcon={isJustFinished ? 'close' : 'chevron-back'}
      overline={worksheet ? `${entry.title} · ${occasion}` : occasion}
      title={worksheet?.resultTitle ?? entry.title}
      actions={<ResultPdfButton entry={entry} />}
      footer={footer}
    >
      {!worksheet && (
        <Notice
          icon="arrow-up-circle-outline"
          title={t('common:update.title')}
          message={t('result.unreadable')}
        />
      )}
      {hasDraft && (
        <Notice
          isStatic
          message={t('result.unsavedChanges')}
          actions={[{ label: t('result.resumeEditing'), onPress: () => openForm() }]}
        />
      )}
      <MergedTextNotice collection="journalEntries" id={entry.id} />
      <ResultBlocks entry={entry} onEditStep={openForm} />
      <ResultActions entry={entry} worksheet={worksheet} />
    </StackScreen>
  );
}
