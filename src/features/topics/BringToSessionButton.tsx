import {
  buildCreateEdit,
  buildTopicFields,
  getTopicId,
  isLiveRow,
  type TopicSource,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui';
import { useDeleteRow, useSaveEdits, useToast } from '@/hooks';
import { useRow } from '@/store';

/** Adds a note, entry or result to the agenda's topics, or removes it. It is hidden while `text` is blank. */
export function BringToSessionButton({
  text,
  sourceDate,
  journalEntryId,
  assessmentResponseId,
  ...buttonProps
}: TopicSource & Omit<ButtonProps, 'label' | 'onPress'>): ReactElement | null {
  const { t } = useTranslation('topics');
  const saveEdits = useSaveEdits();
  const deleteRow = useDeleteRow();
  const showToast = useToast();
  const source = { text, sourceDate, journalEntryId, assessmentResponseId };
  const topic = useRow('sessionTopics', getTopicId(source));
  const isOnAgenda = topic !== undefined && isLiveRow(topic);

  async function addTopic(): Promise<void> {
    const edit = buildCreateEdit('sessionTopics', getTopicId(source), buildTopicFields(source));
    if (await saveEdits([edit])) showToast({ message: t('added') });
  }

  if (text.trim() === '') return null;
  return (
    <Button
      isCompact
      variant="tinted"
      icon={isOnAgenda ? 'checkmark' : 'chatbubbles-outline'}
      label={isOnAgenda ? t('onAgenda') : t('bring')}
      accessibilityHint={isOnAgenda ? t('removeHint') : undefined}
      onPress={() => (isOnAgenda ? deleteRow('sessionTopics', topic, t('removed')) : addTopic())}
      {...buttonProps}
    />
  );
}
