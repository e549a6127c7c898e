import {
  buildRestoreEdit,
  CHAIN_WORKSHEET_ID,
  createWorksheetDraft,
  getChainEntryId,
  isChainDraftForTarget,
  isLiveRow,
  pickAnswerFields,
  type JournalEntry,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAppNavigation, useSaveEdits, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useRow } from '@/store';
import { getWorksheet } from '@content/worksheets';
import { useWorksheetDraft } from '../drafts';
import { EntryLoader } from '../EntryLoader';
import { WorksheetForm } from '../form/WorksheetForm';

export function ChainAnalysisScreen({ route }: ScreenProps<'ChainAnalysis'>): ReactElement {
  const { date, target } = route.params;
  const [randomId] = useState(useServices().createId);
  const entryId = target ? getChainEntryId({ date, target }) : randomId;
  const entry = useRow('journalEntries', entryId);
  const deletedEntry = entry && !isLiveRow(entry) ? entry : undefined;
  const worksheet = getWorksheet(CHAIN_WORKSHEET_ID);

  // Release 1.0 kept one draft a day, without a target. The target that it names adopts it.
  const dayDraft = useWorksheetDraft('chainAnalyses', date);
  const targetDraft = useWorksheetDraft('chainAnalyses', date, target?.id);
  const [adoptsDayDraft] = useState(
    () =>
      target &&
      !targetDraft.value &&
      dayDraft.value &&
      isChainDraftForTarget(dayDraft.value, target),
  );
  const storedDraft = adoptsDayDraft ? dayDraft : targetDraft;

  const initialDraft = createWorksheetDraft(worksheet, {
    entryId,
    date,
    ...storedDraft.value,
    ...(target && { entryId, subject: target, title: target.label }),
    // With the deleted text as its base, the merge replaces that text instead of keeping it.
    shownFields: pickAnswerFields(deletedEntry),
  });

  return (
    <EntryLoader date={date} draftLoad={storedDraft}>
      <WorksheetForm
        worksheet={worksheet}
        initialDraft={initialDraft}
        storedDraft={storedDraft}
        notice={deletedEntry && <DeletedChainNotice entry={deletedEntry} />}
      />
    </EntryLoader>
  );
}

function DeletedChainNotice({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();

  async function restoreChain(): Promise<void> {
    if (await saveEdits([buildRestoreEdit('journalEntries', entry)]))
      navigation.replace('WorksheetResult', { entryId: entry.id, date: entry.date });
  }

  return (
    <Notice
      message={t('chain.deleted')}
      actions={[{ label: t('chain.restore'), onPress: restoreChain }]}
    />
  );
}
