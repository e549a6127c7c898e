import type { SessionTopic } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, IconButton, Text, Touchable } from '@/components/ui';
import { useDeleteRow, useToday } from '@/hooks';
import { formatDateWithContext, i18n } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { TopicSheet } from './TopicSheet';

function describeSource({ sourceDate, journalEntryId }: SessionTopic, today: string): string {
  if (sourceDate === null) return i18n.t('topics:source.typed');
  const date = formatDateWithContext(sourceDate, today);
  return i18n.t(journalEntryId === null ? 'topics:source.note' : 'topics:source.journal', { date });
}

export function TopicRow({ topic }: { topic: SessionTopic }): ReactElement {
  const { t } = useTranslation('topics');
  const deleteRow = useDeleteRow();
  const [isEditing, setIsEditing] = useState(false);
  const source = describeSource(topic, useToday());
  return (
    <HStack gap="md">
      <Touchable
        aria-label={`${topic.text}, ${source}`}
        style={{ flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' }}
        onPress={() => setIsEditing(true)}
      >
        <Text variant="heading" numberOfLines={4}>
          {topic.text}
        </Text>
        <Text variant="caption" tone="secondary">
          {source}
        </Text>
      </Touchable>
      <IconButton
        icon="ellipse-outline"
        tone="neutral"
        style={{ backgroundColor: 'transparent', marginRight: -spacing.md }}
        label={t('markDiscussed', { text: topic.text })}
        onPress={() => deleteRow('sessionTopics', topic, t('removed'))}
      />
      {isEditing && <TopicSheet topic={topic} onClose={() => setIsEditing(false)} />}
    </HStack>
  );
}
