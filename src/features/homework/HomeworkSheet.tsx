import {
  buildHomeworkMoveEdits,
  buildUpdateEdit,
  getDefaultDueDate,
  MISSING_LINKS_WORKSHEET_ID,
  type HomeworkItem,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Sheet, Text, VStack } from '@/components/ui';
import { useAppNavigation, useDeleteRow, useSaveEdits, useToast, useToday } from '@/hooks';
import { formatDate } from '@/i18n';
import { useServices } from '@/services';
import { useUser } from '@/store';
import { DueDateSheet } from './DueDateSheet';
import { formatDueDate } from './homeworkAppearance';

/** What the user can do with one piece of homework. Every action closes the sheet. */
export function HomeworkSheet({
  item,
  onClose,
}: {
  item: HomeworkItem;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('homework');
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const today = useToday();
  const { groupDay } = useUser();
  const [isMoving, setIsMoving] = useState(false);
  const { id, kind, contentId, title, dueDate, completedDate, journalEntryId } = item;
  const isCompleted = completedDate !== null;
  const isOverdue = !isCompleted && dueDate < today;

  function openContent(): void {
    onClose();
    if (journalEntryId && completedDate)
      navigation.navigate('WorksheetResult', { entryId: journalEntryId, date: completedDate });
    else if (contentId && kind === 'worksheet')
      navigation.navigate('Worksheet', { worksheetId: contentId });
    else if (contentId) navigation.navigate('SkillDetail', { skillId: contentId });
  }

  function openMissingLinks(): void {
    onClose();
    navigation.navigate('Worksheet', {
      worksheetId: MISSING_LINKS_WORKSHEET_ID,
      subject: { id, label: title },
    });
  }

  function setCompletedDate(date: string | null): Promise<boolean> {
    onClose();
    return saveEdits([
      buildUpdateEdit('homeworkItems', item, { completedDate: date, journalEntryId: null }),
    ]);
  }

  async function completeItem(): Promise<void> {
    if (await setCompletedDate(today)) showToast({ message: t('actions.completed') });
  }

  async function moveItem(newDueDate: string): Promise<void> {
    onClose();
    if (
      await saveEdits(
        buildHomeworkMoveEdits(item, { dueDate: newDueDate, today, newId: createId() }),
      )
    )
      showToast({ message: t('actions.moved', { day: formatDate(newDueDate, 'long') }) });
  }

  function dropItem(): void {
    onClose();
    void deleteRow('homeworkItems', item, t('actions.dropped'));
  }

  return (
    <Sheet
      overline={`${t(`kinds.${kind}`)} · ${formatDueDate(item, today)}`}
      title={t('actions.title')}
      footer={
        kind === 'custom' ? undefined : (
          <Button
            label={journalEntryId ? t('actions.openResult') : t(`actions.open.${kind}`)}
            onPress={openContent}
          />
        )
      }
      onClose={onClose}
    >
      <VStack gap="xs">
        <Text variant="subtitle">{title}</Text>
        {isOverdue && (
          <Text tone="secondary">{t('actions.overdue', { day: formatDate(dueDate, 'long') })}</Text>
        )}
      </VStack>
      <RowGroup>
        {isCompleted ? (
          <ListRow
            icon="arrow-undo-outline"
            title={t('actions.reopen')}
            trailing={false}
            onPress={() => setCompletedDate(null)}
          />
        ) : (
          <ListRow
            icon="checkmark"
            tone="success"
            title={t('actions.complete')}
            trailing={false}
            onPress={completeItem}
          />
        )}
        {!isCompleted && (
          <ListRow
            icon="calendar-outline"
            title={t('actions.move')}
            onPress={() => setIsMoving(true)}
          />
        )}
        {isOverdue && (
          <ListRow
            icon="unlink-outline"
            title={t('actions.analyze')}
            subtitle={t('actions.analyzeSubtitle')}
            onPress={openMissingLinks}
          />
        )}
        {!isCompleted && (
          <ListRow
            icon="remove"
            tone="neutral"
            title={t('actions.drop')}
            trailing={false}
            onPress={dropItem}
          />
        )}
      </RowGroup>
      {isMoving && (
        <DueDateSheet
          dueDate={isOverdue ? getDefaultDueDate(today, groupDay) : dueDate}
          onSelect={moveItem}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Sheet>
  );
}
