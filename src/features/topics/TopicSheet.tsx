import {
  buildCreateEdit,
  MAX_TOPIC_TEXT_LENGTH,
  sessionTopicSchema,
  type SessionTopic,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import { Button, FormTextField, Text } from '@/components/ui';
import { useRowEditor } from '@/hooks';
import { TopicSourceButton } from './TopicSourceButton';

interface TopicSheetProps {
  /** Undefined adds a topic. */
  topic?: SessionTopic;
  onSaved?: () => void;
  onClose: () => void;
}

export function TopicSheet({ topic, onSaved, onClose }: TopicSheetProps): ReactElement {
  const { t } = useTranslation(['topics', 'common']);
  const { control, hasChanges, isSaving, saveRow } = useRowEditor({
    collection: 'sessionTopics',
    rowId: topic?.id,
    schema: sessionTopicSchema.pick(['text']),
    getInitialValues: (row) => ({ text: row?.text ?? '' }),
    convertToFields: ({ text }) => ({ text }),
    buildCreateEdits: (id, fields) => [
      buildCreateEdit('sessionTopics', id, { ...fields, sourceDate: null, journalEntryId: null }),
    ],
    onSaved,
    onClose,
  });
  return (
    <FormSheet
      title={topic ? t('editTitle') : t('add')}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={isSaving} onPress={saveRow} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('textLabel')}
        lengthLimit={MAX_TOPIC_TEXT_LENGTH}
        autoFocus={!topic}
        multiline
      />
      <Text variant="caption" tone="secondary">
        {t('explanation')}
      </Text>
      {topic?.sourceDate && (
        <TopicSourceButton sourceDate={topic.sourceDate} journalEntryId={topic.journalEntryId} />
      )}
    </FormSheet>
  );
}
