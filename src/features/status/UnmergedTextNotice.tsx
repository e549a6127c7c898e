import {
  buildCreateEdit,
  buildDeleteEdit,
  convertHtmlToText,
  convertTextToHtml,
  type EditableCollection,
  type UnmergedText,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { SharedWithNotice } from '@/features/sharing';
import { useDeleteRow, useSaveEdits, useToast, useToday } from '@/hooks';
import { describeRow } from './describeOperations';

/** Offers the version of a text that a merge had no room for. */
export function UnmergedTextNotice({ row }: { row: UnmergedText }): ReactElement {
  const { t } = useTranslation('status', { keyPrefix: 'unmergedText' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        isBanner
        icon="git-merge-outline"
        title={t('title')}
        message={t('message', {
          item: describeRow(row.source as EditableCollection, row.sourceDate),
        })}
        actions={[{ label: t('open'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <UnmergedTextSheet row={row} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function UnmergedTextSheet({
  row,
  onClose,
}: {
  row: UnmergedText;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('status', { keyPrefix: 'unmergedText' });
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const today = useToday();
  const date = row.sourceDate ?? today;

  async function moveToJournal(): Promise<void> {
    const body = row.isHtml ? row.text : convertTextToHtml(row.text);
    const edits = [
      buildCreateEdit('journalEntries', row.id, {
        date,
        kind: 'freeText',
        title: t('sheetTitle'),
        body,
        mood: null,
      }),
      buildDeleteEdit('unmergedTexts', row),
    ];
    if (await saveEdits(edits)) showToast({ message: t('kept') });
  }

  return (
    <Sheet
      title={t('sheetTitle')}
      onClose={onClose}
      footer={
        <>
          <SharedWithNotice scope="journal" date={date} />
          <Button label={t('keep')} onPress={moveToJournal} />
        </>
      }
    >
      <Text selectable>{row.isHtml ? convertHtmlToText(row.text) : row.text}</Text>
      <Button
        isCompact
        variant="plain"
        tone="danger"
        label={t('discard')}
        onPress={() => deleteRow('unmergedTexts', row, t('discarded'))}
      />
    </Sheet>
  );
}
