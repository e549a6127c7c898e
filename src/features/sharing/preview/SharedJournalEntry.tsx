import { convertHtmlToText, type JournalEntry } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/ui';
import { EntryHeading } from './EntryHeading';
import { MoodBadge } from './MoodBadge';

export function SharedJournalEntry({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation('sharing');
  const text = convertHtmlToText(entry.body);
  return (
    <Card>
      <EntryHeading
        date={entry.date}
        title={entry.title.trim() || t('preview.untitled')}
        badge={<MoodBadge mood={entry.mood} />}
      />
      {text !== '' && (
        <Text variant="label" font="regular">
          {text}
        </Text>
      )}
    </Card>
  );
}
