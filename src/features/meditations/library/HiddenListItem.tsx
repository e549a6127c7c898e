import type { Meditation } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useDeleteRow } from '@/hooks';
import { useRow } from '@/store';
import { formatDuration } from '../formatDuration';
import { MeditationCard } from '../MeditationCard';

/** A hidden recording cannot be played until it is shown again. */
export function HiddenListItem({ meditation }: { meditation: Meditation }): ReactElement {
  const { t } = useTranslation('meditations');
  const deleteRow = useDeleteRow();
  const { id, theme, title, teacher, durationSec } = meditation;
  const row = useRow('hiddenMeditations', id);
  return (
    <MeditationCard
      theme={theme}
      title={title}
      subtitle={`${teacher} · ${formatDuration(durationSec)}`}
      trailing={
        <IconButton
          icon="eye-outline"
          tone="info"
          label={t('hidden.show', { title })}
          onPress={() => row && deleteRow('hiddenMeditations', row, t('hidden.shown'))}
        />
      }
    />
  );
}
