import type { JournalFormValues } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateSheet } from '@/components/forms';
import { Button, Chip, HStack, MoodScale, Sheet } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDateWithContext, getMoodLabel } from '@/i18n';
import { useServices } from '@/services';

interface EntryDetailsProps {
  control: Control<JournalFormValues>;
  onOpenSheet: () => void;
}

/** The entry's date and mood, each a chip that opens a sheet. */
export function EntryDetails({ control, onOpenSheet }: EntryDetailsProps): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const { haptics } = useServices();
  const date = useController({ control, name: 'date' }).field;
  const mood = useController({ control, name: 'mood' }).field;
  const [sheet, setSheet] = useState<'date' | 'mood' | null>(null);
  const dateLabel = formatDateWithContext(date.value, useToday());
  const moodLabel = mood.value === null ? null : getMoodLabel(mood.value);

  function openSheet(name: 'date' | 'mood'): void {
    onOpenSheet();
    setSheet(name);
  }

  function selectMood(value: number | null): void {
    haptics.playFeedback('selection');
    mood.onChange(value);
    setSheet(null);
  }

  return (
    <HStack wrap gap="sm">
      <Chip
        icon="calendar-outline"
        label={dateLabel}
        aria-label={t('editor.dateValue', { date: dateLabel })}
        onPress={() => openSheet('date')}
      />
      <Chip
        tone="info"
        isSelected={moodLabel !== null}
        icon={moodLabel === null ? 'add' : undefined}
        label={t('common:mood')}
        value={moodLabel ?? undefined}
        aria-label={
          moodLabel === null ? t('editor.addMood') : t('editor.moodValue', { label: moodLabel })
        }
        onPress={() => openSheet('mood')}
      />
      {sheet === 'date' && (
        <DateSheet
          title={t('editor.date')}
          date={date.value}
          onChange={date.onChange}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'mood' && (
        <Sheet overline={dateLabel} title={t('editor.moodTitle')} onClose={() => setSheet(null)}>
          <MoodScale value={mood.value} onChange={selectMood} />
          {mood.value !== null && (
            <Button
              isCompact
              variant="plain"
              label={t('common:clear')}
              onPress={() => selectMood(null)}
            />
          )}
        </Sheet>
      )}
    </HStack>
  );
}
