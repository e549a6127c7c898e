import type { Meditation } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { formatDuration } from './formatDuration';
import { useOpenMeditation } from './state/hooks';

/** A row of a `RowGroup` that plays `meditation`. */
export function MeditationRow({ meditation }: { meditation: Meditation }): ReactElement {
  const { t } = useTranslation('meditations');
  const openMeditation = useOpenMeditation();
  return (
    <ListRow
      icon="headset-outline"
      title={meditation.title}
      subtitle={t('meditationLength', { duration: formatDuration(meditation.durationSec) })}
      onPress={() => openMeditation(meditation)}
    />
  );
}
