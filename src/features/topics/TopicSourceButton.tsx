import { isLiveRow } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useRangeLoad, useRow } from '@/store';

const SOURCE_COLLECTIONS = ['diaryEntries', 'journalEntries'] as const;

interface TopicSourceButtonProps {
  sourceDate: string;
  journalEntryId: string | null;
}

/** Opens the card or journal entry that a topic came from. It is hidden once that is deleted. */
export function TopicSourceButton({
  sourceDate,
  journalEntryId,
}: TopicSourceButtonProps): ReactElement | null {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  useRangeLoad(SOURCE_COLLECTIONS, { startDate: sourceDate, endDate: sourceDate });
  const isNote = journalEntryId === null;
  const source = useRow(isNote ? 'diaryEntries' : 'journalEntries', journalEntryId ?? sourceDate);

  if (!source || !isLiveRow(source)) return null;
  const { id: entryId, date } = source;
  return (
    <Button
      isCompact
      variant="tinted"
      label={isNote ? t('openCard') : t('openEntry')}
      onPress={() =>
        isNote
          ? navigation.navigate('Card', { date })
          : navigation.navigate('JournalEditor', { entryId, date })
      }
    />
  );
}
