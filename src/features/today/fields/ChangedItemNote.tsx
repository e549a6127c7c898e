import type { CardAnswer, ItemDetails } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, TextButton, VStack } from '@/components/ui';
import { describeItem } from '@/features/cardItems';
import { useEveningDate, useSaveAnswer, useToast } from '@/hooks';
import { spacing } from '@/theme';

interface ChangedItemNoteProps {
  date: string;
  recordedLabel: string;
  changedItem: ItemDetails;
  recordedAnswer: CardAnswer;
  emptyAnswer: CardAnswer;
}

/** On the current card, says that an item changed after it was answered, and offers to answer the changed item. */
export function ChangedItemNote({
  date,
  recordedLabel,
  changedItem,
  recordedAnswer,
  emptyAnswer,
}: ChangedItemNoteProps): ReactElement | null {
  const { t } = useTranslation(['today', 'common']);
  const saveAnswer = useSaveAnswer(date);
  const showToast = useToast();
  const { label } = changedItem;

  async function clearAnswer(): Promise<void> {
    if (!(await saveAnswer(emptyAnswer))) return;
    showToast({
      message: t('changedItem.cleared', { label: recordedLabel }),
      action: { label: t('common:undo'), onPress: () => saveAnswer(recordedAnswer) },
    });
  }

  if (date < useEveningDate()) return null;
  return (
    <VStack
      gap="sm"
      align="flex-start"
      style={{ paddingTop: spacing.xs, paddingBottom: spacing.md }}
    >
      <Text variant="caption" tone="secondary">
        {t('changedItem.message', { label, description: describeItem(changedItem) })}
      </Text>
      <TextButton
        label={t('changedItem.action')}
        aria-label={t('changedItem.actionLabel', { label })}
        onPress={clearAnswer}
      />
    </VStack>
  );
}
