import { buildRestoreEdit, isLiveRow, type JournalEntry, type Worksheet } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HStack, type ButtonProps } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { BringToSessionButton } from '@/features/topics';
import { useAppNavigation, useCloseScreen, useDeleteRow, useSaveEdits } from '@/hooks';
import { PinToCrisisRow } from '../pinned/PinToCrisisRow';
import { getFullTitle } from './getFullTitle';

export function SessionTopicButton({
  entry,
  ...buttonProps
}: { entry: JournalEntry } & Omit<ButtonProps, 'label'>): ReactElement {
  return (
    <BringToSessionButton
      text={getFullTitle(entry)}
      sourceDate={entry.date}
      journalEntryId={entry.id}
      {...buttonProps}
    />
  );
}

/** What the user can do with a result, besides the footer's two actions. */
export function ResultActions({
  entry,
  worksheet,
}: {
  entry: JournalEntry;
  worksheet: Worksheet | undefined;
}): ReactElement {
  const { t } = useTranslation(['worksheets', 'common']);
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const { closeScreen } = useCloseScreen();

  async function deleteEntry(): Promise<void> {
    if (await deleteRow('journalEntries', entry, t('result.deleted'))) closeScreen();
  }

  if (!isLiveRow(entry))
    return (
      <Button
        isCompact
        variant="card"
        label={t('result.restore')}
        onPress={() => saveEdits([buildRestoreEdit('journalEntries', entry)])}
      />
    );
  return (
    <>
      {worksheet?.canPinToCrisis && <PinToCrisisRow entry={entry} />}
      {worksheet && worksheet.skillIds.length > 0 && (
        <HStack wrap gap="sm">
          <Button
            isCompact
            variant="card"
            icon="refresh-outline"
            label={t('result.again')}
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate('Worksheet', { worksheetId: worksheet.id })}
          />
          <SessionTopicButton entry={entry} variant="card" style={{ flexGrow: 1 }} />
        </HStack>
      )}
      <SharedWithNotice scope="journal" date={entry.date} entryId={entry.id} />
      <Button
        isCompact
        variant="plain"
        tone="danger"
        label={t('common:delete')}
        onPress={deleteEntry}
      />
    </>
  );
}
